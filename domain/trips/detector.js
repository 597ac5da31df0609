import { roundTo } from '../numbers.js';
import { isCoarse, isJump, isPossibleJump, isUnreachable, toFix } from './fixes.js';
import { applyCircuity, estimateDeparture, extendLeadIn, showsDriving } from './leadIn.js';
import { createOpenTrip, extendOpenTrip, isBraking, isPaused } from './openTrip.js';
import { isProbing, startsProbe } from './probe.js';
import { measureSegment } from './segments.js';
import * as thresholds from './thresholds.js';

// Each exported transition takes a state and returns `{ state, routePoints, trips }`: the next
// state, the `{ lat, lng, timeMs }` points that it adds to a route, and the trips that it ends.
// The state is JSON of bounded size, so the route itself is the caller's to store.

export const INITIAL_DETECTOR_STATE = {
  lastTimeMs: 0,
  lastFix: null,
  // A possible jump that waits for the next fix.
  suspectFix: null,
  // The coarse fix that started the last probe.
  probeFix: null,
  // The fix at which the next segment starts.
  anchorFix: null,
  leadIn: [],
  trip: null,
  manualStartMs: null,
};

const toPoint = ({ lat, lng, timeMs }) => ({ lat, lng, timeMs });
export const isManual = (state) => state.manualStartMs !== null;
const isRecording = (state) => state.trip !== null || isManual(state);

/** Runs `mutate` on a result that holds a shallow copy of `state`. */
function runTransition(state, mutate) {
  const result = { state: { ...state }, routePoints: [], trips: [] };
  mutate(result);
  return result;
}

function endTrip({ state, trips }) {
  const { trip } = state;
  const minDistanceKm = isManual(state) ? thresholds.MIN_MANUAL_TRIP_KM : thresholds.MIN_TRIP_KM;
  if (trip && (trip.isStarted || isManual(state)) && trip.distanceKm >= minDistanceKm) {
    const distanceKm = roundTo(trip.distanceKm, 3);
    trips.push({ start: toPoint(trip.start), end: toPoint(trip.end), distanceKm });
  }
  Object.assign(state, { trip: null, manualStartMs: null, probeFix: null });
}

/** Ends the trip if it has not moved for `timeoutMs` at `timeMs`. */
function endTripIfIdle(result, timeMs, timeoutMs) {
  const { state } = result;
  if (!isRecording(state)) return;
  const idleMs = timeMs - Math.max(state.trip?.end.timeMs ?? 0, state.manualStartMs ?? 0);
  if (idleMs >= (isManual(state) ? thresholds.MANUAL_STOP_DURATION_MS : timeoutMs)) endTrip(result);
}

/** Moves the lead-in into the open trip, opening one if there is none. */
function commitLeadIn({ state, routePoints }) {
  const segments = state.trip ? state.leadIn : state.leadIn.map(applyCircuity);
  if (!state.trip) {
    state.trip = createOpenTrip(estimateDeparture(state.leadIn));
    routePoints.push(toPoint(state.trip.start));
  }
  for (const segment of segments) {
    if (segment.from.timeMs > state.trip.end.timeMs) routePoints.push(toPoint(segment.from));
    routePoints.push(toPoint(segment.to));
    state.trip = extendOpenTrip(state.trip, segment);
  }
  state.leadIn = [];
}

function isDriven(state, segment) {
  const { trip, leadIn } = state;
  const { MAX_DRIFT_KM, MAX_WALKING_SPEED_KMH, MIN_DEPARTURE_KM, START_SPEED_KMH } = thresholds;
  if (!isRecording(state)) return showsDriving(leadIn, START_SPEED_KMH, MIN_DEPARTURE_KM);
  if (!trip || isPaused(trip, segment.to.timeMs)) {
    return showsDriving(leadIn, MAX_WALKING_SPEED_KMH, MIN_DEPARTURE_KM);
  }
  return isBraking(trip, segment) || showsDriving(leadIn, MAX_WALKING_SPEED_KMH, MAX_DRIFT_KM);
}

function addSegment(result, segment) {
  const { state } = result;
  state.leadIn = extendLeadIn(state.leadIn, segment);
  if (!isDriven(state, segment)) return;
  commitLeadIn(result);

  // A candidate that stays slow is a runner or a cyclist, whose distance no later drive inherits.
  const isCandidate = !state.trip.isStarted && !isManual(state);
  const slowMs = segment.to.timeMs - state.trip.lastFastMs;
  if (isCandidate && slowMs >= thresholds.STOP_DURATION_MS) endTrip(result);
}

