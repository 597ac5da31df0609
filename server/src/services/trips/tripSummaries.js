import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { getRecordedAt } from '../../../../domain/records.js';
import { copyVehicleFields } from '../../../../domain/trips/trips.js';
import { runTransaction } from '../../db/queries.js';
import { tripSummaries } from '../../db/schema/trips.js';
import { createFieldError, createForbiddenError, createNotFoundError } from '../../errors.js';
import { createFieldTimes, getLatestFieldInstant, mergeFields } from '../sync/fieldMerge.js';
import { capClientTimeMs } from '../time.js';
import { findUserById } from '../users.js';
import { findRole } from '../vehicles/access.js';
import { assertVehicleWritable } from '../vehicles/planLimits.js';
import { findTripSummary, removeTripSummary, storeTripSummary } from './tripSummaryStore.js';

/** The fields that determine what a summary adds to a vehicle's odometer. */
const ODOMETER_FIELDS = ['vehicleId', 'date', 'startAt', 'endAt', 'distanceKm'];

const createDetachmentError = () =>
  createFieldError('vehicleId', 'Null requires a detached summary or formerVehicle');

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

// A "write" is `{ previous, summary, changes }`: the stored row, if any, the row after the request,
// and the fields that differ. The access check and the save both work from it.

function prepareMerge(context, previous, { editedAt, ...fields }) {
  const { changes, fieldTimes } = mergeFields(previous, fields, capClientTimeMs(context, editedAt));
  if (changes.vehicleId === null) throw createDetachmentError();
  return { previous, summary: { ...previous, ...changes, fieldTimes }, changes };
}

/** Returns the write of a POST, whose `formerVehicle` counts for a new summary only. */
export function prepareTripCreate(context, user, body) {
  const { tripId = randomUUID(), formerVehicle, editedAt, ...input } = body;
  const previous = findOwnTripSummary(context, user, tripId);
  const fields = { ...input, ...resolveTimes(context, input, previous) };
  if (previous) {
    if (formerVehicle && fields.vehicleId === null) delete fields.vehicleId;
    return prepareMerge(context, previous, { ...fields, editedAt });
  }
  if (fields.vehicleId === null && !formerVehicle) throw createDetachmentError();
  const fieldTimes = createFieldTimes(capClientTimeMs(context, editedAt));
  const summary = { tripId, userId: user.id, ...formerVehicle, ...fields, fieldTimes };
  return { previous, summary, changes: fields };
}

/** Returns the write of a PATCH, which never brings back a deleted trip. */
export function prepareTripUpdate(context, user, tripId, input) {
  const previous = findOwnTripSummary(context, user, tripId);
  if (!previous) throw createNotFoundError('tripSummary', tripId);
  return prepareMerge(context, previous, input);
}

/**
 * Returns the vehicle whose odometer the write affects, or null. Changing only the category needs
 * no role, so a former member can still correct their own allowance.
 */
export function findAffectedVehicleId({ summary, changes }) {
  return ODOMETER_FIELDS.some((name) => name in changes) ? summary.vehicleId : null;
}

/** Stores a write, and returns the row. `vehicle` is that of `findAffectedVehicleId`. */
export function saveTripSummary(context, { previous, summary, changes }, vehicle) {
  const { tripId, fieldTimes } = summary;
  if (Object.keys(changes).length === 0) {
    const isTrip = eq(tripSummaries.tripId, tripId);
    context.database.update(tripSummaries).set({ fieldTimes }).where(isTrip).run();
    return previous;
  }
  if (summary.endAt < summary.startAt) throw createFieldError('endAt', 'Expected startAt or later');
  if (vehicle) assertVehicleWritable(context, vehicle);

  const row = {
    ...summary,
    ...(vehicle && copyVehicleFields(vehicle)),
    updatedAt: getLatestFieldInstant(fieldTimes),
  };
  return runTransaction(context.database, () => storeTripSummary(context, row, previous));
}

export function deleteTripSummary(context, user, tripId) {
  const summary = findOwnTripSummary(context, user, tripId);
  if (summary) runTransaction(context.database, () => removeTripSummary(context, summary));
}

function listTripSummaries({ database }, condition) {
  return database.select().from(tripSummaries).where(condition).all();
}

/**
 * Leaves each summary with its author alone. It gets the vehicle's final details, unless its author
 * is a former member, who may no longer read them. Call in a transaction, before any revocation.
 */
export function detachTripSummaries(context, vehicle) {
  for (const summary of listTripSummaries(context, eq(tripSummaries.vehicleId, vehicle.id))) {
    const role = findRole(context, findUserById(context, summary.userId), vehicle);
    const vehicleFields = role && copyVehicleFields(vehicle);
    storeTripSummary(context, { ...summary, ...vehicleFields, vehicleId: null }, summary);
  }
}

/** Call in a transaction. */
export function removeUserTripSummaries(context, userId) {
  for (const summary of listTripSummaries(context, eq(tripSummaries.userId, userId))) {
    removeTripSummary(context, summary);
  }
}
