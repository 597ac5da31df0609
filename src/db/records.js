import { and, asc, count, desc, eq, gte, inArray, lt, lte, ne, sql } from 'drizzle-orm';

import { FREE_RECORD_LIMIT, LIMITED_RECORD_KINDS } from '../../domain/plans';
import {
  ENERGY_TYPE_LABELS,
  EXPENSE_CATEGORY_LABELS,
  RECORD_KIND_LABELS,
} from '../../domain/records';
import { foldText } from '../../domain/text';
import { findRow, listRowsIn } from './rows';
import { records } from './schema/logbook';

export function toRecordRow(record) {
  const texts = [
    record.title,
    record.vendor,
    record.notes,
    RECORD_KIND_LABELS[record.kind],
    EXPENSE_CATEGORY_LABELS[record.category],
    ENERGY_TYPE_LABELS[record.energyType],
  ];
  return { ...record, searchText: foldText(texts.filter(Boolean).join('\n')) };
}

/** `filter` may hold `kind`, `category`, `startDate`, `endDate`, `beforeDate` and `search`. */
function matchFilter(vehicleId, { kind, category, startDate, endDate, beforeDate, search = '' }) {
  const searchTerms = foldText(search).split(/\s+/).filter(Boolean);
  return and(
    eq(records.vehicleId, vehicleId),
    kind ? eq(records.kind, kind) : undefined,
    category ? eq(records.category, category) : undefined,
    startDate ? gte(records.date, startDate) : undefined,
    endDate ? lte(records.date, endDate) : undefined,
    beforeDate ? lt(records.date, beforeDate) : undefined,
    ...searchTerms.map((term) => sql`instr(${records.searchText}, ${term}) > 0`),
  );
}

export function findRecord(db, recordId) {
  return findRow(db, records, recordId);
}

export function listRecordsByIds(db, recordIds) {
  return listRowsIn(db, records, records.id, recordIds);
}

/** Lists the vehicle's records that match `filter`, newest first. */
export function listRecords(db, vehicleId, filter = {}) {
  return db
    .select()
    .from(records)
    .where(matchFilter(vehicleId, filter))
    .orderBy(
      desc(records.date),
      desc(records.recordedAt),
      desc(records.odometer),
      desc(records.id),
    );
}

/** Returns the date of the record at `offset` among the matches, newest first, or null. */
export async function findRecordDateAt(db, vehicleId, filter, offset) {
  const row = await db
    .select({ date: records.date })
    .from(records)
    .where(matchFilter(vehicleId, filter))
    .orderBy(desc(records.date))
    .limit(1)
    .offset(offset)
    .get();
  return row?.date ?? null;
}

/** The date bound keeps SQLite on a date index; with a limit alone it sorts the whole logbook. */
export async function listLatestRecords(db, vehicleId, kind, recordCount) {
  const startDate = await findRecordDateAt(db, vehicleId, { kind }, recordCount - 1);
  return (await listRecords(db, vehicleId, { kind, startDate })).slice(0, recordCount);
}

/** Returns `{ month, currency, amountMinor, recordCount }` for each month and currency. */
export function sumRecordsByMonth(db, vehicleId, filter) {
  const month = sql`substr(${records.date}, 1, 7)`;
  return db
    .select({
      month,
      currency: records.currency,
      amountMinor: sql`sum(${records.amountMinor})`,
      recordCount: count(),
    })
    .from(records)
    .where(matchFilter(vehicleId, filter))
    .groupBy(month, records.currency);
}

const matchLimitedRecords = (vehicleId) =>
  and(eq(records.vehicleId, vehicleId), inArray(records.kind, LIMITED_RECORD_KINDS));

/** Counts the records that the free plan limits, stopping at the limit. */
export async function countLimitedRecords(db, vehicleId) {
  const rows = await db
    .select({ kind: records.kind })
    .from(records)
    .where(matchLimitedRecords(vehicleId))
    .limit(FREE_RECORD_LIMIT);
  return rows.length;
}

/** Lists the ids of the records that stay editable on the free plan: the first ones created. */
export async function listFreeRecordIds(db, vehicleId) {
  const rows = await db
    .select({ id: records.id })
    .from(records)
    .where(matchLimitedRecords(vehicleId))
    .orderBy(asc(records.createdAt), asc(records.id))
    .limit(FREE_RECORD_LIMIT);
  return rows.map(({ id }) => id);
}

const VENDOR_SAMPLE_SIZE = 200;

/** Lists the vendors of the vehicle's latest records of `kind`, most frequent first. */
export async function listRecentVendors(db, vehicleId, kind) {
  const latest = db
    .select({ vendor: records.vendor, date: records.date })
    .from(records)
    .where(matchFilter(vehicleId, { kind }))
    .orderBy(desc(records.date))
    .limit(VENDOR_SAMPLE_SIZE)
    .as('latest');
  const rows = await db
    .select({ vendor: latest.vendor })
    .from(latest)
    .where(ne(latest.vendor, ''))
    .groupBy(latest.vendor)
    .orderBy(desc(count()), desc(sql`max(${latest.date})`));
  return rows.map(({ vendor }) => vendor);
}
