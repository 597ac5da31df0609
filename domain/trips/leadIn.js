import { getDistanceKm } from '../geo.js';
import { areApart, HOUR_MS } from './segments.js';
import {
  MAX_DRIFT_KM,
  MAX_LATE_FIX_KM,
  MAX_LEAD_IN_MS,
  MAX_WALKING_SPEED_KMH,
  MIN_DEPARTURE_KM,
  PAUSE_DURATION_MS,
  SATELLITE_ACCURACY_KM,
  SIGNAL_LOSS_TIMEOUT_MS,
  START_SPEED_KMH,
  STREET_CIRCUITY,
} from './thresholds.js';

// The lead-in is the list of recent segments that join a trip once they prove to be driven.

const isSlow = ({ speedKmh, averageSpeedKmh }) =>
  Math.min(speedKmh, averageSpeedKmh) <= MAX_WALKING_SPEED_KMH;

/** Whether a segment ends at a late first fix, so that the movement in it was not observed. */
const isLate = ({ from, to, distanceKm }) =>
  to.timeMs - from.timeMs >= PAUSE_DURATION_MS && distanceKm >= MIN_DEPARTURE_KM;

/** Whether a segment goes back to where `leadIn` started, as drift does. */
function turnsBack(leadIn, { from, to }) {
  const origin = leadIn[0]?.from;
  if (!origin || areApart(origin, to, MAX_DRIFT_KM)) return false;
  return getDistanceKm(origin, to) < getDistanceKm(origin, from);
}

export function extendLeadIn(leadIn, segment) {
  const isUnobserved =
    isSlow(segment) || segment.to.timeMs - segment.from.timeMs > SIGNAL_LOSS_TIMEOUT_MS;
  if (isUnobserved && segment.distanceKm > MAX_LATE_FIX_KM) return [];
  if (turnsBack(leadIn, segment)) return [segment];
  const recentSegments = leadIn.filter(({ to }) => to.timeMs > segment.to.timeMs - MAX_LEAD_IN_MS);
  // What precedes a slow segment was a walk or a wait, but a late first fix can come at a red light.
  return [...(isSlow(segment) ? recentSegments.filter(isLate) : recentSegments), segment];
}

/**
 * Whether `leadIn` ends above `minSpeedKmh`, as shown by a satellite's speed or by a displacement
 * of `minDistanceKm`.
 */
export function showsDriving(leadIn, minSpeedKmh, minDistanceKm) {
  const lastSegment = leadIn.at(-1);
  if (!(lastSegment?.speedKmh > minSpeedKmh)) return false;
  const { to } = lastSegment;
  if (to.accuracyKm <= SATELLITE_ACCURACY_KM && to.speedKmh > minSpeedKmh) return true;
  const firstSegment = leadIn.find((segment) => !isSlow(segment));
  return firstSegment !== undefined && areApart(firstSegment.from, to, minDistanceKm);
}

/**
 * Returns the fix at which `leadIn` starts. That fix can be hours old, so its time is estimated
 * from the distance, at the speed of the last segment.
 */
export function estimateDeparture(leadIn) {
  const { from, to, distanceKm, averageSpeedKmh } = leadIn[0];
  if (averageSpeedKmh > START_SPEED_KMH) return from;
  const travelMs = (distanceKm / Math.max(START_SPEED_KMH, leadIn.at(-1).speedKmh)) * HOUR_MS;
  return { ...from, timeMs: Math.max(from.timeMs, Math.round(to.timeMs - travelMs)) };
}

/** Lengthens a segment that ends at a late first fix, since its streets were not recorded. */
export function applyCircuity(segment) {
  if (!isLate(segment)) return segment;
  return { ...segment, distanceKm: segment.distanceKm * STREET_CIRCUITY };
}
