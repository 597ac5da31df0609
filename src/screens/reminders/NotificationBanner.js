import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { Banner } from '../../components/Banner';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

export function NotificationBanner() {
  const { permission, requestPermission, openSettings } = useNotificationPermission();
  if (permission === 'undetermined') {
    return (
      <Banner icon={BellRing} action={{ label: 'Turn on', onPress: requestPermission }}>
        Get a notification when a reminder is due.
      </Banner>
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon={BellOff}
      tone="warning"
      title="Notifications are off"
      action={{ label: 'Settings', onPress: openSettings }}
    >
      You only see due reminders in the app.
    </Banner>
  );
}
