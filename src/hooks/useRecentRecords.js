import { getUsualEnergyType, listRecentRecords } from '../services/records';
import { useLocalQuery } from './useLocalQuery';

/** Returns the vehicle's latest records of `kind`, newest first; none while they load. */
export function useRecentRecords(vehicleId, kind) {
  const query = useLocalQuery(['recentRecords', vehicleId, kind], (account) =>
    listRecentRecords(account, vehicleId, kind),
  );
  return query.data ?? [];
}

/** Returns the query of the energy type that a new fill of `vehicle` starts with. */
export function useUsualEnergyType(vehicle) {
  return useLocalQuery(['usualEnergyType', vehicle.id, vehicle.fuelType], (account) =>
    getUsualEnergyType(account, vehicle),
  );
}
