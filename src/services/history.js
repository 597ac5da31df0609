import { getMonth, getMonthRange } from '../../domain/dates';
import { sumByCurrency } from '../../domain/money';
import { listOutboxEntriesOf } from '../db/outbox';
import { findRecordDateAt, listRecords, sumRecordsByMonth } from '../db/records';
import { listRecurringExpenses } from '../db/recurringExpenses';
import { countAttachments } from './documents/attachments';
import { getIntervalsByRecordId } from './economy';

const PAGE_SIZE = 50;

/** Totals the whole months that `records` touch, within `filter`. */
async function getMonthTotals(db, vehicleId, filter, records) {
  const firstDate = getMonthRange(getMonth(records.at(-1).date)).startDate;
  const lastDate = getMonthRange(getMonth(records[0].date)).endDate;
  const rows = await sumRecordsByMonth(db, vehicleId, {
    ...filter,
    startDate: filter.startDate > firstDate ? filter.startDate : firstDate,
    endDate: filter.endDate < lastDate ? filter.endDate : lastDate,
  });
  const months = [...new Set(rows.map(({ month }) => month))];
  return Object.fromEntries(
    months.map((month) => [month, sumByCurrency(rows.filter((row) => row.month === month))]),
  );
}

async function addDisplayFields(db, vehicleId, records) {
  const recordIds = records.map(({ id }) => id);
  const intervals = await getIntervalsByRecordId(db, vehicleId, records);
  const attachmentCounts = await countAttachments(db, recordIds);
  const queuedEntries = await listOutboxEntriesOf(db, recordIds);
  const unsyncedIds = new Set(queuedEntries.map(({ entityId }) => entityId));
  const allSeries = await listRecurringExpenses(db, vehicleId);
  return records.map((record) => ({
    ...record,
    economy: intervals.get(record.id)?.economy ?? null,
    attachmentCount: attachmentCounts.get(record.id) ?? 0,
    isUnsynced: unsyncedIds.has(record.id),
    intervalMonths: allSeries.find(({ id }) => id === record.seriesId)?.intervalMonths ?? null,
  }));
}

/**
 * Returns about PAGE_SIZE records dated before `beforeDate`, newest first and in whole days, as
 * `{ records, monthTotals, nextBeforeDate }`. `nextBeforeDate` is null on the last page.
 */
export async function getHistoryPage(account, vehicleId, filter = {}, beforeDate = null) {
  const { db } = account;
  const lastDate = await findRecordDateAt(db, vehicleId, { ...filter, beforeDate }, PAGE_SIZE - 1);
  const pageFilter = { ...filter, beforeDate, startDate: lastDate ?? filter.startDate };
  const records = await listRecords(db, vehicleId, pageFilter);
  if (records.length === 0) return { records, monthTotals: {}, nextBeforeDate: null };
  return {
    records: await addDisplayFields(db, vehicleId, records),
    monthTotals: await getMonthTotals(db, vehicleId, filter, records),
    nextBeforeDate: lastDate,
  };
}
