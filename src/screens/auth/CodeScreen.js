import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import { SIGN_IN_CODE_LENGTH } from '../../../domain/preferences';
import { Button } from '../../components/Button';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { useRuntime } from '../../context/RuntimeContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { sendSignInCode, signInWithCode } from '../../services/signIn';
import { AuthLayout } from './AuthLayout';
import { SignInError } from './SignInError';

const RESEND_DELAY_SECONDS = 30;

export function CodeScreen({ navigation, route }) {
  const { email } = route.params;
  const runtime = useRuntime();
  const inputRef = useRef(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  function showError(failure) {
    setError(failure);
    // After any other failure the code may still be right, and stays for the retry.
    if (failure.code === 'invalid_code') {
      inputRef.current.clear();
      setCode('');
    }
  }

  const verify = useAction(
    (enteredCode) => {
      setError(null);
      return signInWithCode(runtime, { email, code: enteredCode });
    },
    { onError: showError },
  );

  const resend = useAction(
    async () => {
      setError(null);
      await sendSignInCode(runtime, email);
      restart();
      showToast('We sent you a new code.');
    },
    { onError: showError },
  );

  return (
    <AuthLayout title="Check your e-mail" message={`Enter the code that we sent to\n${email}`}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        focusColor={colors.text}
        textInputProps={{ accessibilityLabel: 'Code' }}
        theme={otpTheme}
        onTextChange={setCode}
        onFilled={verify.run}
      />
      <SignInError error={error} />
      <Button
        label="Sign in"
        isLoading={verify.isRunning}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => verify.run(code)}
      />
      <View>
        <Button
          variant="text"
          isCompact
          label={
            remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
          }
          disabled={remainingSeconds > 0}
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
        <Button
          variant="neutralText"
          isCompact
          label="Use another address"
          onPress={navigation.goBack}
        />
      </View>
    </AuthLayout>
  );
}

const otpTheme = StyleSheet.create({
  containerStyle: { gap: spacing.sm - 2 },
  pinCodeContainerStyle: {
    flex: 1,
    width: 'auto',
    height: sizes.control,
    borderRadius: radii.control,
    borderColor: colors.borderStrong,
  },
  pinCodeTextStyle: { ...typography.figure, color: colors.text },
  focusStickStyle: { height: 24 },
});
