import fc from 'fast-check';

import {
  deriveOdometer,
  findHighestReading,
  findOdometerWarning,
  sumTripDistanceSince,
} from './odometer.js';

const toInstant = (minute) => new Date(Date.UTC(2026, 5, 1, 8, minute)).toISOString();
const createReading = (odometer, minute) => ({ odometer, recordedAt: toInstant(minute) });
const createTrip = (distanceKm, startMinute, endMinute) => ({
  distanceKm,
  startAt: toInstant(startMinute),
  endAt: toInstant(endMinute),
});
const getOdometer = (readings, trips) =>
  deriveOdometer(findHighestReading(readings), trips).odometer;

describe('the derived odometer', () => {
  const initial = createReading(50_000, 0);

  test('adds a trip made after the highest reading', () => {
    expect(getOdometer([initial], [createTrip(12, 10, 30)])).toBe(50_012);
  });

  test('does not add a trip that a later reading includes', () => {
    expect(getOdometer([initial, createReading(50_012, 40)], [createTrip(12, 10, 30)])).toBe(
      50_012,
    );
  });

  test('adds the share of a trip that follows a reading made on the way', () => {
    expect(getOdometer([initial, createReading(50_060, 70)], [createTrip(100, 10, 110)])).toBe(
      50_100,
    );
  });

  test('counts a drive once when two members record it', () => {
    expect(getOdometer([initial], [createTrip(12, 10, 30), createTrip(11.9, 11, 30)])).toBe(50_012);
  });

  test('adds trips without a duration', () => {
    expect(getOdometer([initial], [createTrip(5, 10, 10), createTrip(7, 10, 10)])).toBe(50_012);
  });
});

test('the trip distance does not depend on the order of the trips', () => {
  const trips = fc.array(
    fc
      .tuple(fc.nat(200), fc.nat(100), fc.nat(50))
      .map(([km, start, length]) => createTrip(km, start, start + length)),
  );
  fc.assert(
    fc.property(trips, (list) => {
      const sinceAt = toInstant(30);
      expect(sumTripDistanceSince([...list].reverse(), sinceAt)).toBe(
        sumTripDistanceSince(list, sinceAt),
      );
    }),
  );
});

test.each([
  ['2026-06-10', 19_000, 'belowPrevious'],
  ['2026-06-11', 20_000, undefined],
  ['2026-06-11', 40_000, undefined],
  ['2026-06-11', 40_001, 'farAbovePrevious'],
  ['2026-06-01', 19_400, undefined],
  ['2026-06-01', 20_500, 'aboveLater'],
])('after 20,000 on 2026-06-10, %s at %i has the warning %s', (date, odometer, expected) => {
  const readings = [{ odometer: 20_000, date: '2026-06-10', recordedAt: toInstant(0) }];
  expect(findOdometerWarning({ date, odometer }, readings)?.type).toBe(expected);
});
