import { toIsoTime, toLocalDate } from '../../../domain/dates';
import { getLiveTrip, INITIAL_DETECTOR_STATE } from '../../../domain/trips/detector';
import { getRouteEnds, simplifyRoute } from '../../../domain/trips/route';
import { findRepeatedJourney } from '../../../domain/trips/suggestions';
import { isWorkTime } from '../../../domain/trips/workHours';
import { getLocalValue, setLocalValue } from '../../db/localValues';
import { appendRoutePoints, deleteRoutePoints, getRecordedRoute } from '../../db/routePoints';
import { listTripRows } from '../../db/trips';
import { storePendingTrip } from './tripStore';
import { getWorkHours } from './workHours';

/** The topic of the writes made for each batch of fixes, which refresh the live card only. */
export const RECORDING_TOPIC = 'recording';

const DETECTOR_STATE_KEY = 'tripDetectorState';
const JOURNEY_SEARCH_TRIP_COUNT = 500;

export async function getDetectorState(db) {
  return (await getLocalValue(db, DETECTOR_STATE_KEY)) ?? INITIAL_DETECTOR_STATE;
}

async function suggestNewJourneyValues(db, startMs) {
  const category = isWorkTime(await getWorkHours({ db }), startMs) ? 'business' : 'personal';
  return { vehicleId: null, category, purpose: '', destination: '' };
}

async function suggestValues(db, userId, { route, startMs }) {
  const options = { limit: JOURNEY_SEARCH_TRIP_COUNT, includesRoutes: false };
  const journeys = (await listTripRows(db, 'confirmed', { userId }, options))
    .filter(({ ends }) => ends !== null)
    .map((trip) => ({ ...trip, ...trip.ends }));
  const { vehicleId, category, purpose, destination } =
    findRepeatedJourney(getRouteEnds(route), journeys) ??
    (await suggestNewJourneyValues(db, startMs));
  return { vehicleId, category, purpose, destination };
}

async function storeDetectedTrip(db, { userId, adapters }, { start, end, distanceKm }) {
  const route = simplifyRoute(await getRecordedRoute(db, start.timeMs, end.timeMs));
  await storePendingTrip(db, {
    id: adapters.ids.createId(),
    date: toLocalDate(start.timeMs),
    startAt: toIsoTime(start.timeMs),
    endAt: toIsoTime(end.timeMs),
    distanceKm,
    route,
    isAnnounced: false,
    ...(await suggestValues(db, userId, { route, startMs: start.timeMs })),
  });
}

/**
 * Applies a detector `transition` to the stored state. One transaction stores the new state, the
 * route points and the finished trips, so a process killed at any moment loses or repeats nothing.
 * Resolves to `{ previousState, state, trips }`.
 */
export function runDetector(account, transition) {
  async function applyTransition(db) {
    const previousState = await getDetectorState(db);
    const { state, routePoints, trips } = transition(previousState);
    if (JSON.stringify(state) !== JSON.stringify(previousState)) {
      await setLocalValue(db, DETECTOR_STATE_KEY, state);
      await appendRoutePoints(db, routePoints);
      for (const trip of trips) await storeDetectedTrip(db, account, trip);
      await deleteRoutePoints(db, state.trip?.start.timeMs ?? null);
    }
    return { previousState, state, trips };
  }
  return account.database.write(applyTransition, { topic: RECORDING_TOPIC });
}

/** Returns the trip being recorded, as `{ startMs, distanceKm, isManual }`, or null. */
export async function getLiveRecording(account) {
  return getLiveTrip(await getDetectorState(account.db));
}

export async function getLiveRoute(account, startMs) {
  const route = await getRecordedRoute(account.db, startMs, Number.MAX_SAFE_INTEGER);
  return route.length > 1 ? simplifyRoute(route) : null;
}
