import fc from 'fast-check';

import { createOfflineDevice } from '../../dev/testing/devices';
import { addRecord, addVehicle } from '../../dev/testing/logbookFixtures';
import { addDays, getLocalDayStartMs, toIsoTime } from '../../domain/dates';
import { createFormatter } from '../../domain/formatting/createFormatter';
import { sumByCurrency } from '../../domain/money';
import { sumBy } from '../../domain/numbers';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { EXPENSE_CATEGORIES } from '../../domain/records';
import { COST_KINDS } from '../../domain/statistics/summarize';
import { getHistoryPage } from './history';
import { getStatistics } from './statistics';

const TODAY = '2026-06-15';
const ALL_TIME = { startDate: null, endDate: null };
const FIRST_QUARTER = { startDate: '2026-01-01', endDate: '2026-03-31' };

let account;
beforeEach(async () => {
  ({ account } = await createOfflineDevice({ time: `${TODAY}T12:00:00` }));
});

async function addVehicleWithRecords(records, values) {
  const initialOdometerAt = toIsoTime(getLocalDayStartMs('2026-01-01'));
  const vehicle = await addVehicle(account, {
    initialOdometer: 1000,
    initialOdometerAt,
    ...values,
  });
  for (const record of records) await addRecord(account, vehicle, record);
  return vehicle;
}

async function getVehicleStatistics(records, range = FIRST_QUARTER) {
  return getStatistics(account, [await addVehicleWithRecords(records)], range, TODAY);
}

const createFill = (date, odometer, quantity, values) => ({
  kind: 'fuel',
  date,
  odometer,
  quantity,
  ...values,
});

/** Returns History's month headers, read page by page, as `{ month, currency, amountMinor }`. */
async function listHistoryTotals(vehicle, filter) {
  const totalsByMonth = {};
  let beforeDate = null;
  do {
    const page = await getHistoryPage(account, vehicle.id, filter, beforeDate);
    Object.assign(totalsByMonth, page.monthTotals);
    beforeDate = page.nextBeforeDate;
  } while (beforeDate);
  return Object.entries(totalsByMonth).flatMap(([month, totals]) =>
    totals.map((total) => ({ ...total, month })),
  );
}

const sumCurrency = (totals, currency) =>
  sumByCurrency(totals).find((total) => total.currency === currency)?.amountMinor ?? 0;

test('every total of the charts equals that of History', async () => {
  const dateArbitrary = fc.nat(1500).map((dayCount) => addDays(TODAY, -dayCount));
  const recordArbitrary = fc
    .record({
      kind: fc.constantFrom(...COST_KINDS),
      date: dateArbitrary,
      amountMinor: fc.option(fc.integer({ min: -5000, max: 90_000 })),
      currency: fc.constantFrom('EUR', 'EUR', 'JPY'),
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
    })
    .map((record) => ({ ...record, category: record.kind === 'expense' ? record.category : null }));
  const rangeArbitrary = fc.option(
    fc
      .tuple(dateArbitrary, dateArbitrary)
      .map((dates) => ({ startDate: dates.sort()[0], endDate: dates[1] })),
    { nil: ALL_TIME, freq: 3 },
  );
  const logbooksArbitrary = fc.array(fc.array(recordArbitrary, { maxLength: 25, size: 'max' }), {
    minLength: 1,
    maxLength: 2,
  });

  await fc.assert(
    fc.asyncProperty(logbooksArbitrary, rangeArbitrary, async (logbooks, range) => {
      const vehicles = [];
      for (const records of logbooks) vehicles.push(await addVehicleWithRecords(records));
      const listTotals = async (filter) =>
        (
          await Promise.all(
            vehicles.map((vehicle) => listHistoryTotals(vehicle, { ...range, ...filter })),
          )
        ).flat();

      const { costs, buckets } = await getStatistics(account, vehicles, range, TODAY);

      const chartTotals = costs.map(({ currency, total }) => ({
        currency,
        amountMinor: total.amountMinor,
      }));
      expect(sumByCurrency(chartTotals)).toEqual(sumByCurrency(await listTotals()));
      for (const { currency, values, categories } of costs) {
        for (const kind of COST_KINDS) {
          const totals = await listTotals({ kind });
          expect(values.map(({ amountsByKind }) => amountsByKind[kind])).toEqual(
            buckets.map(({ key }) =>
              sumCurrency(
                totals.filter(({ month }) => month.startsWith(key)),
                currency,
              ),
            ),
          );
        }
        for (const { category, amountMinor } of categories) {
          expect(amountMinor).toBe(sumCurrency(await listTotals({ category }), currency));
        }
      }
    }),
    { numRuns: 15 },
  );
}, 60_000);

