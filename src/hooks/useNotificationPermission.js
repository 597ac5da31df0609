import { useAccount } from '../context/AccountContext';
import { requestNotificationPermission } from '../services/reminders/lifecycle';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';

/**
 * Returns `{ permission, requestPermission, openSettings }`. `permission` is undefined while it
 * loads, and is read again with the other local queries when the app returns from Settings.
 */
export function useNotificationPermission() {
  const account = useAccount();
  const { notifications } = account.adapters;
  const query = useLocalQuery(['notificationPermission'], () => notifications.getPermission());
  const request = useAction(async () => {
    await requestNotificationPermission(account);
    await query.refetch();
  });
  const openSettings = useAction(() => notifications.openSettings());
  return { permission: query.data, requestPermission: request.run, openSettings: openSettings.run };
}
