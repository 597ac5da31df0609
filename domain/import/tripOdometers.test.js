import fc from 'fast-check';

import { createOfflineDevice } from '../../dev/testing/devices';
import { inspectContent, joinRows } from '../../dev/testing/importFixtures';
import { importContent, previewImport } from '../../dev/testing/importFlow';
import { addVehicle } from '../../dev/testing/logbookFixtures';
import { addDays } from '../dates';

const HEADER = 'Date,Odometer,Trip,Litres,Missed';
const listValues = async (field, ...lines) =>
  (await inspectContent(joinRows(...lines))).records.map((record) => record[field]);
const listOdometers = (...lines) => listValues('odometer', HEADER, ...lines);

describe('beside stated odometers', () => {
  test('trips lead forward and backward from a reading', async () => {
    const lines = ['2025-01-01,,480,30,', '2025-01-10,9000,500,30,', '2025-01-20,,620,30,'];
    expect(await listOdometers(...lines)).toEqual([8500, 9000, 9620]);
  });

  test('a missed fill ends the run', async () => {
    const lines = ['2025-01-01,9000,,30,', '2025-01-10,,500,30,yes', '2025-01-20,,620,30,'];
    expect(await listOdometers(...lines)).toEqual([9000, null, null]);
  });

  test('a trip that would pass the next reading is not used', async () => {
    const lines = ['2025-01-01,9000,,30,', '2025-01-10,,1500,30,', '2025-01-20,10000,,30,'];
    expect(await listOdometers(...lines)).toEqual([9000, null, 10_000]);
  });

  test('a trip computed from a blank odometer gives that fill none', async () => {
    const lines = ['2025-01-01,,,30,', '2025-01-10,9600,9600,30,'];
    expect(await listOdometers(...lines)).toEqual([null, 9600]);
  });

  test('a reading typed as a trip is not added to the last one', async () => {
    const lines = ['2025-01-01,9000,,30,', '2025-01-10,,9600,30,'];
    expect(await listOdometers(...lines)).toEqual([9000, null]);
  });

  test('the fills of one day follow a file that is newest first', async () => {
    const lines = ['2025-01-02,,700,42,', '2025-01-02,,400,20,', '2025-01-01,9000,,30,'];
    expect(await listValues('economy', HEADER, ...lines)).toEqual([undefined, 5, 6]);
  });

  test('a spreadsheet’s trip that disagrees with the odometers marks no missed fill', async () => {
    const lines = ['2025-01-01,9000,600,30,', '2025-01-10,9600,300,30,'];
    expect(await listValues('missedFill', HEADER, ...lines)).toEqual([false, false]);
  });
});

describe('without any odometer', () => {
  const TRIPS_CSV = joinRows(HEADER, '2025-01-01,,480,30,', '2025-01-10,,500,35,');

  async function createAccount() {
    const { account } = await createOfflineDevice();
    await addVehicle(account);
    return account;
  }

  async function listPlannedOdometers(options) {
    const { plan } = await previewImport(await createAccount(), TRIPS_CSV, options);
    return plan.vehiclePlans[0].rows.map(({ record }) => record.odometer);
  }

  test('the preview asks for the last reading', async () => {
    const { draft } = await previewImport(await createAccount(), TRIPS_CSV);
    expect(draft.sourceVehicles).toMatchObject([{ hasOnlyTrips: true }]);
  });

  test('odometers are counted back from the answer', async () => {
    const lastOdometersKm = new Map([['', 80_000]]);
    expect(await listPlannedOdometers({ lastOdometersKm })).toEqual([79_500, 80_000]);
  });

  test('no odometer is invented without an answer', async () => {
    expect(await listPlannedOdometers()).toEqual([null, null]);
  });

  test('a repeated import with another answer adds nothing', async () => {
    const account = await createAccount();
    await importContent(account, TRIPS_CSV, { lastOdometersKm: new Map([['', 80_000]]) });
    const options = { lastOdometersKm: new Map([['', 80_120]]) };
    expect((await previewImport(account, TRIPS_CSV, options)).plan.vehiclePlans).toEqual([]);
  });

  test('a row of totals moves no odometer', async () => {
    const lines = ['2025-01-01,,480,30,', '2025-01-10,,500,35,', 'Total,,980,65,'];
    expect(await listOdometers(...lines)).toEqual([480, 980]);
  });

  test('a fill without a trip loses only its own economy', async () => {
    const trips = [480, 500, '', 600];
    const lines = trips.map((trip, index) => `2025-01-0${index + 1},,${trip},30,`);
    expect(await listValues('economy', HEADER, ...lines)).toEqual([undefined, 6, undefined, 5]);
  });

  test.each([
    [
      'Fuelly',
      'car_name,odometer,km,litres,fuelup_date',
      (date, trip) => `car,0.0,${trip},30,${date}`,
    ],
    [
      'Spritmonitor',
      'Datum;Km-Stand;Teil-Km;Spritmenge;Währung;Tankart',
      (date, trip) => `${date};;${trip},00;30,00;EUR;1`,
    ],
  ])('a %s export has its economy', async (_format, header, formatRow) => {
    const lines = [formatRow('2025-01-10', 500), formatRow('2025-01-01', 480)];
    expect(await listValues('economy', header, ...lines)).toEqual([undefined, 6]);
  });
});

describe('a lone distance column', () => {
  test.each([
    ['Km', [500, 600, 400], [500, 1100, 1500]],
    ['Km', [500, 1100, 1500], [500, 1100, 1500]],
    ['Km', ['"45,210"', '"45,100"', '"45,900"'], [45_210, 45_100, 45_900]],
    ['Distance', [45_210, 45_700, 46_300], [45_210, 45_700, 46_300]],
    ['Distance', [400, 500, 600], [400, 900, 1500]],
  ])('“%s” with %j gives the odometers %j', async (label, cells, odometers) => {
    const lines = cells.map((cell, index) => `2025-01-0${index + 1},${cell},30.5`);
    expect(await listValues('odometer', `Date,${label},Litres`, ...lines)).toEqual(odometers);
  });
});

test('any one reading and all trips give back every odometer', async () => {
  const tripsArbitrary = fc.array(fc.integer({ min: 1, max: 1200 }), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(tripsArbitrary, fc.nat(), async (trips, statedIndex) => {
      let odometer = 10_000;
      const odometers = trips.map((trip) => (odometer += trip));
      const lines = trips.map((trip, index) => {
        const cell = index === statedIndex % trips.length ? odometers[index] : '';
        return `${addDays('2025-01-01', index)},${cell},${trip},30,`;
      });
      expect(await listOdometers(...lines)).toEqual(odometers);
    }),
  );
});
