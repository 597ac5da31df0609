import { addMonths } from '../dates.js';
import { roundTo } from '../numbers.js';
import { sortServices } from './services.js';

// A stored reminder holds the due values that the user last entered. Completing it changes neither:
// the current ones are derived from its completions, so they follow a corrected or deleted record.

export const REMINDER_LIMITS = {
  maxTitleLength: 200,
  maxIntervalMonths: 600,
  maxIntervalKm: 2_000_000,
  maxCompletionCount: 1000,
};

/** The value of each optional field that a new reminder leaves out. */
export const REMINDER_DEFAULTS = {
  partId: null,
  dueDate: null,
  dueOdometer: null,
  intervalMonths: null,
  intervalKm: null,
  // True for a deadline that repeats from its due date instead of from the service.
  hasFixedDate: false,
  // The services that the stored due values already account for.
  appliedRecordIds: [],
  // `{ date, odometer }` of each completion made without a record.
  unrecordedCompletions: [],
};

export const SCHEDULE_FIELDS = [
  'dueDate',
  'dueOdometer',
  'intervalMonths',
  'intervalKm',
  'hasFixedDate',
];

/** Each completion moves to the next anniversary of `dueDate` that is later than the completion. */
function advanceFixedDate({ dueDate, intervalMonths }, completions) {
  let stepCount = 0;
  for (const { date } of completions) {
    do stepCount += 1;
    while (addMonths(dueDate, stepCount * intervalMonths) <= date);
  }
  return addMonths(dueDate, stepCount * intervalMonths);
}

/** Returns the due values one interval after the `{ date, odometer }` of `start`. */
export function getDueValuesAfter(start, { intervalMonths, intervalKm }) {
  return {
    dueDate: intervalMonths === null ? null : addMonths(start.date, intervalMonths),
    dueOdometer: intervalKm === null ? null : roundTo(start.odometer + intervalKm, 3),
  };
}

function getNextDueValues(reminder, completions) {
  const dueValues = getDueValuesAfter(completions.at(-1), reminder);
  const keepsDate =
    reminder.hasFixedDate && reminder.dueDate !== null && dueValues.dueDate !== null;
  return keepsDate ? { ...dueValues, dueDate: advanceFixedDate(reminder, completions) } : dueValues;
}

export function isRepeating({ intervalMonths, intervalKm }) {
  return intervalMonths !== null || intervalKm !== null;
}

function listOwnServices(reminder, services) {
  return services.filter(({ reminderIds }) => reminderIds.includes(reminder.id));
}

/**
 * Returns the current `{ dueDate, dueOdometer, isDone, completions, lastCompletion }` of the
 * stored `reminder`, given the `services` of its vehicle.
 */
export function deriveSchedule(reminder, services) {
  const allCompletions = sortServices([
    ...listOwnServices(reminder, services),
    ...reminder.unrecordedCompletions,
  ]);
  const completions = allCompletions.filter(({ id }) => !reminder.appliedRecordIds.includes(id));
  const isCompleted = completions.length > 0;
  const { dueDate, dueOdometer } =
    isCompleted && isRepeating(reminder) ? getNextDueValues(reminder, completions) : reminder;
  return {
    dueDate,
    dueOdometer,
    isDone: isCompleted && !isRepeating(reminder),
    lastCompletion: allCompletions.at(-1) ?? null,
    completions: allCompletions,
  };
}

/**
 * Returns the fields to store for `changes`, the user's edits to the current values.
 * A changed schedule replaces the derived one; otherwise the reminder keeps following its services.
 */
export function getReminderChanges(reminder, services, changes) {
  if (!SCHEDULE_FIELDS.some((field) => field in changes)) return changes;
  const { dueDate, dueOdometer } = deriveSchedule(reminder, services);
  const appliedRecordIds = listOwnServices(reminder, services).map(({ id }) => id);
  return { dueDate, dueOdometer, ...changes, appliedRecordIds, unrecordedCompletions: [] };
}
