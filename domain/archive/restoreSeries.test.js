import { getRestoredStartDate } from './restoreSeries.js';

const SERIES = {
  startDate: '2026-01-05',
  intervalMonths: 1,
  nextDate: '2026-04-05',
  endDate: null,
};

test('keeps the start when every past occurrence is imported', () => {
  const recordDates = new Set(['2026-01-05', '2026-02-05', '2026-03-05']);
  expect(getRestoredStartDate(SERIES, recordDates)).toBe('2026-01-05');
});

test('starts after a deleted occurrence', () => {
  expect(getRestoredStartDate(SERIES, new Set(['2026-01-05', '2026-03-05']))).toBe('2026-03-05');
});

test('a stopped series whose last occurrence was deleted starts after its end', () => {
  const series = { ...SERIES, nextDate: null, endDate: '2026-02-20' };
  expect(getRestoredStartDate(series, new Set(['2026-01-05']))).toBe('2026-03-05');
});
