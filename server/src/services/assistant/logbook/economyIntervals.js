import { and, asc, between, desc, eq, gt, lt, not } from 'drizzle-orm';
import { listEconomyIntervals } from '../../../../../domain/economy.js';
import { isInRange } from '../../../../../domain/statistics/buckets.js';
import { records } from '../../../db/schema/records.js';
import { HAS_ODOMETER, matchVehicleKinds } from './recordCondition.js';

// A second full fill at the same odometer adds to the interval that the first one closed.
const SURROUNDING_FULL_FILL_COUNT = 2;

const matchDates = ({ startDate, endDate }) => between(records.date, startDate, endDate);

function listFills(database, condition) {
  const { id, date, odometer, quantity, energyType, fullTank, missedFill } = records;
  // For thousands of rows, Drizzle's mapping takes longer than the query.
  return database
    .select({ id, date, odometer, quantity, energyType, fullTank, missedFill })
    .from(records)
    .where(condition)
    .values()
    .map(([id, date, odometer, quantity, energyType, fullTank, missedFill]) => ({
      kind: 'fuel',
      id,
      date,
      odometer,
      quantity,
      energyType,
      fullTank: fullTank === 1,
      missedFill: missedFill === 1,
    }));
}

/** Lists the fills that match `condition` outside `range` and decide an interval inside it. */
function listSurroundingFills(database, condition, range) {
  const findOuterDate = (isOnSide, order) =>
    database
      .select({ date: records.date })
      .from(records)
      .where(and(condition, isOnSide, eq(records.fullTank, true), HAS_ODOMETER))
      .orderBy(order(records.date))
      .limit(SURROUNDING_FULL_FILL_COUNT)
      .all()
      .at(-1)?.date;
  const outerRange = {
    startDate: findOuterDate(lt(records.date, range.startDate), desc) ?? range.startDate,
    endDate: findOuterDate(gt(records.date, range.endDate), asc) ?? range.endDate,
  };
  return listFills(database, and(condition, matchDates(outerRange), not(matchDates(range))));
}

/** Lists the economy intervals of `vehicle` that close in `range`, oldest first. */
export function listIntervalsInRange(database, vehicle, range) {
  const isFill = matchVehicleKinds([vehicle], ['fuel']);
  const fills = listFills(database, and(isFill, matchDates(range)));
  const surroundingFills = [...new Set(fills.map(({ energyType }) => energyType))].flatMap(
    (energyType) =>
      listSurroundingFills(database, and(isFill, eq(records.energyType, energyType)), range),
  );
  return listEconomyIntervals([...fills, ...surroundingFills]).filter(({ date }) =>
    isInRange(date, range),
  );
}
