import fc from 'fast-check';

import { parseTypedNumber, roundTo } from './numbers.js';

test.each([
  ['41.75', 41.75],
  ['41,75', 41.75],
  ['9.876', 9.876],
  [',5', 0.5],
  ['12.', 12],
  ['1 234,5', 1234.5],
  ['1.234,56', 1234.56],
  ['-3', -3],
])('the quantity %j is %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each(['50,000', '50.000', '50 000', '50\u202f000', '50000'])(
  'the odometer %j is 50000',
  (text) => {
    expect(parseTypedNumber(text, { preferGrouping: true })).toBe(50_000);
  },
);

test('a separator after a leading zero is never grouping', () => {
  expect(parseTypedNumber('0.500', { preferGrouping: true })).toBe(0.5);
});

test.each(['', '.', 'abc', '1e3', '1,2,3', '12-', '1.234.56'])('%j is no number', (text) => {
  expect(parseTypedNumber(text)).toBeNull();
});

test('any text parses to a finite number or null', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,- a\n') });
  fc.assert(
    fc.property(texts, fc.boolean(), (text, preferGrouping) => {
      const value = parseTypedNumber(text, { preferGrouping });
      expect(value === null || Number.isFinite(value)).toBe(true);
    }),
  );
});

test.each([
  [1.005, 1.01],
  [-1.005, -1.01],
  [-0.001, 0],
])('%d rounds to %d', (value, expected) => {
  expect(roundTo(value, 2)).toBe(expected);
});
