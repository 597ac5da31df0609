import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';

/**
 * A modal question, open while it is mounted. For a plain question, call `askConfirmation`.
 * It covers toasts, so a failure of its own action is passed as `errorMessage`.
 */
export function Dialog({
  title,
  message,
  errorMessage,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? <AppText color={colors.textSecondaryOnGrey}>{message}</AppText> : null}
            {children}
            {errorMessage ? (
              <View role="alert">
                <Banner icon={CircleAlert} tone="danger">
                  {errorMessage}
                </Banner>
              </View>
            ) : null}
          </ScrollView>
          <View style={styles.actions}>
            <Button variant="neutralText" isCompact label={cancelLabel} onPress={onCancel} />
            <Button
              isCompact
              label={confirmLabel}
              disabled={isConfirmDisabled}
              onPress={onConfirm}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '92%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: 20, paddingBottom: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
