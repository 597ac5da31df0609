import { and, asc, desc, eq, gt, isNotNull, lte, ne } from 'drizzle-orm';
import { getInitialReading } from '../../../../domain/odometer.js';
import { listPartConditions } from '../../../../domain/parts/wear.js';
import { createServiceHistory, listSampleInstants } from '../../../../domain/reminders/history.js';
import { deriveReminders } from '../../../../domain/reminders/status.js';
import { IS_SERVICE_RECORD, records } from '../../db/schema/records.js';
import { parts, reminders } from '../../db/schema/reminders.js';
import { getOdometerSources } from '../vehicles/odometer.js';

function listNeighbouringReadings({ database }, vehicleId, instant) {
  const { odometer, recordedAt } = records;
  const listNearest = (isOnSide, order) =>
    database
      .select({ odometer, recordedAt })
      .from(records)
      .where(and(eq(records.vehicleId, vehicleId), isNotNull(odometer), isOnSide))
      .orderBy(order)
      .limit(1)
      .all();
  return [
    ...listNearest(lte(recordedAt, instant), desc(recordedAt)),
    ...listNearest(gt(recordedAt, instant), asc(recordedAt)),
  ];
}

/** Returns the history of the services that pass `condition`. */
function getServiceHistory(context, vehicle, condition) {
  const { id, date, recordedAt, odometer, reminderIds, partIds } = records;
  const serviceRecords = context.database
    .select({ id, date, recordedAt, odometer, reminderIds, partIds })
    .from(records)
    .where(and(eq(records.vehicleId, vehicle.id), IS_SERVICE_RECORD, condition))
    .all();
  const sources = { serviceRecords, ...getOdometerSources(context, vehicle) };
  const sampledReadings = listSampleInstants(sources).flatMap((instant) =>
    listNeighbouringReadings(context, vehicle.id, instant),
  );
  return createServiceHistory(sources, [getInitialReading(vehicle), ...sampledReadings]);
}

function listVehicleRows({ database }, table, vehicle) {
  return database.select().from(table).where(eq(table.vehicleId, vehicle.id)).all();
}

/** Returns the result of `deriveReminders` for the stored `vehicle` on the date `today`. */
export function listDerivedReminders(context, vehicle, today) {
  const history = getServiceHistory(context, vehicle, ne(records.reminderIds, []));
  return deriveReminders(listVehicleRows(context, reminders, vehicle), { ...history, today });
}

/**
 * Returns the result of `listPartConditions` for the stored `vehicle` on `today`, in a user's
 * `units`.
 */
export function listDerivedParts(context, vehicle, today, units) {
  const { services, odometer } = getServiceHistory(context, vehicle, ne(records.partIds, []));
  const storedParts = listVehicleRows(context, parts, vehicle);
  return listPartConditions({
    vehicle: { ...vehicle, odometer },
    storedParts,
    services,
    today,
    units,
  });
}
