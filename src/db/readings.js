import { and, asc, desc, eq, gt, gte, isNotNull, lt, lte, ne, sql } from 'drizzle-orm';

import { records } from './schema/logbook';

const { odometer, date, recordedAt } = records;

function selectReadings(db, vehicleId, ...conditions) {
  return db
    .select({ odometer, date, recordedAt })
    .from(records)
    .where(and(eq(records.vehicleId, vehicleId), ...conditions));
}

const hasOdometer = isNotNull(odometer);
// A unary plus keeps SQLite off a column's index. The highest reading is found by descending the
// odometer index, and the readings of a date range through the date index.
const unindexedDate = sql`+${date}`;
const unindexedOdometer = sql`+${odometer}`;
const hasUnindexedOdometer = sql`${unindexedOdometer} is not null`;

function selectHighestReading(db, vehicleId, ...conditions) {
  return selectReadings(db, vehicleId, hasOdometer, ...conditions)
    .orderBy(desc(odometer), desc(recordedAt))
    .limit(1);
}

/** Returns the vehicle's highest record reading as a list of none or one. */
export function listHighestReading(db, vehicleId) {
  return selectHighestReading(db, vehicleId);
}

/** Lists the highest reading up to `candidateDate` and the lowest one after it. */
export async function listNeighbourReadings(db, vehicleId, candidateDate, excludedRecordId) {
  const isOtherRecord = excludedRecordId ? ne(records.id, excludedRecordId) : undefined;
  const earlier = await selectHighestReading(
    db,
    vehicleId,
    isOtherRecord,
    lte(unindexedDate, candidateDate),
  );
  const later = await selectReadings(
    db,
    vehicleId,
    hasUnindexedOdometer,
    isOtherRecord,
    gt(date, candidateDate),
  )
    .orderBy(unindexedOdometer)
    .limit(1);
  return [...earlier, ...later];
}

// More than one, since the timeline drops a reading that is lower than an earlier one.
const LATER_READING_COUNT = 10;

/** Lists the readings of the inclusive date range, the highest one before it and the next ones. */
export async function listReadingsAround(db, vehicleId, startDate, endDate) {
  const selectByDate = (...conditions) =>
    selectReadings(db, vehicleId, hasUnindexedOdometer, ...conditions);
  return [
    ...(await selectHighestReading(db, vehicleId, lt(unindexedDate, startDate))),
    ...(await selectByDate(gte(date, startDate), lte(date, endDate))),
    ...(await selectByDate(gt(date, endDate)).orderBy(date).limit(LATER_READING_COUNT)),
  ];
}

/** Lists the last reading up to `sampleDate`, and the first one after it. */
export async function listNearestReadings(db, vehicleId, sampleDate) {
  const selectNearest = (compare, order) =>
    selectReadings(db, vehicleId, hasUnindexedOdometer, compare(date, sampleDate))
      .orderBy(order(date), order(recordedAt))
      .limit(1);
  return [...(await selectNearest(lte, desc)), ...(await selectNearest(gt, asc))];
}
