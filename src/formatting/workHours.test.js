import { createFormatter } from '../../domain/formatting/createFormatter';
import { formatWorkHours } from './workHours';

const formatter = createFormatter('en-GB', { units: 'km', currency: 'EUR' });

test.each([
  [[5, 1, 2, 3, 4], 'Mon – Fri'],
  [[0, 5, 6], 'Fri – Sun'],
  [[0, 6], 'Sat, Sun'],
  [[1, 2, 4], 'Mon, Tue, Thu'],
])('the weekdays %j read as %s', (weekdays, expected) => {
  const workHours = { weekdays, startMinute: 10 * 60 + 30, endMinute: 18 * 60 };
  expect(formatWorkHours(workHours, formatter)).toBe(`${expected} · 10:30 – 18:00`);
});
