import { foldText } from '../text.js';
import { findSpreadsheetTable, isMappingComplete, suggestMapping } from './columnMapping.js';
import { readDrivvo } from './formats/drivvo.js';
import { readFuelio } from './formats/fuelio.js';
import { readFuelly } from './formats/fuelly.js';
import { readKilomark } from './formats/kilomark.js';
import { readLubeLogger } from './formats/lubelogger.js';
import { readSpreadsheet } from './formats/spreadsheet.js';
import { readSpritmonitor } from './formats/spritmonitor.js';
import { IMPORT_LIMITS, ImportError } from './problems.js';

// A reader takes a sheet, `{ name, rows }`, and returns null for another format, else
// `{ entries, vehicles, dateOrder }`. An entry is one record with its values still as text, since
// dates and numbers can be read only once the whole file has shown its conventions.

const FORMATS = {
  kilomark: { label: 'Kilomark', read: readKilomark, decimalSeparator: '.' },
  fuelio: { label: 'Fuelio', read: readFuelio, decimalSeparator: '.' },
  drivvo: { label: 'Drivvo', read: readDrivvo, decimalSeparator: '.' },
  fuelly: { label: 'Fuelly', read: readFuelly, decimalSeparator: '.' },
  spritmonitor: { label: 'Spritmonitor', read: readSpritmonitor, decimalSeparator: ',' },
  lubelogger: { label: 'LubeLogger', read: readLubeLogger },
};

export function getFormatLabel(format) {
  return FORMATS[format]?.label ?? 'Spreadsheet';
}

const ENTRY_DEFAULTS = {
  date: '',
  odometer: '',
  tripDistance: '',
  quantity: '',
  total: '',
  unitPrice: '',
  currency: '',
  fullTank: '',
  partialFill: '',
  missedFill: '',
  title: '',
  vendor: '',
  notes: '',
  parts: '',
};

/** A vehicle's name is its key in most files, and may be typed in several ways. */
export const toVehicleKey = (name = '') => foldText(name).replace(/\s+/g, ' ');

/** Lists the vehicles that have an entry, with what the file says about each. */
function listVehicles(readings) {
  const describedVehicles = new Map(
    readings.flatMap(({ vehicles = [] }) => vehicles).map((v) => [toVehicleKey(v.key), v]),
  );
  const usableEntries = readings.flatMap(({ entries }) => entries).filter((e) => !e.problem);
  const names = [...new Set(usableEntries.map(({ vehicleKey }) => vehicleKey ?? ''))];
  const namesByKey = new Map(names.map((name) => [toVehicleKey(name), name]));
  return [...namesByKey].map(([key, name]) => ({ name, ...describedVehicles.get(key), key }));
}

function createSource(format, readings, unreadFileNames) {
  const entries = readings.flatMap(({ fileName, entries: sheetEntries }) =>
    sheetEntries.map((entry) => ({
      // V8 is several times slower on an object literal that starts with a spread.
      fileName,
      ...ENTRY_DEFAULTS,
      ...entry,
      vehicleKey: toVehicleKey(entry.vehicleKey),
    })),
  );
  const rowCount = new Set(entries.map((entry) => `${entry.rowNumber} ${entry.fileName}`)).size;
  if (rowCount > IMPORT_LIMITS.maxRowCount) throw new ImportError('tooManyRows');

  return {
    format,
    entries,
    vehicles: listVehicles(readings),
    dateOrder: readings[0].dateOrder,
    decimalSeparator: FORMATS[format]?.decimalSeparator,
    unreadFileNames,
  };
}

/** Returns the source in the `sheets` that a supported app wrote, or null when none did. */
export function readAppExport(sheets) {
  for (const [format, { read }] of Object.entries(FORMATS)) {
    const readings = sheets.map((sheet) => ({ ...read(sheet), fileName: sheet.name }));
    const matchingReadings = readings.filter(({ entries }) => entries);
    if (matchingReadings.length === 0) continue;
    const unreadFileNames = readings.filter(({ entries }) => !entries).map((r) => r.fileName);
    return createSource(format, matchingReadings, unreadFileNames);
  }
  return null;
}

/** Returns the table in the first of `sheets` and the mapping that its header suggests. */
export function inspectSpreadsheet([sheet]) {
  const table = sheet.rows.length > 0 ? findSpreadsheetTable(sheet.rows) : null;
  if (!table?.rows.length) throw new ImportError('noRows');
  if (table.rows.length > IMPORT_LIMITS.maxRowCount) throw new ImportError('tooManyRows');
  return { table, mapping: suggestMapping(table) };
}

export function readMappedSpreadsheet([sheet, ...otherSheets], { table, mapping }) {
  if (!isMappingComplete(mapping)) throw new ImportError('missingColumns');
  const reading = { ...readSpreadsheet(table, mapping), fileName: sheet.name };
  const unreadFileNames = otherSheets.map(({ name }) => name);
  return createSource('spreadsheet', [reading], unreadFileNames);
}
