import { getDistanceKm } from '../geo.js';

/** A driver parks within a short walk of the same address, rarely on the same spot. */
const SAME_LOCATION_RADIUS_KM = 0.25;

export function isSameLocation(first, second) {
  return getDistanceKm(first, second) <= SAME_LOCATION_RADIUS_KM;
}

/** Returns the nearest of the `{ name, lat, lng }` `namedLocations` around `position`, or null. */
export function findNamedLocation(namedLocations, position) {
  const nearbyLocations = namedLocations
    .filter((location) => isSameLocation(location, position))
    .sort((a, b) => getDistanceKm(a, position) - getDistanceKm(b, position));
  return nearbyLocations[0] ?? null;
}
