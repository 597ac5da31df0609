import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, radii, shadows, sizes, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { FAB_CLEARANCE } from './Fab';
import { Touchable } from './Touchable';

function ToastMessage({ message, action, isError, onHide }) {
  const Icon = isError ? CircleAlert : CircleCheck;

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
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

/** Shows the messages of `showToast`, above a Fab or a Footer. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_RENDERERS}
      type="message"
      position="bottom"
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
