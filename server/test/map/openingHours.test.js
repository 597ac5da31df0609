import { expect, test } from 'vitest';
import { getParisWeekTime } from '../../src/map/parisTime.js';
import { isStationOpen, parseWeekSlots } from '../../src/map/stations/openingHours.js';

const createSlot = (opening, closing) => ({ '@ouverture': opening, '@fermeture': closing });
const createMonday = (horaire) => ({ '@id': '1', '@ferme': '', horaire });
const CLOSED_WEEK = ['1', '2', '3', '4', '5', '6', '7'].map((id) => ({ '@id': id, '@ferme': '1' }));
const SPLIT_DAY = createMonday([createSlot('08.00', '12.00'), createSlot('14.00', '18.00')]);

// 2027-01-11 is a Monday.
test.each([
  ['no hours', undefined, '11T10:00', null],
  ['a day without slots', createMonday(), '11T10:00', null],
  ['equal start and end', createMonday(createSlot('01.00', '01.00')), '11T10:00', null],
  ['seven closed days', CLOSED_WEEK, '11T10:00', null],
  ['a closed day', CLOSED_WEEK[0], '11T10:00', false],
  ['the opening minute', createMonday(createSlot('07.30', '19.00')), '11T07:30', true],
  ['the closing minute', createMonday(createSlot('07.30', '19.00')), '11T19:00', false],
  ['the gap between two slots', SPLIT_DAY, '11T13:00', false],
  ['the second slot', SPLIT_DAY, '11T15:00', true],
  ['a slot that ends at 23.59', createMonday(createSlot('00.00', '23.59')), '11T23:59', true],
  ['a slot past midnight', createMonday(createSlot('06.00', '02.00')), '12T01:00', true],
])('isStationOpen with %s', (_, jour, parisTime, expected) => {
  const station = { isAlwaysOpen: false, weekSlots: parseWeekSlots({ jour }) };
  const weekTime = getParisWeekTime(Date.parse(`2027-01-${parisTime}+01:00`));
  expect(isStationOpen(station, weekTime)).toBe(expected);
});

test('a 24-hour automat overrides a closed day', () => {
  const station = { isAlwaysOpen: true, weekSlots: parseWeekSlots({ jour: CLOSED_WEEK[0] }) };
  expect(isStationOpen(station, { dayIndex: 0, minute: 600 })).toBe(true);
});

test('the Paris day starts at 22:00 UTC in summer', () => {
  expect(getParisWeekTime(Date.parse('2026-07-05T22:30:00Z'))).toEqual({ dayIndex: 0, minute: 30 });
});
