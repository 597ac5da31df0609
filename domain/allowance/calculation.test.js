import fc from 'fast-check';

import { calculateAllowance } from './calculation.js';
import { TAX_SCALE_SET } from './taxScales.js';

const findScale = (year, powerBand) =>
  TAX_SCALE_SET.items.find((scale) => scale.year === year && scale.powerBand === powerBand);

const getTotalMinor = (scale, distanceKm, isElectric = false) =>
  calculateAllowance(scale, { distanceKm, isElectric }).totalMinor;

test.each([
  [2020, 'car_4', 4000, false, 209_200],
  [2020, 'car_4', 4000, true, 251_040],
  [2020, 'moped', 4000, false, 67_200],
  [2021, 'car_6', 4000, false, 252_400],
])('%i, %s, %i km, electric %s gives %i cents', (year, powerBand, km, isElectric, expected) => {
  expect(getTotalMinor(findScale(year, powerBand), km, isElectric)).toBe(expected);
});

describe.each([2022, 2023, 2024, 2025, 2026, 2027])('travel in %i', (year) => {
  test.each([
    ['car_6', 4000, false, 266_000],
    ['car_5', 4000, false, 254_400],
    ['car_5', 6000, false, 353_700],
    ['car_7', 22_000, false, 1_034_000],
    ['car_6', 4000, true, 319_200],
    ['motorcycle_3', 5000, false, 156_800],
    ['car_4', 20_000, false, 813_000],
    ['car_4', 20_001, false, 814_041],
  ])('%s, %i km, electric %s gives %i cents', (powerBand, km, isElectric, expected) => {
    expect(getTotalMinor(findScale(year, powerBand), km, isElectric)).toBe(expected);
  });
});

test('the electric bonus also raises the fixed part', () => {
  const allowance = calculateAllowance(findScale(2025, 'car_5'), {
    distanceKm: 6000,
    isElectric: true,
  });
  expect(allowance).toMatchObject({ baseMinor: 353_700, bonusMinor: 70_740, totalMinor: 424_440 });
});

test('a distance one metre past a limit is in the next band', () => {
  const scale = findScale(2025, 'car_5');
  const getBand = (distanceKm) => calculateAllowance(scale, { distanceKm }).band;
  expect([getBand(5000), getBand(5000.001)]).toEqual(scale.bands.slice(0, 2));
});

test('the total equals exact integer arithmetic, rounded half up to the cent', () => {
  const inputs = [
    fc.constantFrom(...TAX_SCALE_SET.items),
    fc.integer({ min: 0, max: 60_000_000 }),
    fc.boolean(),
  ];
  fc.assert(
    fc.property(...inputs, (scale, distanceMetres, isElectric) => {
      const allowance = calculateAllowance(scale, {
        distanceKm: distanceMetres / 1000,
        isElectric,
      });
      const { rate, fixed } = allowance.band;
      const microEuros = distanceMetres * Math.round(rate * 1000) + fixed * 1e6;
      const expected = Math.floor((microEuros * (isElectric ? 120 : 100) + 5e5) / 1e6);
      expect(allowance.totalMinor).toBe(expected);
    }),
  );
});
