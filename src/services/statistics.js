import { listEconomyIntervals } from '../../domain/economy';
import { getInitialReading } from '../../domain/odometer';
import { closeRange, intersectRanges, isInRange } from '../../domain/statistics/buckets';
import { countMonthsInRange } from '../../domain/statistics/rates';
import { COST_KINDS, summarizeStatistics } from '../../domain/statistics/summarize';
import { listFillsAround } from '../db/fills';
import { sumRecordsByMonth } from '../db/records';
import {
  listBoundaryDates,
  listFillAmounts,
  listTripsInRange,
  sumExpensesByCategory,
} from '../db/statistics';
import { loadOdometerTimeline } from './overview';

async function listMonthTotals(db, vehicleId, range) {
  const monthTotals = [];
  for (const kind of COST_KINDS) {
    const rows = await sumRecordsByMonth(db, vehicleId, { ...range, kind });
    monthTotals.push(...rows.map((row) => ({ ...row, kind })));
  }
  return monthTotals;
}

/** Lists the economy intervals that one of `fills`, those of `range`, closes. */
async function listIntervalsInRange(db, vehicleId, range, fills) {
  const intervals = [];
  for (const energyType of new Set(fills.map((fill) => fill.energyType))) {
    const surroundingFills = await listFillsAround(db, vehicleId, { ...range, energyType });
    intervals.push(...listEconomyIntervals(surroundingFills));
  }
  return intervals.filter(({ date }) => isInRange(date, range));
}

async function loadSource(db, vehicle, range) {
  const vehicleId = vehicle.id;
  const fills = await listFillAmounts(db, vehicleId, range);
  return {
    vehicleId,
    fills,
    monthTotals: await listMonthTotals(db, vehicleId, range),
    categoryTotals: await sumExpensesByCategory(db, vehicleId, range),
    intervals: await listIntervalsInRange(db, vehicleId, range, fills),
    trips: await listTripsInRange(db, vehicleId, range),
    timeline: await loadOdometerTimeline(db, vehicle, range.startDate, range.endDate),
  };
}

/**
 * Returns the result of `summarizeStatistics` for `vehicles`; a null end of `requestedRange` is the
 * logbook's own. It adds `hasEntries`, false until a record or trip exists on any date, and
 * `elapsedMonthCount`, the part of the range that the logbook covers, for monthly averages.
 */
export async function getStatistics({ db }, vehicles, requestedRange, today) {
  const entryDates = [];
  for (const { id } of vehicles) entryDates.push(...(await listBoundaryDates(db, id)));
  const initialDates = vehicles.map((vehicle) => getInitialReading(vehicle).date);
  const dates = [...entryDates, ...initialDates, today].sort();
  const logbookRange = { startDate: dates[0], endDate: dates.at(-1) };
  const range = closeRange(requestedRange, logbookRange);

  const sources = [];
  for (const vehicle of vehicles) sources.push(await loadSource(db, vehicle, range));
  const elapsedRange = intersectRanges(range, logbookRange);
  return {
    ...summarizeStatistics(sources, range),
    hasEntries: entryDates.length > 0,
    elapsedMonthCount: elapsedRange ? countMonthsInRange(elapsedRange) : 0,
  };
}
