import { DAY_MS } from '../dates.js';
import { roundTo } from '../numbers.js';

export const TRIP_CATEGORY_LABELS = { personal: 'Personal', business: 'Business' };

export const TRIP_LIMITS = {
  maxDistanceKm: 5000,
  maxTextLength: 200,
  maxLocationNameLength: 40,
};

/** Trips with a longer stop between them are separate journeys. */
const MAX_MERGE_GAP_MS = DAY_MS / 4;

/** Returns the only fields of a trip that leave the phone. */
export function toTripSummary({ id, vehicleId, date, startAt, endAt, distanceKm, category }) {
  return { tripId: id, vehicleId, date, startAt, endAt, distanceKm, category };
}

/** Whether `later` can be appended to `earlier`, the trip just before it. */
export function canMergeTrips(earlier, later) {
  const gapMs = Date.parse(later.startAt) - Date.parse(earlier.endAt);
  const areBothConfirmed = earlier.status === 'confirmed' && later.status === 'confirmed';
  const isConsistent = earlier.vehicleId === later.vehicleId && earlier.category === later.category;
  return gapMs >= 0 && gapMs <= MAX_MERGE_GAP_MS && (!areBothConfirmed || isConsistent);
}

const joinDistinct = (texts) => [...new Set(texts.filter(Boolean))].join('; ');

/** Returns one trip with the id of `earlier`. It is confirmed if either of the two is. */
export function mergeTrips(earlier, later) {
  const base = earlier.status === 'pending' && later.status === 'confirmed' ? later : earlier;
  return {
    ...base,
    id: earlier.id,
    date: earlier.date,
    startAt: earlier.startAt,
    endAt: later.endAt,
    distanceKm: roundTo(earlier.distanceKm + later.distanceKm, 3),
    purpose: joinDistinct([earlier.purpose, later.purpose]),
    destination: later.destination || earlier.destination,
    // Half of a route would misstate where the trip starts or ends.
    route: earlier.route && later.route ? [...earlier.route, ...later.route] : null,
  };
}
