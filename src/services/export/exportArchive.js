import JSZip from 'jszip';

import { ARCHIVE_TABLES, RECORDS_TABLE, toTableRows } from '../../../domain/archive/tables.js';
import { toLocalDate } from '../../../domain/dates.js';
import { getNameWithExtension } from '../../../domain/documents/documents.js';
import { toSafeFileName } from '../../../domain/fileNames.js';
import { groupBy } from '../../../domain/import/groupBy.js';
import { IMPORT_LIMITS } from '../../../domain/import/problems.js';
import { getQuantitySymbol } from '../../../domain/units.js';
import { getVehicleName } from '../../../domain/vehicles.js';
import { listVehicleRows } from '../../db/vehicles';
import { readDocumentBytes } from '../documents/documentExchange';
import { listConfirmedTrips } from '../trips/tripQueries';
import { writeCsv } from './csv';
import { listLogbook } from './logbook';

const ZIP_MIME = 'application/zip';

/** The documents of one ZIP are held in memory, and the ZIP must remain importable. */
const MAX_DOCUMENT_TOTAL_BYTES = IMPORT_LIMITS.maxArchiveBytes - IMPORT_LIMITS.maxCsvBytes;

/** The share of the progress bar that collecting the documents takes; packing takes the rest. */
const COLLECTION_SHARE = 0.6;
const PROGRESS_STEP_PERCENT = 2;

/**
 * Reads what the export of one vehicle holds, as lists by name. A null `vehicleId` selects every
 * vehicle, and also the user's trips in vehicles that they no longer have.
 */
export async function listExportContent(account, vehicleId) {
  const allVehicles = await listVehicleRows(account.db);
  const vehicles = allVehicles.filter(({ id }) => vehicleId === null || id === vehicleId);
  const lists = { records: [], recurringExpenses: [], reminders: [], partLives: [], documents: [] };
  for (const vehicle of vehicles) {
    const reference = { vehicleId: vehicle.id, vehicleName: getVehicleName(vehicle) };
    for (const [name, items] of Object.entries(await listLogbook(account, vehicle))) {
      lists[name] = lists[name].concat(items.map((item) => ({ ...item, ...reference })));
    }
  }
  return {
    ...lists,
    vehicles: vehicles.map((vehicle) => ({ ...vehicle, vehicleId: vehicle.id })),
    trips: await listConfirmedTrips(account, vehicleId ? { vehicleId } : {}),
  };
}

/** Counts `content` by record kind and by list name. */
export function countExportContent({ records, ...otherLists }) {
  const lists = [...groupBy(records, ({ kind }) => kind), ...Object.entries(otherLists)];
  return Object.fromEntries(lists.map(([name, items]) => [name, items.length]));
}

/** The number keeps apart documents of the same name. */
function getDocumentPath(document, index) {
  const fileName = toSafeFileName(`${index + 1} ${getNameWithExtension(document)}`);
  return `documents/${toSafeFileName(document.vehicleName)}/${fileName}`;
}

/** Adds each document's file to `zip`. Returns the documents with a `path`, or else a `failure`. */
async function addDocumentFiles(account, zip, documents, { onProgress, signal }) {
  const results = [];
  let totalBytes = 0;
  for (const [index, document] of documents.entries()) {
    if (signal?.aborted) break;
    onProgress(index / documents.length);
    if (totalBytes + document.sizeBytes > MAX_DOCUMENT_TOTAL_BYTES) {
      results.push({ ...document, failure: 'archiveFull' });
      continue;
    }
    const bytes = await readDocumentBytes(account, document).catch(() => null);
    if (bytes === null) {
      results.push({ ...document, failure: 'unavailable' });
      continue;
    }
    const path = getDocumentPath(document, index);
    // JPEG, PNG and PDF are already compressed.
    zip.file(path, bytes, { compression: 'STORE' });
    totalBytes += bytes.length;
    results.push({ ...document, path });
  }
  return results;
}

function addTables(zip, content) {
  const records = content.records.map((record) => ({
    ...record,
    quantityUnit: record.quantity === null ? null : getQuantitySymbol(record.energyType, 'l'),
  }));
  zip.file(RECORDS_TABLE.fileName, writeCsv(toTableRows(RECORDS_TABLE, records)));
  for (const [name, table] of Object.entries(ARCHIVE_TABLES)) {
    zip.file(table.fileName, writeCsv(toTableRows(table, content[name])));
  }
}

function packZip(zip, onProgress) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    let reportedPercent = 0;
    const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'DEFLATE' });
    stream.on('data', (chunk, { percent }) => {
      chunks.push(chunk);
      if (percent < reportedPercent + PROGRESS_STEP_PERCENT) return;
      reportedPercent = percent;
      onProgress(percent / 100);
      // JSZip continues through setImmediate, which React Native runs before it renders.
      stream.pause();
      setTimeout(() => stream.resume());
    });
    stream.on('error', reject);
    stream.on('end', () => resolve(chunks));
    stream.resume();
  });
}

/**
 * Packs the `content` of listExportContent. Resolves to `{ fileName, chunks, counts, missingDocuments }`,
 * or to null once `signal` is aborted. `onProgress` receives a share from 0 to 1.
 */
export async function createArchive(account, content, { onProgress = () => {}, signal } = {}) {
  const zip = new JSZip();
  const collectionShare = content.documents.length > 0 ? COLLECTION_SHARE : 0;
  const documents = await addDocumentFiles(account, zip, content.documents, {
    signal,
    onProgress: (share) => onProgress(share * collectionShare),
  });
  if (signal?.aborted) return null;

  addTables(zip, { ...content, documents });
  const chunks = await packZip(zip, (share) =>
    onProgress(collectionShare + share * (1 - collectionShare)),
  );
  if (signal?.aborted) return null;

  const subject = content.vehicles.length === 1 ? getVehicleName(content.vehicles[0]) : 'logbook';
  return {
    fileName: `Kilomark ${toLocalDate(account.adapters.clock.now())} ${subject}.zip`,
    chunks,
    counts: countExportContent(content),
    missingDocuments: documents.filter(({ failure }) => failure),
  };
}

export function shareArchive({ adapters }, { chunks, fileName }) {
  return adapters.files.shareChunks({ chunks, fileName, mime: ZIP_MIME });
}
