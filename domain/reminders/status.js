import { addMonths, countDaysBetween } from '../dates.js';
import { roundTo } from '../numbers.js';
import { deriveSchedule } from './schedule.js';
import { estimateReachedDate } from './usage.js';

export const DUE_WITHIN_DAYS = 30;
export const DUE_WITHIN_KM = 1000;

export const REMINDER_STATUSES = ['upcoming', 'due', 'done'];
const URGENCIES = ['overdue', 'due', 'upcoming', 'done'];

// Compares a distance with a date until the vehicle's own use is known.
const ASSUMED_DAILY_KM = DUE_WITHIN_KM / DUE_WITHIN_DAYS;

function getUrgency(remaining, dueWithin) {
  if (remaining < 0) return 'overdue';
  return remaining <= dueWithin ? 'due' : 'upcoming';
}

function getProgress(remaining, interval) {
  return Math.min(1, Math.max(0, 1 - remaining / interval));
}

function getDateLimit({ dueDate, intervalMonths }, today) {
  if (dueDate === null) return null;
  const remainingDays = countDaysBetween(today, dueDate);
  const intervalDays = countDaysBetween(addMonths(dueDate, -(intervalMonths ?? 0)), dueDate);
  return {
    measure: 'date',
    remaining: remainingDays,
    urgency: getUrgency(remainingDays, DUE_WITHIN_DAYS),
    expectedDays: remainingDays,
    progress: intervalMonths === null ? null : getProgress(remainingDays, intervalDays),
  };
}

function getDistanceLimit({ dueOdometer, intervalKm }, odometer, usage) {
  if (dueOdometer === null) return null;
  const remainingKm = roundTo(dueOdometer - odometer, 3);
  return {
    measure: 'distance',
    remaining: remainingKm,
    urgency: getUrgency(remainingKm, DUE_WITHIN_KM),
    expectedDays: remainingKm / (usage?.dailyKm ?? ASSUMED_DAILY_KM),
    progress: intervalKm === null ? null : getProgress(remainingKm, intervalKm),
  };
}

// Concurrent edits can each remove one due value, which leaves a reminder with neither.
const NO_LIMIT = { measure: null, urgency: 'upcoming', expectedDays: null, progress: null };

function compareUrgency(a, b) {
  return (
    URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency) ||
    (a.expectedDays ?? Number.MAX_VALUE) - (b.expectedDays ?? Number.MAX_VALUE)
  );
}

/**
 * Returns the stored `reminder` with its current due values (see `deriveSchedule`) and:
 * - `status`, one of REMINDER_STATUSES, and `urgency`, which also tells 'overdue' from 'due';
 * - `remainingDays` and `remainingKm`, negative once passed and null without that due value;
 * - `measure`, 'date' or 'distance', for the one that comes first, with its `progress` from 0 to 1;
 * - `estimatedDate`, when `usage` (see `measureRecentUsage`) will reach `dueOdometer`.
 */
export function deriveReminder(reminder, { services, odometer, usage = null, today }) {
  const scheduled = { ...reminder, ...deriveSchedule(reminder, services) };
  const dateLimit = getDateLimit(scheduled, today);
  const distanceLimit = getDistanceLimit(scheduled, odometer, usage);
  const [firstLimit = NO_LIMIT] = [dateLimit, distanceLimit].filter(Boolean).sort(compareUrgency);
  const urgency = scheduled.isDone ? 'done' : firstLimit.urgency;
  return {
    ...scheduled,
    status: urgency === 'overdue' ? 'due' : urgency,
    urgency,
    measure: firstLimit.measure,
    progress: firstLimit.progress,
    expectedDays: firstLimit.expectedDays,
    remainingDays: dateLimit?.remaining ?? null,
    remainingKm: distanceLimit?.remaining ?? null,
    estimatedDate:
      distanceLimit && !scheduled.isDone
        ? estimateReachedDate(distanceLimit.remaining, usage, today)
        : null,
  };
}

/** Derives one vehicle's `reminders`, most urgent first and done ones last. */
export function deriveReminders(reminders, context) {
  return reminders
    .map((reminder) => deriveReminder(reminder, context))
    .sort((a, b) => compareUrgency(a, b) || (a.id < b.id ? -1 : 1));
}
