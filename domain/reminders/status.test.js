import { buildReminder, buildService } from '../../dev/testing/reminderFixtures.js';
import { deriveReminder, deriveReminders } from './status.js';

const context = { services: [], odometer: 59_000, today: '2027-01-10' };
const derive = (fields, overrides) =>
  deriveReminder(buildReminder(fields), { ...context, ...overrides });

test.each([
  ['2027-02-10', 'upcoming', 'upcoming'],
  ['2027-02-09', 'due', 'due'],
  ['2027-01-10', 'due', 'due'],
  ['2027-01-09', 'due', 'overdue'],
  ['2020-01-01', 'due', 'overdue'],
])('on 2027-01-10, due date %s has status %s and urgency %s', (dueDate, status, urgency) => {
  expect(derive({ dueDate })).toMatchObject({ status, urgency });
});

test.each([
  [58_999.999, 'upcoming', 'upcoming'],
  [59_000, 'due', 'due'],
  [60_000, 'due', 'due'],
  [60_000.001, 'due', 'overdue'],
])('due at 60,000, odometer %d has status %s and urgency %s', (odometer, status, urgency) => {
  expect(derive({ dueOdometer: 60_000 }, { odometer })).toMatchObject({ status, urgency });
});

test('the measure that made the reminder due is the one reported', () => {
  const usage = { dailyKm: 1, lastDate: '2027-01-10' };
  const reminder = derive({ dueDate: '2027-03-01', dueOdometer: 59_900 }, { usage });
  expect(reminder).toMatchObject({ status: 'due', measure: 'distance' });
});

test.each([
  [10, 'date'],
  [200, 'distance'],
])('at %d km a day, the %s comes first', (dailyKm, measure) => {
  const usage = { dailyKm, lastDate: '2027-01-10' };
  expect(derive({ dueDate: '2027-07-01', dueOdometer: 65_000 }, { usage }).measure).toBe(measure);
});

test('progress is the elapsed share of the interval', () => {
  expect(derive({ dueOdometer: 61_500, intervalKm: 10_000 }).progress).toBe(0.75);
});

test('a reminder with no due value is upcoming', () => {
  expect(derive({})).toMatchObject({ status: 'upcoming', measure: null });
});

test('reminders are listed overdue, due, upcoming, then done', () => {
  const reminders = [
    buildReminder({ id: 'done', dueDate: '2020-01-01' }),
    buildReminder({ id: 'later', dueDate: '2028-01-01' }),
    buildReminder({ id: 'upcoming', dueOdometer: 61_000 }),
    buildReminder({ id: 'due', dueDate: '2027-02-01' }),
    buildReminder({ id: 'overdue', dueOdometer: 58_000 }),
  ];
  const services = [buildService({ reminderIds: ['done'] })];
  const ids = deriveReminders(reminders, { ...context, services }).map(({ id }) => id);
  expect(ids).toEqual(['overdue', 'due', 'upcoming', 'later', 'done']);
});
