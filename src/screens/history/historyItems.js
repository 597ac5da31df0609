import { getMonth } from '../../../domain/dates';

/** Flattens History's `pages` into list items: a header for each month, then its records. */
export function listHistoryItems(pages) {
  const records = pages.flatMap((page) => page.records);
  const monthTotals = Object.assign({}, ...pages.map((page) => page.monthTotals));
  const getMonthAt = (index) => records[index] && getMonth(records[index].date);

  return records.flatMap((record, index) => {
    const month = getMonthAt(index);
    const isFirst = month !== getMonthAt(index - 1);
    const isLast = month !== getMonthAt(index + 1);
    const item = { type: 'record', key: record.id, record, isFirst, isLast };
    // A sync can delete a month's records between the page's read of them and of their totals.
    const totals = monthTotals[month] ?? [];
    return isFirst ? [{ type: 'month', key: month, month, totals }, item] : [item];
  });
}
