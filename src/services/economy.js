import { listEconomyIntervals, summarizeEconomy } from '../../domain/economy';
import { assessFill, USUAL_INTERVAL_COUNT } from '../../domain/fillAssessment';
import { listFills, listFillsAround } from '../db/fills';

/** Returns `{ energyType, average, intervals }` for each energy type, over the whole logbook. */
export async function getEconomySummaries(account, vehicleId) {
  return summarizeEconomy(listEconomyIntervals(await listFills(account.db, vehicleId)));
}

/** Maps each closing fill among `records` to its interval, reading only the fills around them. */
export async function getIntervalsByRecordId(db, vehicleId, records) {
  const fills = records.filter(({ kind }) => kind === 'fuel');
  const intervals = [];
  for (const energyType of new Set(fills.map((fill) => fill.energyType))) {
    const dates = fills.filter((fill) => fill.energyType === energyType).map(({ date }) => date);
    dates.sort();
    const range = { energyType, startDate: dates[0], endDate: dates.at(-1) };
    intervals.push(...listEconomyIntervals(await listFillsAround(db, vehicleId, range)));
  }
  return new Map(intervals.map((interval) => [interval.recordId, interval]));
}

/** Lists the fills that `assessFill` needs for a fill of `energyType` on `date`. */
export function listNeighbourFills(account, vehicleId, { energyType, date }) {
  return listFillsAround(account.db, vehicleId, {
    energyType,
    startDate: date,
    endDate: date,
    baselineCount: USUAL_INTERVAL_COUNT + 1,
  });
}

export async function assessFillInLogbook(account, fill) {
  return assessFill(fill, await listNeighbourFills(account, fill.vehicleId, fill));
}
