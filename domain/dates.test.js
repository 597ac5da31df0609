import fc from 'fast-check';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getLocalDayEndMs,
  getMonthRange,
  isCalendarDate,
  toLocalDate,
} from './dates.js';

test('the local date at 22:30 is still that day', () => {
  expect(toLocalDate(new Date(2027, 0, 9, 22, 30))).toBe('2027-01-09');
});

test.each([
  [1, '2027-02-28'],
  [2, '2027-03-31'],
  [3, '2027-04-30'],
  [13, '2028-02-29'],
  [-2, '2026-11-30'],
])('2027-01-31 plus %i months is %s', (monthCount, expected) => {
  expect(addMonths('2027-01-31', monthCount)).toBe(expected);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '10/01/2027', ''])(
  '%j is no calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('a month range ends on the last day of the month', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

const dayCounts = fc.integer({ min: -5000, max: 5000 });

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(dayCounts, (dayCount) => {
      expect(countDaysBetween('2027-01-10', addDays('2027-01-10', dayCount))).toBe(dayCount);
    }),
  );
});

test('the end of a local day is the last millisecond of that date, also across a clock change', () => {
  fc.assert(
    fc.property(dayCounts, (dayCount) => {
      const date = addDays('2027-01-10', dayCount);
      const endMs = getLocalDayEndMs(date);
      expect([toLocalDate(endMs), toLocalDate(endMs + 1)]).toEqual([date, addDays(date, 1)]);
    }),
  );
});
