import { getRouteEnds } from '../../../domain/trips/route';
import { COPIED_VEHICLE_FIELDS } from '../../../domain/trips/trips';
import { deleteRowsIn, upsertRows } from '../../db/rows';
import { pendingTrips, tripDetails } from '../../db/schema/trips';

// The writes that keep a trip's tables consistent. Each runs in the caller's transaction.

const SUMMARY_FIELDS = [
  ...['id', 'vehicleId', 'date', 'startAt', 'endAt', 'distanceKm', 'category'],
  ...COPIED_VEHICLE_FIELDS,
];

const toSummary = (trip) => Object.fromEntries(SUMMARY_FIELDS.map((name) => [name, trip[name]]));

export function storeTripDetails(db, trips) {
  const rows = trips.map(({ id, purpose, destination, route = null }) => ({
    id,
    purpose,
    destination,
    route,
    ends: route && getRouteEnds(route),
  }));
  return upsertRows(db, tripDetails, rows);
}

export async function storePendingTrip(db, trip) {
  await upsertRows(db, pendingTrips, [trip]);
  await storeTripDetails(db, [trip]);
}

/** Stores `trips` that are new or were pending, and queues their summaries. */
export async function createConfirmedTrips(editor, trips) {
  const tripIds = trips.map(({ id }) => id);
  await deleteRowsIn(editor.db, pendingTrips, pendingTrips.id, tripIds);
  await editor.createMany('tripSummary', trips.map(toSummary));
  await storeTripDetails(editor.db, trips);
}

/** Replaces the stored `original`, which may be null, with `trip`. */
export async function replaceTrip(editor, original, trip) {
  if (trip.status === 'pending') {
    await storePendingTrip(editor.db, trip);
  } else if (original?.status === 'confirmed') {
    await editor.update('tripSummary', trip.id, toSummary(trip));
    await storeTripDetails(editor.db, [trip]);
  } else {
    await createConfirmedTrips(editor, [trip]);
  }
}

/** Deletes pending or confirmed trips with their routes. `options` are those of `removeMany`. */
export async function removeTrips(editor, tripIds, options) {
  await deleteRowsIn(editor.db, pendingTrips, pendingTrips.id, tripIds);
  await deleteRowsIn(editor.db, tripDetails, tripDetails.id, tripIds);
  await editor.removeMany('tripSummary', tripIds, options);
}
