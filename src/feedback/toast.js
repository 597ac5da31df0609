import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DEFAULT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** Shows `message`, with an optional `action` of `{ label, onPress }` such as Undo. */
export function showToast(message, { action, isError = false } = {}) {
  // iOS has no live regions, and VoiceOver does not announce the alert role.
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: action || isError ? LONG_DURATION_MS : DEFAULT_DURATION_MS,
    props: { action, isError },
  });
}
