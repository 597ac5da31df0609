import fc from 'fast-check';

import { parseNumberCell } from './numberCells.js';

test.each([
  ['$1,234.56', 1234.56],
  ['1 234,56 €', 1234.56],
  ["CHF 1'234.56", 1234.56],
  ['1,23,456.50', 123456.5],
  ['($12.00)', -12],
  ['-€12', -12],
  ['12,- €', 12],
  ['40.5 L', 40.5],
  ['1.0E7', 10_000_000],
  ['0,125', 0.125],
  ['￥１，２３４．５', 1234.5],
])('reads %s', (cell, value) => {
  expect(parseNumberCell(cell, '.').value).toBe(value);
});

test.each(['abc', '12k', 'about 40', '1.2.3', '40 5', '10-12', '=1+1', '40²'])(
  'rejects %s',
  (cell) => {
    expect(parseNumberCell(cell, '.')).toBeNull();
  },
);

test.each([
  ['.', 1.234],
  [',', 1234],
])('reads 1.234 by the decimal separator %j', (decimalSeparator, value) => {
  expect(parseNumberCell('1.234', decimalSeparator).value).toBe(value);
});

test('reads any amount as a locale formats it', () => {
  const locales = fc.constantFrom(['en-US', '.'], ['de-DE', ','], ['fr-FR', ','], ['de-CH', '.']);
  fc.assert(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      locales,
      (thousandths, [locale, separator]) => {
        const cell = (thousandths / 1000).toLocaleString(locale);
        expect(parseNumberCell(cell, separator).value).toBe(thousandths / 1000);
      },
    ),
  );
});
