import { and, asc, desc, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';

import { toLocalDate } from '../../domain/dates';
import { IS_SERVICE_RECORD, records } from './schema/logbook';

const { id, date, recordedAt, odometer, reminderId, partIds } = records;

function selectServiceRecords(db, vehicleId, condition) {
  return db
    .select({ id, date, recordedAt, odometer, reminderId, partIds })
    .from(records)
    .where(and(eq(records.vehicleId, vehicleId), IS_SERVICE_RECORD, condition));
}

export function listCompletionRecords(db, vehicleId) {
  return selectServiceRecords(db, vehicleId, isNotNull(reminderId));
}

/** Lists the service records of each date on which a part was last serviced. */
export function listLatestPartRecords(db, vehicleId) {
  const latestDates = sql`
    select max(${date}) from ${records}, json_each(${partIds}) as part
    where ${records.vehicleId} = ${vehicleId} and ${IS_SERVICE_RECORD}
    group by part.value`;
  return selectServiceRecords(db, vehicleId, sql`${date} in (${latestDates})`);
}

/** Lists the last reading up to the date of `instant`, and the first one after that date. */
export async function listReadingsAround(db, vehicleId, instant) {
  // The unary plus makes SQLite walk the date index instead of the odometer index.
  const hasOdometer = sql`+${odometer} is not null`;
  const selectNearest = (compare, order) =>
    db
      .select({ odometer, recordedAt })
      .from(records)
      .where(
        and(eq(records.vehicleId, vehicleId), hasOdometer, compare(date, toLocalDate(instant))),
      )
      .orderBy(order(date), order(recordedAt))
      .limit(1);
  return [...(await selectNearest(lte, desc)), ...(await selectNearest(gt, asc))];
}
