import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a screen whose subject was deleted, or is no longer shared, while it was open. */
export function MissingScreen({ subject }) {
  const navigation = useNavigation();
  return (
    <Screen title="Not available">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`This ${subject} is no longer here`}
        message="It was deleted, or is no longer shared with you."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
