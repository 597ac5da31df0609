import { and, asc, count, desc, eq, gte, inArray, lte, min, ne, sql } from 'drizzle-orm';
import { MAX_CITATION_COUNT } from '../../../../../domain/assistant.js';
import { records } from '../../../db/schema/records.js';
import { createRecordCondition } from './recordCondition.js';

const RECORD_COLUMNS = Object.fromEntries(
  `id vehicleId kind date odometer amountMinor currency quantity energyType fullTank category title
    vendor notes partIds`
    .split(/\s+/)
    .map((name) => [name, records[name]]),
);
const TIME_COLUMNS = [records.date, records.recordedAt, records.odometer, records.id];
const NEWEST_FIRST = TIME_COLUMNS.map((column) => desc(column));

// By the keys of GROUPINGS in answers/grouping.js.
const GROUPING_COLUMNS = {
  month: { month: sql`substr(${records.date}, 1, 7)` },
  year: { year: sql`substr(${records.date}, 1, 4)` },
  vendor: { vendor: records.vendor },
  category: { kind: records.kind, category: records.category },
};

/** Lists the records of `ids` that still exist, in that order. */
export function listRecordsById(database, ids) {
  const rows = database.select(RECORD_COLUMNS).from(records).where(inArray(records.id, ids)).all();
  return ids.flatMap((id) => rows.filter((row) => row.id === id));
}

/** Returns the queries on the records that match the RecordFilter `filter`. */
export function createRecordSelection(database, filter) {
  const condition = createRecordCondition(database, filter);
  const select = (columns, extraCondition) =>
    database.select(columns).from(records).where(and(condition, extraCondition));

  // The index yields the date of the last row at once, which spares sorting the rows beyond it.
  function listByTime(columns, order, limit) {
    const dates = select({ date: records.date }).orderBy(order(records.date)).limit(limit).all();
    if (dates.length === 0) return [];
    const isWithinLimit = (order === desc ? gte : lte)(records.date, dates.at(-1).date);
    return select(columns, isWithinLimit)
      .orderBy(...TIME_COLUMNS.map((column) => order(column)))
      .limit(limit)
      .all();
  }

  return {
    listLatest: (limit) => listByTime(RECORD_COLUMNS, desc, limit),
    listEarliest: (limit) => listByTime(RECORD_COLUMNS, asc, limit),
    listCitedIds: () =>
      listByTime({ id: records.id }, desc, MAX_CITATION_COUNT).map(({ id }) => id),

    /** Lists the highest amounts in `currency` if `direction` is -1, and the lowest if it is 1. */
    listByAmount: (currency, direction, limit) =>
      select(RECORD_COLUMNS, eq(records.currency, currency))
        .orderBy((direction < 0 ? desc : asc)(records.amountMinor), ...NEWEST_FIRST)
        .limit(limit)
        .all(),

    /**
     * Lists the `amountMinor`, `recordCount` and first `date` of each `vehicleId` and `currency`,
     * further split by `grouping`, a key of GROUPING_COLUMNS, if given.
     */
    listTotals(grouping) {
      const { vehicleId, currency, amountMinor, date } = records;
      const keys = { ...GROUPING_COLUMNS[grouping], currency, vehicleId };
      const amountSum = sql`sum(${amountMinor})`;
      return select({ ...keys, amountMinor: amountSum, recordCount: count(), date: min(date) })
        .groupBy(...Object.values(keys))
        .orderBy(desc(min(date)))
        .all();
    },

    listPartIds: () =>
      select({ partIds: records.partIds }, ne(records.partIds, []))
        .groupBy(records.partIds)
        .all()
        .flatMap(({ partIds }) => partIds),

    /** Lists every record, with only the fields that quantities and prices need. */
    listFills() {
      const { id, vehicleId, date, amountMinor, currency, quantity, energyType, vendor } = records;
      // For thousands of rows, Drizzle's mapping takes longer than the query.
      return select({ id, vehicleId, date, amountMinor, currency, quantity, energyType, vendor })
        .orderBy(...NEWEST_FIRST)
        .values()
        .map(([id, vehicleId, date, amountMinor, currency, quantity, energyType, vendor]) => ({
          id,
          vehicleId,
          date,
          amountMinor,
          currency,
          quantity,
          energyType,
          vendor,
        }));
    },
  };
}
