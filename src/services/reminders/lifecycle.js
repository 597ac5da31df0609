import { LOGBOOK_TOPIC } from '../../db/openDatabase';
import { NOTIFICATION_TYPE, reconcileNotifications, removeNotifications } from './notifications';

const queuesByAccount = new WeakMap();

function getQueue(account) {
  if (!queuesByAccount.has(account)) {
    queuesByAccount.set(account, { tail: Promise.resolve(), isWaiting: false, isClosed: false });
  }
  return queuesByAccount.get(account);
}

/**
 * Brings the notifications up to date, after any run in progress. Calls made meanwhile share one
 * run. Never rejects: a failure is logged, and the next write or foreground tries again.
 */
export function updateReminderNotifications(account) {
  const queue = getQueue(account);
  if (queue.isWaiting || queue.isClosed) return queue.tail;
  queue.isWaiting = true;
  queue.tail = queue.tail
    .then(() => {
      queue.isWaiting = false;
      return reconcileNotifications(account);
    })
    .catch((error) => console.error('Updating the reminder notifications failed', error));
  return queue.tail;
}

export function startReminderNotifications(account, { navigate }) {
  const { database, sync, adapters } = account;
  const updateNotifications = () => updateReminderNotifications(account);
  // A pull can deliver a reminder a page before the service that completed it.
  const updateUnlessSyncing = () => sync.store.getState().isSyncing || updateNotifications();

  const stopFunctions = [
    database.subscribe((topic) => topic === LOGBOOK_TOPIC && updateUnlessSyncing()),
    sync.store.subscribe((_state, previous) => previous.isSyncing && updateUnlessSyncing()),
    adapters.appState.subscribeToForeground(updateUnlessSyncing),
    adapters.notifications.addResponseListener(NOTIFICATION_TYPE, ({ data }) =>
      navigate('Reminder', { vehicleId: data.vehicleId, reminderId: data.reminderId }),
    ),
  ];
  updateUnlessSyncing();
  return () => stopFunctions.forEach((stop) => stop());
}

export async function cancelReminderNotifications(account) {
  const queue = getQueue(account);
  queue.isClosed = true;
  await queue.tail;
  await removeNotifications(account);
}

/** Shows the system's prompt unless the user has already answered it. */
export async function requestNotificationPermission(account) {
  const { notifications } = account.adapters;
  if ((await notifications.getPermission()) !== 'undetermined') return;
  await notifications.requestPermission();
  await updateReminderNotifications(account);
}
