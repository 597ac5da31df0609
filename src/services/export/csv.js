import Papa from 'papaparse';

import { FORMULA_PATTERN } from '../../../domain/formulaEscape.js';

export const CSV_MIME = 'text/csv';

/**
 * Writes `rows` (arrays of strings, numbers, booleans and nulls) as RFC 4180 text.
 * A string that begins like a formula stays text; a value of type number is never escaped.
 * The byte order mark makes Excel read the file as UTF-8.
 */
export function writeCsv(rows) {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
