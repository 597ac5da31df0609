import { FUEL_TYPES, VEHICLE_TYPES } from '../vehicles.js';
import { getPartLabel, listCatalogParts } from './catalog.js';

const listKeys = (type, fuelType) => listCatalogParts({ type, fuelType }).map(({ key }) => key);

test.each([
  ['car', 'electric', 'engine_oil'],
  ['car', 'diesel', 'spark_plugs'],
  ['car', 'petrol', 'traction_battery'],
  ['commercial', 'diesel', 'drive_chain'],
  ['motorcycle', 'petrol', 'wipers'],
])('a %s on %s has no %s', (type, fuelType, key) => {
  expect(listKeys(type, fuelType)).not.toContain(key);
});

test('a hybrid has both engine oil and a traction battery', () => {
  expect(listKeys('car', 'hybrid')).toEqual(
    expect.arrayContaining(['engine_oil', 'traction_battery']),
  );
});

test('every part of every vehicle has a life in distance or in time', () => {
  const parts = VEHICLE_TYPES.flatMap((type) =>
    FUEL_TYPES.flatMap((fuelType) => listCatalogParts({ type, fuelType })),
  );
  expect(parts.filter(({ lifeKm, lifeMonths }) => !lifeKm && !lifeMonths)).toEqual([]);
});

test.each([
  ['brake_front', 'Front brakes'],
  ['turbocharger', 'turbocharger'],
  ['constructor', 'constructor'],
])('the label of %s is %s', (key, expectedLabel) => {
  expect(getPartLabel(key)).toBe(expectedLabel);
});

test('a motorcycle has one rear tyre', () => {
  expect(getPartLabel('tyre_rear', 'motorcycle')).toBe('Rear tyre');
});
