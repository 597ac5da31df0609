import { deriveOdometer, findHighestReading, getInitialReading } from '../../domain/odometer';
import { getProfile } from '../db/profile';
import { listHighestReading } from '../db/readings';
import { listTripDistancesSince } from '../db/tripSummaries';
import { listVehicleRows } from '../db/vehicles';
import { getChangedValues } from '../sync/payloads';
import { getVehicleAccess } from './access';
import { attachFiles } from './documents/attachments';

async function getOdometer(db, vehicle) {
  const readings = [getInitialReading(vehicle), ...(await listHighestReading(db, vehicle.id))];
  const highestReading = findHighestReading(readings);
  const trips = await listTripDistancesSince(db, vehicle.id, highestReading.recordedAt);
  return { ...deriveOdometer(highestReading, trips), readingDate: highestReading.date };
}

/** Lists the vehicles with their derived `odometer`, `tripDistanceKm`, `readingDate` and `access`. */
export async function listVehicles(account) {
  const { db } = account;
  const [user, vehicles] = await Promise.all([getProfile(db), listVehicleRows(db)]);
  const nowMs = account.adapters.clock.now();
  return Promise.all(
    vehicles.map(async (vehicle) => ({
      ...vehicle,
      ...(await getOdometer(db, vehicle)),
      access: await getVehicleAccess(db, vehicle, { user, vehicles, nowMs }),
    })),
  );
}

/**
 * Creates a vehicle, or updates the fields that differ from `original`.
 * `photoFile` and `registrationFile` are newly picked files, to store with it.
 */
export function saveVehicle(account, { original, values, photoFile, registrationFile }) {
  const allValues = {
    ...values,
    ...(photoFile && { photoDocId: photoFile.id }),
    ...(registrationFile && { registrationDocId: registrationFile.id }),
  };
  return account.edit(async (editor) => {
    const vehicle = original
      ? await editor.update('vehicle', original.id, getChangedValues(original, allValues))
      : await editor.create('vehicle', allValues);
    const vehicleId = vehicle.id;
    if (photoFile) await attachFiles(editor, { vehicleId, kind: 'photo', files: [photoFile] });
    if (registrationFile) {
      await attachFiles(editor, { vehicleId, kind: 'registration', files: [registrationFile] });
    }
    return vehicle;
  });
}

export function deleteVehicle(account, vehicleId) {
  return account.edit((editor) => editor.remove('vehicle', vehicleId));
}
