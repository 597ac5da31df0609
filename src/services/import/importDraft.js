import { readArchive } from '../../../domain/archive/readArchive.js';
import { EMPTY_LOGBOOK } from '../../../domain/import/planImport.js';
import { IMPORT_LIMITS, ImportError } from '../../../domain/import/problems.js';
import { listQuestions } from '../../../domain/import/questions.js';
import {
  inspectSpreadsheet,
  readAppExport,
  readMappedSpreadsheet,
} from '../../../domain/import/readSource.js';
import { listSourceVehicles } from '../../../domain/import/sourceVehicles.js';
import { FREE_RECORD_LIMIT, FREE_VEHICLE_LIMIT } from '../../../domain/plans.js';
import { listLogbook } from '../export/logbook';
import { listConfirmedTrips } from '../trips/tripQueries';
import { checkFileSize, openImportFile } from './openImportFile';

// Cloud drives and mail apps give CSV files many types, and a picker greys out those not listed.
const PICKABLE_MIME_TYPES = ['*/*'];

/** Resolves to the file that the user picks, or to null when they cancel. */
export function pickImportFile({ adapters }) {
  return adapters.files.pickDocument({ mimeTypes: PICKABLE_MIME_TYPES });
}

/**
 * Reads a picked file. The result has the `source` that a supported app wrote, or else the
 * `spreadsheet`, `{ table, mapping }`, whose columns the user has to confirm.
 */
export async function readImportFile({ adapters }, pickedFile) {
  checkFileSize(pickedFile);
  const { name } = pickedFile;
  const bytes = await adapters.files.readBytes(pickedFile.uri);
  const { sheets, zipEntries } = await openImportFile({ name, bytes });
  const source = readAppExport(sheets);
  return {
    name,
    sheets,
    zipEntries,
    source,
    spreadsheet: source ? null : inspectSpreadsheet(sheets),
  };
}

/** Returns all that the preview of `file` starts from. `mapping` applies to a spreadsheet. */
export function createDraft(file, { mapping, preferences, nowMs }) {
  const { name, sheets, zipEntries, spreadsheet } = file;
  const source = file.source ?? readMappedSpreadsheet(sheets, { ...spreadsheet, mapping });
  const archive = readArchive(source.format === 'kilomark' ? sheets : [], zipEntries);
  const sourceVehicles = listSourceVehicles(source, archive.lists);
  if (source.entries.length === 0 && sourceVehicles.length === 0) throw new ImportError('noRows');
  if (sourceVehicles.length > IMPORT_LIMITS.maxVehicleCount) {
    throw new ImportError('tooManyVehicles');
  }
  return {
    fileName: name,
    hasSeveralSheets: sheets.length > 1,
    unreadFileNames: source.unreadFileNames.filter((path) => !archive.readFileNames.includes(path)),
    source,
    sourceVehicles,
    lists: archive.lists,
    rejectedArchiveRows: archive.rejectedRows,
    zipEntries,
    nowMs,
    ...listQuestions(source, preferences),
  };
}

/** Reads what planImport compares a file with: the logbooks of `vehicles`, and the user's trips. */
export async function loadExistingData(account, vehicles, { isPremium }) {
  const logbooks = new Map();
  for (const vehicle of vehicles) {
    const { remainingRecordCount } = vehicle.access;
    logbooks.set(vehicle.id, { ...(await listLogbook(account, vehicle)), remainingRecordCount });
  }
  return {
    logbooks,
    newLogbook: {
      ...EMPTY_LOGBOOK,
      remainingRecordCount: isPremium ? Infinity : FREE_RECORD_LIMIT,
    },
    ownTrips: await listConfirmedTrips(account, {}),
  };
}

export function countAddableVehicles(vehicles, { isPremium }) {
  const ownedCount = vehicles.filter(({ role }) => role === 'owner').length;
  return isPremium ? Infinity : Math.max(0, FREE_VEHICLE_LIMIT - ownedCount);
}
