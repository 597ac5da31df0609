import { toLocalDate } from '../../../domain/dates';
import { findHighestReading, getInitialReading } from '../../../domain/odometer';
import { createServiceHistory, listSampleInstants } from '../../../domain/reminders/history';
import { listHighestReading, listNearestReadings } from '../../db/readings';
import { listCompletionRecords, listLatestPartRecords } from '../../db/serviceRecords';
import { listTripDistancesSince } from '../../db/tripSummaries';

async function loadServiceHistory(db, vehicle, listServiceRecords) {
  const initialReading = getInitialReading(vehicle);
  const reading = findHighestReading([
    initialReading,
    ...(await listHighestReading(db, vehicle.id)),
  ]);
  const sources = {
    reading,
    trips: await listTripDistancesSince(db, vehicle.id, reading.recordedAt),
    serviceRecords: await listServiceRecords(db, vehicle.id),
  };
  const sampledReadings = [initialReading];
  for (const instant of listSampleInstants(sources)) {
    sampledReadings.push(...(await listNearestReadings(db, vehicle.id, toLocalDate(instant))));
  }
  return createServiceHistory(sources, sampledReadings);
}

/** Loads the `{ services, odometer, usage }` from which the vehicle's reminders are derived. */
export function loadReminderHistory(db, vehicle) {
  return loadServiceHistory(db, vehicle, listCompletionRecords);
}

/** As `loadReminderHistory`, with the services that determine the wear of the parts. */
export function loadPartHistory(db, vehicle) {
  return loadServiceHistory(db, vehicle, listLatestPartRecords);
}
