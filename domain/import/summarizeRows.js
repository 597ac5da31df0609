import { listEconomyIntervals, summarizeEconomy } from '../economy.js';
import { groupBy } from './groupBy.js';

/** Lists the economy intervals of `rows`, vehicle by vehicle; `recordId` is the index of a row. */
export function listRowIntervals(rows) {
  const fills = rows.map(({ entry, record }, id) => ({ ...record, id, key: entry.vehicleKey }));
  return [...groupBy(fills, ({ key }) => key).values()].flatMap(listEconomyIntervals);
}

export function compareRowsByDate({ record: a }, { record: b }) {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.odometer - b.odometer;
}

/** Returns the usable `records` of `rows`, oldest first, and the `economy` with the most intervals. */
export function summarizeRows(rows) {
  const usableRows = rows.filter(({ problem }) => !problem).sort(compareRowsByDate);
  const [economy = null] = summarizeEconomy(listRowIntervals(usableRows)).sort(
    (a, b) => b.intervals.length - a.intervals.length,
  );
  return { records: usableRows.map(({ record }) => record), economy };
}
