import { and, eq, gt } from 'drizzle-orm';

import { tripSummaries } from './schema/logbook';

/** Lists the times and distances of the vehicle's trips that end after `sinceAt`. */
export function listTripDistancesSince(db, vehicleId, sinceAt) {
  const { startAt, endAt, distanceKm } = tripSummaries;
  return db
    .select({ startAt, endAt, distanceKm })
    .from(tripSummaries)
    .where(and(eq(tripSummaries.vehicleId, vehicleId), gt(endAt, sinceAt)));
}
