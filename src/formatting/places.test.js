import { formatOpeningHours } from './places';

test.each([
  [
    'Mo-Fr 08:00-12:00,14:00-18:30; Sa 09:00-12:00',
    'Mon–Fri 08:00–12:00, 14:00–18:30\nSat 09:00–12:00',
  ],
  ['Su,PH off', 'Sun, Public holidays closed'],
  ['24/7', '24/7'],
  [null, undefined],
])('the opening hours %j read as %j', (openingHours, expected) => {
  expect(formatOpeningHours({ openingHours })).toBe(expected);
});
