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

export async function listPendingTrips({ db, userId }) {
  return addNamedLocations(db, await listTripRows(db, 'pending', { userId }));
}

export function countPendingTrips({ db, userId }, dateRange) {
  return countPendingTripRows(db, { ...dateRange, userId });
}

/** Returns the latest `limit` confirmed trips, and the whole distance of each period they touch. */
export async function getTripHistory({ db, userId }, { category, limit, today }) {
  const trips = await listTripRows(db, 'confirmed', { userId, category }, { limit });
  const { startDate } = getTripPeriod(trips.at(-1)?.date ?? today, today);
  const dailyDistances = await sumConfirmedDistanceByDate(db, { userId, category, startDate });
  return {
    trips: await addNamedLocations(db, trips),
    distanceByPeriod: sumDistanceByPeriod(dailyDistances, today),
    hasMore: trips.length === limit,
  };
}

/**
 * Lists the user's confirmed trips for a report or an export: oldest first, without coordinates.
 * `filter` takes `vehicleId`, `category`, `startDate` and `endDate`.
 * A named end is the default destination.
 */
export async function listConfirmedTrips({ db, userId }, filter) {
  const options = { isAscending: true, includesRoutes: false };
  const rows = await listTripRows(db, 'confirmed', { ...filter, userId }, options);
  return (await addNamedLocations(db, rows)).map(
    ({ ends, startLocation, endLocation, ...trip }) => ({
      ...trip,
      destination: trip.destination || (endLocation?.name ?? ''),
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

function listRecentTrips({ db, userId }) {
  const options = { limit: USAGE_TRIP_COUNT, includesRoutes: false };
  return listTripRows(db, 'confirmed', { userId }, options);
}

/** Lists the vehicles of the latest confirmed trips, newest first, with repeats. */
export async function listUsedVehicleIds(account) {
  return (await listRecentTrips(account)).map(({ vehicleId }) => vehicleId);
}

export async function listRecentPurposes(account) {
  const purposes = (await listRecentTrips(account)).map(({ purpose }) => purpose);
  return [...new Set(purposes.filter(Boolean))];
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
