import { useAccount } from '../context/AccountContext';
import { getMapPreferences, MAP_TOPIC, saveMapPreferences } from '../services/map/mapPreferences';
import { useLocalQuery } from './useLocalQuery';

export function useMapPreferences() {
  return useLocalQuery(['preferences'], getMapPreferences, { topic: MAP_TOPIC });
}

/** Returns `remember(changes)`. A failure is only logged: the map works without its preferences. */
export function useRememberMapPreferences() {
  const account = useAccount();
  return (changes) => saveMapPreferences(account, changes).catch(console.warn);
}
