import fc from 'fast-check';
import { getDistanceKm } from '../geo.js';
import { getBoundsCenter, isInBounds } from './bounds.js';
import {
  createCountryArea,
  createNearbyArea,
  hasAreaChanged,
  isAreaTooLarge,
  scaleArea,
  snapAreaToGrid,
} from './searchArea.js';

const LYON = { lat: 45.764, lng: 4.8357 };
const AREA = createNearbyArea(LYON, 0.5);

test('a nearby area is 7 km wide and has the shape of the view', () => {
  const { south, west, north, east } = AREA;
  expect(getDistanceKm({ ...LYON, lng: west }, { ...LYON, lng: east })).toBeCloseTo(7, 1);
  expect(getDistanceKm({ ...LYON, lat: south }, { ...LYON, lat: north })).toBeCloseTo(14, 1);
});

test('a nearby area contains its position and stays on the globe', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (position) => {
      const area = createNearbyArea(position, 0.5);
      expect(isInBounds(position, area)).toBe(true);
      expect(Math.max(-area.west, area.east, -2 * area.south, 2 * area.north)).toBeLessThan(180.1);
    }),
  );
});

test('snapping only widens an area', () => {
  const area = { south: 45.71767, west: -1.79058, north: 45.81032, east: -1.70081 };
  expect(snapAreaToGrid(area)).toEqual({ south: 45.717, west: -1.791, north: 45.811, east: -1.7 });
});

test.each([
  ['the country', createCountryArea(0.5), true],
  ['a region', scaleArea(AREA, 20), false],
])('isAreaTooLarge for %s', (_, area, expected) => {
  expect(isAreaTooLarge(area)).toBe(expected);
});

test.each([
  ['a fit to the view', scaleArea(AREA, 1.1), false],
  ['zooming in', scaleArea(AREA, 0.5), true],
  ['zooming out', scaleArea(AREA, 2), true],
  ['panning', scaleArea(AREA, 1, { ...getBoundsCenter(AREA), lng: AREA.east }), true],
])('hasAreaChanged after %s', (_, visibleArea, expected) => {
  expect(hasAreaChanged(visibleArea, AREA)).toBe(expected);
});
