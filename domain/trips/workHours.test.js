import { DEFAULT_WORK_HOURS, isWorkTime } from './workHours.js';

const DAY_SHIFT = { ...DEFAULT_WORK_HOURS, isEnabled: true };
const NIGHT_SHIFT = { ...DAY_SHIFT, startMinute: 22 * 60, endMinute: 6 * 60 };

// 2027-01-11 is a Monday. The times are local.
test.each([
  ['2027-01-11T07:59', false],
  ['2027-01-11T08:00', true],
  ['2027-01-15T17:59', true],
  ['2027-01-15T18:00', false],
  ['2027-01-16T10:00', false],
])('weekdays from 08:00 to 18:00 include %s: %s', (time, expected) => {
  expect(isWorkTime(DAY_SHIFT, time)).toBe(expected);
});

test.each([
  ['2027-01-11T03:00', false],
  ['2027-01-11T23:00', true],
  ['2027-01-12T12:00', false],
  ['2027-01-16T03:00', true],
  ['2027-01-16T23:00', false],
])('weekday nights from 22:00 to 06:00 include %s: %s', (time, expected) => {
  expect(isWorkTime(NIGHT_SHIFT, time)).toBe(expected);
});

test('disabled work hours include no time', () => {
  expect(isWorkTime(DEFAULT_WORK_HOURS, '2027-01-11T10:00')).toBe(false);
});
