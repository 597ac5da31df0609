import { RECORD_LIMITS } from '../../../domain/records';
import { findDeadlineCategory, listMatchingReminders } from '../../../domain/reminders/matching';

// The record form's `reminderChoices` maps a reminder's id to whether the user selected it.

/** A deadline, such as insurance, is offered to an expense once it is due or in its category. */
function fitsExpense({ title, partId, dueOdometer, status }, { category }) {
  const isDeadline = partId === null && dueOdometer === null;
  return isDeadline && (status === 'due' || findDeadlineCategory(title) === category);
}

export function listOfferedReminders(reminders, record, reminderChoices) {
  const fitsRecord = (reminder) => record.kind === 'maintenance' || fitsExpense(reminder, record);
  return reminders.filter(
    (reminder) => reminder.id in reminderChoices || (!reminder.isDone && fitsRecord(reminder)),
  );
}

/** Lists the ids that the user selected, then the undecided `reminders` that `record` matches. */
export function listCompletedIds(reminders, record, { reminderChoices }) {
  const selectedIds = Object.keys(reminderChoices).filter((id) => reminderChoices[id]);
  // A part whose reminder the user has decided on suggests no other one.
  const partIds = record.partIds.filter(
    (key) => !reminders.some(({ id, partId }) => partId === key && id in reminderChoices),
  );
  const matchingIds = listMatchingReminders(reminders, { ...record, partIds })
    .map(({ id }) => id)
    .filter((id) => !(id in reminderChoices));
  return [...selectedIds, ...matchingIds].slice(0, RECORD_LIMITS.maxReminderCount);
}

/** Returns the form changes for a tap on `reminder`. Selecting it also services its part. */
export function getReminderToggleChanges({ reminderChoices, partIds }, reminder, isSelected) {
  const addsPart = isSelected && reminder.partId !== null && !partIds.includes(reminder.partId);
  return {
    reminderChoices: { ...reminderChoices, [reminder.id]: isSelected },
    partIds: addsPart ? [...partIds, reminder.partId] : partIds,
  };
}
