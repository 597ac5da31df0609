import {
  getDueValuesAfter,
  isRepeating,
  REMINDER_LIMITS,
} from '../../../domain/reminders/schedule';
import {
  formatOdometerInput,
  parseDistanceField,
  parseIntegerInput,
  parseSpanField,
  requireValue,
} from '../../formatting/inputs';

export function createReminderFormValues(reminder, units) {
  return {
    title: reminder.title,
    partId: reminder.partId,
    dueDate: reminder.dueDate,
    dueOdometer: formatOdometerInput(reminder.dueOdometer, units),
    intervalMonths: String(reminder.intervalMonths ?? ''),
    intervalKm: formatOdometerInput(reminder.intervalKm, units),
    hasFixedDate: reminder.hasFixedDate,
  };
}

/** `initial` is the reminder that the form opened with. */
export function parseReminderFields(formValues, { initial, units }) {
  const { maxIntervalMonths, maxIntervalKm } = REMINDER_LIMITS;
  const dueOdometer = parseDistanceField(formValues.dueOdometer, initial.dueOdometer, units);
  const intervalMonths = parseIntegerInput(formValues.intervalMonths, {
    min: 1,
    max: maxIntervalMonths,
  });
  const intervalKm = parseSpanField(
    formValues.intervalKm,
    initial.intervalKm,
    units,
    maxIntervalKm,
  );
  const isScheduled =
    formValues.dueDate !== null || intervalMonths.value !== null || intervalKm.value !== null;
  return {
    title: requireValue({ value: formValues.title.trim() }, 'Say what to remind you of.'),
    dueOdometer: isScheduled
      ? dueOdometer
      : requireValue(dueOdometer, 'Enter a date, an odometer reading or an interval.'),
    intervalMonths,
    intervalKm,
  };
}

/** A reminder that has only intervals is first due one interval after `start`. */
export function toReminderValues(parsedValues, start) {
  const { dueDate, dueOdometer, intervalMonths, hasFixedDate } = parsedValues;
  const hasDueValue = dueDate !== null || dueOdometer !== null;
  return {
    ...parsedValues,
    ...(!hasDueValue && getDueValuesAfter(start, parsedValues)),
    hasFixedDate: hasFixedDate && intervalMonths !== null,
  };
}

/**
 * Returns the form changes that keep each due value one interval after the start of the cycle, as
 * the user changes that interval. A due value that came from elsewhere, or that is among the user's
 * `editedFields`, stays.
 */
export function getFollowingDueValues(formValues, { initial, units, editedFields }) {
  const start = initial.start ?? initial.lastCompletion;
  if (!start) return {};
  const { intervalMonths, intervalKm } = parseReminderFields(formValues, { initial, units });
  if (intervalMonths.error || intervalKm.error) return {};

  const initialDueValues = getDueValuesAfter(start, initial);
  const intervals = { intervalMonths: intervalMonths.value, intervalKm: intervalKm.value };
  // Without any interval the reminder stops repeating, and is due when it was.
  const { dueDate, dueOdometer } = isRepeating(intervals)
    ? getDueValuesAfter(start, intervals)
    : initial;
  const isFollowing = (name) =>
    initial[name] === initialDueValues[name] && !editedFields.includes(name);
  return {
    ...(isFollowing('dueDate') && { dueDate }),
    ...(isFollowing('dueOdometer') && { dueOdometer: formatOdometerInput(dueOdometer, units) }),
  };
}
