import { MAX_DOCUMENT_MEGABYTES } from '../documents/documents.js';

export const IMPORT_LIMITS = {
  maxCsvBytes: 10 * 1024 * 1024,
  maxRowCount: 50_000,
  maxVehicleCount: 100,
  // An archive also holds document files, and is unpacked in memory.
  maxArchiveBytes: 250 * 1024 * 1024,
};

const toMegabytes = (byteCount) => byteCount / 1024 / 1024;
const SAVE_AS_ADVICE = 'Save it as “CSV UTF-8” in your spreadsheet app, then try again.';

const FILE_PROBLEM_TEXTS = {
  csvTooLarge: () =>
    `This file is over the ${toMegabytes(IMPORT_LIMITS.maxCsvBytes)} MB limit. Split it and import each part.`,
  archiveTooLarge: () =>
    `This ZIP is over the ${toMegabytes(IMPORT_LIMITS.maxArchiveBytes)} MB limit. Export one vehicle at a time.`,
  tooManyRows: () =>
    `This file is over the limit of ${IMPORT_LIMITS.maxRowCount.toLocaleString('en')} rows. Split it and import each part.`,
  tooManyVehicles: () =>
    `This file names over ${IMPORT_LIMITS.maxVehicleCount} vehicles, which is the limit. Check its vehicle column.`,
  notUtf8: () => `This file isn’t UTF-8 text, so its letters could be garbled. ${SAVE_AS_ADVICE}`,
  damagedArchive: () => 'This ZIP is damaged or needs a password. Export it again.',
  noCsvInArchive: () => `This file holds no CSV. Is it a workbook? ${SAVE_AS_ADVICE}`,
  unclosedQuote: ({ rowNumber }) =>
    `Row ${rowNumber} opens a quotation mark (") and doesn’t close it. Correct that row and try again.`,
  unusableDocument: ({ fileName }) =>
    `“${fileName}” in this ZIP isn’t a JPEG, PNG or PDF of up to ${MAX_DOCUMENT_MEGABYTES} MB.`,
  noRows: () => 'This file has no rows to import.',
  missingColumns: () =>
    'A date column is needed, and one with an odometer, a quantity or an amount.',
};

/** A fault that prevents reading the whole file. */
export class ImportError extends Error {
  constructor(code, details = {}) {
    super(`Import failed with code ${code}: ${JSON.stringify(details)}`);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}

export function describeImportError({ code, details }) {
  return FILE_PROBLEM_TEXTS[code](details);
}

const MAX_QUOTED_LENGTH = 40;
const quote = (text) =>
  `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;

const ROW_PROBLEM_TEXTS = {
  missingValue: ({ field }) => `The ${field} is missing.`,
  notDate: ({ value }) => `${quote(value)} isn’t a date.`,
  notNumber: ({ field, value }) => `The ${field} ${quote(value)} isn’t a number.`,
  outOfRange: ({ field, value }) => `The ${field} ${quote(value)} is out of range.`,
  unknownValue: ({ field, value }) => `The ${field} ${quote(value)} isn’t recognised.`,
  textTooLong: ({ field, maxLength }) => `The ${field} text is over ${maxLength} characters.`,
  misalignedCells: () =>
    'Its cells don’t line up with the header. Look for a stray comma or quote.',
  noValues: () => 'It has no odometer, quantity or amount.',
  template: () => 'It is a template, not spending.',
  income: () => 'It is income, not spending.',
  reminderOnly: () => 'It is only a reminder, with no cost.',
  unsupportedSection: ({ value }) => `Kilomark doesn’t import the section ${quote(value)}.`,
  missingFile: ({ value }) => `The file ${quote(value)} isn’t in the ZIP.`,
  duplicateInFile: ({ value }) => `It repeats row ${value}.`,
  duplicateInLogbook: () => 'It is already in your logbook.',
};

/** A fault that rejects one row. `problem` is `{ code, field, value }`. */
export class RowError extends Error {
  constructor(problem) {
    super(`Row rejected: ${JSON.stringify(problem)}`);
    this.name = 'RowError';
    this.problem = problem;
  }
}

export function describeRowProblem(problem) {
  return ROW_PROBLEM_TEXTS[problem.code](problem);
}

/** Returns `{ value }` with the result of `convertRow`, or `{ problem }` when it throws a RowError. */
export function captureRowProblem(convertRow) {
  try {
    return { value: convertRow() };
  } catch (error) {
    if (error instanceof RowError) return { problem: error.problem };
    throw error;
  }
}
