import { RECORD_LIMITS } from '../../../../domain/records.js';

/**
 * @typedef {object} Scope What an answer function takes. It returns `{ lines, recordIds }`, the
 * text and the records that it cites, with `isUnderstood: false` if it has no answer.
 * @property {object} query See interpretQuestion.js.
 * @property {object[]} vehicles Those that the answer covers.
 * @property {?{ startDate: string, endDate: string }} period One of the query's, or null.
 * @property {{ startDate: string, endDate: string }} range The period, or else all time.
 * @property {object} logbook See logbookReader.js.
 * @property {object} formatter
 * @property {string} currency The user's.
 * @property {string} today
 */

/** The `period` and `range` of a scope without a period. */
export const ALL_TIME = {
  period: null,
  range: { startDate: RECORD_LIMITS.minDate, endDate: RECORD_LIMITS.maxDate },
};

export const hasCue = ({ query }, ...cues) => cues.some((cue) => query.cues.includes(cue));

/**
 * Returns the record selection that the scope's query is about, within a filter's `requirement`.
 */
export function selectRecords({ logbook, vehicles, range, currency, query }, requirement) {
  return logbook.selectRecords({ ...query, vehicles, range, currency, requirement });
}

/** Returns `scope` with some fields of its query replaced. */
export const changeQuery = (scope, fields) => ({ ...scope, query: { ...scope.query, ...fields } });

export const narrowToVehicle = (scope, vehicle) => ({ ...scope, vehicles: [vehicle] });

/** Returns `scope` with only the vehicles that one of the non-empty `rows` belongs to. */
export function narrowToRows(scope, rows) {
  const vehicles = scope.vehicles.filter(({ id }) => rows.some((row) => row.vehicleId === id));
  return { ...scope, vehicles };
}