function acceptFix(result, fix) {
  const { state } = result;
  if (state.lastFix && isUnreachable(state.lastFix, fix)) {
    if (fix.timeMs - state.lastFix.timeMs < thresholds.MAX_JUMP_MS) return;
    // The phone has flown, or the earlier position was the wrong one.
    if (state.trip) endTrip(result);
    Object.assign(state, { anchorFix: null, leadIn: [] });
  }
  state.anchorFix ??= fix;
  const segment = measureSegment(state.anchorFix, fix);

  // A gap in the fixes that was crossed at driving speed is a tunnel, not a stop.
  const isAtSpeed = segment?.averageSpeedKmh > thresholds.START_SPEED_KMH;
  const timeoutMs = isAtSpeed ? thresholds.SIGNAL_LOSS_TIMEOUT_MS : thresholds.STOP_DURATION_MS;
  endTripIfIdle(result, fix.timeMs, timeoutMs);

  state.lastFix = fix;
  if (!segment) return;
  state.anchorFix = fix;
  addSegment(result, segment);
}

function addFix(result, fix) {
  const { state } = result;
  if (isCoarse(fix)) {
    if (startsProbe(state, fix)) state.probeFix = fix;
    return;
  }
  const { suspectFix } = state;
  state.suspectFix = null;
  if (suspectFix && !isJump(state.lastFix, suspectFix, fix)) acceptFix(result, suspectFix);

  if (isPossibleJump(state.lastFix, fix)) state.suspectFix = fix;
  else acceptFix(result, fix);
}

/** Without a usable fix, a vehicle last seen at speed is in a tunnel; any other has parked. */
function getSilenceTimeoutMs({ trip, lastFix, suspectFix }) {
  const wasAtSpeed =
    trip?.speedKmh > thresholds.MOTOR_SPEED_KMH &&
    lastFix.timeMs - trip.end.timeMs < thresholds.MIN_SEGMENT_MS;
  return wasAtSpeed || suspectFix ? thresholds.SIGNAL_LOSS_TIMEOUT_MS : thresholds.STOP_DURATION_MS;
}

/** Adds a batch of expo-location `locations`. The division into batches changes no result. */
export function addLocations(state, locations) {
  return runTransition(state, (result) => {
    for (const location of locations) {
      // This comparison also rejects a timestamp that is not a number.
      if (!(location.timestamp > result.state.lastTimeMs)) continue;
      result.state.lastTimeMs = location.timestamp;
      const fix = toFix(location);
      if (fix) addFix(result, fix);
      endTripIfIdle(result, location.timestamp, getSilenceTimeoutMs(result.state));
    }
  });
}

/** Ends a trip whose fixes have stopped, since a parked phone may deliver none. */
export function advanceClock(state, nowMs) {
  if (state.lastTimeMs - nowMs > thresholds.MAX_CLOCK_SKEW_MS) {
    return { ...stopTrip(state), state: INITIAL_DETECTOR_STATE };
  }
  return runTransition(state, (result) => endTripIfIdle(result, nowMs, getSilenceTimeoutMs(state)));
}

/** Starts a trip by hand, or adopts the open one. It needs no start rule and survives stops. */
export function startManualTrip(state, nowMs) {
  const result = advanceClock(state, nowMs);
  // An older position may date from before the location updates were last stopped.
  const baseState = result.state.trip
    ? result.state
    : { ...INITIAL_DETECTOR_STATE, lastTimeMs: result.state.lastTimeMs };
  return { ...result, state: { ...baseState, manualStartMs: nowMs } };
}

/** Ends the open trip now. */
export function stopTrip(state) {
  return runTransition(state, endTrip);
}

/** Whether a trip or a candidate is open, or coarse fixes have just shown a move. */
export function needsAccurateFixes(state) {
  return isRecording(state) || isProbing(state);
}

/** Returns `{ startMs, distanceKm, isManual }` of the started trip, or null. */
export function getLiveTrip(state) {
  if (!state.trip?.isStarted && !isManual(state)) return null;
  return {
    startMs: state.trip?.start.timeMs ?? state.manualStartMs,
    distanceKm: state.trip?.distanceKm ?? 0,
    isManual: isManual(state),
  };
}
