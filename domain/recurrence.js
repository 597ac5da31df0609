import { addMonths } from './dates.js';
import { sumByCurrency } from './money.js';
import { roundTo } from './numbers.js';

export const RECURRENCE_LABELS = {
  1: 'Every month',
  3: 'Every 3 months',
  6: 'Every 6 months',
  12: 'Every year',
};
export const RECURRENCE_INTERVALS_MONTHS = Object.keys(RECURRENCE_LABELS).map(Number);

/** Lists the dates on which `series` occurs, up to and including `untilDate` and its `endDate`. */
export function listOccurrenceDates({ startDate, endDate, intervalMonths }, untilDate) {
  const lastDate = endDate !== null && endDate < untilDate ? endDate : untilDate;
  const dates = [];
  for (let date = startDate; date <= lastDate;) {
    dates.push(date);
    date = addMonths(startDate, dates.length * intervalMonths);
  }
  return dates;
}

/** Returns the first date after `today` on which `series` occurs, or null when it has ended. */
export function findNextOccurrenceDate(series, today) {
  const pastCount = listOccurrenceDates(series, today).length;
  const nextDate = addMonths(series.startDate, pastCount * series.intervalMonths);
  return series.endDate !== null && nextDate > series.endDate ? null : nextDate;
}

/** Returns, as `sumByCurrency` does, what `allSeries` cost over `monthCount` months on average. */
export function sumRecurringCosts(allSeries, monthCount) {
  const costs = allSeries.map(({ amountMinor, currency, intervalMonths }) => ({
    amountMinor: (amountMinor * monthCount) / intervalMonths,
    currency,
  }));
  return sumByCurrency(costs).map((total) => ({
    ...total,
    amountMinor: roundTo(total.amountMinor, 0),
  }));
}
