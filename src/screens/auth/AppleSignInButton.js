import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { signInWithApple } from '../../services/appleSignIn';
import { SignInError } from './SignInError';

const ERROR_MESSAGES = {
  apple_unavailable: 'Signing in with Apple isn’t available right now. Use your e-mail instead.',
  invalid_identity_token: 'Apple didn’t confirm your sign-in. Please try again.',
  email_unverified: 'Your Apple Account has no verified address. Use your e-mail instead.',
};

/** Renders nothing on a phone without Sign in with Apple. */
export function AppleSignInButton() {
  const runtime = useRuntime();
  const { isAvailable, SignInButton } = runtime.adapters.appleAuth;
  const [isShown, setIsShown] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    isAvailable().then(setIsShown);
  }, [isAvailable]);

  const signIn = useAction(
    async () => {
      setError(null);
      await signInWithApple(runtime);
    },
    { onError: setError },
  );

  if (!isShown) return null;
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="secondary" color={colors.textSecondary}>
          or
        </AppText>
        <View style={styles.line} />
      </View>
      <SignInError error={error} messages={ERROR_MESSAGES} />
      {signIn.isRunning ? (
        <ActivityIndicator aria-label="Signing in" color={colors.text} style={styles.button} />
      ) : (
        <SignInButton
          cornerRadius={radii.control}
          style={styles.button}
          onPress={() => signIn.run()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  button: { height: sizes.control },
});
