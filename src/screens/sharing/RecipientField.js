import { EmailField } from '../../components/form/EmailField';
import { describeError } from '../../feedback/errorMessages';
import { SHARING_ERROR_MESSAGES } from './sharingTexts';

const ERROR_MESSAGES = {
  ...SHARING_ERROR_MESSAGES,
  validation_failed: 'Enter the address of someone other than you.',
};

/** Shows the failure of a request under the form's RecipientField. */
export function setRecipientError(form, error) {
  form.setError('email', { message: describeError(error, ERROR_MESSAGES) });
}

/** The `email` field of `form`, for another person's address. */
export function RecipientField(props) {
  return <EmailField name="email" placeholder="name@example.com" autoComplete="off" {...props} />;
}
