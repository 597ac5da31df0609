import { getTripPeriod } from './periods.js';

const SUNDAY = '2027-01-24';

test.each([
  ['2027-01-24', 'thisWeek', '2027-01-18'],
  ['2027-01-18', 'thisWeek', '2027-01-18'],
  ['2027-01-17', 'lastWeek', '2027-01-11'],
  ['2027-01-10', 'restOfMonth', '2027-01-01'],
  ['2026-12-31', 'month', '2026-12-01'],
])('getTripPeriod puts %s in %s', (date, type, startDate) => {
  expect(getTripPeriod(date, SUNDAY)).toEqual({ type, startDate });
});
