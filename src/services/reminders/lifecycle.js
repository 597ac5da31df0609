export function startReminderNotifications(account, { navigate }) {
  return () => {};
}

export async function cancelReminderNotifications(account) {}
