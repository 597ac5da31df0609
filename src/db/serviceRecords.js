import { and, eq, sql } from 'drizzle-orm';

import { IS_SERVICE_RECORD, records } from './schema/logbook';

const { id, date, recordedAt, odometer, reminderIds, partIds } = records;

function selectServiceRecords(db, vehicleId, condition) {
  return db
    .select({ id, date, recordedAt, odometer, reminderIds, partIds })
    .from(records)
    .where(and(eq(records.vehicleId, vehicleId), IS_SERVICE_RECORD, condition));
}

export function listCompletionRecords(db, vehicleId) {
  return selectServiceRecords(db, vehicleId, sql`${reminderIds} <> '[]'`);
}

/** Lists the service records of each date on which a part was last serviced. */
export function listLatestPartRecords(db, vehicleId) {
  const latestDates = sql`
    select max(${date}) from ${records}, json_each(${partIds}) as part
    where ${records.vehicleId} = ${vehicleId} and ${IS_SERVICE_RECORD}
    group by part.value`;
  return selectServiceRecords(db, vehicleId, sql`${date} in (${latestDates})`);
}
