import { isValidVin, normalizeVin, toNameCase } from './vehicles.js';

test.each([
  ['vf1rja 00000-000001', true],
  ['VF1RJA0000000001', false],
  ['VF1RJA0000000000I', false],
  ['VF1RJA0000000000O', false],
  ['VF1RJA0000000000Q', false],
])('the validity of the VIN %j is %s', (text, expected) => {
  expect(isValidVin(normalizeVin(text))).toBe(expected);
});

test.each([
  ['RENAULT', 'Renault'],
  ['CITROËN', 'Citroën'],
  ['MERCEDES-BENZ', 'Mercedes-Benz'],
  ['KIA', 'Kia'],
  ['BMW', 'BMW'],
  ['GOLF VIII GTI', 'Golf VIII GTI'],
  ['MT-07', 'MT-07'],
  ['R1250GS', 'R1250GS'],
  ['e-Niro', 'e-Niro'],
])('toNameCase spells %s as %s', (text, expected) => {
  expect(toNameCase(text)).toBe(expected);
});
