import { getPresetFilters, getSearchCriteria } from './filters.js';

test.each([
  [undefined, { segment: 'stations', fuel: 'diesel' }],
  [{ fuelType: 'petrol' }, { segment: 'stations', fuel: 'e10', profession: null }],
  [{ fuelType: 'lpg' }, { fuel: 'lpg' }],
  [{ fuelType: 'cng' }, { fuel: null }],
  [{ fuelType: 'hybrid' }, { segment: 'stations', fuel: 'e10', connector: 'type2' }],
  [{ fuelType: 'electric' }, { segment: 'chargePoints', connector: null }],
  [{ fuelType: 'petrol', type: 'motorcycle' }, { profession: 'motorcycle' }],
])('presets the filters for %j', (vehicle, expected) => {
  expect(getPresetFilters(vehicle)).toMatchObject(expected);
});

test('the criteria hold only the active filters of the segment', () => {
  const filters = { segment: 'professionals', fuel: 'e10', profession: 'tyres', specialty: null };
  expect(getSearchCriteria(filters)).toEqual({ segment: 'professionals', profession: 'tyres' });
});
