import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radii, shadows, sizes, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { FAB_CLEARANCE } from './Fab';
import { useFooterStore } from './Footer';
import { Touchable } from './Touchable';

/** Returns how far the keyboard and a tall Footer raise the toast from its `bottomOffset`. */
function useBottomMargin() {
  const insets = useSafeAreaInsets();
  // The library's `avoidKeyboard` works on iOS only, and there covers a form's button.
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const footerHeight = useFooterStore(({ height }) => height);
  const footerMargin = footerHeight + spacing.sm - insets.bottom - FAB_CLEARANCE;
  return Math.max(0, keyboardHeight - insets.bottom) + Math.max(0, footerMargin);
}

function ToastMessage({ message, action, isError, onHide }) {
  const Icon = isError ? CircleAlert : CircleCheck;
  const marginBottom = useBottomMargin();

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { marginBottom }]}>
      <Icon color={isError ? tones.danger.solid : tones.success.solid} size={20} />
      <AppText variant="secondary" color={colors.onDark} style={styles.message}>
        {message}
      </AppText>
      {action ? (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" color={colors.brandYellow}>
            {action.label}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const TOAST_RENDERERS = {
  message: ({ isVisible, text1, props, hide }) =>
    isVisible ? <ToastMessage message={text1} {...props} onHide={hide} /> : null,
};

/** Shows the messages of `showToast`, above a Fab, a Footer and the keyboard. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={insets.bottom + FAB_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.dark,
    ...shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
