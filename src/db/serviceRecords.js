import { and, asc, desc, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';

import { toLocalDate } from '../../domain/dates';
import { IS_SERVICE_RECORD, records } from './schema/logbook';

const { id, date, recordedAt, odometer, reminderId, partIds } = records;

/** Lists the records that completed a reminder and, with `includesParts`, those that name parts. */
export function listServiceRecords(db, vehicleId, { includesParts }) {
  const isRelevant = includesParts ? undefined : isNotNull(reminderId);
  return db
    .select({ id, date, recordedAt, odometer, reminderId, partIds })
    .from(records)
    .where(and(eq(records.vehicleId, vehicleId), IS_SERVICE_RECORD, isRelevant));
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
