import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a screen whose subject was deleted, or is no longer shared, while it was open. */
export function MissingScreen({ subject }) {
  const navigation = useNavigation();
  // The screens under one about a missing vehicle are about that vehicle too.
  const content =
    subject === 'vehicle'
      ? {
          message: 'It was transferred or deleted, or is no longer shared with you.',
          action: {
            label: 'Open the Garage',
            onPress: () => navigation.popTo('Main', { screen: 'Garage' }),
          },
        }
      : {
          message: 'It was deleted, or is no longer shared with you.',
          action: { label: 'Go back', onPress: () => navigation.goBack() },
        };
  return (
    <Screen title="Not available">
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`This ${subject} is no longer here`}
        {...content}
      />
    </Screen>
  );
}
