import { isProbableDuplicate } from '../records.js';
import { groupBy } from './groupBy.js';

/** The candidates examined for one row, which keeps a file of near-identical rows linear. */
const MAX_CANDIDATE_COUNT = 50;

const getEventKey = ({ kind, date, amountMinor, currency, category, energyType }) =>
  JSON.stringify([kind, date, amountMinor, currency, category, energyType]);

const getExactKey = (record) =>
  JSON.stringify([getEventKey(record), record.odometer, record.quantity, record.title]);

/**
 * Maps each of one vehicle's `rows` that repeats an earlier fill at the same odometer to that row.
 * Other equal rows are kept: two tolls on one day are two payments.
 */
export function findDoubleSubmissions(rows) {
  const fills = rows.filter(({ record }) => record.kind === 'fuel' && record.odometer !== null);
  const groups = [...groupBy(fills, ({ record }) => getExactKey(record)).values()];
  return new Map(groups.flatMap(([first, ...repeats]) => repeats.map((row) => [row, first])));
}

/**
 * Maps each of one vehicle's `rows` that is already among its `existingRecords` to that record.
 * A record accounts for one row only. Rows are paired by exported id, which survives an edit, then
 * by exact values, then by probable ones.
 */
export function findExistingRecords(rows, existingRecords) {
  const matches = new Map();
  const recordsById = new Map(existingRecords.map((record) => [record.id, record]));
  for (const row of rows) {
    const record = recordsById.get(row.entry.sourceId);
    if (recordsById.delete(row.entry.sourceId)) matches.set(row, record);
  }

  const recordsByExactKey = groupBy(recordsById.values(), getExactKey);
  for (const row of rows.filter((candidate) => !matches.has(candidate))) {
    const record = recordsByExactKey.get(getExactKey(row.record))?.pop();
    if (record) matches.set(row, record);
  }

  const recordsByEventKey = groupBy([...recordsByExactKey.values()].flat(), getEventKey);
  for (const row of rows.filter((candidate) => !matches.has(candidate))) {
    const candidates = recordsByEventKey.get(getEventKey(row.record)) ?? [];
    // A derived odometer changes with the reading that it was derived from.
    const statedRecord = row.isOdometerDerived ? { ...row.record, odometer: null } : row.record;
    const index = candidates
      .slice(0, MAX_CANDIDATE_COUNT)
      .findIndex((record) => isProbableDuplicate(statedRecord, record));
    if (index !== -1) matches.set(row, candidates.splice(index, 1)[0]);
  }
  return matches;
}
