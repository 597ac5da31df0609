import { addDays, getLocalDayStartMs, toLocalDate } from '../dates.js';
import { DUE_WITHIN_DAYS, DUE_WITHIN_KM } from './status.js';

const NOTIFICATION_HOUR = 9;
const SHORTEST_MONTH_DAYS = 28;

// iOS keeps 64 pending notifications for the whole app; the rest is left to other features.
export const MAX_SCHEDULED_NOTIFICATIONS = 60;

// In chronological order: when the reminder becomes due, then when its date or odometer is reached.
const STAGES = [
  { stage: 'due', leadDays: DUE_WITHIN_DAYS, leadKm: DUE_WITHIN_KM },
  { stage: 'reached', leadDays: 0, leadKm: 0 },
];

function getNotificationTimeMs(date) {
  return new Date(getLocalDayStartMs(date)).setHours(NOTIFICATION_HOUR);
}

/**
 * An interval no longer than the lead, as for lubricating a chain, is within the lead again as soon
 * as it is completed. Returns whether each measure has a notice to give.
 */
function getAnnouncedMeasures(reminder, { leadDays, leadKm }) {
  const { completions, dueDate, dueOdometer, intervalMonths, intervalKm } = reminder;
  const isRestartedWithin = (interval, lead) =>
    completions.length > 0 && interval > 0 && interval <= lead;
  return {
    hasDate: dueDate !== null && !isRestartedWithin(intervalMonths * SHORTEST_MONTH_DAYS, leadDays),
    hasDistance: dueOdometer !== null && !isRestartedWithin(intervalKm, leadKm),
  };
}

function createNotice(reminder, { stage, leadDays, leadKm }, nowMs) {
  const { hasDate, hasDistance } = getAnnouncedMeasures(reminder, { leadDays, leadKm });
  const date = hasDate ? addDays(reminder.dueDate, -leadDays) : null;
  const isWithinDistance = hasDistance && reminder.remainingKm <= leadKm;
  const dateFireAtMs = date && getNotificationTimeMs(date);
  return {
    key: `reminder.${reminder.id}.${reminder.completions.length}.${stage}`,
    reminder,
    stage,
    hasBegun: isWithinDistance || (date !== null && date <= toLocalDate(nowMs)),
    fireAtMs: isWithinDistance ? nowMs : dateFireAtMs,
  };
}

/** Of the stages that a reminder has entered since the last plan, only the latest is presented. */
function dropSupersededNotices(notices) {
  return notices.filter((notice, index) => notices[index + 1]?.reminder !== notice.reminder);
}

/**
 * Decides the notifications of derived `reminders`, each once a completion cycle. `log` is the
 * previous plan's: a `{ key, fireAtMs }` for each notice handed to the system.
 * Returns the notices to present now, all those that must be pending, and the next `log`.
 */
export function planNotifications({ reminders, log, nowMs }) {
  const notices = reminders
    .filter(({ isDone }) => !isDone)
    .flatMap((reminder) => STAGES.map((stage) => createNotice(reminder, stage, nowMs)));

  // A stage that the reminder has left again (a later due date, a corrected reading) is rearmed.
  const rearmedKeys = new Set(notices.filter(({ hasBegun }) => !hasBegun).map(({ key }) => key));
  // Entries outlive their reminder and cycle, so that undoing a delete repeats nothing.
  const deliveredEntries = log.filter(
    ({ key, fireAtMs }) => fireAtMs <= nowMs && !rearmedKeys.has(key),
  );
  const deliveredKeys = new Set(deliveredEntries.map(({ key }) => key));

  const undelivered = notices.filter(
    ({ key, fireAtMs }) => fireAtMs !== null && !deliveredKeys.has(key),
  );
  const immediate = undelivered.filter(({ fireAtMs }) => fireAtMs <= nowMs);
  const scheduled = undelivered
    .filter(({ fireAtMs }) => fireAtMs > nowMs)
    .sort((a, b) => a.fireAtMs - b.fireAtMs)
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);

  const newEntries = [...immediate, ...scheduled].map(({ key, fireAtMs }) => ({ key, fireAtMs }));
  return {
    immediate: dropSupersededNotices(immediate),
    scheduled,
    log: [...deliveredEntries, ...newEntries],
  };
}
