// Bounds are `{ south, west, north, east }` in degrees. They never cross the antimeridian.

export const MAX_MAP_RESULT_COUNT = 300;

export function getBoundsCenter({ south, west, north, east }) {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function isInBounds({ lat, lng }, { south, west, north, east }) {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function doBoundsIntersect(a, b) {
  return a.south <= b.north && a.north >= b.south && a.west <= b.east && a.east >= b.west;
}

/** Returns the bounds of the given spans, in degrees, around `center`, clamped to the globe. */
export function createBounds(center, latSpan, lngSpan) {
  return {
    south: Math.max(center.lat - latSpan / 2, -90),
    west: Math.max(center.lng - lngSpan / 2, -180),
    north: Math.min(center.lat + latSpan / 2, 90),
    east: Math.min(center.lng + lngSpan / 2, 180),
  };
}
