import { and, between, desc, inArray } from 'drizzle-orm';
import { addDays, toIsoTime } from '../../../../../domain/dates.js';
import { estimateOdometerAt } from '../../../../../domain/distance.js';
import { records } from '../../../db/schema/records.js';
import { tripSummaries } from '../../../db/schema/trips.js';
import { listDerivedParts, listDerivedReminders } from '../../reminders/derivation.js';
import { getVehicleOdometer } from '../../vehicles/odometer.js';
import { listIntervalsInRange } from './economyIntervals.js';
import { sampleOdometerTimeline } from './odometerTimeline.js';
import { matchVehicleKinds } from './recordCondition.js';
import { createRecordSelection, listRecordsById } from './recordSelection.js';

function listTrips(database, vehicles, { startDate, endDate }) {
  const { vehicleId, date, startAt, endAt, distanceKm, category } = tripSummaries;
  const vehicleIds = vehicles.map(({ id }) => id);
  return database
    .select({ vehicleId, date, startAt, endAt, distanceKm, category })
    .from(tripSummaries)
    .where(and(inArray(vehicleId, vehicleIds), between(date, startDate, endDate)))
    .orderBy(desc(startAt))
    .all();
}

function findFirstRecordDate(database, vehicles) {
  return database
    .select({ date: records.date })
    .from(records)
    .where(matchVehicleKinds(vehicles))
    .orderBy(records.date)
    .limit(1)
    .get()?.date;
}

/**
 * Returns the read-only view of the database that answers use. The caller passes it only vehicles
 * that the user may read. Lists are newest first, and ranges inclusive, in the user's local days.
 */
export function createLogbookReader(context, { today, utcOffsetMs, units }) {
  const { database } = context;
  const getDayStartMs = (date) => Date.parse(date) - utcOffsetMs;
  const toUserDate = (instant) => toIsoTime(Date.parse(instant) + utcOffsetMs).slice(0, 10);

  return {
    selectRecords: (filter) => createRecordSelection(database, filter),
    listRecordsById: (ids) => listRecordsById(database, ids),
    listEconomyIntervals: (vehicle, range) => listIntervalsInRange(database, vehicle, range),
    listTrips: (vehicles, range) => listTrips(database, vehicles, range),
    listReminders: (vehicle) => listDerivedReminders(context, vehicle, today),
    listParts: (vehicle) => listDerivedParts(context, vehicle, today, units),
    getOdometer: (vehicle) => getVehicleOdometer(context, vehicle).odometer,

    /** Returns the date of the first record or reading of `vehicles`. */
    getFirstDate(vehicles) {
      const initialDates = vehicles.map(({ initialOdometerAt }) => toUserDate(initialOdometerAt));
      return [...initialDates, findFirstRecordDate(database, vehicles)].filter(Boolean).sort()[0];
    },

    /** Lists the km that `vehicle` covered in each of `ranges`. */
    listDistances(vehicle, ranges) {
      const boundsMs = ranges.map(({ startDate, endDate }) =>
        [startDate, addDays(endDate, 1)].map(getDayStartMs),
      );
      const timeline = sampleOdometerTimeline(context, vehicle, boundsMs.flat());
      return boundsMs.map(
        ([startMs, endMs]) =>
          estimateOdometerAt(timeline, endMs) - estimateOdometerAt(timeline, startMs),
      );
    },
  };
}
