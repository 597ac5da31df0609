import { getLocalValue, setLocalValue } from '../../db/localValues';
import { listRowsIn } from '../../db/rows';
import { RESOURCES, VEHICLE_RESOURCE_NAMES } from '../../sync/resources';
import { removeTrips } from '../trips/tripStore';

const LAST_IMPORT_KEY = 'lastImport';

export function saveLastImport(db, receipt) {
  return setLocalValue(db, LAST_IMPORT_KEY, receipt);
}

/** Resolves to the receipt of the last import on this phone, or to null once it is undone. */
export function getLastImport(account) {
  return getLocalValue(account.db, LAST_IMPORT_KEY);
}

async function hasEntities(db, vehicleId) {
  for (const resourceName of [...VEHICLE_RESOURCE_NAMES, 'tripSummary']) {
    const { table } = RESOURCES[resourceName];
    if ((await listRowsIn(db, table, table.vehicleId, [vehicleId])).length > 0) return true;
  }
  return false;
}

async function undoVehicleImport(editor, importedVehicle) {
  const { vehicleId, isNew, seriesIds, recordIds } = importedVehicle;
  // An imported series may have generated records since.
  const { table } = RESOURCES.record;
  const occurrences = await listRowsIn(editor.db, table, table.seriesId, seriesIds);
  await editor.removeMany('recurringExpense', seriesIds);
  await editor.removeMany('document', importedVehicle.documentIds);
  await editor.removeMany('record', [
    ...new Set([...recordIds, ...occurrences.map(({ id }) => id)]),
  ]);
  await editor.removeMany('reminder', importedVehicle.reminderIds);
  await editor.removeMany('part', importedVehicle.partIds);
  await removeTrips(editor, importedVehicle.tripIds);
  if (isNew && !(await hasEntities(editor.db, vehicleId)))
    await editor.remove('vehicle', vehicleId);
}

/** Deletes what the import of `receipt` added. A new vehicle stays if anything was added to it since. */
export function undoImport(account, receipt) {
  return account.edit(async (editor) => {
    for (const vehicle of receipt.vehicles) await undoVehicleImport(editor, vehicle);
    await saveLastImport(editor.db, null);
  });
}
