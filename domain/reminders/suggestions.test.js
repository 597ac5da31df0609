import { buildReminder, buildService } from '../../dev/testing/reminderFixtures.js';
import { listPartConditions } from '../parts/wear.js';
import { toKm } from '../units.js';
import { listSuggestions } from './suggestions.js';

const today = '2027-01-10';

function suggest({
  type = 'car',
  fuelType = 'petrol',
  reminders = [],
  services = [],
  units = 'km',
}) {
  const vehicle = { type, fuelType, odometer: 50_000 };
  const parts = listPartConditions({ vehicle, storedParts: [], services, today, units });
  return listSuggestions({ parts, reminders, odometer: vehicle.odometer, today, units });
}
const listTitles = (options) => suggest(options).map(({ title }) => title);

test('an electric car is offered no oil change', () => {
  expect(listTitles({ fuelType: 'electric' })).not.toContain('Oil change');
});

test('a motorcycle is offered its chain', () => {
  expect(listTitles({ type: 'motorcycle' })).toContain('Chain replacement');
});

test('lubricating a chain is offered to a motorcycle, and does not renew the chain', () => {
  expect(suggest({ type: 'motorcycle', units: 'mi' })[1]).toMatchObject({
    title: 'Chain lubrication',
    partId: null,
    intervalKm: toKm(600, 'mi'),
  });
});

test('a car is offered nothing about a chain', () => {
  expect(listTitles({}).join()).not.toContain('Chain');
});

test('without history a suggestion counts from today', () => {
  expect(suggest({})[0]).toMatchObject({ dueDate: '2028-01-10', dueOdometer: 65_000 });
});

test("a suggestion counts from the part's last service", () => {
  const services = [buildService({ odometer: 41_000, partIds: ['engine_oil'] })];
  expect(suggest({ services })[0]).toMatchObject({ dueDate: '2027-04-10', dueOdometer: 56_000 });
});

test('an interval is round in miles', () => {
  expect(suggest({ units: 'mi' })[0].intervalKm).toBe(toKm(9000, 'mi'));
});

test('an existing reminder hides the suggestion with its part or title, and no other', () => {
  const reminders = [
    buildReminder({ title: 'Vidange', partId: 'engine_oil' }),
    buildReminder({ title: 'INSPECTION' }),
  ];
  expect(listTitles({ reminders })).toEqual(listTitles({}).slice(2));
});