test('100.00 over 1,000 km and 300.00 over 500 km is 0.267 a km', async () => {
  const { costs, distance } = await getVehicleStatistics([
    { date: '2026-01-31', odometer: 2000, amountMinor: 10_000 },
    { date: '2026-02-28', odometer: 2500, amountMinor: 30_000 },
  ]);
  const { formatCostPerDistance } = createFormatter('en-GB', DEFAULT_PREFERENCES);
  const cost = { ...costs[0].total, currency: 'EUR', distanceKm: distance.total };
  expect(formatCostPerDistance(cost)).toContain('0.267');
});

test('a month without records stays, as an empty one', async () => {
  const { costs } = await getVehicleStatistics([{ date: '2026-01-10' }, { date: '2026-03-10' }]);
  expect(costs[0].values.map(({ recordCount }) => recordCount)).toEqual([1, 0, 1]);
});

test('the distance between two readings is apportioned over the months that it spans', async () => {
  const { distance } = await getVehicleStatistics([
    { kind: 'odometer', date: '2026-03-31', odometer: 1900 },
  ]);
  expect(distance.values.map(Math.round)).toEqual([310, 280, 310]);
});

test('a reading after the range still gives the range its share', async () => {
  const records = [{ kind: 'odometer', date: '2026-04-10', odometer: 2000 }];
  expect(Math.round((await getVehicleStatistics(records)).distance.total)).toBe(900);
});

test('consumption counts from the full fill before the range, as total over total', async () => {
  const { economies } = await getVehicleStatistics(
    [
      createFill('2026-01-20', 1000, 40),
      createFill('2026-02-05', 1100, 10),
      createFill('2026-03-05', 2000, 45),
      createFill('2026-04-05', 2500, 99),
    ],
    { startDate: '2026-02-01', endDate: '2026-03-31' },
  );
  expect(economies).toMatchObject([{ energyType: 'petrol', total: 5.5, values: [10, 5] }]);
});

test('a price leaves out refunds and fills without an amount or a quantity', async () => {
  const { costs } = await getVehicleStatistics([
    createFill('2026-01-05', null, 40, { amountMinor: 7200 }),
    createFill('2026-01-06', null, 40, { amountMinor: null }),
    createFill('2026-01-07', null, null, { amountMinor: 5000 }),
    createFill('2026-01-08', null, 10, { amountMinor: -1800 }),
  ]);
  expect(costs[0].prices[0].total).toMatchObject({ amountMinor: 7200, quantity: 40 });
});

test('trips are split by category and by the month of their date', async () => {
  const vehicle = await addVehicleWithRecords([]);
  const createTrip = (date, distanceKm, category) => ({
    vehicleId: vehicle.id,
    date,
    startAt: `${date}T22:00:00.000Z`,
    endAt: `${addDays(date, 1)}T02:00:00.000Z`,
    distanceKm,
    category,
  });
  await account.edit(async (editor) => {
    await editor.create('tripSummary', createTrip('2025-12-31', 7, 'business'));
    await editor.create('tripSummary', createTrip('2026-01-01', 30, 'business'));
    await editor.create('tripSummary', createTrip('2026-03-31', 12, 'personal'));
  });

  const { trips } = await getStatistics(account, [vehicle], FIRST_QUARTER, TODAY);

  expect(trips.values).toEqual([
    { business: 30, personal: 0 },
    { business: 0, personal: 0 },
    { business: 0, personal: 12 },
  ]);
});

test('all time runs from the first record to today', async () => {
  const { range } = await getVehicleStatistics([{ date: '2025-11-20' }], ALL_TIME);
  expect(range).toEqual({ startDate: '2025-11-20', endDate: TODAY });
});

test('a monthly average counts no month before the logbook starts or after today', async () => {
  const range = { startDate: '2025-01-01', endDate: '2026-12-31' };
  expect((await getVehicleStatistics([{ date: '2026-02-01' }], range)).elapsedMonthCount).toBe(5.5);
});

test('the distance of all vehicles is the sum of each one’s', async () => {
  const vehicles = [
    await addVehicleWithRecords([{ kind: 'odometer', date: '2026-02-01', odometer: 2000 }]),
    await addVehicleWithRecords([{ kind: 'odometer', date: '2026-03-01', odometer: 1500 }]),
  ];
  const { distance } = await getStatistics(account, vehicles, FIRST_QUARTER, TODAY);
  expect([distance.total, Math.round(sumBy(distance.values, (km) => km))]).toEqual([1500, 1500]);
});
