import { createOfflineDevice } from '../../dev/testing/devices';
import {
  addRecord,
  addVehicle,
  createRecordValues,
  editRecord,
  getVehicle,
} from '../../dev/testing/logbookFixtures';
import { toLocalDate } from '../../domain/dates';
import { UNDO_DELAY_MS } from '../sync/editor';
import { getOverview } from './overview';
import { deleteRecord, getRecordDetails, listVendorSuggestions, undoDeleteRecord } from './records';
import { listRecordWarnings } from './recordWarnings';

let account;
let vehicle;

beforeEach(async () => {
  ({ account } = await createOfflineDevice({ time: '2026-06-20T22:30' }));
  vehicle = await addVehicle(account, { initialOdometer: 30_000 });
});

const getOdometer = async () => (await getVehicle(account, vehicle.id)).odometer;

describe('saving', () => {
  test('a record dated today is recorded at the moment of entry', async () => {
    const { recordedAt } = await addRecord(account, vehicle);
    expect(new Date(recordedAt).toTimeString()).toMatch(/^22:30/);
  });

  test('a back-dated record is recorded at the end of its local date', async () => {
    const { recordedAt } = await addRecord(account, vehicle, { date: '2026-06-01' });
    expect(new Date(recordedAt)).toEqual(new Date('2026-06-01T23:59:59.999'));
  });

  test('correcting a mistyped reading lowers the odometer', async () => {
    const reading = await addRecord(account, vehicle, { kind: 'odometer', odometer: 305_000 });
    await editRecord(account, reading, { odometer: 30_500 });
    expect(await getOdometer()).toBe(30_500);
  });

  test('an edit keeps a field that changed while the form was open', async () => {
    const opened = await addRecord(account, vehicle);
    await editRecord(account, opened, { vendor: 'Tunnel' });
    const saved = await editRecord(account, opened, { vendor: opened.vendor, notes: 'Holiday' });
    expect(saved).toMatchObject({ vendor: 'Tunnel', notes: 'Holiday' });
  });
});

describe('deleting', () => {
  let reading;

  beforeEach(async () => {
    reading = await addRecord(account, vehicle, { kind: 'odometer', odometer: 31_000 });
    await deleteRecord(account, reading.id);
  });

  test('restores the earlier odometer', async () => {
    expect(await getOdometer()).toBe(30_000);
  });

  test('can be undone', async () => {
    await undoDeleteRecord(account, reading.id);
    expect((await getRecordDetails(account, reading.id)).record).toMatchObject(reading);
  });

  test('cannot be undone once the delete may have been sent', async () => {
    account.adapters.clock.advance(UNDO_DELAY_MS);
    expect(await undoDeleteRecord(account, reading.id)).toBe(false);
  });
});

describe('warnings', () => {
  async function listWarningTypes(values, original) {
    const warnings = await listRecordWarnings(account, {
      vehicle,
      original,
      values: createRecordValues(account, vehicle, values),
    });
    return warnings.map(({ type }) => type);
  }

  test('a reading below the initial odometer is questioned', async () => {
    expect(await listWarningTypes({ kind: 'fuel', odometer: 29_000 })).toEqual(['belowPrevious']);
  });

  test('a back-dated reading above a later one is questioned', async () => {
    await addRecord(account, vehicle, { kind: 'odometer', date: '2026-06-10', odometer: 29_000 });
    expect(await listWarningTypes({ date: '2026-06-05', odometer: 29_500 })).toEqual([
      'aboveLater',
    ]);
  });

  test('a trip estimate causes no warning', async () => {
    const trip = {
      vehicleId: vehicle.id,
      date: '2026-06-21',
      distanceKm: 500,
      category: 'personal',
    };
    const times = { startAt: '2026-06-21T10:00:00.000Z', endAt: '2026-06-21T15:00:00.000Z' };
    await account.edit((editor) => editor.create('tripSummary', { ...trip, ...times }));
    expect(await listWarningTypes({ date: '2026-06-22', odometer: 30_100 })).toEqual([]);
  });

  test('the same fill entered twice is questioned', async () => {
    await addRecord(account, vehicle, { kind: 'fuel', odometer: 30_400 });
    expect(await listWarningTypes({ kind: 'fuel', odometer: 30_400 })).toEqual(['duplicate']);
  });

  test('an edit is not questioned about figures that it leaves unchanged', async () => {
    const original = await addRecord(account, vehicle, { kind: 'fuel', odometer: 29_000 });
    expect(await listWarningTypes({ ...original, notes: 'Checked' }, original)).toEqual([]);
  });

  test('twice the usual distance on one tank suggests a missed fill', async () => {
    for (const odometer of [30_000, 30_500, 31_000, 31_500]) {
      await addRecord(account, vehicle, { kind: 'fuel', odometer });
    }
    expect(await listWarningTypes({ kind: 'fuel', odometer: 32_500 })).toEqual([
      'probableMissedFill',
    ]);
  });

  test('a plug-in hybrid can go twice the usual distance on one tank', async () => {
    for (const odometer of [30_000, 30_500, 31_000, 31_500]) {
      await addRecord(account, vehicle, { kind: 'fuel', odometer });
    }
    await addRecord(account, vehicle, { kind: 'fuel', energyType: 'electricity' });
    expect(await listWarningTypes({ kind: 'fuel', odometer: 32_500 })).toEqual([]);
  });
});

test('stations are suggested by frequency', async () => {
  for (const vendor of ['North', 'South', '', 'South']) {
    await addRecord(account, vehicle, { kind: 'fuel', vendor });
  }
  expect(await listVendorSuggestions(account, vehicle.id, 'fuel')).toEqual(['South', 'North']);
});

test('the overview has the distance of this month and this year', async () => {
  await addRecord(account, vehicle, { kind: 'odometer', date: '2025-12-31', odometer: 24_000 });
  await addRecord(account, vehicle, { kind: 'odometer', date: '2026-05-31', odometer: 29_200 });
  const overview = await getOverview(account, vehicle, toLocalDate(account.adapters.clock.now()));
  expect([overview.monthDistanceKm, overview.yearDistanceKm].map(Math.round)).toEqual([800, 6000]);
});
