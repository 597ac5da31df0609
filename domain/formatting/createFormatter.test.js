import { DEFAULT_PREFERENCES } from '../preferences.js';
import { createFormatter } from './createFormatter.js';

const normalizeSpaces = (text) => text.replace(/\s/g, ' ');
const british = createFormatter('en-GB', {
  units: 'mi',
  volumeUnit: 'l',
  economyUnit: 'mpgUk',
  currency: 'GBP',
});
const french = createFormatter('fr-FR', DEFAULT_PREFERENCES);

test('the unit price is per litre although economy is in mpg', () => {
  const fill = { amountMinor: 5800, currency: 'GBP', quantity: 40, energyType: 'petrol' };
  expect(british.formatUnitPrice(fill)).toBe('£1.450/L');
});

test('a distance is in the unit of the user', () => {
  expect(normalizeSpaces(british.formatDistance(99_999.808))).toBe('62,137 mi');
});

test('an amount follows the locale', () => {
  expect(normalizeSpaces(french.formatMoney(123_456, 'EUR'))).toBe('1 234,56 €');
});

test('yen have no decimals', () => {
  expect(british.formatMoney(1250, 'JPY')).toBe('JP¥1,250');
});

test('totals in two currencies stay apart, that of the user first', () => {
  const totals = [
    { currency: 'EUR', amountMinor: 100 },
    { currency: 'GBP', amountMinor: 200 },
  ];
  expect(british.formatTotals(totals)).toBe('£2.00 + €1.00');
});

test('a calendar date is the same day in the local time zone', () => {
  expect(british.formatDate('2027-01-01')).toBe('1 Jan 2027');
});

test.each([
  [9_999_900, '£99,999.00'],
  [12_500_000, '£125,000'],
  [12_500_050, '£125,000.50'],
])('only a large, whole amount drops its decimals: %i is %s', (amountMinor, expectedText) => {
  expect(british.formatMoney(amountMinor, 'GBP')).toBe(expectedText);
});

test('a price from 1,000 has no decimals', () => {
  const fill = { amountMinor: 1_110_617, currency: 'GBP', quantity: 1, energyType: 'electricity' };
  expect(british.formatUnitPrice(fill)).toBe('£11,106/kWh');
});
