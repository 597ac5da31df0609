import { listMatchingReminders } from './matching.js';

const OIL_REMINDER = {
  title: 'Oil change',
  partId: 'engine_oil',
  isDone: false,
  lastCompletion: null,
  createdAt: '2026-01-15T12:00:00.000Z',
};
const RECORD = {
  title: 'Annual service',
  partIds: ['engine_oil'],
  category: null,
  date: '2026-06-01',
};

test.each([
  ['its part', {}, {}],
  ['its title, in any case', { partId: null }, { title: 'OIL CHANGE and wipers', partIds: [] }],
  ['its part, after its last completion', { lastCompletion: { date: '2026-05-31' } }, {}],
])('a reminder matches a record that names %s', (_, reminderFields, recordFields) => {
  const reminder = { ...OIL_REMINDER, ...reminderFields };
  expect(listMatchingReminders([reminder], { ...RECORD, ...recordFields })).toEqual([reminder]);
});

test.each([
  ['the record names another part', {}, { partIds: ['brake_front'] }],
  ['it is done', { isDone: true }, {}],
  ['the record is older than the reminder', {}, { date: '2025-06-01' }],
  ['it was completed on the same date', { lastCompletion: { date: '2026-06-01' } }, {}],
])('a reminder does not match when %s', (_, reminderFields, recordFields) => {
  const reminder = { ...OIL_REMINDER, ...reminderFields };
  expect(listMatchingReminders([reminder], { ...RECORD, ...recordFields })).toEqual([]);
});

test('a service matches the reminder of each of its parts', () => {
  const reminders = [OIL_REMINDER, { ...OIL_REMINDER, title: 'Brakes', partId: 'brake_front' }];
  const record = { ...RECORD, partIds: ['brake_front', 'engine_oil'] };
  expect(listMatchingReminders(reminders, record)).toEqual(reminders);
});

test('of two reminders for one part, only the one named by the title matches', () => {
  const levelCheck = { ...OIL_REMINDER, title: 'Check the oil' };
  const record = { ...RECORD, title: 'Check the oil' };
  expect(listMatchingReminders([OIL_REMINDER, levelCheck], record)).toEqual([levelCheck]);
});

test.each([
  ['due', 1],
  ['upcoming', 0],
])('an insurance expense matches a renewal that is %s %i time', (status, expectedCount) => {
  const renewal = { ...OIL_REMINDER, title: 'Insurance renewal', partId: null, status };
  const expense = { ...RECORD, title: '', partIds: [], category: 'insurance' };
  expect(listMatchingReminders([renewal], expense)).toHaveLength(expectedCount);
});
