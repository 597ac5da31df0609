import { toLocalDate } from '../../../domain/dates';
import { createFormatter } from '../../../domain/formatting/createFormatter';
import { joinDetails } from '../../../domain/formatting/records';
import {
  formatDueValues,
  formatRemaining,
  formatRemainingDays,
} from '../../../domain/formatting/reminders';
import { planNotifications } from '../../../domain/reminders/notificationPlan';
import { DUE_WITHIN_DAYS } from '../../../domain/reminders/status';
import { getVehicleName } from '../../../domain/vehicles';
import { getLocalValue, setLocalValue } from '../../db/localValues';
import { listVehicleRows } from '../../db/vehicles';
import { getUser } from '../profile';
import { listReminders } from './reminders';

export const NOTIFICATION_TYPE = 'reminder';

// Also the topic of the log's writes, so that they rerun no query of the logbook.
const LOG_KEY = 'reminderNotifications';

const SCHEDULED_REMAINING_DAYS = { due: DUE_WITHIN_DAYS, reached: 0 };

const readLog = async ({ db }) => (await getLocalValue(db, LOG_KEY)) ?? [];

function writeLog({ database }, log) {
  return database.write((db) => setLocalValue(db, LOG_KEY, log), { topic: LOG_KEY });
}

async function listAllReminders(account, today) {
  const reminders = [];
  for (const vehicle of await listVehicleRows(account.db)) {
    const vehicleName = getVehicleName(vehicle);
    const vehicleReminders = await listReminders(account, vehicle, today);
    reminders.push(...vehicleReminders.map((reminder) => ({ ...reminder, vehicleName })));
  }
  return reminders;
}

async function listPendingNotifications({ adapters }) {
  const notifications = await adapters.notifications.listScheduled();
  return notifications.filter(({ data }) => data?.type === NOTIFICATION_TYPE);
}

function createNotification({ key, reminder, fireAtMs }, remainingText, formatter) {
  const title = `${reminder.title} ${remainingText}`;
  const body = joinDetails(reminder.vehicleName, formatDueValues(reminder, formatter));
  const { id: reminderId, vehicleId } = reminder;
  // The system lists pending notifications by their data, which must therefore reveal a change.
  const data = { type: NOTIFICATION_TYPE, vehicleId, reminderId, fireAtMs, text: title + body };
  return { id: key, channel: 'reminders', title, body, data, fireAtMs };
}

async function applyPlan(account, { immediate, scheduled, log }) {
  const { notifications, locale } = account.adapters;
  const formatter = createFormatter(locale.getLocale().languageTag, await getUser(account));
  const pending = await listPendingNotifications(account);

  for (const { id, data } of pending) {
    // Android can deliver late, so a logged notification stays pending even when its time has passed.
    const isLogged = log.some(({ key, fireAtMs }) => key === id && fireAtMs === data.fireAtMs);
    if (!isLogged) await notifications.cancelScheduled(id);
  }
  for (const notice of immediate) {
    const remainingText = formatRemaining(notice.reminder, formatter);
    await notifications.present(createNotification(notice, remainingText, formatter));
  }
  for (const notice of scheduled) {
    const remainingText = formatRemainingDays(SCHEDULED_REMAINING_DAYS[notice.stage]);
    const notification = createNotification(notice, remainingText, formatter);
    const { fireAtMs, text } = pending.find(({ id }) => id === notice.key)?.data ?? {};
    const isUnchanged = fireAtMs === notice.fireAtMs && text === notification.data.text;
    if (!isUnchanged) await notifications.schedule(notification);
  }
}

/** Presents and schedules what the reminders call for now. Runs must not overlap. */
export async function reconcileNotifications(account) {
  const { notifications, clock } = account.adapters;
  // Nothing is logged without permission, so what is due is announced once it is granted.
  if ((await notifications.getPermission()) !== 'granted') return;

  const nowMs = clock.now();
  const reminders = await listAllReminders(account, toLocalDate(nowMs));
  const log = await readLog(account);
  const plan = planNotifications({ reminders, log, nowMs });
  await applyPlan(account, plan);
  if (JSON.stringify(plan.log) !== JSON.stringify(log)) await writeLog(account, plan.log);
}

/** Removes every reminder notification from the system, and unlogs those not yet delivered. */
export async function removeNotifications(account) {
  const { notifications, clock } = account.adapters;
  for (const { id } of await listPendingNotifications(account)) {
    await notifications.cancelScheduled(id);
  }
  const deliveredEntries = (await readLog(account)).filter(
    ({ fireAtMs }) => fireAtMs <= clock.now(),
  );
  for (const { key } of deliveredEntries) await notifications.dismiss(key);
  await writeLog(account, deliveredEntries);
}
