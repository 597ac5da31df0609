import fc from 'fast-check';
import JSZip from 'jszip';

import { createDevice, createOfflineDevice, syncDevices } from '../../../dev/testing/devices';
import { exportLogbook, importContent, previewImport } from '../../../dev/testing/importFlow';
import { addRecord, addVehicle, createRecordValues } from '../../../dev/testing/logbookFixtures';
import { applyTextEdits, textEditsArbitrary } from '../../../dev/testing/textEdits';
import { ARCHIVE_TABLES, RECORDS_TABLE, toTableRows } from '../../../domain/archive/tables';
import { addDays } from '../../../domain/dates';
import { ImportError } from '../../../domain/import/problems';
import { ENERGY_TYPES, EXPENSE_CATEGORIES } from '../../../domain/records';
import { listRecords } from '../../db/records';
import { undoImport } from '../import/lastImport';
import { deleteRecord, saveRecord } from '../records';
import { addDueOccurrences } from '../recurringExpenses';
import { savePartLife } from '../reminders/parts';
import { saveReminder } from '../reminders/reminders';
import { saveTrip } from '../trips/tripEdits';
import { listConfirmedTrips } from '../trips/tripQueries';
import { listVehicles } from '../vehicles';
import { listExportContent } from './exportArchive';

const TRIP = {
  date: '2026-03-02',
  startAt: '2026-03-02T08:00:00.000Z',
  endAt: '2026-03-02T08:30:00.000Z',
  distanceKm: 24.125,
  category: 'business',
  purpose: '=Site visit',
  destination: 'Évry, "north" depot',
};

/** Returns the rows of every exported file, without the ids that an import replaces. */
async function listExportedRows(account) {
  const content = await listExportContent(account, null);
  return Object.entries({ records: RECORDS_TABLE, ...ARCHIVE_TABLES }).map(([name, table]) => {
    const columns = table.columns.filter(([header]) => !/(^|_)id$/.test(header));
    return toTableRows({ columns }, content[name]).map(JSON.stringify).sort();
  });
}

async function fillLogbook(account) {
  const vehicle = await addVehicle(account, { plate: 'AB-123-CD', year: 2019, fiscalPower: 5 });
  await addRecord(account, vehicle, { kind: 'fuel', odometer: 50_400 });
  await addRecord(account, vehicle, { kind: 'maintenance', partIds: ['brake_front'] });
  await saveRecord(account, { values: createRecordValues(account, vehicle), intervalMonths: 12 });
  await saveTrip(account, null, { ...TRIP, vehicleId: vehicle.id });
  const reminder = { title: 'Inspection', dueDate: '2099-05-31', intervalMonths: 24 };
  await saveReminder(account, vehicle, { values: { ...reminder, hasFixedDate: true } });
  await savePartLife(account, vehicle.id, { key: 'brake_front', lifeKm: 45_000, lifeMonths: null });
  return vehicle;
}

test('another account restores everything from the ZIP, and the server accepts it', async () => {
  const { account } = await createOfflineDevice();
  await fillLogbook(account);
  const otherPhone = await createDevice();
  await importContent(otherPhone.account, (await exportLogbook(account)).bytes);
  await syncDevices(otherPhone);
  expect(await listExportedRows(otherPhone.account)).toEqual(await listExportedRows(account));
});

test('the ZIP restores everything again after an undo that has synced', async () => {
  const { account } = await createOfflineDevice();
  await fillLogbook(account);
  const { bytes } = await exportLogbook(account);
  const phone = await createDevice();
  await addVehicle(phone.account, { plate: 'AB-123-CD' });
  const receipt = await importContent(phone.account, bytes);
  const expectedRows = await listExportedRows(phone.account);
  await undoImport(phone.account, receipt);
  await syncDevices(phone);

  await importContent(phone.account, bytes);
  await syncDevices(phone);
  expect(await listExportedRows(phone.account)).toEqual(expectedRows);
});

test('importing its own export adds nothing to an account', async () => {
  const { account } = await createOfflineDevice();
  await fillLogbook(account);
  const { plan } = await previewImport(account, (await exportLogbook(account)).bytes);
  expect(plan).toMatchObject({ vehiclePlans: [], updatedTrips: [] });
});

test('a trip that synced to a new phone regains its purpose and destination', async () => {
  const phone = await createDevice();
  await fillLogbook(phone.account);
  await syncDevices(phone);
  const { account } = await createDevice({ email: phone.email });
  await importContent(account, (await exportLogbook(phone.account)).bytes);
  expect(await listConfirmedTrips(account, {})).toMatchObject([TRIP]);
});

