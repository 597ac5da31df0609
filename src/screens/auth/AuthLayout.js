import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Logo } from '../../components/illustrations/Logo';
import { colors, radii, spacing } from '../../constants/theme';

// Keeps the button under the focused input above the keyboard.
const KEYBOARD_CLEARANCE = 130;

export function AuthLayout({ title, message, children }) {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.xl,
  };
  return (
    <LinearGradient colors={[colors.primary, colors.primaryDeep]} style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <View style={styles.brand}>
          <Logo size={80} />
          <AppText role="heading" variant="display" color={colors.onPrimary} align="center">
            {title}
          </AppText>
          <AppText color={colors.onPrimary} align="center" style={styles.message}>
            {message}
          </AppText>
        </View>
        <Card style={styles.card}>{children}</Card>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 40, paddingHorizontal: 20 },
  brand: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: '100%' },
  card: { gap: spacing.lg, padding: 20, borderRadius: radii.sheet },
});
