import { createOdometerTimeline } from '../distance.js';
import { estimateReachedDate, measureRecentUsage } from './usage.js';

function createTimeline(odometersByDate, trips = []) {
  const readings = Object.entries(odometersByDate).map(([date, odometer]) => ({
    odometer,
    recordedAt: `${date}T12:00:00.000Z`,
  }));
  return createOdometerTimeline(readings, trips);
}

test('usage ignores driving from before the last 90 days', () => {
  const timeline = createTimeline({ '2025-01-01': 0, '2026-10-03': 90_000, '2027-01-01': 93_600 });
  expect(measureRecentUsage(timeline).dailyKm).toBe(40);
});

test('usage includes the trips after the last reading', () => {
  const trip = {
    startAt: '2027-01-11T10:00:00.000Z',
    endAt: '2027-01-11T12:00:00.000Z',
    distanceKm: 150,
  };
  expect(measureRecentUsage(createTimeline({ '2027-01-01': 1000 }, [trip])).dailyKm).toBe(15);
});

test.each([
  ['one reading', { '2027-01-01': 1000 }],
  ['six days of readings', { '2027-01-01': 1000, '2027-01-07': 1900 }],
  ['no distance', { '2026-01-01': 1000, '2027-01-01': 1000 }],
])('usage is unknown with %s', (_, odometersByDate) => {
  expect(measureRecentUsage(createTimeline(odometersByDate))).toBeNull();
});

test.each([
  [900, '2027-01-24'],
  [40, '2027-01-10'],
  [0, null],
  [1_000_000, null],
])('at 40 km a day since 2027-01-01, %d km are reached on %s', (remainingKm, expectedDate) => {
  const usage = { dailyKm: 40, lastDate: '2027-01-01' };
  expect(estimateReachedDate(remainingKm, usage, '2027-01-10')).toBe(expectedDate);
});
