import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Banner } from '../../components/Banner';
import { describeError } from '../../feedback/errorMessages';

/** Renders nothing without an `error`. `messages` words the error codes that one method adds. */
export function SignInError({ error, messages }) {
  if (!error) return null;
  return (
    <Banner icon={CircleAlert} tone="danger">
      {describeError(error, messages)}
    </Banner>
  );
}
