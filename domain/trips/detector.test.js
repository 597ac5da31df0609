import {
  createMove,
  createStop,
  DEFAULT_ORIGIN,
  generateLocations,
  getDurationMs,
  offsetPosition,
  PARKING,
  TOWN_DRIVE,
} from '../../dev/trips/syntheticDrive.js';
import {
  addLocations,
  advanceClock,
  getLiveTrip,
  INITIAL_DETECTOR_STATE,
  needsAccurateFixes,
  startManualTrip,
  stopTrip,
} from './detector.js';

const START_MS = Date.parse('2027-01-11T08:00:00Z');
const MINUTE_MS = 60_000;
const NO_SIGNAL = { hasSignal: false };
const DRIVE = [createMove(5, 50), PARKING];

const generate = (legs, options) => generateLocations(legs, { startMs: START_MS, ...options });
const detect = (locations) => addLocations(INITIAL_DETECTOR_STATE, locations);
const getDistances = ({ trips }) => trips.map(({ distanceKm }) => distanceKm);
const detectDistances = (legs, options) => getDistances(detect(generate(legs, options)));
// A trip's ends are resolved to one segment: 4 s, or 56 m at 50 km/h. `closeTo` takes digits.
const TOLERANCE_KM = 0.075;
const closeToKm = (distanceKm) => expect.closeTo(distanceKm, -Math.log10(2 * TOLERANCE_KM));

function changeCoords(locations, getChanges) {
  return locations.map((location, index) => ({
    ...location,
    coords: { ...location.coords, ...getChanges(location.coords, index) },
  }));
}

function shiftCoords({ latitude, longitude }, distanceKm, heading) {
  const { lat, lng } = offsetPosition({ lat: latitude, lng: longitude }, distanceKm, heading);
  return { latitude: lat, longitude: lng };
}

describe('start rule', () => {
  test('starts after 2 continuous minutes above 15 km/h', () => {
    const getLiveTripAfter = (seconds) =>
      getLiveTrip(detect(generate([{ seconds, speedKmh: 18 }])).state);

    expect(getLiveTripAfter(110)).toBeNull();
    expect(getLiveTripAfter(130)).toMatchObject({ startMs: START_MS });
  });

  test('starts from 2 minutes accumulated between red lights at motor speed', () => {
    expect(detectDistances([...TOWN_DRIVE, PARKING])).toEqual([closeToKm(12)]);
  });

  test('ignores a town cyclist, who stops often and never reaches motor speed', () => {
    const ride = Array(10).fill([createMove(0.5, 22), createStop(30)]);
    expect(detectDistances([...ride.flat(), PARKING])).toEqual([]);
  });

  test('ignores a town cyclist whose stops fall into gaps in the fixes', () => {
    const gap = [createStop(30, NO_SIGNAL), createMove(0.2, 22, NO_SIGNAL)];
    const ride = Array(10).fill([createMove(0.4, 22), ...gap]);
    expect(detectDistances([...ride.flat(), PARKING])).toEqual([]);
  });

  test('ignores a walk', () => {
    expect(detectDistances([createMove(4, 5), PARKING])).toEqual([]);
  });

  test('asks for accurate fixes before the trip has started', () => {
    expect(needsAccurateFixes(detect(generate([createMove(0.3, 40)])).state)).toBe(true);
  });

  test('discards a trip under 1 km', () => {
    expect(detectDistances([createMove(0.9, 20), PARKING])).toEqual([]);
  });
});

