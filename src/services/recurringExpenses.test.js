import { createDevice, createOfflineDevice, syncDevices } from '../../dev/testing/devices';
import { addVehicle, createRecordValues, editRecord } from '../../dev/testing/logbookFixtures';
import { editOffline } from '../../dev/testing/networkFaults';
import { addDays, addMonths, toLocalDate } from '../../domain/dates';
import { FREE_RECORD_LIMIT } from '../../domain/plans';
import { listRecords } from '../db/records';
import { deleteRecord, saveRecord } from './records';
import { addDueOccurrences, listSeries, stopSeries, updateSeries } from './recurringExpenses';

async function addMonthlyExpense(account, date) {
  const vehicle = await addVehicle(account);
  const values = createRecordValues(account, vehicle, { date, amountMinor: 3000 });
  await saveRecord(account, { values, intervalMonths: 1 });
  return vehicle;
}

async function listOccurrences(account, vehicle) {
  await addDueOccurrences(account);
  return (await listRecords(account.db, vehicle.id)).reverse();
}

describe('30.00 monthly from 2026-01-05, opened on 2026-04-20', () => {
  let account;
  let vehicle;
  let series;
  let occurrences;

  beforeEach(async () => {
    ({ account } = await createOfflineDevice({ time: '2026-04-20T10:00' }));
    vehicle = await addMonthlyExpense(account, '2026-01-05');
    occurrences = await listOccurrences(account, vehicle);
    [series] = await listSeries(account, vehicle.id, '2026-04-20');
  });

  function listOccurrencesOn(time) {
    account.adapters.clock.setTime(time);
    return listOccurrences(account, vehicle);
  }

  test('gives 4 records, however often it is opened', async () => {
    const dates = (await listOccurrences(account, vehicle)).map(({ date }) => date);
    expect(dates).toEqual(['2026-01-05', '2026-02-05', '2026-03-05', '2026-04-05']);
  });

  test('does not bring back a deleted occurrence', async () => {
    await deleteRecord(account, occurrences[1].id);
    expect(await listOccurrences(account, vehicle)).toHaveLength(3);
  });

  test('applies a new amount to later occurrences only', async () => {
    await updateSeries(account, series, { ...series, amountMinor: 3500 });
    const amounts = (await listOccurrencesOn('2026-05-05T10:00')).map(
      ({ amountMinor }) => amountMinor,
    );
    expect(amounts).toEqual([3000, 3000, 3000, 3000, 3500]);
  });

  test('counts a new interval from the next payment', async () => {
    await updateSeries(account, series, { ...series, intervalMonths: 3 });
    const dates = (await listOccurrencesOn('2026-09-01T10:00')).map(({ date }) => date);
    expect(dates.slice(3)).toEqual(['2026-04-05', '2026-05-05', '2026-08-05']);
  });

  test('adds nothing once stopped', async () => {
    await stopSeries(account, series.id);
    expect(await listOccurrencesOn('2027-01-01T10:00')).toHaveLength(4);
  });
});

test('occurrences stop at the limit of the free plan', async () => {
  const { account } = await createOfflineDevice({ premium: false, time: '2026-04-20T10:00' });
  const vehicle = await addMonthlyExpense(account, '2020-01-05');
  expect(await listOccurrences(account, vehicle)).toHaveLength(FREE_RECORD_LIMIT);
});

describe('on two phones', () => {
  let first;
  let second;
  let vehicle;

  beforeEach(async () => {
    first = await createDevice();
    vehicle = await addMonthlyExpense(first.account, addMonths(toLocalDate(Date.now()), -3));
    await syncDevices(first);
    second = await createDevice({ email: first.email });
  });

  async function syncAndList() {
    await syncDevices(first);
    await addDueOccurrences(second.account);
    await syncDevices(second, first);
    return listOccurrences(second.account, vehicle);
  }

  test('each occurrence exists once', async () => {
    await addDueOccurrences(first.account);
    expect(await syncAndList()).toHaveLength(4);
  });

  test('generating an occurrence does not undo its edit on the other phone', async () => {
    const [, occurrence] = await listOccurrences(first.account, vehicle);
    await editRecord(first.account, occurrence, { amountMinor: 1 });
    expect((await syncAndList())[1].amountMinor).toBe(1);
  });

  test('a phone that missed a new amount does not generate the old one over it', async () => {
    const [series] = await listSeries(first.account, vehicle.id, toLocalDate(Date.now()));
    await editOffline(first, async (account) => {
      await updateSeries(account, series, { ...series, amountMinor: 3500 });
      await addDueOccurrences(account);
    });
    expect((await syncAndList()).at(-1).amountMinor).toBe(3500);
  });

  test('a phone that missed a new schedule adds no payment on the old date', async () => {
    const [series] = await listSeries(first.account, vehicle.id, toLocalDate(Date.now()));
    const nextDate = addDays(series.nextDate, 10);
    await updateSeries(first.account, series, { ...series, nextDate });
    second.adapters.clock.setTime(`${series.nextDate}T12:00`);
    expect((await syncAndList()).map(({ date }) => date)).not.toContain(series.nextDate);
  });

  test('generating an occurrence does not undo its delete on the other phone', async () => {
    const [, occurrence] = await listOccurrences(first.account, vehicle);
    await first.account.edit((editor) => editor.remove('record', occurrence.id));
    expect(await syncAndList()).toHaveLength(3);
  });
});
