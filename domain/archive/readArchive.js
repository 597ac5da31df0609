import { captureRowProblem, RowError } from '../import/problems.js';
import { toVehicleKey } from '../import/readSource.js';
import { findColumns, findTable, readRows, toHeaderKey } from '../import/tables.js';
import { ARCHIVE_TABLES } from './tables.js';

const getBaseName = (path) => path.slice(path.lastIndexOf('/') + 1);
const toKeyPattern = (header) => new RegExp(`^${toHeaderKey(header)}$`);

function readItem({ columns, findProblem }, cells) {
  if (cells.problem) throw new RowError(cells.problem);
  const item = {};
  for (const [header, field, type] of columns) item[field] = type.read(cells[field], header, item);
  const problem = findProblem?.(item);
  if (problem) throw new RowError(problem);
  return { ...item, vehicleKey: toVehicleKey(item.vehicleId || item.vehicleName) };
}

/** Returns one `{ entry, item, problem }` a row, or null when `sheet` lacks the table's header. */
function readSheet(definition, sheet) {
  const patterns = Object.fromEntries(
    definition.columns.map(([header, field]) => [field, toKeyPattern(header)]),
  );
  const table = findTable(sheet.rows, Object.values(patterns));
  if (!table) return null;
  return readRows(table, findColumns(table, patterns)).map((cells) => {
    const { value, problem } = captureRowProblem(() => readItem(definition, cells));
    return { entry: { fileName: sheet.name, rowNumber: cells.rowNumber }, item: value, problem };
  });
}

/** A document's `path` is relative to its list, since a ZIP packed again may gain a directory. */
function locateDocument(row, paths) {
  if (row.problem) return row;
  const { fileName } = row.entry;
  const path = fileName.slice(0, -getBaseName(fileName).length) + row.item.path;
  if (paths.has(path)) return { ...row, item: { ...row.item, path } };
  return { ...row, problem: { code: 'missingFile', value: row.item.fileName } };
}

/**
 * Reads all but the records from the `sheets` of a Kilomark export whose files have `paths`.
 * Returns `lists`, with the keys of ARCHIVE_TABLES, the `rejectedRows` and the `readFileNames`.
 */
export function readArchive(sheets, paths) {
  const lists = {};
  const rowsOfTables = [];
  const readFileNames = [];
  for (const [listName, table] of Object.entries(ARCHIVE_TABLES)) {
    const sheet = sheets.find(({ name }) => getBaseName(name) === table.fileName);
    const sheetRows = sheet ? readSheet(table, sheet) : null;
    if (sheetRows) readFileNames.push(sheet.name);
    const rows = (sheetRows ?? []).map((row) =>
      listName === 'documents' ? locateDocument(row, paths) : row,
    );
    lists[listName] = rows.filter(({ problem }) => !problem).map(({ item }) => item);
    rowsOfTables.push(rows);
  }
  const rejectedRows = rowsOfTables.flat().filter(({ problem }) => problem);
  return { lists, rejectedRows, readFileNames };
}
