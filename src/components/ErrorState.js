import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { describeError } from '../feedback/errorMessages';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, errorMessages, onRetry }) {
  const isOffline = error.code === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      title={isOffline ? 'You’re offline' : 'This didn’t load'}
      message={describeError(error, errorMessages)}
      action={{ label: 'Try again', onPress: () => onRetry() }}
    />
  );
}
