import { EARTH_RADIUS_KM, toRadians } from '../geo.js';
import { createBounds, getBoundsCenter } from './bounds.js';

const KM_PER_DEGREE = EARTH_RADIUS_KM * toRadians(1);
const NEARBY_WIDTH_KM = 7;
const COUNTRY_CENTER = { lat: 46.4, lng: 2.4 };
const COUNTRY_WIDTH_KM = 1150;
const MAX_SEARCH_WIDTH_KM = 200;
const GRID_STEPS_PER_DEGREE = 1000;
// The map fits requested bounds to its own shape, so a small difference is not a move.
const MOVE_TOLERANCE = 0.15;

const getKmPerLngDegree = ({ lat }) => KM_PER_DEGREE * Math.cos(toRadians(lat));

/** `aspectRatio` is the view's width over its height. */
function createArea(center, widthKm, aspectRatio) {
  const latSpan = widthKm / aspectRatio / KM_PER_DEGREE;
  return createBounds(center, latSpan, widthKm / getKmPerLngDegree(center));
}

export function createNearbyArea(position, aspectRatio) {
  return createArea(position, NEARBY_WIDTH_KM, aspectRatio);
}

export function createCountryArea(aspectRatio) {
  return createArea(COUNTRY_CENTER, COUNTRY_WIDTH_KM, aspectRatio);
}

/** Returns bounds of `factor` times the size of `bounds`, around `center`. */
export function scaleArea(bounds, factor, center = getBoundsCenter(bounds)) {
  const { south, west, north, east } = bounds;
  return createBounds(center, (north - south) * factor, (east - west) * factor);
}

/** Widens `bounds` to a grid of about 100 m, so that its centre is not the user's exact position. */
export function snapAreaToGrid({ south, west, north, east }) {
  const snap = (degrees, round) => round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE;
  return {
    south: snap(south, Math.floor),
    west: snap(west, Math.floor),
    north: snap(north, Math.ceil),
    east: snap(east, Math.ceil),
  };
}

export function isAreaTooLarge(bounds) {
  const widthKm = (bounds.east - bounds.west) * getKmPerLngDegree(getBoundsCenter(bounds));
  return widthKm > MAX_SEARCH_WIDTH_KM;
}

/** Tells whether an edge of `visibleArea` has moved noticeably from that of `searchedArea`. */
export function hasAreaChanged(visibleArea, searchedArea) {
  const hasEdgeMoved = (edge, span) =>
    Math.abs(visibleArea[edge] - searchedArea[edge]) > span * MOVE_TOLERANCE;
  const latSpan = searchedArea.north - searchedArea.south;
  const lngSpan = searchedArea.east - searchedArea.west;
  return (
    ['south', 'north'].some((edge) => hasEdgeMoved(edge, latSpan)) ||
    ['west', 'east'].some((edge) => hasEdgeMoved(edge, lngSpan))
  );
}
