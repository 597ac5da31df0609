import { canExportReport, createReport, getDefaultYear, listAllowanceYears } from './report.js';
import { TAX_SCALE_SET } from './taxScales.js';

function buildReport({ year = 2025, powerBandId, trips = [{}], ...vehicleValues }) {
  const vehicle = { type: 'car', fuelType: 'petrol', fiscalPower: 5, ...vehicleValues };
  const options = { year, scales: TAX_SCALE_SET.items, powerBandId };
  return createReport({ vehicle, trips, distanceKm: 4000 }, options);
}

test.each([
  ['car', 1, 'car_3'],
  ['car', 3, 'car_3'],
  ['car', 4, 'car_4'],
  ['car', 7, 'car_7'],
  ['car', 30, 'car_7'],
  ['commercial', 6, 'car_6'],
  ['motorcycle', 2, 'motorcycle_1'],
  ['motorcycle', 5, 'motorcycle_3'],
  ['motorcycle', 6, 'motorcycle_6'],
])('a %s of %i CV defaults to the band %s', (type, fiscalPower, expected) => {
  expect(buildReport({ type, fiscalPower }).powerBand.id).toBe(expected);
});

test('a vehicle without a fiscal power has no allowance until a band is chosen', () => {
  expect(buildReport({ fiscalPower: null })).toMatchObject({ powerBand: null, allowance: null });
});

test('a chosen band replaces that of the vehicle', () => {
  expect(buildReport({ powerBandId: 'car_6' }).allowance.totalMinor).toBe(266_000);
});

test('a hybrid gets no electric bonus', () => {
  expect(buildReport({ fuelType: 'hybrid' }).allowance.bonusMinor).toBe(0);
});

test.each([
  ['a year without a scale', { year: 2019 }],
  ['a band that its year lacks', { year: 2021, type: 'motorcycle', powerBandId: 'moped' }],
  ['a vehicle without trips', { trips: [] }],
])('%s cannot be exported', (_name, values) => {
  expect(canExportReport(buildReport(values))).toBe(false);
});

test('the years run from the current one back to the first trip', () => {
  const years = listAllowanceYears({ today: '2027-01-10', firstTripDate: '2024-11-30' });
  expect(years).toEqual([2027, 2026, 2025, 2024]);
});

test.each([
  ['2027-06-30', '2026-03-01', 2026],
  ['2027-07-01', '2026-03-01', 2027],
  ['2027-02-01', '2027-01-05', 2027],
  ['2027-02-01', null, 2027],
])('on %s, with a first trip on %s, the default year is %i', (today, firstTripDate, expected) => {
  expect(getDefaultYear({ today, firstTripDate })).toBe(expected);
});
