import {
  createMove,
  createStop,
  DEFAULT_ORIGIN,
  generateLocations,
  offsetPosition,
  PARKING,
} from '../../dev/trips/syntheticDrive.js';
import { getDistanceKm } from '../geo.js';
import { addLocations, INITIAL_DETECTOR_STATE, needsAccurateFixes } from './detector.js';

const TOWER_SPACING_KM = 1.5;
const INTERVAL_SECONDS = 5;

function toTowerLocation({ timestamp }, towerIndex) {
  const { lat, lng } = offsetPosition(DEFAULT_ORIGIN, towerIndex * TOWER_SPACING_KM, 90);
  return { timestamp, coords: { latitude: lat, longitude: lng, accuracy: 1000, speed: 0 } };
}

function getNearestTowerIndex({ coords }) {
  const position = { lat: coords.latitude, lng: coords.longitude };
  return Math.round(getDistanceKm(DEFAULT_ORIGIN, position) / TOWER_SPACING_KM);
}

/** After its first fix, the phone reports a tower's position unless the detector asks for more. */
function simulatePhone(legs, getTowerIndex = getNearestTowerIndex) {
  const locations = generateLocations(legs, { startMs: 1e12, intervalSeconds: INTERVAL_SECONDS });
  let state = INITIAL_DETECTOR_STATE;
  const distancesKm = [];
  let satelliteSeconds = 0;
  locations.forEach((location, index) => {
    const isAccurate = index === 0 || needsAccurateFixes(state);
    const result = addLocations(state, [
      isAccurate ? location : toTowerLocation(location, getTowerIndex(location, index)),
    ]);
    state = result.state;
    distancesKm.push(...result.trips.map(({ distanceKm }) => distanceKm));
    if (needsAccurateFixes(state)) satelliteSeconds += INTERVAL_SECONDS;
  });
  return { distancesKm, satelliteSeconds };
}

test('records a drive that starts away from Wi-Fi', () => {
  const { distancesKm } = simulatePhone([createStop(3600), createMove(10, 60), PARKING]);
  expect(distancesKm).toEqual([expect.closeTo(10, 0)]);
});

test('counts the unobserved start when the first accurate fix comes at a red light', () => {
  const redLight = [createMove(0.75, 60), createStop(60)];
  const legs = [createStop(3600), ...redLight, createMove(5, 60), PARKING];
  const getTowerIndex = ({ timestamp }) => (timestamp >= 1e12 + 3650_000 ? 1 : 0);
  expect(simulatePhone(legs, getTowerIndex).distancesKm).toEqual([expect.closeTo(5.75, 0)]);
});

test('leaves the satellites off while the tower agrees with the parking position', () => {
  expect(simulatePhone([createStop(3600)]).satelliteSeconds).toBe(0);
});

test('probes once for a tower whose position is wrong', () => {
  expect(simulatePhone([createStop(3600)], () => 2).satelliteSeconds).toBe(60);
});

test('probes for a fifth of the time at most when two such towers alternate', () => {
  const { satelliteSeconds } = simulatePhone([createStop(3600)], (_, index) => 2 + (index % 2));
  expect(satelliteSeconds).toBeLessThanOrEqual(3600 / 5);
});
