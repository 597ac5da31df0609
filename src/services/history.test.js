import fc from 'fast-check';

import { generateRecords } from '../../dev/demo/generateRecords.mjs';
import { createOfflineDevice } from '../../dev/testing/devices';
import {
  addRecord,
  addVehicle,
  createRecordValues,
  editRecord,
} from '../../dev/testing/logbookFixtures';
import { addDays } from '../../domain/dates';
import { listEconomyIntervals } from '../../domain/economy';
import { getHistoryPage } from './history';

let account;
let vehicle;

beforeEach(async () => {
  ({ account } = await createOfflineDevice({ time: '2027-01-10T12:00' }));
  vehicle = await addVehicle(account);
});

function addRecords(vehicleOfRecords, valuesList) {
  const records = valuesList.map((values) => ({
    recordedAt: `${values.date}T12:00:00.000Z`,
    ...createRecordValues(account, vehicleOfRecords, values),
  }));
  return account.edit((editor) => editor.createMany('record', records));
}

async function listPages(filter) {
  const pages = [await getHistoryPage(account, vehicle.id, filter)];
  while (pages.at(-1).nextBeforeDate) {
    pages.push(await getHistoryPage(account, vehicle.id, filter, pages.at(-1).nextBeforeDate));
  }
  return pages;
}

const listMatches = async (filter) => (await listPages(filter)).flatMap(({ records }) => records);

test('the pages hold every record once, newest first', async () => {
  const records = await addRecords(
    vehicle,
    generateRecords({ recordCount: 175, endDate: '2027-01-10' }),
  );
  const dates = (await listMatches()).map(({ date }) => date);
  expect(dates).toEqual(records.map(({ date }) => date).reverse());
});

test('a month that spans two pages has its whole total on both', async () => {
  const dates = Array.from({ length: 62 }, (_, index) => addDays('2026-12-01', index % 31));
  await addRecords(
    vehicle,
    dates.map((date) => ({ date, amountMinor: 100 })),
  );
  const total = { '2026-12': [{ currency: 'EUR', amountMinor: 6200 }] };
  expect((await listPages()).map(({ monthTotals }) => monthTotals)).toEqual([total, total]);
});

test('a month total covers only the filtered dates', async () => {
  await addRecords(vehicle, [
    { date: '2026-12-01', amountMinor: 100 },
    { date: '2026-12-20', amountMinor: 200 },
  ]);
  const [{ monthTotals }] = await listPages({ startDate: '2026-12-10', endDate: null });
  expect(monthTotals['2026-12']).toEqual([{ currency: 'EUR', amountMinor: 200 }]);
});

test('the category filter lists only that category', async () => {
  await addRecord(account, vehicle, { category: 'tolls' });
  await addRecord(account, vehicle, { category: 'wash' });
  expect(await listMatches({ kind: 'expense', category: 'wash' })).toMatchObject([
    { category: 'wash' },
  ]);
});

test.each([
  ['PEAGE', 1],
  ['sud péage', 1],
  ['tolls', 2],
  ['%', 0],
  ["' or 1=1 --", 0],
])('the search %j finds %i records', async (search, expectedCount) => {
  await addRecord(account, vehicle, { vendor: 'Péage de Vienne', notes: 'Vers le Sud' });
  await addRecord(account, vehicle, { vendor: 'Tunnel' });
  expect(await listMatches({ search })).toHaveLength(expectedCount);
});

test('search follows an edit', async () => {
  await editRecord(account, await addRecord(account, vehicle), { notes: 'Été' });
  expect(await listMatches({ search: 'ete' })).toHaveLength(1);
});

test('a back-dated fill corrects the economy of the next one', async () => {
  await addRecord(account, vehicle, { kind: 'fuel', date: '2027-01-01', odometer: 1000 });
  await addRecord(account, vehicle, {
    kind: 'fuel',
    date: '2027-01-09',
    odometer: 1900,
    quantity: 28,
  });
  await addRecord(account, vehicle, {
    kind: 'fuel',
    date: '2027-01-05',
    odometer: 1500,
    quantity: 30,
  });
  expect((await listMatches()).map(({ economy }) => economy)).toEqual([7, 6, null]);
});

test('the economy on a page equals that computed from the whole logbook', async () => {
  const steps = fc.record({
    days: fc.nat(1),
    distanceKm: fc.constantFrom(0, 0, 300, 500),
    hasOdometer: fc.constantFrom(true, true, true, false),
    fullTank: fc.constantFrom(true, true, false),
    missedFill: fc.constantFrom(false, false, false, false, true),
    energyType: fc.constantFrom('petrol', 'petrol', 'lpg'),
  });
  const property = fc.asyncProperty(
    fc.array(steps, { minLength: 10, maxLength: 25 }),
    fc.nat(9),
    async (list, index) => {
      const car = await addVehicle(account);
      let date = '2026-01-01';
      let odometer = 0;
      const fills = await addRecords(
        car,
        list.map(({ days, distanceKm, hasOdometer, ...fields }) => {
          date = addDays(date, days);
          odometer += distanceKm;
          return { kind: 'fuel', date, odometer: hasOdometer ? odometer : null, ...fields };
        }),
      );
      const day = { startDate: fills[index].date, endDate: fills[index].date };
      const intervals = listEconomyIntervals(fills);
      for (const { id, economy } of (await getHistoryPage(account, car.id, day)).records) {
        expect(economy).toBe(intervals.find(({ recordId }) => recordId === id)?.economy ?? null);
      }
    },
  );
  await fc.assert(property, { numRuns: 150 });
});
