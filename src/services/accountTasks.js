import { startDocumentUploads } from './documents/lifecycle';
import { startRecurringExpenses } from './recurringExpenses';
import { cancelReminderNotifications, startReminderNotifications } from './reminders/lifecycle';
import { startReceiptSync } from './subscription';
import { startTripMonitoring, stopTripRecording } from './trips/lifecycle';

/**
 * Starts the work that runs while the app is open and signed in, and returns its stop function.
 * `navigate(routeName, params)` lets a task open the screen that a notification points to.
 */
export function startAccountTasks(account, { navigate }) {
  const stopFunctions = [
    account.sync.start(),
    startRecurringExpenses(account),
    startReceiptSync(account),
    startTripMonitoring(account, { navigate }),
    startReminderNotifications(account, { navigate }),
    startDocumentUploads(account),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Ends what the operating system would otherwise continue for a signed-out account. */
export async function stopBackgroundWork(account) {
  await stopTripRecording(account);
  await cancelReminderNotifications(account);
}
