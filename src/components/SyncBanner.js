import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';

import { formatCount } from '../../domain/text';
import { useAccount, useUser } from '../context/AccountContext';
import { useRuntime } from '../context/RuntimeContext';
import { describeErrorCode } from '../feedback/errorMessages';
import { useAction } from '../hooks/useAction';
import { useSyncStatus } from '../hooks/useSync';
import { Banner } from './Banner';

const WRONG_CLOCK_THRESHOLD_MS = 3_600_000;
const SYNC_ERROR_MESSAGES = { unreachable: 'We can’t reach Kilomark.' };

/** Shows what keeps changes from reaching the server; nothing while all is well. */
export function SyncBanner({ style }) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const account = useAccount();
  const { email } = useUser();
  const { isOnline, errorCode, unsentCount, rejectedCount, clockOffsetMs } = useSyncStatus();
  const signInAgain = useAction(() => runtime.signOut({ email }));
  const unsentChanges = formatCount(unsentCount, 'change');

  if (errorCode === 'unauthenticated') {
    const action = { label: 'Sign in', onPress: signInAgain.run };
    return (
      <Banner
        icon={LogIn}
        tone="warning"
        title="Your session has ended"
        action={action}
        style={style}
      >
        Your changes stay on this phone and sync once you sign in.
      </Banner>
    );
  }
  if (rejectedCount > 0) {
    const action = { label: 'Review', onPress: () => navigation.navigate('NotSaved') };
    const title = `${formatCount(rejectedCount, 'change')} not saved`;
    return <Banner icon={CircleAlert} tone="danger" title={title} action={action} style={style} />;
  }
  if (!isOnline) {
    return (
      <Banner icon={CloudOff} tone="neutral" style={style}>
        You’re offline.{' '}
        {unsentCount > 0 ? `${unsentChanges} will sync later.` : 'You can keep logging.'}
      </Banner>
    );
  }
  if (errorCode && unsentCount > 0) {
    const action = { label: 'Retry', onPress: account.sync.requestSync };
    const title = `${unsentChanges} saved on this phone only`;
    return (
      <Banner icon={CloudOff} tone="warning" title={title} action={action} style={style}>
        {describeErrorCode(errorCode, SYNC_ERROR_MESSAGES)}
      </Banner>
    );
  }
  if (Math.abs(clockOffsetMs) > WRONG_CLOCK_THRESHOLD_MS) {
    return (
      <Banner icon={Clock} tone="warning" title="This phone’s clock looks wrong" style={style}>
        Set the date and time to automatic, so that records and trips get the right date.
      </Banner>
    );
  }
  return null;
}
