import fc from 'fast-check';
import { buildService } from '../../dev/testing/reminderFixtures.js';
import { addDays, addMonths } from '../dates.js';
import { toKm } from '../units.js';
import { countMonthsBetween, listPartConditions } from './wear.js';

const oilService = buildService({ date: '2026-01-15', odometer: 50_000, partIds: ['engine_oil'] });
const oilLife = { id: 'a', key: 'engine_oil', lifeKm: 10_000, lifeMonths: 10 };

function listParts({ odometer = 50_000, today = '2026-01-15', ...overrides }) {
  const vehicle = { type: 'car', fuelType: 'petrol', odometer };
  const defaults = { vehicle, storedParts: [oilLife], services: [oilService], today };
  return listPartConditions({ ...defaults, ...overrides });
}
const findOil = (options) => listParts(options).find(({ key }) => key === 'engine_oil');

test.each([
  [56_999.999, 'green'],
  [57_000, 'amber'],
  [59_999.999, 'amber'],
  [60_000, 'red'],
])('a 10,000 km part serviced at 50,000 is, at %d, %s', (odometer, expectedCondition) => {
  expect(findOil({ odometer }).condition).toBe(expectedCondition);
});

test.each([
  ['2026-08-14', 'green'],
  ['2026-08-15', 'amber'],
  ['2026-11-14', 'amber'],
  ['2026-11-15', 'red'],
])('a 10-month part serviced on 2026-01-15 is, on %s, %s', (today, expectedCondition) => {
  expect(findOil({ today }).condition).toBe(expectedCondition);
});

test('wear is the larger of the two shares', () => {
  expect(findOil({ odometer: 52_000, today: '2026-06-15' }).wear).toBe(0.5);
});

test('a measure without a life causes no wear', () => {
  const storedParts = [{ ...oilLife, lifeKm: null }];
  expect(findOil({ odometer: 500_000, storedParts }).wear).toBe(0);
});

test('a part with no history is grey', () => {
  expect(findOil({ services: [] })).toMatchObject({ wear: null, condition: 'grey' });
});

test('the last service is the latest by date, not by entry', () => {
  const earlierService = { ...oilService, id: 'earlier', date: '2025-01-01', odometer: 30_000 };
  expect(findOil({ services: [oilService, earlierService] }).lastService).toBe(oilService);
});

test('of two stored lives the later edit applies', () => {
  const storedParts = [
    { ...oilLife, updatedAt: '2026-01-01T00:00:00.000Z' },
    { ...oilLife, id: 'b', lifeKm: 7500, updatedAt: '2026-02-01T00:00:00.000Z' },
  ];
  expect(findOil({ storedParts }).lifeKm).toBe(7500);
});

test('parts are listed worst first, with no history last', () => {
  const services = [oilService, buildService({ date: '2024-01-01', partIds: ['wipers'] })];
  const conditions = listParts({ services }).map(({ condition }) => condition);
  expect(conditions.slice(0, 3)).toEqual(['red', 'green', 'grey']);
});

test('a monthly anniversary is a whole number of months, and the day before is less', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 600 }), (dayCount, monthCount) => {
      const startDate = addDays('2024-01-01', dayCount);
      const anniversary = addMonths(startDate, monthCount);
      expect(countMonthsBetween(startDate, anniversary)).toBe(monthCount);
      expect(countMonthsBetween(startDate, addDays(anniversary, -1))).toBeLessThan(monthCount);
    }),
  );
});

test('a typical life in miles is round, and used up at that distance', () => {
  const odometer = 50_000 + toKm(9000, 'mi');
  expect(findOil({ storedParts: [], units: 'mi', odometer })).toMatchObject({
    lifeKm: toKm(9000, 'mi'),
    wear: 1,
  });
});
