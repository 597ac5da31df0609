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
  vehicleKey: '',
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

function createSource(format, readings, unreadFileNames) {
  const entries = readings.flatMap(({ fileName, entries: sheetEntries }) =>
    sheetEntries.map((entry) => ({ ...ENTRY_DEFAULTS, ...entry, fileName })),
  );
  const rowCount = new Set(entries.map((entry) => `${entry.rowNumber} ${entry.fileName}`)).size;
  if (rowCount > IMPORT_LIMITS.maxRowCount) throw new ImportError('tooManyRows');

  const describedVehicles = new Map(
    readings.flatMap(({ vehicles = [] }) => vehicles).map((vehicle) => [vehicle.key, vehicle]),
  );
  const vehicleKeys = new Set(entries.filter((e) => !e.problem).map((e) => e.vehicleKey));
  return {
    format,
    entries,
    vehicles: [...vehicleKeys].map((key) => describedVehicles.get(key) ?? { key, name: key }),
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
