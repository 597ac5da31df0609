import fc from 'fast-check';

import { generateLocations } from '../../dev/trips/syntheticDrive.js';
import { getDistanceKm } from '../geo.js';
import { sumBy } from '../numbers.js';
import { addLocations, INITIAL_DETECTOR_STATE, stopTrip } from './detector.js';
import { MIN_TRIP_KM } from './thresholds.js';

const legArbitrary = fc.record({
  seconds: fc.integer({ min: 5, max: 400 }),
  speedKmh: fc.constantFrom(0, 0, 4, 12, 20, 50, 110),
  heading: fc.integer({ min: 0, max: 359 }),
  hasSignal: fc.constantFrom(true, true, true, false),
});

const faultArbitrary = fc.constantFrom(
  (location) => location,
  (location) => ({ ...location, timestamp: location.timestamp - 60_000 }),
  (location) => ({ ...location, timestamp: NaN }),
  (location) => ({ ...location, coords: { ...location.coords, speed: -1 } }),
  (location) => ({ ...location, coords: { ...location.coords, accuracy: 2000 } }),
  (location) => ({ ...location, coords: { ...location.coords, latitude: 45.77 } }),
);

const locationsArbitrary = fc
  .tuple(
    fc.array(legArbitrary, { minLength: 3, maxLength: 12 }),
    fc.constantFrom(2, 5, 30),
    fc.array(faultArbitrary, { minLength: 1, maxLength: 7 }),
  )
  .map(([legs, intervalSeconds, faults]) =>
    generateLocations(legs, { startMs: 1e12, intervalSeconds }).map((location, index) =>
      index % 3 === 0 ? faults[index % faults.length](location) : location,
    ),
  );

function detectAll(locations) {
  const { state, trips, routePoints } = addLocations(INITIAL_DETECTOR_STATE, locations);
  return { trips: [...trips, ...stopTrip(state).trips], routePoints };
}

test('batch size and a restart from JSON between batches change no result', () => {
  fc.assert(
    fc.property(locationsArbitrary, fc.integer({ min: 1, max: 40 }), (locations, batchSize) => {
      const combined = { state: INITIAL_DETECTOR_STATE, routePoints: [], trips: [] };
      for (let index = 0; index < locations.length; index += batchSize) {
        const restoredState = JSON.parse(JSON.stringify(combined.state));
        const result = addLocations(restoredState, locations.slice(index, index + batchSize));
        combined.state = result.state;
        combined.routePoints.push(...result.routePoints);
        combined.trips.push(...result.trips);
      }
      expect(combined).toEqual(addLocations(INITIAL_DETECTOR_STATE, locations));
    }),
  );
});

test('trips are ordered, do not overlap, and are at least 1 km long', () => {
  fc.assert(
    fc.property(locationsArbitrary, (locations) => {
      const { trips } = detectAll(locations);
      const times = trips.flatMap(({ start, end }) => [start.timeMs, end.timeMs]);
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect(trips.filter(({ distanceKm }) => !(distanceKm >= MIN_TRIP_KM))).toEqual([]);
    }),
  );
});

test('the route points within a trip’s times are no longer than its distance', () => {
  fc.assert(
    fc.property(locationsArbitrary, (locations) => {
      const { trips, routePoints } = detectAll(locations);
      for (const { start, end, distanceKm } of trips) {
        const route = routePoints.filter(
          ({ timeMs }) => timeMs >= start.timeMs && timeMs <= end.timeMs,
        );
        const legs = route.slice(1).map((point, index) => [route[index], point]);
        expect(sumBy(legs, (leg) => getDistanceKm(...leg))).toBeLessThan(distanceKm + 0.001);
      }
    }),
  );
});

test('the state does not grow with the length of the trip', () => {
  const getStateSize = (seconds) => {
    const locations = generateLocations([{ seconds, speedKmh: 90 }], { startMs: 1e12 });
    return JSON.stringify(addLocations(INITIAL_DETECTOR_STATE, locations).state).length;
  };
  expect(getStateSize(36_000)).toBeLessThan(getStateSize(600) * 1.1);
});
