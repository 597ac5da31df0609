import { toLocalDate } from '../../../domain/dates';
import { findDeadlineCategory } from '../../../domain/reminders/matching';
import { getReminderChanges } from '../../../domain/reminders/schedule';
import { deriveReminders } from '../../../domain/reminders/status';
import { findReminderRow, listReminderRows } from '../../db/reminders';
import { EntityMissingError } from '../../sync/editor';
import { getChangedValues } from '../../sync/payloads';
import { loadReminderHistory } from './serviceHistory';

/** Lists the vehicle's reminders as `deriveReminders` returns them, most urgent first. */
export async function listReminders({ db }, vehicle, today) {
  const rows = await listReminderRows(db, vehicle.id);
  if (rows.length === 0) return [];
  return deriveReminders(rows, { ...(await loadReminderHistory(db, vehicle)), today });
}

async function getReminderRow(db, reminderId) {
  const row = await findReminderRow(db, reminderId);
  if (!row) throw new EntityMissingError('reminder', reminderId);
  return row;
}

/** Creates a reminder, or updates the fields that differ from the derived reminder `original`. */
export function saveReminder(account, vehicle, { original, values }) {
  return account.edit(async (editor) => {
    if (!original) return editor.create('reminder', { ...values, vehicleId: vehicle.id });
    const row = await getReminderRow(editor.db, original.id);
    const { services } = await loadReminderHistory(editor.db, vehicle);
    const changes = getReminderChanges(row, services, getChangedValues(original, values));
    return editor.update('reminder', row.id, changes);
  });
}

/** Returns the fields that the record of "Mark done" starts with; `category` serves an expense. */
export function createCompletionDraft({ id, title, partId }) {
  const partIds = partId ? [partId] : [];
  const category = findDeadlineCategory(title);
  return { kind: 'maintenance', title, partIds, category, reminderIds: [id] };
}

function updateUnrecordedCompletions(account, reminderId, getCompletions) {
  return account.edit(async (editor) => {
    const { unrecordedCompletions } = await getReminderRow(editor.db, reminderId);
    await editor.update('reminder', reminderId, {
      unrecordedCompletions: getCompletions(unrecordedCompletions),
    });
  });
}

/** Marks the reminder done today at the vehicle's current odometer, and adds no record. */
export function completeWithoutRecord(account, vehicle, reminderId) {
  const date = toLocalDate(account.adapters.clock.now());
  const completion = { date, odometer: vehicle.odometer };
  return updateUnrecordedCompletions(account, reminderId, (earlier) => [...earlier, completion]);
}

export function undoCompleteWithoutRecord(account, reminderId) {
  return updateUnrecordedCompletions(account, reminderId, (earlier) => earlier.slice(0, -1));
}

export function deleteReminder(account, reminderId) {
  return account.edit((editor) => editor.remove('reminder', reminderId, { isUndoable: true }));
}

/** Resolves to false when the delete can no longer be undone. */
export function undoDeleteReminder(account, reminderId) {
  return account.edit((editor) => editor.undoRemove('reminder', reminderId));
}