test('a restored series repeats no occurrence and brings back no deleted one', async () => {
  const time = '2026-04-20T12:00:00';
  const { account } = await createOfflineDevice({ time });
  const vehicle = await addVehicle(account);
  const values = createRecordValues(account, vehicle, { date: '2026-01-05' });
  await saveRecord(account, { values, intervalMonths: 1 });
  await addDueOccurrences(account);
  const [february] = await listRecords(account.db, vehicle.id, {
    startDate: '2026-02-01',
    endDate: '2026-02-28',
  });
  await deleteRecord(account, february.id);

  const { account: otherAccount } = await createOfflineDevice({ time: '2026-05-20T12:00:00' });
  await importContent(otherAccount, (await exportLogbook(account)).bytes);
  await addDueOccurrences(otherAccount);
  const { records } = await listExportContent(otherAccount, null);
  expect(records.map(({ date }) => date)).toEqual([
    '2026-01-05',
    '2026-03-05',
    '2026-04-05',
    '2026-05-05',
  ]);
});

test('the export of one vehicle holds nothing of another', async () => {
  const { account } = await createOfflineDevice();
  await fillLogbook(account);
  const { id } = await addVehicle(account, { model: 'Twingo' });
  const zip = await JSZip.loadAsync((await exportLogbook(account, id)).bytes);
  const texts = await Promise.all(zip.file(/\.csv$/).map((file) => file.async('string')));
  expect(texts.join()).not.toContain('Clio');
});

test('a damaged row of the ZIP is rejected with its file and number', async () => {
  const { account } = await createOfflineDevice();
  await fillLogbook(account);
  const zip = await JSZip.loadAsync((await exportLogbook(account)).bytes);
  zip.file('trips.csv', (await zip.file('trips.csv').async('string')).replace('24.125', '-1'));
  const { draft } = await previewImport(account, await zip.generateAsync({ type: 'uint8array' }));
  expect(draft.rejectedArchiveRows).toMatchObject([
    { entry: { fileName: 'trips.csv', rowNumber: 2 }, problem: { code: 'outOfRange' } },
  ]);
});

describe('a damaged ZIP is refused with an ImportError, or previewed', () => {
  let account;
  let bytes;

  beforeAll(async () => {
    ({ account } = await createOfflineDevice());
    await fillLogbook(account);
    ({ bytes } = await exportLogbook(account));
  });

  const isHandled = (content) =>
    previewImport(account, content).then(
      () => true,
      (error) => error instanceof ImportError || Promise.reject(error),
    );

  test('with any bytes changed', async () => {
    const changesArbitrary = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)));
    await fc.assert(
      fc.asyncProperty(changesArbitrary, (changes) =>
        isHandled(Object.assign(bytes.slice(), Object.fromEntries(changes))),
      ),
      { numRuns: 50 },
    );
  });

  test('with any edit of a table', async () => {
    const tables = [RECORDS_TABLE, ...Object.values(ARCHIVE_TABLES)];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...tables), textEditsArbitrary, async (table, edits) => {
        const zip = await JSZip.loadAsync(bytes);
        const text = await zip.file(table.fileName).async('string');
        zip.file(table.fileName, applyTextEdits(text, edits));
        return isHandled(await zip.generateAsync({ type: 'uint8array' }));
      }),
      { numRuns: 50 },
    );
  });
});

test('export, then import, gives the same records', async () => {
  const text = fc
    .string({ unit: fc.constantFrom(...`'"=+-@\\\n ,;#aé9`, '🚗'), maxLength: 12 })
    .map((value) => value.trim());
  const thousandths = (max) => fc.integer({ min: 1, max }).map((value) => value / 1000);
  const common = {
    date: fc.nat(9000).map((dayCount) => addDays('2001-01-01', dayCount)),
    odometer: fc.option(fc.oneof(thousandths(9999), thousandths(900_000_000))),
    amountMinor: fc.integer({ min: -9_999_999, max: 9_999_999 }),
    currency: fc.constantFrom('EUR', 'JPY', 'KWD', 'ALL'),
    title: text,
    vendor: text,
    notes: text,
  };
  const record = fc.oneof(
    fc.record({
      ...common,
      kind: fc.constant('expense'),
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
    }),
    fc.record({
      ...common,
      kind: fc.constant('fuel'),
      energyType: fc.constantFrom(...ENERGY_TYPES),
      quantity: thousandths(200_000),
      fullTank: fc.boolean(),
      missedFill: fc.boolean(),
    }),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(record, { maxLength: 12 }), async (valuesList) => {
      const [{ account }, { account: otherAccount }] = [
        await createOfflineDevice(),
        await createOfflineDevice(),
      ];
      const vehicle = await addVehicle(account);
      for (const values of valuesList) await addRecord(account, vehicle, values);
      await importContent(otherAccount, (await exportLogbook(account)).bytes);
      expect(await listVehicles(otherAccount)).toHaveLength(1);
      expect(await listExportedRows(otherAccount)).toEqual(await listExportedRows(account));
    }),
    { numRuns: 25 },
  );
});
