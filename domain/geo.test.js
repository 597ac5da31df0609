import { EARTH_RADIUS_KM, getDistanceKm } from './geo.js';

test.each([
  ['one degree of latitude', { lat: 45, lng: 5 }, { lat: 46, lng: 5 }, 111.195],
  ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.195],
  ['antipodes', { lat: 10, lng: 20 }, { lat: -10, lng: -160 }, Math.PI * EARTH_RADIUS_KM],
])('getDistanceKm measures %s', (_, from, to, expectedKm) => {
  expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 2);
});
