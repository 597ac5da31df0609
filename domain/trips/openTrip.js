import { getDistanceKm } from '../geo.js';
import { areApart } from './segments.js';
import { addEvidence, meetsStartRule, NO_EVIDENCE } from './startRule.js';
import {
  MAX_DRIFT_KM,
  MAX_WALKING_SPEED_KMH,
  PAUSE_DURATION_MS,
  START_SPEED_KMH,
} from './thresholds.js';

/** Opens a trip at the `start` fix. It is a candidate until it meets the start rule. */
export function createOpenTrip(start) {
  return {
    start,
    // The last fix reached by driving.
    end: start,
    // Advances to `end` whenever that is farther away than drift explains.
    progressFix: start,
    distanceKm: 0,
    speedKmh: 0,
    lastFastMs: start.timeMs,
    evidence: NO_EVIDENCE,
    isStarted: false,
  };
}

export function extendOpenTrip(trip, segment) {
  const { from, to, speedKmh } = segment;
  // Movement at walking speed since `trip.end` counts as a straight line: a queue, not a stroll.
  const hasSlowStretch = from.timeMs > trip.end.timeMs;
  const previousEvidence = hasSlowStretch ? { ...trip.evidence, continuousMs: 0 } : trip.evidence;
  const evidence = addEvidence(previousEvidence, segment);
  return {
    start: trip.start,
    end: to,
    progressFix: areApart(trip.progressFix, to, MAX_DRIFT_KM) ? to : trip.progressFix,
    distanceKm: trip.distanceKm + getDistanceKm(trip.end, from) + segment.distanceKm,
    speedKmh,
    lastFastMs: speedKmh > START_SPEED_KMH ? to.timeMs : trip.lastFastMs,
    evidence,
    isStarted: trip.isStarted || meetsStartRule(evidence),
  };
}

export function isPaused(trip, timeMs) {
  return timeMs - trip.progressFix.timeMs >= PAUSE_DURATION_MS;
}

/** The segment in which a vehicle stops is slow on average, but it is driven. */
export function isBraking(trip, { from, speedKmh }) {
  return (
    from.timeMs === trip.end.timeMs &&
    trip.speedKmh > MAX_WALKING_SPEED_KMH &&
    speedKmh <= MAX_WALKING_SPEED_KMH
  );
}
