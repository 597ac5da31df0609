import { getRecordedAt } from '../../domain/records';
import { getEnergyTypes } from '../../domain/vehicles';
import { listOutboxEntriesOf } from '../db/outbox';
import { findRecord, listLatestRecords, listRecentVendors } from '../db/records';
import { findRecurringExpense } from '../db/recurringExpenses';
import { getChangedValues } from '../sync/payloads';
import { getRecordAccess } from './access';
import { attachFiles } from './documents/attachments';
import { getIntervalsByRecordId } from './economy';
import { createSeriesWithFirstRecord } from './recurringExpenses';
import { listVehicles } from './vehicles';

const RECENT_RECORD_COUNT = 50;

function writeRecord(editor, { original, values, intervalMonths }) {
  const recordedAt = getRecordedAt(values.date, editor.nowMs);
  if (original) {
    // Comparing with the record as it was opened keeps what another device changed meanwhile.
    const changes = getChangedValues(original, values);
    return editor.update(
      'record',
      original.id,
      changes.date ? { ...changes, recordedAt } : changes,
    );
  }
  const record = { ...values, recordedAt };
  if (intervalMonths) return createSeriesWithFirstRecord(editor, record, intervalMonths);
  return editor.create('record', record);
}

/**
 * Creates a record, or updates the fields that differ from `original`, with new attachment `files`.
 * `intervalMonths` makes a new expense recur.
 */
export function saveRecord(account, { original, values, files = [], intervalMonths }) {
  return account.edit(async (editor) => {
    const record = await writeRecord(editor, { original, values, intervalMonths });
    const { id: recordId, vehicleId } = record;
    if (files.length > 0) {
      await attachFiles(editor, { vehicleId, recordId, kind: 'invoice', files });
    }
    return record;
  });
}

export function deleteRecord(account, recordId) {
  return account.edit((editor) => editor.remove('record', recordId, { isUndoable: true }));
}

/** Resolves to false when the delete can no longer be undone. */
export function undoDeleteRecord(account, recordId) {
  return account.edit((editor) => editor.undoRemove('record', recordId));
}

/** Returns a record with its economy interval, series, sync state and access, or null. */
export async function getRecordDetails(account, recordId) {
  const { db } = account;
  const record = await findRecord(db, recordId);
  const vehicle = (await listVehicles(account)).find(({ id }) => id === record?.vehicleId);
  if (!vehicle) return null;
  return {
    record,
    vehicle,
    interval: (await getIntervalsByRecordId(db, vehicle.id, [record])).get(recordId) ?? null,
    series: record.seriesId ? await findRecurringExpense(db, record.seriesId) : null,
    isUnsynced: (await listOutboxEntriesOf(db, [recordId])).length > 0,
    access: await getRecordAccess(account, vehicle, record),
  };
}

export function listRecentRecords(account, vehicleId, kind) {
  return listLatestRecords(account.db, vehicleId, kind, RECENT_RECORD_COUNT);
}

export function listVendorSuggestions(account, vehicleId, kind) {
  return listRecentVendors(account.db, vehicleId, kind);
}

/** Returns the energy type that a new fill starts with: that of the latest fill, if any. */
export async function getUsualEnergyType(account, vehicle) {
  const [latestFill] = await listLatestRecords(account.db, vehicle.id, 'fuel', 1);
  return latestFill?.energyType ?? getEnergyTypes(vehicle.fuelType)[0];
}
