import { DAY_MS, toIsoTime, toLocalDate } from '../../domain/dates';
import { getRecordedAt } from '../../domain/records';
import { findNextOccurrenceDate, listOccurrenceDates } from '../../domain/recurrence';
import { listOutboxEntriesOf } from '../db/outbox';
import { listRecordsByIds } from '../db/records';
import { listRecurringExpenses } from '../db/recurringExpenses';
import { listRejectedEntityIds } from '../db/rejectedEdits';
import { listTombstonedIds } from '../db/tombstones';
import { getChangedValues } from '../sync/payloads';
import { deriveId } from './ids';
import { listVehicles } from './vehicles';

const GENERATED_EDIT_BACKDATING_MS = 30 * 365 * DAY_MS;

export const getOccurrenceId = (seriesId, date) => deriveId('occurrence', seriesId, date);

function pickExpenseFields({ vehicleId, amountMinor, currency, category, title, vendor, notes }) {
  return { vehicleId, amountMinor, currency, category, title, vendor, notes };
}

/** Creates a series that starts with the expense `record`, and returns that first record. */
export async function createSeriesWithFirstRecord(editor, record, intervalMonths) {
  const series = await editor.create('recurringExpense', {
    ...pickExpenseFields(record),
    startDate: record.date,
    intervalMonths,
  });
  const id = getOccurrenceId(series.id, record.date);
  return editor.create('record', { ...record, id, seriesId: series.id });
}

/** Lists the series' occurrences up to `nowMs` that do not exist and were not deleted or refused. */
async function listMissingOccurrences(db, series, nowMs) {
  const occurrences = listOccurrenceDates(series, toLocalDate(nowMs)).map((date) => ({
    ...pickExpenseFields(series),
    id: getOccurrenceId(series.id, date),
    kind: 'expense',
    seriesId: series.id,
    date,
    recordedAt: getRecordedAt(date, nowMs),
  }));
  const ids = occurrences.map(({ id }) => id);
  const knownIds = new Set([
    ...(await listRecordsByIds(db, ids)).map(({ id }) => id),
    ...(await listTombstonedIds(db, ids)),
    ...(await listRejectedEntityIds(db, ids)),
  ]);
  return occurrences.filter(({ id }) => !knownIds.has(id));
}

async function listDueOccurrences(db, vehicle, nowMs) {
  const occurrences = [];
  for (const series of await listRecurringExpenses(db, vehicle.id)) {
    occurrences.push(...(await listMissingOccurrences(db, series, nowMs)));
  }
  occurrences.sort((a, b) => a.date.localeCompare(b.date));
  return occurrences.slice(0, vehicle.access.remainingRecordCount);
}

/**
 * Several phones generate the same occurrence. With this edit time, the one from the latest version
 * of `series` wins, and still loses to any edit by a user.
 */
async function getGeneratedEditTime(db, series) {
  const lastQueuedEntry = (await listOutboxEntriesOf(db, [series.id])).at(-1);
  const versionAt = lastQueuedEntry?.editedAt ?? series.updatedAt;
  return toIsoTime(Date.parse(versionAt) - GENERATED_EDIT_BACKDATING_MS);
}

async function createDueOccurrences(editor, vehicle, nowMs) {
  const occurrences = await listDueOccurrences(editor.db, vehicle, nowMs);
  for (const series of await listRecurringExpenses(editor.db, vehicle.id)) {
    await editor.createMany(
      'record',
      occurrences.filter(({ seriesId }) => seriesId === series.id),
      { editedAt: await getGeneratedEditTime(editor.db, series) },
    );
  }
}

/** Adds each occurrence that has become due, as far as the vehicle's plan allows. */
export async function addDueOccurrences(account) {
  const nowMs = account.adapters.clock.now();
  for (const vehicle of await listVehicles(account)) {
    if (!vehicle.access.canWrite) continue;
    if ((await listDueOccurrences(account.db, vehicle, nowMs)).length === 0) continue;
    // They are listed again inside the transaction, since a pull may have added some meanwhile.
    await account.edit((editor) => createDueOccurrences(editor, vehicle, nowMs));
  }
}

/** Adds due occurrences after each sync attempt: online, that includes other phones' changes. */
export function startRecurringExpenses(account) {
  return account.sync.store.subscribe((state, previousState) => {
    if (state.isSyncing || !previousState.isSyncing) return;
    addDueOccurrences(account).catch((error) => console.error('Recurring expenses failed', error));
  });
}

/** Lists the vehicle's series, each with its `nextDate`, which is null once it is stopped. */
export async function listSeries(account, vehicleId, today) {
  const allSeries = await listRecurringExpenses(account.db, vehicleId);
  return allSeries.map((series) => ({
    ...series,
    nextDate: findNextOccurrenceDate(series, today),
  }));
}

/** Changes the future occurrences of `series`. A new schedule restarts it at `nextDate`. */
export function updateSeries(account, series, { nextDate, ...values }) {
  const isRescheduled =
    nextDate !== series.nextDate || values.intervalMonths !== series.intervalMonths;
  const changes = getChangedValues(series, values);
  if (isRescheduled) changes.startDate = nextDate;
  return account.edit((editor) => editor.update('recurringExpense', series.id, changes));
}

export function stopSeries(account, seriesId) {
  return account.edit((editor) =>
    editor.update('recurringExpense', seriesId, { endDate: toLocalDate(editor.nowMs) }),
  );
}
