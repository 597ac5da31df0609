import { toLocalDate } from '../../../domain/dates';
import { PART_KEYS } from '../../../domain/parts/catalog';
import { findStoredPart } from '../../../domain/parts/wear';
import { SCHEDULE_FIELDS } from '../../../domain/reminders/schedule';
import { listPartRows } from '../../db/reminders';
import { listVehicleRows } from '../../db/vehicles';
import { listReminders } from './reminders';

const EXPORTED_FIELDS = ['title', 'partId', ...SCHEDULE_FIELDS];

const listIds = (entities) => entities.map(({ id }) => id);

const pickExportedFields = (reminder) =>
  Object.fromEntries(EXPORTED_FIELDS.map((field) => [field, reminder[field]]));

/** Lists the vehicle's reminders with their current due values and their `status`. */
export async function listRemindersForExport(account, vehicleId) {
  const vehicle = (await listVehicleRows(account.db)).find(({ id }) => id === vehicleId);
  const today = toLocalDate(account.adapters.clock.now());
  const reminders = await listReminders(account, vehicle, today);
  return reminders.map((reminder) => ({
    ...pickExportedFields(reminder),
    status: reminder.status,
  }));
}

/** Creates reminders from exported `rows`, in the transaction of `editor`, and returns their ids. */
export async function restoreReminders(editor, vehicleId, rows) {
  const createCompletion = ({ dueDate, dueOdometer }) => ({
    date: dueDate ?? toLocalDate(editor.nowMs),
    odometer: dueOdometer ?? 0,
  });
  const valuesList = rows.map((row) => ({
    ...pickExportedFields(row),
    vehicleId,
    // Imported records have new ids and no reminderIds, so a done reminder needs its own completion.
    unrecordedCompletions: row.status === 'done' ? [createCompletion(row)] : [],
  }));
  return listIds(await editor.createMany('reminder', valuesList));
}

/** Lists the `{ key, lifeKm, lifeMonths }` that the user has edited. */
export async function listPartLivesForExport({ db }, vehicleId) {
  const storedParts = await listPartRows(db, vehicleId);
  return PART_KEYS.map((key) => findStoredPart(storedParts, key))
    .filter(Boolean)
    .map(({ key, lifeKm, lifeMonths }) => ({ key, lifeKm, lifeMonths }));
}

/** Creates the exported lives that the vehicle has not edited yet, and returns their ids. */
export async function restorePartLives(editor, vehicleId, rows) {
  const storedParts = await listPartRows(editor.db, vehicleId);
  const newRows = rows.filter(({ key }) => !findStoredPart(storedParts, key));
  const parts = await editor.createMany(
    'part',
    newRows.map(({ key, lifeKm, lifeMonths }) => ({ vehicleId, key, lifeKm, lifeMonths })),
  );
  return listIds(parts);
}
