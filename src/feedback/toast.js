import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DEFAULT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

let isLastToastImportant = false;

/** Shows `message`, with an optional `action` of `{ label, onPress }` such as Undo. */
export function showToast(message, { action, isError = false } = {}) {
  // iOS has no live regions, and VoiceOver does not announce the alert role.
  AccessibilityInfo.announceForAccessibility(message);
  isLastToastImportant = Boolean(action) || isError;
  Toast.show({
    type: 'message',
    text1: message,
    visibilityTime: isLastToastImportant ? LONG_DURATION_MS : DEFAULT_DURATION_MS,
    props: { action, isError },
  });
}

/** Hides the toast, unless it reports an error or offers an action. */
export function hideSuccessToast() {
  if (!isLastToastImportant) Toast.hide();
}
