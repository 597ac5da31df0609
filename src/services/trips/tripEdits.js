import { DAY_MS, toIsoTime } from '../../../domain/dates';
import { classifyTrip } from '../../../domain/trips/classification';
import {
  canMergeTrips,
  copyVehicleFields,
  distortsOdometer,
  mergeTrips,
} from '../../../domain/trips/trips';
import { listHighestReading } from '../../db/readings';
import { findTripRow, listTripRows, updatePendingTrip } from '../../db/trips';
import { listVehicleRows } from '../../db/vehicles';
import { listVehicles } from '../vehicles';
import { dismissTripNotifications } from './tripNotifications';
import {
  createConfirmedTrips,
  removeTrips,
  replaceTrip,
  storePendingTrip,
  storeTripDetails,
} from './tripStore';

export class TripError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'TripError';
    this.code = code;
  }
}

async function requireTrip({ db, userId }, tripId) {
  const trip = await findTripRow(db, { userId, id: tripId });
  if (!trip) throw new TripError('not_found', `No trip has the id ${tripId}`);
  return trip;
}

/** Returns the fields that confirm a trip on the vehicle. It reads outside any transaction. */
async function getVehicleFields(account, vehicleId) {
  const vehicle = (await listVehicles(account)).find(({ id }) => id === vehicleId);
  if (!vehicle?.access.canWrite) {
    throw new TripError('forbidden', `Vehicle ${vehicleId} is missing or not writable`);
  }
  return { status: 'confirmed', vehicleId, ...copyVehicleFields(vehicle) };
}

/**
 * Confirms those of `tripIds` that are still pending, so a repeated call changes nothing.
 * Resolves to those trips as they were, which `undoConfirmTrips` takes.
 */
export async function confirmTrips(account, tripIds, { vehicleId, ...classification }) {
  const vehicleFields = await getVehicleFields(account, vehicleId);
  const toConfirmedTrip = (trip) => ({ ...classifyTrip(trip, classification), ...vehicleFields });
  const pendingTrips = await account.edit(async (editor) => {
    const trips = await listTripRows(editor.db, 'pending', { ids: tripIds });
    await createConfirmedTrips(editor, trips.map(toConfirmedTrip));
    return trips;
  });
  await dismissTripNotifications(account, tripIds);
  return pendingTrips;
}

/** The trips wait again under new ids, since their old ones now have tombstones. */
export function undoConfirmTrips(account, pendingTrips) {
  return account.edit(async (editor) => {
    for (const trip of pendingTrips) {
      await removeTrips(editor, [trip.id]);
      await storePendingTrip(editor.db, { ...trip, id: account.adapters.ids.createId() });
    }
  });
}

export function setTripCategory(account, tripId, category) {
  return account.edit(async (editor) => {
    const { status } = await requireTrip(editor, tripId);
    if (status === 'pending') await updatePendingTrip(editor.db, tripId, { category });
    else await editor.update('tripSummary', tripId, { category });
  });
}

async function assertNoOverlap({ db, userId }, { id, startAt, endAt }) {
  const overlappingTrip = await findTripRow(db, {
    userId,
    excludedId: id,
    startsAfter: toIsoTime(Date.parse(startAt) - DAY_MS),
    startsBefore: endAt,
    endsAfter: startAt,
  });
  if (overlappingTrip) {
    throw new TripError('trip_overlap', `${startAt}/${endAt} overlaps trip ${overlappingTrip.id}`);
  }
}

/** Adds a trip by hand, or applies `changes` to trip `tripId`. A `vehicleId` confirms the trip. */
export async function saveTrip(account, tripId, changes) {
  const vehicleFields = changes.vehicleId && (await getVehicleFields(account, changes.vehicleId));
  const id = tripId ?? account.adapters.ids.createId();
  await account.edit(async (editor) => {
    const original = tripId ? await requireTrip(editor, tripId) : null;
    const trip = { id, purpose: '', destination: '', ...original, ...changes, ...vehicleFields };
    if (changes.startAt || changes.endAt) await assertNoOverlap(editor, trip);
    await replaceTrip(editor, original, trip);
  });
  if (vehicleFields) await dismissTripNotifications(account, [id]);
  return id;
}

/** Resolves to the deleted trip, which `undoDeleteTrip` takes: its route is no longer stored. */
export async function deleteTrip(account, tripId) {
  const trip = await account.edit(async (editor) => {
    const storedTrip = await requireTrip(editor, tripId);
    await removeTrips(editor, [tripId], { isUndoable: true });
    return storedTrip;
  });
  await dismissTripNotifications(account, [tripId]);
  return trip;
}

/** Resolves to false when the delete can no longer be undone. */
export function undoDeleteTrip(account, trip) {
  return account.edit(async (editor) => {
    if (trip.status === 'pending') {
      await storePendingTrip(editor.db, trip);
      return true;
    }
    const isRestored = await editor.undoRemove('tripSummary', trip.id);
    if (isRestored) await storeTripDetails(editor.db, [trip]);
    return isRestored;
  });
}

async function assertOdometerUndistorted(db, earlier, later) {
  for (const vehicle of await listVehicleRows(db)) {
    const [reading] = await listHighestReading(db, vehicle.id);
    const readingAt = reading?.recordedAt ?? vehicle.initialOdometerAt;
    if (distortsOdometer(earlier, later, readingAt)) {
      throw new TripError(
        'reading_between',
        `The merged trip would span a reading at ${readingAt}`,
      );
    }
  }
}

/** Merges trip `otherId` into the adjacent trip `tripId`, which keeps its id. */
export async function mergeConsecutiveTrips(account, tripId, otherId) {
  await account.edit(async (editor) => {
    const trip = await requireTrip(editor, tripId);
    const other = await requireTrip(editor, otherId);
    const [earlier, later] = trip.startAt < other.startAt ? [trip, other] : [other, trip];
    if (!canMergeTrips(earlier, later)) {
      throw new TripError('not_mergeable', `Trips ${tripId} and ${otherId} cannot be merged`);
    }
    await assertOdometerUndistorted(editor.db, earlier, later);
    await replaceTrip(editor, trip, { ...mergeTrips(earlier, later), id: tripId });
    await removeTrips(editor, [otherId]);
  });
  await dismissTripNotifications(account, [tripId, otherId]);
}
