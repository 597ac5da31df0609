import { convertEntry } from './convertEntry.js';
import { findDoubleSubmissions } from './duplicates.js';
import { groupBy } from './groupBy.js';
import { listFillsAfterGaps } from './missedFills.js';
import { captureRowProblem } from './problems.js';
import { deriveOdometers } from './tripOdometers.js';

/**
 * Converts each entry of `source` to a row, in file order: `{ entry, record, problem }`.
 * A rejected row has no `record`; a double submission has both a `record` and a `problem`.
 * `answers` are those of listQuestions, with `getEnergyType(vehicleKey)` for fills that name none
 * and the optional `lastOdometersKm` of deriveOdometers.
 */
export function convertSource(source, answers, nowMs) {
  const rows = source.entries.map((entry) => {
    const { value, problem } = captureRowProblem(() => convertEntry(entry, answers, nowMs));
    return { entry, record: value, problem };
  });

  for (const vehicleRows of groupBy(rows, ({ entry }) => entry.vehicleKey).values()) {
    for (const { record } of listFillsAfterGaps(vehicleRows, answers)) record.missedFill = true;

    // Kilomark's own export holds only what the user chose to keep.
    const foreignRows = vehicleRows.filter(({ entry, record }) => record && !entry.isExact);
    for (const [row, firstRow] of findDoubleSubmissions(foreignRows)) {
      row.problem = { code: 'duplicateInFile', value: firstRow.entry.rowNumber };
      firstRow.record.missedFill ||= row.record.missedFill;
    }
    deriveOdometers(vehicleRows, answers);
  }
  return rows;
}
