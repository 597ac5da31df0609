import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

/** Returns the adapters that wrap a single call each. */
export function createSystemAdapters() {
  return {
    clock: { now: () => Date.now() },
    ids: { createId: () => randomUUID() },
    locale: { getLocale: () => getLocales()[0] },
    haptics: { signalSuccess: () => notificationAsync(NotificationFeedbackType.Success) },
    linking: {
      canOpenUrl: (url) => Linking.canOpenURL(url),
      openUrl: (url) => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
    },
    appState: {
      subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
          if (state === 'active') listener();
        });
        return () => subscription.remove();
      },
    },
  };
}
