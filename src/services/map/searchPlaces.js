import { getDistanceKm } from '../../../domain/geo';
import { snapAreaToGrid } from '../../../domain/map/searchArea';
import { fetchPlaces } from '../../api/places';

/** `criteria` is the result of `getSearchCriteria`. */
export async function searchPlaces(account, { area, criteria: { segment, ...filters }, signal }) {
  const params = { ...snapAreaToGrid(area), ...filters };
  return { segment, ...(await fetchPlaces(account.http, segment, { params, signal })) };
}

/** Adds `distanceKm` and sorts by it. Without a `position`, the server's order from the centre stays. */
export function sortByDistance(places, position) {
  return places
    .map((place) => ({ ...place, distanceKm: position && getDistanceKm(position, place) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}
