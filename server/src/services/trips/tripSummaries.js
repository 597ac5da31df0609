import { eq } from 'drizzle-orm';
import { toIsoTime } from '../../../../domain/dates.js';
import { getRecordedAt } from '../../../../domain/records.js';
import { copyVehicleFields } from '../../../../domain/trips/trips.js';
import { runTransaction } from '../../db/queries.js';
import { tripSummaries } from '../../db/schema/trips.js';
import { createFieldError, createForbiddenError, createNotFoundError } from '../../errors.js';
import { capClientTimeMs } from '../time.js';
import { assertVehicleWritable } from '../vehicles/planLimits.js';
import { findTripSummary, removeTripSummary, storeTripSummary } from './tripSummaryStore.js';

/** The fields that determine what a summary adds to a vehicle's odometer. */
const ODOMETER_FIELDS = ['vehicleId', 'date', 'startAt', 'endAt', 'distanceKm'];

function changesFields(previous, input, names) {
  return !previous || names.some((name) => name in input && input[name] !== previous[name]);
}

/** A trip without times keeps its stored ones, or has no duration and is timed like a reading. */
function resolveTimes({ clock }, { date, startAt, endAt }, previous) {
  if (startAt || endAt) return { startAt: startAt ?? endAt, endAt: endAt ?? startAt };
  if (previous?.date === date) return { startAt: previous.startAt, endAt: previous.endAt };
  const recordedAt = getRecordedAt(date, clock.now());
  return { startAt: recordedAt, endAt: recordedAt };
}

function findOwnTripSummary(context, user, tripId) {
  const summary = findTripSummary(context, tripId);
  if (summary && summary.userId !== user.id) {
    throw createForbiddenError(`tripSummary ${tripId} belongs to another user`);
  }
  return summary;
}

/** Returns the input of a POST, whose `formerVehicle` counts for a new summary only. */
export function resolveCreateInput(context, user, { formerVehicle, ...input }) {
  if (!formerVehicle || input.vehicleId !== null) return input;
  const previous = findOwnTripSummary(context, user, input.tripId);
  return previous ? { ...input, vehicleId: previous.vehicleId } : { ...input, ...formerVehicle };
}

/** Returns the input that a PATCH of `changes` amounts to. It never brings back a deleted trip. */
export function resolveUpdateInput(context, user, tripId, changes) {
  const previous = findOwnTripSummary(context, user, tripId);
  if (!previous) throw createNotFoundError('tripSummary', tripId);
  const { vehicleId, date, startAt, endAt } = previous;
  return { tripId, vehicleId, date, startAt, endAt, ...changes };
}

/**
 * Returns the vehicle whose odometer `input` affects, or null. Changing only the category needs
 * no role, so a former member can still correct their own allowance.
 */
export function findAffectedVehicleId(context, user, input) {
  const previous = findOwnTripSummary(context, user, input.tripId);
  return changesFields(previous, input, ODOMETER_FIELDS) ? input.vehicleId : null;
}

/** The last write wins for the whole summary. `vehicle` is that of `findAffectedVehicleId`. */
export function saveTripSummary(context, { user, vehicle }, { editedAt, ...input }) {
  const previous = findOwnTripSummary(context, user, input.tripId);
  const updatedAt = toIsoTime(capClientTimeMs(context, editedAt));
  if (previous && updatedAt < previous.updatedAt) return previous;
  if (!changesFields(previous, input, [...ODOMETER_FIELDS, 'category'])) return previous;

  const isDetached = previous ? previous.vehicleId === null : 'vehicleName' in input;
  if (input.vehicleId === null && !isDetached) {
    throw createFieldError('vehicleId', 'Null requires a detached summary or formerVehicle');
  }
  const times = resolveTimes(context, input, previous);
  if (times.endAt < times.startAt) throw createFieldError('endAt', 'Expected startAt or later');
  if (vehicle) assertVehicleWritable(context, vehicle);

  const summary = {
    ...previous,
    ...input,
    ...times,
    ...(vehicle && copyVehicleFields(vehicle)),
    userId: user.id,
    updatedAt,
  };
  return runTransaction(context.database, () => storeTripSummary(context, summary, previous));
}

export function deleteTripSummary(context, user, tripId) {
  const summary = findOwnTripSummary(context, user, tripId);
  if (summary) runTransaction(context.database, () => removeTripSummary(context, summary));
}

function listTripSummaries({ database }, condition) {
  return database.select().from(tripSummaries).where(condition).all();
}

/** Leaves each summary with its author alone, with the vehicle's final details. Call in a transaction. */
export function detachTripSummaries(context, vehicle) {
  const vehicleFields = { ...copyVehicleFields(vehicle), vehicleId: null };
  for (const summary of listTripSummaries(context, eq(tripSummaries.vehicleId, vehicle.id))) {
    storeTripSummary(context, { ...summary, ...vehicleFields }, summary);
  }
}

/** Call in a transaction. */
export function removeUserTripSummaries(context, userId) {
  for (const summary of listTripSummaries(context, eq(tripSummaries.userId, userId))) {
    removeTripSummary(context, summary);
  }
}
