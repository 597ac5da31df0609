import Papa from 'papaparse';

import { IMPORT_LIMITS, ImportError } from '../../../domain/import/problems.js';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;

// Titles, section lines and headers do not count toward the limit, which is checked again once
// they are known. This margin lets the parser stop early on a file that is far beyond it.
const MAX_PARSED_ROW_COUNT = IMPORT_LIMITS.maxRowCount + 1000;

/**
 * Repairs what Drivvo writes and papaparse rejects: spaces before an opening quote, and the header
 * `"Filled tank completely" 2`. Whole quoted fields are consumed, so their content is untouched.
 */
function repairQuotedFields(text, delimiter) {
  const quotedField = `(^|[\\n${delimiter}]) *"([^"]*(?:""[^"]*)*)"( \\d(?=[\\n${delimiter}]))?`;
  return text.replace(new RegExp(quotedField, 'g'), '$1"$2$3"');
}

/**
 * Papaparse guesses from the first ten rows, which a title or a section line misleads. The right
 * delimiter is the one that gives the most neighbouring rows of equal width, then the most cells.
 */
function detectDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => {
    const config = { delimiter, newline: '\n', skipEmptyLines: 'greedy' };
    const widths = Papa.parse(repairQuotedFields(sample, delimiter), config).data.map(
      (cells) => cells.length,
    );
    const pairCount = widths.filter((width, i) => width > 1 && width === widths[i - 1]).length;
    return { delimiter, pairCount, maxWidth: Math.max(0, ...widths) };
  });
  return scores.sort((a, b) => b.pairCount - a.pairCount || b.maxWidth - a.maxWidth)[0].delimiter;
}

function parseRows(text, delimiter) {
  const rows = [];
  let number = 0;
  Papa.parse(repairQuotedFields(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      const cells = data.map((cell) => cell.trim());
      if (!cells.some(Boolean)) return;
      rows.push({ number, cells, hasQuoteError: errors.length > 0 });
      if (rows.length > MAX_PARSED_ROW_COUNT) throw new ImportError('tooManyRows');
    },
  });
  return rows;
}

function countIrregularRows(rows) {
  const isIrregular = ({ cells, hasQuoteError }, index) =>
    hasQuoteError || cells.length > rows[index - 1]?.cells.length;
  return rows.filter(isIrregular).length;
}

/** Spritmonitor escapes a quote with a backslash; in other files a backslash may end a cell. */
function parseWithEitherEscape(text, delimiter) {
  const rows = parseRows(text, delimiter);
  if (!text.includes('\\"')) return rows;
  const unescapedRows = parseRows(text.replaceAll('\\"', '""'), delimiter);
  return countIrregularRows(unescapedRows) < countIrregularRows(rows) ? unescapedRows : rows;
}

/** Returns the non-blank rows of CSV `text` as `{ number, cells, hasQuoteError }`. */
export function parseCsv(csvText) {
  const text = csvText.replace(/\r\n?/g, '\n');
  const rows = parseWithEitherEscape(text, detectDelimiter(text));

  // An unclosed quote takes the following rows into one cell, where they would be lost unnoticed.
  const unclosedRow = rows.find(
    ({ cells, hasQuoteError }) => hasQuoteError && cells.some((cell) => cell.includes('\n')),
  );
  if (unclosedRow) throw new ImportError('unclosedQuote', { rowNumber: unclosedRow.number });
  return rows;
}
