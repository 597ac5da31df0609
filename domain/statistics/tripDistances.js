import { toIsoTime } from '../dates.js';
import { sumBy } from '../numbers.js';
import { sumTripDistanceSince } from '../odometer.js';

function sumDistinctDistance(trips) {
  const vehicleIds = [...new Set(trips.map(({ vehicleId }) => vehicleId))];
  return sumBy(vehicleIds, (id) =>
    sumTripDistanceSince(
      trips.filter(({ vehicleId }) => vehicleId === id),
      toIsoTime(0),
    ),
  );
}

/**
 * Returns the `{ business, personal }` km of `trips`. Trips of one vehicle that overlap in time count
 * once, as in the odometer, and as business when either member says so.
 */
export function splitTripDistance(trips) {
  const business = sumDistinctDistance(trips.filter(({ category }) => category === 'business'));
  return { business, personal: Math.max(0, sumDistinctDistance(trips) - business) };
}
