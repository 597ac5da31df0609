import { asc, between, lt } from 'drizzle-orm';

import { insertRows } from './rows';
import { routePoints } from './schema/trips';

export function appendRoutePoints(db, points) {
  return insertRows(db, routePoints, points);
}

/** Returns the `[lat, lng]` pairs recorded in the inclusive time range. */
export async function getRecordedRoute(db, startMs, endMs) {
  const points = await db
    .select()
    .from(routePoints)
    .where(between(routePoints.timeMs, startMs, endMs))
    .orderBy(asc(routePoints.timeMs));
  return points.map(({ lat, lng }) => [lat, lng]);
}

/** Deletes the points before `keepFromMs`, or all of them when it is null. */
export async function deleteRoutePoints(db, keepFromMs) {
  await db
    .delete(routePoints)
    .where(keepFromMs === null ? undefined : lt(routePoints.timeMs, keepFromMs));
}