describe('end rule', () => {
  test('continues after a stop of 4 minutes', () => {
    expect(detectDistances([createMove(3, 50), createStop(240), ...DRIVE])).toEqual([closeToKm(8)]);
  });

  test('ends after 5 stationary minutes', () => {
    expect(detectDistances([...DRIVE, ...DRIVE])).toEqual([closeToKm(5), closeToKm(5)]);
  });

  test('counts a queue at walking speed', () => {
    const legs = [createMove(3, 50), createMove(0.25, 4), ...DRIVE];
    expect(detectDistances(legs)).toEqual([closeToKm(8.25)]);
  });

  test('continues through 20 minutes of stop-and-go traffic', () => {
    const jam = Array(12).fill([createMove(0.05, 12), createStop(85)]);
    const legs = [createMove(3, 50), ...jam.flat(), ...DRIVE];
    expect(detectDistances(legs)).toEqual([closeToKm(8.6)]);
  });

  test('excludes the walks at both ends from the distance and the times', () => {
    const walk = createMove(0.6, 5, { heading: 0 });
    const [trip] = detect(generate([walk, DRIVE[0], walk])).trips;

    expect(trip.distanceKm).toEqual(closeToKm(5));
    expect(Math.abs(trip.start.timeMs - START_MS - getDurationMs([walk]))).toBeLessThan(15_000);
    expect(Math.abs(trip.end.timeMs - trip.start.timeMs - 6 * MINUTE_MS)).toBeLessThan(20_000);
  });

  test('excludes a run that precedes the drive', () => {
    const legs = [createMove(0.1, 17), createMove(3, 11), createStop(60), ...DRIVE];
    expect(detectDistances(legs)).toEqual([closeToKm(5)]);
  });
});

describe('faulty fixes', () => {
  test.each([-1, 0, null])('derives the speed when it is reported as %s', (speed) => {
    const locations = changeCoords(generate([...TOWN_DRIVE, PARKING]), () => ({ speed }));
    expect(getDistances(detect(locations))).toEqual([closeToKm(12)]);
  });

  test.each([
    ['an inaccurate fix', (coords) => ({ ...shiftCoords(coords, 0.15, 0), accuracy: 1400 })],
    ['a negative accuracy', (coords) => ({ ...shiftCoords(coords, 0.15, 0), accuracy: -1 })],
    ['a jump that claims to be accurate', (coords) => shiftCoords(coords, 0.25, 0)],
    ['a fix at latitude 0, longitude 0', () => ({ latitude: 0, longitude: 0 })],
    ['a longitude out of range', () => ({ longitude: 1555.6 })],
    ['a missing latitude', () => ({ latitude: null })],
  ])('adds no distance for %s', (_, corruptCoords) => {
    const locations = changeCoords(generate(DRIVE), (coords, index) =>
      index % 25 === 10 ? corruptCoords(coords) : {},
    );
    expect(getDistances(detect(locations))).toEqual([closeToKm(5)]);
  });

  test('adds no distance for a jump that lasts several fixes', () => {
    const locations = changeCoords(generate(DRIVE), (coords, index) =>
      index >= 50 && index < 55 ? shiftCoords(coords, 3, 0) : {},
    );
    expect(getDistances(detect(locations))).toEqual([closeToKm(5)]);
  });

  test('adds no distance for a jump that follows a long wait', () => {
    const locations = changeCoords(generate([createStop(200), ...DRIVE]), (coords, index) =>
      index >= 90 && index < 95 ? shiftCoords(coords, 2, 0) : {},
    );
    expect(getDistances(detect(locations))).toEqual([closeToKm(5)]);
  });

  test('ignores duplicate and out-of-order fixes', () => {
    const locations = generate(DRIVE);
    const withRepeats = locations.flatMap((location, index) => [
      location,
      location,
      locations[Math.max(0, index - 20)],
    ]);
    expect(detect(withRepeats)).toEqual(detect(locations));
  });

  test('ends a trip although the parked phone drifts by its accuracy', () => {
    const parked = changeCoords(
      generate([DRIVE[0], createStop(900)]).slice(180),
      (coords, index) => ({ ...shiftCoords(coords, 0.04, index * 137), accuracy: 65, speed: -1 }),
    );
    const [distanceKm] = getDistances(detect([...generate([DRIVE[0]]), ...parked]));
    expect(distanceKm).toEqual(closeToKm(5));
  });

  test('starts no trip from a stationary phone that alternates between two access points', () => {
    const locations = changeCoords(
      generate([createStop(7200)], { intervalSeconds: 30 }),
      (coords, index) => ({ ...shiftCoords(coords, (index % 2) * 0.8, 0), speed: -1 }),
    );
    expect(stopTrip(detect(locations).state).trips).toEqual([]);
  });
});

