import { getLocalDayStartMs, getMonthRange, toIsoTime } from './dates.js';
import { createOdometerTimeline, getDistanceInRange } from './distance.js';

const toInstant = (date, hour = 0) => toIsoTime(getLocalDayStartMs(date) + hour * 3_600_000);
const createReading = (date, odometer) => ({ odometer, recordedAt: toInstant(date) });

function getMonthDistance(month, readings, trips = []) {
  return getDistanceInRange(createOdometerTimeline(readings, trips), getMonthRange(month));
}

const JUNE_TO_JULY = [createReading('2026-06-21', 1000), createReading('2026-07-31', 1400)];

test.each([
  ['2026-05', 0],
  ['2026-06', 100],
  ['2026-07', 300],
  ['2026-08', 0],
])('the distance between two readings gives %s its share of %i km', (month, expected) => {
  expect(getMonthDistance(month, JUNE_TO_JULY)).toBeCloseTo(expected);
});

test('a trip after the last reading counts in its own month', () => {
  const trip = {
    startAt: toInstant('2026-09-03', 8),
    endAt: toInstant('2026-09-03', 9),
    distanceKm: 42,
  };
  expect(
    ['2026-08', '2026-09'].map((month) => getMonthDistance(month, JUNE_TO_JULY, [trip])),
  ).toEqual([0, 42]);
});

test('a reading below an earlier one makes no distance negative', () => {
  expect(getMonthDistance('2026-08', [...JUNE_TO_JULY, createReading('2026-08-20', 140)])).toBe(0);
});
