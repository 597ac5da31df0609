import { createFormatter } from './createFormatter.js';
import { DEFAULT_PREFERENCES } from '../preferences.js';
import { formatRemainingDays, formatRemainingDistance } from './reminders.js';

test.each([
  [0, 'due today'],
  [1, 'in 1 day'],
  [59, 'in 59 days'],
  [243, 'in 8 months'],
  [1090, 'in 3 years'],
  [-12, '12 days overdue'],
])('%d days left reads "%s"', (remainingDays, expectedText) => {
  expect(formatRemainingDays(remainingDays)).toBe(expectedText);
});

test.each([
  [1609.344, 'in 1,000\u00a0mi'],
  [0.4, 'due now'],
  [-160.9344, '100\u00a0mi overdue'],
])('%d km left reads "%s" in miles', (remainingKm, expectedText) => {
  const formatter = createFormatter('en-GB', { ...DEFAULT_PREFERENCES, units: 'mi' });
  expect(formatRemainingDistance(remainingKm, formatter)).toBe(expectedText);
});