describe('missing fixes', () => {
  const TUNNEL_ENTRY = [createMove(5, 70), createMove(12, 70, NO_SIGNAL)];

  test('continues through a tunnel of 10 minutes', () => {
    expect(detectDistances([...TUNNEL_ENTRY, ...DRIVE])).toEqual([closeToKm(22)]);
  });

  test('continues when the app opens inside the tunnel', () => {
    const { state } = detect(generate(TUNNEL_ENTRY));
    expect(advanceClock(state, START_MS + getDurationMs(TUNNEL_ENTRY)).trips).toEqual([]);
  });

  test('starts at the parking position when the first fix is late', () => {
    const legs = [createStop(2), createStop(8 * 3600, NO_SIGNAL), createMove(1, 50, NO_SIGNAL)];
    const [trip] = detect(generate([...legs, ...DRIVE])).trips;

    expect(trip.start).toMatchObject(DEFAULT_ORIGIN);
    expect(Math.abs(trip.start.timeMs - START_MS - 8 * 60 * MINUTE_MS)).toBeLessThan(15_000);
    expect(trip.distanceKm).toEqual(closeToKm(1 * 1.2 + 5));
  });

  test.each([
    ['a slow', [createStop(8 * 3600, NO_SIGNAL), createMove(40, 80, NO_SIGNAL)]],
    ['a flight’s', [createMove(900, 700, NO_SIGNAL)]],
    ['a long train ride’s', [createMove(400, 200, NO_SIGNAL)]],
  ])('does not count %s gap before the first fix', (_, gap) => {
    expect(detectDistances([createStop(2), ...gap, ...DRIVE])).toEqual([closeToKm(5)]);
  });

  test('ends at the next fix when none follows parking', () => {
    const legs = [DRIVE[0], createStop(4), createStop(3600, NO_SIGNAL), createStop(2)];
    expect(detectDistances(legs)).toEqual([closeToKm(5)]);
  });

  test('ends when the app opens 5 minutes after parking', () => {
    const legs = [DRIVE[0], createStop(10)];
    const { state } = detect(generate(legs));
    const parkedMs = START_MS + getDurationMs(legs);

    expect(advanceClock(state, parkedMs + 4 * MINUTE_MS).trips).toEqual([]);
    expect(getDistances(advanceClock(state, parkedMs + 5 * MINUTE_MS))).toEqual([closeToKm(5)]);
  });

  test('accepts fixes again after the clock is set back', () => {
    const { state } = detect(generate(DRIVE, { startMs: START_MS + 48 * 60 * MINUTE_MS }));
    const resetState = advanceClock(state, START_MS).state;
    expect(getDistances(addLocations(resetState, generate(DRIVE)))).toEqual([closeToKm(5)]);
  });
});

describe('trip started by hand', () => {
  const recordManually = (legs) =>
    addLocations(startManualTrip(INITIAL_DETECTOR_STATE, START_MS).state, generate(legs));

  test('needs neither 2 minutes nor 1 km', () => {
    const { state } = recordManually([createMove(0.5, 30), createStop(10)]);
    expect(getDistances(stopTrip(state))).toEqual([closeToKm(0.5)]);
  });

  test('continues after a stop of 20 minutes', () => {
    const { state } = recordManually([DRIVE[0], createStop(1200), ...DRIVE]);
    expect(getDistances(stopTrip(state))).toEqual([closeToKm(10)]);
  });

  test('ends after a stationary hour', () => {
    expect(getDistances(recordManually([DRIVE[0], createStop(3700)]))).toEqual([closeToKm(5)]);
  });
});
