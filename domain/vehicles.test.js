import { isValidVin, normalizeVin } from './vehicles.js';

test.each([
  ['vf1rja 00000-000001', true],
  ['VF1RJA0000000001', false],
  ['VF1RJA0000000000I', false],
  ['VF1RJA0000000000O', false],
  ['VF1RJA0000000000Q', false],
])('the validity of the VIN %j is %s', (text, expected) => {
  expect(isValidVin(normalizeVin(text))).toBe(expected);
});
