import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';

import { formatCount } from '../../../domain/text';
import { Banner } from '../../components/Banner';

/** Warns another screen of `tripCount` pending trips. `children` say why they matter there. */
export function PendingTripsNotice({ tripCount, children }) {
  const navigation = useNavigation();
  if (tripCount === 0) return null;
  return (
    <Banner
      icon={Route}
      tone="warning"
      title={`${formatCount(tripCount, 'trip')} to confirm`}
      action={{ label: 'Review', onPress: () => navigation.navigate('ConfirmTrips') }}
    >
      {children}
    </Banner>
  );
}
