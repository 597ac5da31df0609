import fc from 'fast-check';

import { convertEconomy, fromKm, getEconomySymbol, toKm, toStoredQuantity } from './units.js';

test('a whole odometer in miles reopens as the same number', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_000_000 }), (miles) => {
      expect(Math.round(fromKm(toKm(miles, 'mi'), 'mi'))).toBe(miles);
    }),
    { examples: [[62_137]] },
  );
});

test.each([
  ['usGal', 37.854118],
  ['ukGal', 45.4609],
  ['kWh', 10],
])('10 %s is stored as %d', (unit, expected) => {
  expect(toStoredQuantity(10, unit)).toBe(expected);
});

test.each([
  [400, 45.4609, 'petrol', 'mpgUk', '40.0 mpg'],
  [400, 45.4609, 'petrol', 'mpgUs', '33.3 mpg'],
  [400, 45.4609, 'petrol', 'kmPerL', '14.2 km/L'],
  [200, 50, 'electricity', 'mpgUk', '4.0 mi/kWh'],
  [200, 50, 'electricity', 'lPer100Km', '15.5 kWh/100 km'],
  [200, 14, 'cng', 'lPer100Km', '4.3 kg/100 km'],
])('%d mi on %d of %s in %s is %s', (miles, quantity, energyType, unit, expected) => {
  const value = convertEconomy((100 * quantity) / toKm(miles, 'mi'), energyType, unit);
  expect(`${value.toFixed(1)} ${getEconomySymbol(energyType, unit)}`).toBe(expected);
});
