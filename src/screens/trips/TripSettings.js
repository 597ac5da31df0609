import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import MapPin from 'lucide-react-native/icons/map-pin';

import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../context/AccountContext';
import { formatWorkHours } from '../../formatting/workHours';
import { useWorkHours } from '../../hooks/useTrips';
import { AutoTripsSetting } from './AutoTripsSetting';

/** The rows of a list card. */
export function TripSettings({ showsSwitch = true }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { data: workHours } = useWorkHours();
  return (
    <>
      {showsSwitch ? <AutoTripsSetting /> : null}
      <ListRow
        icon={Briefcase}
        title="Work hours"
        subtitle={
          workHours?.isEnabled
            ? formatWorkHours(workHours, formatter)
            : 'Mark work drives as business'
        }
        hasDivider={showsSwitch}
        onPress={() => navigation.navigate('WorkHours')}
      />
      <ListRow
        icon={MapPin}
        title="Your places"
        subtitle="Home, the office, your clients"
        hasDivider
        onPress={() => navigation.navigate('NamedLocations')}
      />
    </>
  );
}
