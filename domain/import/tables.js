import { foldText } from '../text.js';

// A row is `{ number, cells, hasQuoteError }`: its number as a spreadsheet shows it and its trimmed
// cells. Blank rows are already removed. A table is a header and the rows below it.

/** The number of leading rows in which a header is looked for, below any title. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** Reduces a label to lower-case letters and digits: "Odo (km)" becomes "odokm". */
export function toHeaderKey(label) {
  return foldText(label).replace(/[^\p{L}\p{N}]/gu, '');
}

const countUsedCells = (cells) => cells.findLastIndex((cell) => cell !== '') + 1;

export function createTable([header, ...rows]) {
  const labels = header?.cells ?? [];
  const isRepeatedHeader = ({ cells }) => labels.every((label, index) => label === cells[index]);
  return {
    labels,
    keys: labels.map(toHeaderKey),
    width: countUsedCells(labels),
    rows: rows.filter((row) => !isRepeatedHeader(row)),
  };
}

/** Returns the table under the first row whose header keys match all `patterns`, or null. */
export function findTable(rows, patterns) {
  const headerIndex = rows.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex(({ cells }) => {
    const keys = cells.map(toHeaderKey);
    return patterns.every((pattern) => keys.some((key) => pattern.test(key)));
  });
  return headerIndex === -1 ? null : createTable(rows.slice(headerIndex));
}

/** Drops the leading rows that are much narrower than the table below them. */
export function dropTitleRows(rows) {
  const widths = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => cells.filter(Boolean).length);
  const maxWidth = Math.max(...widths);
  return rows.slice(widths.findIndex((width) => width > maxWidth / 2));
}

const SECTION_LINE = /^#+[^\d:]+$/;

/** Splits `rows` at lines such as "## Log" into `{ label, key, table }`. */
export function splitSections(rows) {
  const sections = [];
  for (const row of rows) {
    const [firstCell] = row.cells;
    if (SECTION_LINE.test(firstCell) && countUsedCells(row.cells) === 1) {
      sections.push({ label: firstCell.replace(/^#+\s*/, ''), rows: [] });
    } else {
      sections.at(-1)?.rows.push(row);
    }
  }
  return sections.map((section) => ({
    label: section.label,
    key: toHeaderKey(section.label),
    table: createTable(dropTitleRows(section.rows)),
  }));
}

/** Maps each field of `patterns` to the index of the first column that matches it, or to -1. */
export function findColumns({ keys }, patterns) {
  return Object.fromEntries(
    Object.entries(patterns).map(([field, pattern]) => [
      field,
      keys.findIndex((key) => pattern.test(key)),
    ]),
  );
}

/** Returns the median number of cells, or the header's if that is greater. */
function getUsualCellCount({ labels, rows }) {
  const cellCounts = [labels.length, ...rows.map(({ cells }) => cells.length)].sort(
    (a, b) => a - b,
  );
  return Math.max(labels.length, cellCounts[Math.floor((cellCounts.length - 1) / 2)]);
}

const hasSplitNumber = (cells) =>
  cells.some((cell, index) => /^\d+$/.test(cell) && /^\d{1,3}(\.\d+)?$/.test(cells[index + 1]));

/** An unquoted separator or a stray quote shifts a row's values into the wrong columns. */
function isMisaligned({ labels, width }, { cells, hasQuoteError }, usualCellCount) {
  return (
    countUsedCells(cells) > labels.length ||
    // Where the last columns are blank, an unquoted "12,5" shows only as one cell too many.
    (cells.length > usualCellCount && hasSplitNumber(cells)) ||
    (hasQuoteError && cells.length < width)
  );
}

/**
 * Returns one object a row, with the text of each field of `columns` ('' without a column),
 * `rowNumber`, and a `problem` when the row's cells are misaligned.
 */
export function readRows(table, columns) {
  const usualCellCount = getUsualCellCount(table);
  const columnEntries = Object.entries(columns);
  return table.rows.map((row) => {
    const values = { rowNumber: row.number };
    if (isMisaligned(table, row, usualCellCount)) values.problem = { code: 'misalignedCells' };
    for (const [field, index] of columnEntries) values[field] = row.cells[index] ?? '';
    return values;
  });
}

export function joinLines(...lines) {
  return lines.filter(Boolean).join('\n');
}
