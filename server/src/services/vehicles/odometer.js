import { and, desc, gt, isNotNull, sql } from 'drizzle-orm';
import {
  deriveOdometer,
  findHighestReading,
  getInitialReading,
} from '../../../../domain/odometer.js';
import { defineQuery, matchPlaceholder } from '../../db/queries.js';
import { records } from '../../db/schema/records.js';
import { tripSummaries } from '../../db/schema/trips.js';

const highestRecordQuery = defineQuery((database) =>
  database
    .select({ odometer: records.odometer, recordedAt: records.recordedAt })
    .from(records)
    .where(and(matchPlaceholder(records.vehicleId, 'vehicleId'), isNotNull(records.odometer)))
    .orderBy(desc(records.odometer), desc(records.recordedAt))
    .limit(1),
);

const laterTripsQuery = defineQuery((database) =>
  database
    .select({
      startAt: tripSummaries.startAt,
      endAt: tripSummaries.endAt,
      distanceKm: tripSummaries.distanceKm,
    })
    .from(tripSummaries)
    .where(
      and(
        matchPlaceholder(tripSummaries.vehicleId, 'vehicleId'),
        gt(tripSummaries.endAt, sql.placeholder('sinceAt')),
      ),
    ),
);

/** Returns the highest `reading` and the `trips` that end after it, from two index lookups. */
export function getOdometerSources({ database }, vehicle) {
  const vehicleId = vehicle.id;
  const reading = findHighestReading([
    getInitialReading(vehicle),
    ...highestRecordQuery(database).all({ vehicleId }),
  ]);
  const trips = laterTripsQuery(database).all({ vehicleId, sinceAt: reading.recordedAt });
  return { reading, trips };
}

/** Returns `{ odometer, tripDistanceKm }`. */
export function getVehicleOdometer(context, vehicle) {
  const { reading, trips } = getOdometerSources(context, vehicle);
  return deriveOdometer(reading, trips);
}
