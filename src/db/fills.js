import { and, asc, desc, eq, gt, gte, lt, lte, sql } from 'drizzle-orm';

import { records } from './schema/logbook';

const { id, kind, date, odometer, quantity, energyType, fullTank, missedFill } = records;

const matchFills = (vehicleId) => and(eq(records.vehicleId, vehicleId), eq(kind, 'fuel'));

function selectFills(db, ...conditions) {
  return db
    .select({ id, kind, date, odometer, quantity, energyType, fullTank, missedFill })
    .from(records)
    .where(and(...conditions));
}

/** Lists every fill of the vehicle, with the fields that economy needs. */
export function listFills(db, vehicleId) {
  return selectFills(db, matchFills(vehicleId));
}

/**
 * Lists the fills of one energy type that decide the economy of those in the date range: from
 * `baselineCount` closing fills before `startDate` to the second closing fill after `endDate`.
 * The second one bounds the range because the first can join an interval, at an equal odometer.
 */
export async function listFillsAround(db, vehicleId, range) {
  const isMatch = and(matchFills(vehicleId), eq(energyType, range.energyType));
  const findClosingDate = async (condition, order, offset) => {
    const isClosing = and(eq(fullTank, true), sql`+${odometer} is not null`);
    const query = selectFills(db, isMatch, isClosing, condition).orderBy(order);
    return (await query.limit(1).offset(offset).get())?.date;
  };
  const { startDate, endDate, baselineCount = 1 } = range;
  const firstDate = await findClosingDate(lt(date, startDate), desc(date), baselineCount - 1);
  const lastDate = await findClosingDate(gt(date, endDate), asc(date), 1);
  return selectFills(
    db,
    isMatch,
    firstDate && gte(date, firstDate),
    lastDate && lte(date, lastDate),
  );
}
