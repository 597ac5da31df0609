import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { toIsoTime } from '../../../../domain/dates.js';
import { runTransaction } from '../../db/queries.js';
import { vehicles, vehicleTombstones } from '../../db/schema/vehicles.js';
import { VEHICLE_DEFAULTS } from '../../schemas/vehicles.js';
import { deleteVehicleMessages } from '../assistant/cleanup.js';
import { deleteVehicleDocuments } from '../documents/cleanup.js';
import { purgeDeletedFiles } from '../fileDeletions.js';
import { createFieldTimes, getLatestFieldInstant, mergeFields } from '../sync/fieldMerge.js';
import { allocateRevision } from '../sync/revisions.js';
import { capClientTimeMs } from '../time.js';
import { detachTripSummaries } from '../trips/tripSummaries.js';
import { assertVehicleNotDeleted, findVehicle } from './access.js';
import { assertCanAddVehicle, assertVehicleWritable } from './planLimits.js';

/** Sets columns without a field merge, and returns the updated vehicle. */
export function setVehicleValues(context, vehicleId, values) {
  context.database.update(vehicles).set(values).where(eq(vehicles.id, vehicleId)).run();
  return findVehicle(context, vehicleId);
}

/** Merges `fields` into `vehicle` as a synced entity's are merged, and returns the new row. */
export function updateVehicle(context, vehicle, { editedAt, ...fields }) {
  const editedAtMs = capClientTimeMs(context, editedAt);
  const { changes, fieldTimes, hasChanges } = mergeFields(vehicle, fields, editedAtMs);
  if (!hasChanges) return setVehicleValues(context, vehicle.id, { fieldTimes });

  assertVehicleWritable(context, vehicle);
  return runTransaction(context.database, () =>
    setVehicleValues(context, vehicle.id, {
      ...changes,
      fieldTimes,
      updatedAt: getLatestFieldInstant(fieldTimes),
      revision: allocateRevision(context, vehicle.id),
    }),
  );
}

/** Inserts a vehicle, or merges the fields when its id exists; the caller then has to be its owner. */
export function createVehicle(context, user, input) {
  const { id = randomUUID(), odometer, createdAt, editedAt, ...otherFields } = input;
  const fields = { ...otherFields, initialOdometer: odometer };
  const existingVehicle = findVehicle(context, id);
  if (existingVehicle) return updateVehicle(context, existingVehicle, { ...fields, editedAt });

  assertVehicleNotDeleted(context, id);
  assertCanAddVehicle(context, user);
  const creationInstant = toIsoTime(capClientTimeMs(context, createdAt));
  const editedAtMs = capClientTimeMs(context, editedAt);
  const row = {
    ...VEHICLE_DEFAULTS,
    initialOdometerAt: creationInstant,
    ...fields,
    id,
    ownerId: user.id,
    ownedSince: creationInstant,
    createdAt: creationInstant,
    updatedAt: toIsoTime(editedAtMs),
    fieldTimes: createFieldTimes(editedAtMs),
  };
  context.database.insert(vehicles).values(row).run();
  return findVehicle(context, id);
}

/** Deletes the vehicle's row, which cascades to its entities. Call in a transaction. */
export function removeVehicle(context, vehicle) {
  const { database } = context;
  detachTripSummaries(context, vehicle);
  deleteVehicleDocuments(context, vehicle.id);
  deleteVehicleMessages(context, vehicle.id);
  database.delete(vehicles).where(eq(vehicles.id, vehicle.id)).run();
  database.insert(vehicleTombstones).values({ id: vehicle.id }).run();
}

export async function deleteVehicle(context, vehicle) {
  runTransaction(context.database, () => removeVehicle(context, vehicle));
  await purgeDeletedFiles(context);
}
