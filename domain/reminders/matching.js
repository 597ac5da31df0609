import { toLocalDate } from '../dates.js';
import { foldText } from '../text.js';

function isNamedBy(reminder, { title, partIds }) {
  return partIds.includes(reminder.partId) || foldText(title).includes(foldText(reminder.title));
}

/** A service from before the reminder's current cycle is history, entered late. */
function isInCurrentCycle({ lastCompletion, createdAt }, date) {
  return lastCompletion ? date > lastCompletion.date : date >= toLocalDate(Date.parse(createdAt));
}

/** Lists the derived `reminders` that a maintenance `record` names by part or title, in their order. */
export function listMatchingReminders(reminders, record) {
  return reminders.filter(
    (reminder) =>
      !reminder.isDone && isNamedBy(reminder, record) && isInCurrentCycle(reminder, record.date),
  );
}
