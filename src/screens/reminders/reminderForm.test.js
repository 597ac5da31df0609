import { REMINDER_DEFAULTS } from '../../../domain/reminders/schedule';
import {
  createReminderFormValues,
  getFollowingDueValues,
  parseReminderFields,
  toReminderValues,
} from './reminderForm';

const BLANK = { ...REMINDER_DEFAULTS, title: 'Oil change' };

function parseForm(typedValues, { initial = BLANK, units = 'km' } = {}) {
  const formValues = { ...createReminderFormValues(initial, units), ...typedValues };
  return parseReminderFields(formValues, { initial, units });
}

test('an untouched distance in miles keeps its exact km', () => {
  const initial = { ...BLANK, dueOdometer: 60_000, intervalKm: 15_000 };
  expect(parseForm({}, { initial, units: 'mi' })).toMatchObject({
    dueOdometer: { value: 60_000 },
    intervalKm: { value: 15_000 },
  });
});

test.each([
  ['dueOdometer', {}],
  ['title', { title: '  ' }],
  ['intervalKm', { intervalKm: '0' }],
  ['intervalMonths', { intervalMonths: '1.5' }],
])('%s has an error for %j', (field, typedValues) => {
  expect(parseForm(typedValues)[field]).toHaveProperty('error');
});

test('intervals alone make the reminder due one interval from now', () => {
  const parsedValues = { ...BLANK, intervalMonths: 12, intervalKm: 15_000 };
  expect(toReminderValues(parsedValues, { date: '2027-01-10', odometer: 50_000 })).toMatchObject({
    dueDate: '2028-01-10',
    dueOdometer: 65_000,
  });
});

describe('changing the interval of a reminder last done at 45,000', () => {
  const lastCompletion = { date: '2026-04-10', odometer: 45_000 };
  const reminder = { ...BLANK, dueOdometer: 60_000, intervalKm: 15_000, lastCompletion };

  test.each([
    ['moves its due odometer', '10000', reminder, [], '55000'],
    ['to none keeps it due', '', reminder, [], '60000'],
    ['leaves a due odometer typed in this form', '10000', reminder, ['dueOdometer'], undefined],
    [
      'leaves a due odometer typed earlier',
      '10000',
      { ...reminder, dueOdometer: 58_000 },
      [],
      undefined,
    ],
  ])('%s', (_, intervalKm, initial, editedFields, expectedText) => {
    const formValues = { ...createReminderFormValues(initial, 'km'), intervalKm };
    const changes = getFollowingDueValues(formValues, { initial, units: 'km', editedFields });
    expect(changes.dueOdometer).toBe(expectedText);
  });
});
