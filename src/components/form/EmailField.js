import { isEmailAddress, normalizeEmail } from '../../../domain/preferences';
import { FormTextField } from './FormTextField';

const RULES = {
  validate: (text) =>
    isEmailAddress(normalizeEmail(text)) || 'Enter an e-mail address, like name@example.com.',
};

/** A FormTextField for a required e-mail address. */
export function EmailField(props) {
  return (
    <FormTextField
      rules={RULES}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
