import { findNextOccurrenceDate, listOccurrenceDates, sumRecurringCosts } from './recurrence.js';

const series = { startDate: '2027-01-31', endDate: null, intervalMonths: 1 };

test('a monthly series keeps its anchor day', () => {
  expect(listOccurrenceDates(series, '2027-04-30')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('a series has no occurrence after its end date', () => {
  expect(listOccurrenceDates({ ...series, endDate: '2027-03-01' }, '2028-01-01')).toHaveLength(2);
});

test('the next occurrence is after today', () => {
  expect(findNextOccurrenceDate(series, '2027-02-28')).toBe('2027-03-31');
});

test('a stopped series has no next occurrence', () => {
  expect(findNextOccurrenceDate({ ...series, endDate: '2027-03-01' }, '2027-03-01')).toBeNull();
});

test.each([
  [1, 6342],
  [12, 76_100],
])('48.00 monthly and 185.00 yearly cost, over %i months, %i', (monthCount, amountMinor) => {
  const allSeries = [
    { amountMinor: 4800, currency: 'EUR', intervalMonths: 1 },
    { amountMinor: 18_500, currency: 'EUR', intervalMonths: 12 },
  ];
  expect(sumRecurringCosts(allSeries, monthCount)).toEqual([{ currency: 'EUR', amountMinor }]);
});
