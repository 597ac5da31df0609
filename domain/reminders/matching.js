import { toLocalDate } from '../dates.js';
import { foldText } from '../text.js';

/** The record kinds that can complete a reminder. */
export const COMPLETING_KINDS = ['maintenance', 'expense'];

const DEADLINE_CATEGORIES = ['insurance', 'tax'];

/** Returns the expense category that pays the reminder titled `title`, or null. */
export function findDeadlineCategory(title) {
  const words = foldText(title).split(/\W+/);
  return DEADLINE_CATEGORIES.find((category) => words.includes(category)) ?? null;
}

/** A service from before the reminder's current cycle is history, entered late. */
function isInCurrentCycle({ lastCompletion, createdAt }, date) {
  return lastCompletion ? date > lastCompletion.date : date >= toLocalDate(Date.parse(createdAt));
}

function isNamedByTitle(reminder, { title }) {
  return foldText(title).includes(foldText(reminder.title));
}

/** Only a due deadline is matched, since a monthly instalment does not renew a yearly policy. */
function isPaidByExpense({ status, title }, { category }) {
  return status === 'due' && category !== null && category === findDeadlineCategory(title);
}

/**
 * Lists the derived `reminders`, given most urgent first, that `record` probably completes.
 * A part stands for one reminder only: lubricating a chain does not also replace it.
 */
export function listMatchingReminders(reminders, record) {
  const candidates = reminders.filter(
    (reminder) => !reminder.isDone && isInCurrentCycle(reminder, record.date),
  );
  const namedReminders = candidates.filter(
    (reminder) => isNamedByTitle(reminder, record) || isPaidByExpense(reminder, record),
  );
  const partReminders = record.partIds.map((key) =>
    [...namedReminders, ...candidates].find(({ partId }) => partId === key),
  );
  return candidates.filter(
    (reminder) => namedReminders.includes(reminder) || partReminders.includes(reminder),
  );
}
