import { and, asc, between, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { addDays } from '../../domain/dates';
import { records, tripSummaries } from './schema/logbook';

// A trip is dated by its departure in its author's time zone; its indexed `endAt` is in UTC.
const TRIP_END_MARGIN_DAYS = 31;

const matchRecords = (vehicleId, kind, { startDate, endDate }) =>
  and(
    eq(records.vehicleId, vehicleId),
    eq(records.kind, kind),
    between(records.date, startDate, endDate),
  );

/** Returns `{ category, currency, amountMinor }` for the vehicle's expenses in `range`. */
export function sumExpensesByCategory(db, vehicleId, range) {
  const category = sql`coalesce(${records.category}, 'other')`;
  return db
    .select({ category, currency: records.currency, amountMinor: sql`sum(${records.amountMinor})` })
    .from(records)
    .where(and(matchRecords(vehicleId, 'expense', range), isNotNull(records.amountMinor)))
    .groupBy(category, records.currency);
}

export function listFillAmounts(db, vehicleId, range) {
  const { date, energyType, quantity, amountMinor, currency } = records;
  return db
    .select({ date, energyType, quantity, amountMinor, currency })
    .from(records)
    .where(matchRecords(vehicleId, 'fuel', range));
}

export function listTripsInRange(db, vehicleId, { startDate, endDate }) {
  const { date, startAt, endAt, distanceKm, category } = tripSummaries;
  return db
    .select({ vehicleId: tripSummaries.vehicleId, date, startAt, endAt, distanceKm, category })
    .from(tripSummaries)
    .where(
      and(
        eq(tripSummaries.vehicleId, vehicleId),
        between(endAt, addDays(startDate, -1), addDays(endDate, TRIP_END_MARGIN_DAYS)),
        between(date, startDate, endDate),
      ),
    );
}

/** Lists the dates of the vehicle's first record, last record and first trip, where they exist. */
export async function listBoundaryDates(db, vehicleId) {
  const selectDate = (table, order) =>
    db
      .select({ date: table.date })
      .from(table)
      .where(eq(table.vehicleId, vehicleId))
      .orderBy(order)
      .limit(1);
  const rows = [
    ...(await selectDate(records, asc(records.date))),
    ...(await selectDate(records, desc(records.date))),
    ...(await selectDate(tripSummaries, asc(tripSummaries.endAt))),
  ];
  return rows.map(({ date }) => date);
}
