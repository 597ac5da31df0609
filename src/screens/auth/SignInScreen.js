import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { normalizeEmail, SIGN_IN_CODE_LENGTH } from '../../../domain/preferences';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { useRuntime } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { sendSignInCode } from '../../services/signIn';
import { AppleSignInButton } from './AppleSignInButton';
import { AuthLayout } from './AuthLayout';
import { SignInError } from './SignInError';

export function SignInScreen({ navigation }) {
  const runtime = useRuntime();
  const form = useForm({ defaultValues: { email: runtime.store.getState().email } });
  const [error, setError] = useState(null);

  const sendCode = useAction(
    form.handleSubmit(async ({ email }) => {
      setError(null);
      await sendSignInCode(runtime, email);
      navigation.navigate('Code', { email: normalizeEmail(email) });
    }),
    { onError: setError },
  );

  return (
    <AuthLayout title="Kilomark" message={'Every fill-up, trip and service,\nin one logbook.'}>
      <EmailField
        form={form}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        hint={`We’ll send you a ${SIGN_IN_CODE_LENGTH}-digit code.`}
        returnKeyType="send"
        onSubmitEditing={() => sendCode.run()}
      />
      <SignInError error={error} />
      <Button
        label={error ? 'Try again' : 'Send my code'}
        isLoading={sendCode.isRunning}
        onPress={() => sendCode.run()}
      />
      <AppleSignInButton />
    </AuthLayout>
  );
}
