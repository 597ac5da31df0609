import { getRestoredStartDate } from '../../../domain/archive/restoreSeries.js';
import { toIsoTime } from '../../../domain/dates.js';
import { DOCUMENT_LIMITS } from '../../../domain/documents/documents.js';
import { countPlannedItems } from '../../../domain/import/planImport.js';
import { ImportError } from '../../../domain/import/problems.js';
import { completeVehicleValues } from '../../../domain/import/sourceVehicles.js';
import { sumBy } from '../../../domain/numbers.js';
import { hasPermission } from '../../../domain/roles.js';
import { findDocument } from '../../db/documents';
import { splitIntoChunks } from '../../db/rows';
import { findVehicleRow } from '../../db/vehicles';
import { addDocumentFromBytes } from '../documents/documentExchange';
import { getOccurrenceId } from '../recurringExpenses';
import { restorePartLives, restoreReminders } from '../reminders/archive';
import { restoreTrips, setTripTexts } from '../trips/tripRestore';
import { saveLastImport } from './lastImport';
import { readZipEntry } from './zip';

// Everything is created with a new id: the exported ones may belong to another account, or be
// deleted on the server.

const listIds = (entities) => entities.map(({ id }) => id);

function createVehicle(editor, { sourceVehicle, rows }, editedValues) {
  // An export's document ids are replaced once its documents are restored.
  const { photoDocId, registrationDocId, ...values } = { ...sourceVehicle.values, ...editedValues };
  return editor.create('vehicle', completeVehicleValues(values, rows, editor.nowMs));
}

/** Creates each series, and returns their ids with the `id` and `seriesId` that `rows` must take. */
async function createSeries(editor, vehicleId, { recurringExpenses, rows }) {
  const seriesIds = [];
  const linksByRow = new Map();
  for (const exportedSeries of recurringExpenses) {
    const { id: sourceId, nextDate, vehicleKey, vehicleName, ...values } = exportedSeries;
    const seriesRows = rows.filter(({ entry }) => sourceId && entry.sourceSeriesId === sourceId);
    const rowsByDate = new Map(seriesRows.map((row) => [row.record.date, row]));
    const startDate = getRestoredStartDate(exportedSeries, rowsByDate);
    const series = await editor.create('recurringExpense', { ...values, vehicleId, startDate });
    seriesIds.push(series.id);
    for (const [date, row] of rowsByDate) {
      // The server refuses an occurrence that is dated after the end of its series.
      if (series.endDate !== null && date > series.endDate) continue;
      linksByRow.set(row, { id: getOccurrenceId(series.id, date), seriesId: series.id });
    }
  }
  return { seriesIds, linksByRow };
}

async function createRecords(editor, vehicleId, rows, { linksByRow, reportCreated }) {
  const recordIds = [];
  for (const chunk of splitIntoChunks(rows)) {
    const valuesList = chunk.map((row) => ({ ...row.record, ...linksByRow.get(row), vehicleId }));
    recordIds.push(...listIds(await editor.createMany('record', valuesList)));
    reportCreated(chunk.length);
  }
  return recordIds;
}

const UNUSABLE_FILE_CODES = ['unsupported_file_type', 'file_too_large'];

async function createDocument(editor, { path, ...values }, { account, zipEntries }) {
  const unusableFileError = new ImportError('unusableDocument', { fileName: values.fileName });
  const bytes = await readZipEntry(zipEntries.get(path), DOCUMENT_LIMITS.maxSizeBytes);
  if (bytes === null) throw unusableFileError;
  return addDocumentFromBytes(account, editor, { ...values, bytes }).catch((error) => {
    throw UNUSABLE_FILE_CODES.includes(error.code) ? unusableFileError : error;
  });
}

/** Returns an `[exported id, new id]` pair for each document. */
async function createDocuments(editor, vehicleId, documents, context) {
  const idPairs = [];
  for (const { id, recordId: sourceRecordId, kind, fileName, path } of documents) {
    const recordId = context.recordIdsBySourceId.get(sourceRecordId) ?? null;
    const values = { vehicleId, recordId, kind, fileName, path };
    idPairs.push([id, (await createDocument(editor, values, context)).id]);
    context.reportCreated(1);
  }
  return idPairs;
}

/** Gives the user's own vehicle the restored photo and registration, where it has none. */
async function linkVehicleDocuments(editor, vehicleId, sourceValues, documentIdsBySourceId) {
  const vehicle = await findVehicleRow(editor.db, vehicleId);
  if (!hasPermission(vehicle?.role, 'manage')) return;
  for (const field of ['photoDocId', 'registrationDocId']) {
    const documentId = documentIdsBySourceId.get(sourceValues[field]);
    if (documentId && !(await findDocument(editor.db, vehicle[field]))) {
      await editor.update('vehicle', vehicleId, { [field]: documentId });
    }
  }
}

async function importVehicle(editor, vehiclePlan, context) {
  const { isNew, sourceVehicle, rows, existingRecordIds } = vehiclePlan;
  const vehicleId = isNew
    ? (await createVehicle(editor, vehiclePlan, context.newVehicleValues?.get(sourceVehicle.key)))
        .id
    : vehiclePlan.vehicleId;

  const { seriesIds, linksByRow } = await createSeries(editor, vehicleId, vehiclePlan);
  const recordIds = await createRecords(editor, vehicleId, rows, { ...context, linksByRow });
  const createdIdPairs = rows.map(({ entry }, index) => [entry.sourceId, recordIds[index]]);
  const documentIdPairs = await createDocuments(editor, vehicleId, vehiclePlan.documents, {
    ...context,
    recordIdsBySourceId: new Map([...existingRecordIds, ...createdIdPairs]),
  });
  await linkVehicleDocuments(editor, vehicleId, sourceVehicle.values, new Map(documentIdPairs));
  const trips = vehiclePlan.trips.map((trip) => ({ ...trip, vehicleId }));
  return {
    vehicleId,
    isNew,
    seriesIds,
    recordIds,
    documentIds: documentIdPairs.map(([, id]) => id),
    reminderIds: await restoreReminders(editor, vehicleId, vehiclePlan.reminders),
    partIds: await restorePartLives(editor, vehicleId, vehiclePlan.partLives),
    tripIds: await restoreTrips(editor, trips),
  };
}

/**
 * Adds all of `plan` in one transaction, or nothing. Resolves to the receipt that undoImport takes.
 * `newVehicleValues` holds the user's edits of each new vehicle, by its source key.
 */
export function commitImport(account, draft, plan, { newVehicleValues, onProgress } = {}) {
  const totalCount = sumBy(plan.vehiclePlans, (p) => p.rows.length + p.documents.length);
  let createdCount = 0;
  function reportCreated(count) {
    createdCount += count;
    onProgress?.(createdCount / totalCount);
  }
  const context = { account, zipEntries: draft.zipEntries, newVehicleValues, reportCreated };

  return account.edit(async (editor) => {
    const vehicles = [];
    for (const vehiclePlan of plan.vehiclePlans) {
      vehicles.push(await importVehicle(editor, vehiclePlan, context));
    }
    await setTripTexts(editor, plan.updatedTrips);
    const receipt = {
      fileName: draft.fileName,
      importedAt: toIsoTime(editor.nowMs),
      counts: countPlannedItems(plan),
      vehicles,
    };
    await saveLastImport(editor.db, receipt);
    return receipt;
  });
}
