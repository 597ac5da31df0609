import { useToday, useVehicles } from '../context/AccountContext';
import { getMonitoringStatus } from '../services/trips/monitoring';
import { getLiveRecording, getLiveRoute, RECORDING_TOPIC } from '../services/trips/recorder';
import { listSuggestedPurposes } from '../services/trips/tripPurposes';
import {
  countPendingTrips,
  findMergeCandidates,
  getFirstTripDate,
  getTrip,
  getTripHistory,
  listPendingTrips,
  listUsedVehicleIds,
  rankWritableVehicles,
} from '../services/trips/tripQueries';
import { getWorkHours } from '../services/trips/workHours';
import { useLocalQuery } from './useLocalQuery';

/** Older pending trips follow as these are confirmed, and "Confirm several" lists them all. */
const MAX_PENDING_CARD_COUNT = 20;

/** Reading the route takes longer as it grows, so it is read again only after this distance. */
const LIVE_ROUTE_STEP_KM = 0.25;

export function usePendingTripCount() {
  return useLocalQuery(['pendingTripCount'], (account) => countPendingTrips(account)).data ?? 0;
}

export function usePendingTrips() {
  return useLocalQuery(['pendingTrips'], listPendingTrips);
}

/** Reads the latest pending trips and `limit` confirmed ones together, so none shows twice. */
export function useTripList({ category, month, limit }) {
  const today = useToday();
  return useLocalQuery(['tripList', category, month, limit, today], async (account) => ({
    pendingTrips: await listPendingTrips(account, MAX_PENDING_CARD_COUNT),
    pendingTripCount: await countPendingTrips(account),
    history: await getTripHistory(account, { category, month, limit, today }),
    firstTripDate: await getFirstTripDate(account),
  }));
}

/** Its data is `{ trip, mergeCandidates }`, or null when the trip does not exist. */
export function useTrip(tripId) {
  return useLocalQuery(['trip', tripId], async (account) => {
    const trip = await getTrip(account, tripId);
    return trip && { trip, mergeCandidates: await findMergeCandidates(account, trip) };
  });
}

/** Returns the vehicles that can take a trip, the most used first; undefined while loading. */
export function useRankedVehicles() {
  const vehicles = useVehicles();
  const { data: usedVehicleIds } = useLocalQuery(['usedVehicleIds'], listUsedVehicleIds);
  return usedVehicleIds && rankWritableVehicles(vehicles, usedVehicleIds);
}

export function useSuggestedPurposes() {
  return useLocalQuery(['suggestedPurposes'], listSuggestedPurposes).data ?? [];
}

export function useWorkHours() {
  return useLocalQuery(['workHours'], getWorkHours);
}

/** Returns undefined while loading. */
export function useMonitoringStatus() {
  return useLocalQuery(['monitoringStatus'], getMonitoringStatus).data;
}

/** Returns the trip being recorded, or null. */
export function useLiveTrip() {
  return useLocalQuery(['liveTrip'], getLiveRecording, { topic: RECORDING_TOPIC }).data ?? null;
}

export function useLiveRoute({ startMs, distanceKm }) {
  const stepCount = Math.floor(distanceKm / LIVE_ROUTE_STEP_KM);
  const readRoute = (account) => getLiveRoute(account, startMs);
  return useLocalQuery(['liveRoute', startMs, stepCount], readRoute).data ?? null;
}
