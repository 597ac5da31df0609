import Route from 'lucide-react-native/icons/route';

import { SwitchRow } from '../../components/SwitchRow';
import { useAutoTrips } from './useAutoTrips';

/** A row of a list card. Turning it on explains the permissions before they are asked. */
export function AutoTripsSetting() {
  const { isOn, isBlocked, setIsOn } = useAutoTrips();
  return (
    <SwitchRow
      icon={Route}
      title="Automatic trips"
      subtitle={isBlocked ? 'Needs access to your location' : 'Routes stay on this phone'}
      value={isOn}
      onChange={setIsOn}
    />
  );
}
