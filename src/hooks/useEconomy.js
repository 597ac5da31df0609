import { getEconomySummaries } from '../services/economy';
import { useLocalQuery } from './useLocalQuery';

/** Returns the vehicle's economy summary for each energy type; undefined while it loads. */
export function useEconomySummaries(vehicleId) {
  return useLocalQuery(['economy', vehicleId], (account) => getEconomySummaries(account, vehicleId))
    .data;
}
