import { and, desc, gt, isNotNull, lte, sql } from 'drizzle-orm';
import { toIsoTime } from '../../../../../domain/dates.js';
import { createOdometerTimeline } from '../../../../../domain/distance.js';
import { getInitialReading } from '../../../../../domain/odometer.js';
import { defineQuery, matchPlaceholder } from '../../../db/queries.js';
import { records } from '../../../db/schema/records.js';
import { getOdometerSources } from '../../vehicles/odometer.js';

const { odometer, recordedAt } = records;
const INSTANT = sql.placeholder('instant');

const defineReadingQuery = (condition, ...order) =>
  defineQuery((database) =>
    database
      .select({ odometer, recordedAt })
      .from(records)
      .where(and(matchPlaceholder(records.vehicleId, 'vehicleId'), isNotNull(odometer), condition))
      .orderBy(...order)
      .limit(1),
  );

// A unary plus keeps SQLite off that column's index, so that each query uses the one of its order.
const previousReadingQuery = defineReadingQuery(
  and(lte(sql`+${recordedAt}`, INSTANT), lte(odometer, sql.placeholder('maxOdometer'))),
  desc(odometer),
  desc(recordedAt),
);
const nextReadingQuery = defineReadingQuery(
  and(gt(recordedAt, INSTANT), sql`+${odometer} >= ${sql.placeholder('minOdometer')}`),
  recordedAt,
  odometer,
);

/**
 * Returns an odometer timeline that equals the one of all the readings of `vehicle` at each of
 * `timesMs`. It holds only the readings around those times that `createOdometerTimeline` would
 * keep.
 */
export function sampleOdometerTimeline(context, vehicle, timesMs) {
  const { database } = context;
  const { reading: highestReading, trips } = getOdometerSources(context, vehicle);
  const initialReading = getInitialReading(vehicle);
  const readings = [highestReading, initialReading];

  // Latest first: each result bounds the next search, so that the index is scanned once in all.
  let maxOdometer = highestReading.odometer;
  for (const timeMs of [...new Set(timesMs)].sort((a, b) => b - a)) {
    const parameters = { vehicleId: vehicle.id, instant: toIsoTime(timeMs) };
    const previous = previousReadingQuery(database).get({ ...parameters, maxOdometer });
    maxOdometer = previous?.odometer ?? 0;
    const hasStarted = initialReading.recordedAt <= parameters.instant;
    const minOdometer = Math.max(maxOdometer, hasStarted ? initialReading.odometer : 0);
    readings.push(previous, nextReadingQuery(database).get({ ...parameters, minOdometer }));
  }
  return createOdometerTimeline(readings.filter(Boolean), trips);
}
