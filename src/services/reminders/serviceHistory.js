import { findHighestReading, getInitialReading } from '../../../domain/odometer';
import { createServiceHistory, listSampleInstants } from '../../../domain/reminders/history';
import { listHighestReading } from '../../db/readings';
import { listReadingsAround, listServiceRecords } from '../../db/serviceRecords';
import { listTripDistancesSince } from '../../db/tripSummaries';

/** Loads the vehicle's `{ services, odometer, usage }`; part wear needs `includesParts`. */
export async function loadServiceHistory(db, vehicle, { includesParts = false } = {}) {
  const initialReading = getInitialReading(vehicle);
  const reading = findHighestReading([
    initialReading,
    ...(await listHighestReading(db, vehicle.id)),
  ]);
  const sources = {
    reading,
    trips: await listTripDistancesSince(db, vehicle.id, reading.recordedAt),
    serviceRecords: await listServiceRecords(db, vehicle.id, { includesParts }),
  };
  const sampledReadings = [initialReading];
  for (const instant of listSampleInstants(sources)) {
    sampledReadings.push(...(await listReadingsAround(db, vehicle.id, instant)));
  }
  return createServiceHistory(sources, sampledReadings);
}
