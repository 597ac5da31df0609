import { buildReminder } from '../../../dev/testing/reminderFixtures';
import {
  getReminderToggleChanges,
  listCompletedIds,
  listOfferedReminders,
} from './reminderChoices';

const buildOpenReminder = (fields) =>
  buildReminder({ lastCompletion: null, createdAt: '2026-01-15T12:00:00.000Z', ...fields });
const OIL = buildOpenReminder({ id: 'oil', title: 'Oil change', partId: 'engine_oil' });
const BRAKES = buildOpenReminder({ id: 'brakes', title: 'Brakes', partId: 'brake_front' });
const INSURANCE = buildOpenReminder({ id: 'insurance', title: 'Insurance renewal' });
const SERVICE = {
  date: '2026-06-01',
  title: '',
  category: null,
  partIds: ['engine_oil', 'brake_front'],
};

test.each([
  ['beside a selected one', { oil: true }, ['oil', 'brakes']],
  ['unless it was deselected', { brakes: false }, ['oil']],
])('a serviced part completes its reminder %s', (_, reminderChoices, expectedIds) => {
  expect(listCompletedIds([OIL, BRAKES], SERVICE, { reminderChoices })).toEqual(expectedIds);
});

test('selecting a reminder adds its part', () => {
  const formValues = { reminderChoices: {}, partIds: ['wipers'] };
  expect(getReminderToggleChanges(formValues, OIL, true).partIds).toEqual(['wipers', 'engine_oil']);
});

test.each([
  ['insurance', 'upcoming', ['insurance']],
  ['parking', 'due', ['insurance']],
  ['parking', 'upcoming', []],
])('an expense for %s is offered, of the %s reminders, %j', (category, status, expectedIds) => {
  const reminders = [OIL, INSURANCE].map((reminder) => ({ ...reminder, status }));
  const offeredReminders = listOfferedReminders(reminders, { kind: 'expense', category }, {});
  expect(offeredReminders.map(({ id }) => id)).toEqual(expectedIds);
});
