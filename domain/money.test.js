import fc from 'fast-check';

import { parseTypedAmount, sumByCurrency, toMajorUnits } from './money.js';

test.each([
  ['84,30', 'EUR', 8430],
  ['1,250', 'EUR', 125_000],
  ['1,234.56', 'EUR', 123_456],
  ['1 250', 'JPY', 1250],
  ['1.250', 'KWD', 1250],
])('%j %s is %i minor units', (text, currency, expected) => {
  expect(parseTypedAmount(text, currency)).toBe(expected);
});

test('every amount survives being shown and typed again', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e11, max: 1e11 }), (amountMinor) => {
      expect(parseTypedAmount(toMajorUnits(amountMinor, 'EUR').toFixed(2), 'EUR')).toBe(
        amountMinor,
      );
    }),
  );
});

test('different currencies are totalled separately', () => {
  const totals = sumByCurrency([
    { amountMinor: 1000, currency: 'EUR' },
    { amountMinor: 700, currency: 'CHF' },
    { amountMinor: -300, currency: 'EUR' },
    { amountMinor: null, currency: null },
  ]);
  expect(totals).toEqual([
    { currency: 'CHF', amountMinor: 700 },
    { currency: 'EUR', amountMinor: 700 },
  ]);
});
