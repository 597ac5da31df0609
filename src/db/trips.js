import {
  and,
  asc,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  lt,
  lte,
  ne,
  sum,
} from 'drizzle-orm';

import { addDays } from '../../domain/dates';
import { tripSummaries } from './schema/logbook';
import { pendingTrips, tripDetails } from './schema/trips';

// A trip is a row of `pendingTrips` or of `tripSummaries`, joined with its `tripDetails`.
// A filter has `userId`, and optionally `id`, `ids`, `excludedId`, `vehicleId`, `category`, the inclusive
// `startDate` and `endDate`, and the exclusive instants `startsAfter`, `startsBefore`, `endsAfter`.

const TABLES_BY_STATUS = { pending: pendingTrips, confirmed: tripSummaries };

function toCondition(table, filter) {
  const { id, ids, excludedId, vehicleId, category, startDate, endDate } = filter;
  const { startsAfter, startsBefore, endsAfter } = filter;
  return and(
    table === tripSummaries ? eq(table.userId, filter.userId) : undefined,
    id && eq(table.id, id),
    ids && inArray(table.id, ids),
    excludedId && ne(table.id, excludedId),
    vehicleId && eq(table.vehicleId, vehicleId),
    category && eq(table.category, category),
    // `startAt` is the indexed column, and a local date is within a day of its UTC date.
    startDate && and(gte(table.date, startDate), gte(table.startAt, addDays(startDate, -1))),
    endDate && and(lte(table.date, endDate), lt(table.startAt, addDays(endDate, 2))),
    startsAfter && gt(table.startAt, startsAfter),
    startsBefore && lt(table.startAt, startsBefore),
    endsAfter && gt(table.endAt, endsAfter),
  );
}

/** Lists the trips of one `status`, newest first unless `isAscending`. */
export async function listTripRows(db, status, filter, options = {}) {
  const { limit = -1, isAscending = false, includesRoutes = true } = options;
  const table = TABLES_BY_STATUS[status];
  const { purpose, destination, ends, route } = tripDetails;
  const rows = await db
    .select({
      ...getTableColumns(table),
      purpose,
      destination,
      ends,
      ...(includesRoutes && { route }),
    })
    .from(table)
    .leftJoin(tripDetails, eq(tripDetails.id, table.id))
    .where(toCondition(table, filter))
    .orderBy(isAscending ? asc(table.startAt) : desc(table.startAt))
    .limit(limit);
  // A trip that was recorded on another phone has no details here.
  return rows.map((row) => ({
    ...row,
    status,
    purpose: row.purpose ?? '',
    destination: row.destination ?? '',
  }));
}

/** Returns the pending or confirmed trip that sorts first among those matching `filter`, or null. */
export async function findTripRow(db, filter, { isAscending = false } = {}) {
  const options = { limit: 1, isAscending };
  const trips = [
    ...(await listTripRows(db, 'pending', filter, options)),
    ...(await listTripRows(db, 'confirmed', filter, options)),
  ].sort((a, b) => (a.startAt < b.startAt ? -1 : 1));
  return trips.at(isAscending ? 0 : -1) ?? null;
}

export async function countPendingTripRows(db, filter) {
  const [row] = await db
    .select({ tripCount: count() })
    .from(pendingTrips)
    .where(toCondition(pendingTrips, filter));
  return row.tripCount;
}

export function sumConfirmedDistanceByDate(db, filter) {
  return db
    .select({ date: tripSummaries.date, distanceKm: sum(tripSummaries.distanceKm).mapWith(Number) })
    .from(tripSummaries)
    .where(toCondition(tripSummaries, filter))
    .groupBy(tripSummaries.date);
}

export async function listUnannouncedTripIds(db) {
  const rows = await db
    .select({ id: pendingTrips.id })
    .from(pendingTrips)
    .where(eq(pendingTrips.isAnnounced, false));
  return rows.map(({ id }) => id);
}

export async function updatePendingTrip(db, id, values) {
  await db.update(pendingTrips).set(values).where(eq(pendingTrips.id, id));
}
