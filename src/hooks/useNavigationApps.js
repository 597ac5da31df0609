import { Platform } from 'react-native';

import { useAccount } from '../context/AccountContext';
import { MAP_TOPIC } from '../services/map/mapPreferences';
import { listInstalledNavigationApps, startNavigation } from '../services/map/navigation';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';
import { useMapPreferences } from './useMapPreferences';

const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';

/** Returns the installed `apps`, the `preferredApp` if it is one of them, and `navigate(app, position)`. */
export function useNavigationApps() {
  const account = useAccount();
  const { data: preferences } = useMapPreferences();
  const { data: apps = [] } = useLocalQuery(
    ['navigationApps'],
    () => listInstalledNavigationApps(account, PLATFORM),
    { topic: MAP_TOPIC },
  );
  const navigation = useAction((app, position) => startNavigation(account, app, position));
  return {
    apps,
    preferredApp: apps.find(({ id }) => id === preferences?.navigationAppId),
    navigate: navigation.run,
  };
}
