import Route from 'lucide-react-native/icons/route';

import { useAutoTrips } from './useAutoTrips';
import { SwitchRow } from '../../components/SwitchRow';

/** A row of a list card. Turning it on explains the permissions before they are asked. */
export function AutoTripsSetting(rowProps) {
  const { isOn, isBlocked, setIsOn } = useAutoTrips();
  return (
    <SwitchRow
      icon={Route}
      title="Automatic trips"
      subtitle={isBlocked ? 'Needs access to your location' : 'Routes stay on this phone'}
      value={isOn}
      onChange={setIsOn}
      {...rowProps}
    />
  );
}
