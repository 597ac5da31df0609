import { parse } from 'csv-parse/sync';
import { foldText } from '../../../../domain/text.js';

const DELIMITERS = [',', ';', '\t', '|'];
// Leaves room for a title above the header.
const MAX_HEADER_LINE = 20;

const HEADER_NAMES = {
  id: ['id'],
  name: ['name'],
  professions: ['professions', 'profession'],
  specialties: ['specialties', 'specialty', 'specialities'],
  services: ['services'],
  mobileService: ['mobileservice'],
  phone: ['phone', 'telephone'],
  email: ['email'],
  website: ['website'],
  address: ['address'],
  openingHours: ['openinghours'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'longitude'],
};
const REQUIRED_FIELDS = ['name', 'professions', 'lat', 'lng'];

/** Reduces `text` to lower-case letters and digits: "Mobile service" equals "mobile_service". */
export const toKeyword = (text) => foldText(text).replace(/[^a-z\d]/g, '');

function listFields(cells) {
  const fields = Object.keys(HEADER_NAMES);
  return cells.map((cell) => fields.find((field) => HEADER_NAMES[field].includes(toKeyword(cell))));
}

const isHeader = (cells) => REQUIRED_FIELDS.every((field) => listFields(cells).includes(field));

function parseRows(text, delimiter) {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
  }).map(({ record, info }) => ({ cells: record, lineNumber: info.lines }));
}

function findDelimiter(text) {
  const firstLines = text.split(/\r\n|[\r\n]/, MAX_HEADER_LINE);
  const delimiter = DELIMITERS.find((candidate) =>
    firstLines.some((line) => isHeader(line.split(candidate))),
  );
  if (!delimiter) throw new Error(`CSV has no header with ${REQUIRED_FIELDS.join(', ')}`);
  return delimiter;
}

function assertUniqueFields(fields) {
  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField) throw new Error(`CSV header has two columns for ${repeatedField}`);
}

const hasText = (cell) => cell.trim() !== '';

/** Returns `{ lineNumber, values, hasExtraCells }` for each non-empty row below the header. */
export function readOperatorRows(text) {
  const rows = parseRows(text, findDelimiter(text));
  const headerIndex = rows.findIndex(({ cells }) => isHeader(cells));
  if (headerIndex < 0) throw new Error('CSV header is inside a quoted value');
  const fields = listFields(rows[headerIndex].cells);
  assertUniqueFields(fields);

  return rows
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some(hasText))
    .map(({ cells, lineNumber }) => ({
      lineNumber,
      values: Object.fromEntries(
        Object.keys(HEADER_NAMES).map((field) => [field, cells[fields.indexOf(field)] ?? '']),
      ),
      hasExtraCells: cells.slice(fields.length).some(hasText),
    }));
}
