import { useNavigation } from '@react-navigation/native';

import { useAccount, useUser } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { useMonitoringStatus } from '../../hooks/useTrips';
import { setAutoTrips } from '../../services/trips/autoTrips';

/**
 * Returns the monitoring `status` (undefined while loading) and the switch's state: `isOn` only when
 * the permissions allow recording, `isBlocked` when the user chose it and they do not.
 */
export function useAutoTrips() {
  const account = useAccount();
  const navigation = useNavigation();
  const { autoTrips } = useUser();
  const status = useMonitoringStatus();
  const hasProblem = Boolean(status?.accessProblem);

  const toggle = useAction(async (isOn) => {
    if (isOn && hasProblem) navigation.navigate('AutoTrips');
    else await setAutoTrips(account, isOn);
  });

  return {
    status,
    isOn: autoTrips && !hasProblem,
    isBlocked: autoTrips && hasProblem,
    setIsOn: toggle.run,
  };
}
