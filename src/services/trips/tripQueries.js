import { getMonthRange } from '../../../domain/dates';
import { sumBy } from '../../../domain/numbers';
import { getTripDestination } from '../../../domain/trips/classification';
import { findNamedLocation } from '../../../domain/trips/locations';
import { getTripPeriod, sumDistanceByPeriod } from '../../../domain/trips/periods';
import { rankVehicles } from '../../../domain/trips/suggestions';
import { canMergeTrips } from '../../../domain/trips/trips';
import { listNamedLocationRows } from '../../db/namedLocations';
import {
  countPendingTripRows,
  findTripRow,
  listTripRows,
  sumConfirmedDistanceByDate,
} from '../../db/trips';

/** "Most used" follows recent habits, and costs the same in a logbook of any size. */
const USAGE_TRIP_COUNT = 100;

/** Adds the named `startLocation` and `endLocation` of each trip, or null. */
async function addNamedLocations(db, trips) {
  const locations = await listNamedLocationRows(db);
  return trips.map((trip) => ({
    ...trip,
    startLocation: trip.ends && findNamedLocation(locations, trip.ends.start),
    endLocation: trip.ends && findNamedLocation(locations, trip.ends.end),
  }));
}

/** Lists the pending trips, newest first: all of them, or `limit`. */
export async function listPendingTrips({ db, userId }, limit) {
  return addNamedLocations(db, await listTripRows(db, 'pending', { userId }, { limit }));
}

export function countPendingTrips({ db, userId }, dateRange) {
  return countPendingTripRows(db, { ...dateRange, userId });
}

/**
 * Returns the latest `limit` confirmed trips, each with its `period`, and the whole distance of each
 * of those periods. With a YYYY-MM `month`, that month is the only period.
 */
export async function getTripHistory({ db, userId }, { category, month, limit, today }) {
  const filter = { userId, category, ...(month && getMonthRange(month)) };
  const getPeriod = (date) =>
    month ? { type: 'month', startDate: filter.startDate } : getTripPeriod(date, today);
  const trips = await listTripRows(db, 'confirmed', filter, { limit });
  const { startDate } = getPeriod(trips.at(-1)?.date ?? today);
  const dailyDistances = await sumConfirmedDistanceByDate(db, { ...filter, startDate });
  return {
    trips: (await addNamedLocations(db, trips)).map((trip) => ({
      ...trip,
      period: getPeriod(trip.date),
    })),
    distanceByPeriod: month
      ? new Map([[startDate, sumBy(dailyDistances, ({ distanceKm }) => distanceKm)]])
      : sumDistanceByPeriod(dailyDistances, today),
    hasMore: trips.length === limit,
  };
}

/**
 * Lists the user's confirmed trips for a report or an export: oldest first, without coordinates.
 * `filter` takes `vehicleId`, `category`, `startDate` and `endDate`.
 */
export async function listConfirmedTrips({ db, userId }, filter) {
  const options = { isAscending: true, includesRoutes: false };
  const rows = await listTripRows(db, 'confirmed', { ...filter, userId }, options);
  return (await addNamedLocations(db, rows)).map(
    ({ ends, startLocation, endLocation, ...trip }) => ({
      ...trip,
      destination: getTripDestination({ ...trip, endLocation }),
    }),
  );
}

/** Returns a pending or confirmed trip, or null. */
export async function getTrip({ db, userId }, tripId) {
  const trip = await findTripRow(db, { userId, id: tripId });
  return trip && (await addNamedLocations(db, [trip]))[0];
}

/** Returns the trips just before and after `trip`, each null unless it can be merged with it. */
export async function findMergeCandidates({ db, userId }, trip) {
  const previous = await findTripRow(db, { userId, startsBefore: trip.startAt });
  const next = await findTripRow(db, { userId, startsAfter: trip.startAt }, { isAscending: true });
  return {
    previous: previous && canMergeTrips(previous, trip) ? previous : null,
    next: next && canMergeTrips(trip, next) ? next : null,
  };
}

export function listRecentTrips({ db, userId }, filter) {
  const options = { limit: USAGE_TRIP_COUNT, includesRoutes: false };
  return listTripRows(db, 'confirmed', { ...filter, userId }, options);
}

/** Lists the vehicles of the latest confirmed trips, newest first, with repeats. */
export async function listUsedVehicleIds(account) {
  return (await listRecentTrips(account)).map(({ vehicleId }) => vehicleId);
}

/** Returns the date of the user's first confirmed trip, or null. */
export async function getFirstTripDate({ db, userId }) {
  const options = { limit: 1, isAscending: true, includesRoutes: false };
  const [trip] = await listTripRows(db, 'confirmed', { userId }, options);
  return trip?.date ?? null;
}

/** Returns those of `vehicles` that can take a trip, the most used first. */
export function rankWritableVehicles(vehicles, usedVehicleIds) {
  const writableVehicles = vehicles.filter(({ access }) => access.canWrite);
  return rankVehicles(writableVehicles, usedVehicleIds);
}

/** The distance and times of a trip are fixed once its vehicle is gone or no longer writable. */
export function isTripLocked({ status, vehicleId }, vehicles) {
  return status === 'confirmed' && !vehicles.find(({ id }) => id === vehicleId)?.access.canWrite;
}
