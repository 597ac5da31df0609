import { getDistanceKm } from '../geo.js';
import { MAX_DRIFT_KM, MIN_SEGMENT_KM, MIN_SEGMENT_MS } from './thresholds.js';

export const HOUR_MS = 3_600_000;

function estimateSpeedKmh(distanceKm, averageSpeedKmh, reportedSpeedKmh) {
  if (reportedSpeedKmh === null) return averageSpeedKmh;
  // Drift inflates the average of a short segment, and a wait deflates that of any segment.
  return distanceKm < MAX_DRIFT_KM ? reportedSpeedKmh : Math.max(averageSpeedKmh, reportedSpeedKmh);
}

/** Measures the movement between two fixes, or returns null while it is too small to measure. */
export function measureSegment(from, to) {
  const distanceKm = getDistanceKm(from, to);
  const durationMs = to.timeMs - from.timeMs;
  // Consecutive fixes share most of their error, so half their mean accuracy is resolvable.
  const resolutionKm = Math.max(MIN_SEGMENT_KM, (from.accuracyKm + to.accuracyKm) / 4);
  if (distanceKm < resolutionKm || durationMs < MIN_SEGMENT_MS) return null;

  const averageSpeedKmh = (distanceKm / durationMs) * HOUR_MS;
  const speedKmh = estimateSpeedKmh(distanceKm, averageSpeedKmh, to.speedKmh);
  const movingMs = Math.min(durationMs, (distanceKm / speedKmh) * HOUR_MS);
  return { from, to, distanceKm, averageSpeedKmh, speedKmh, movingMs };
}

/** Whether two fixes are at least `minDistanceKm` apart, and farther than their errors explain. */
export function areApart(from, to, minDistanceKm) {
  return (
    getDistanceKm(from, to) >= Math.max(minDistanceKm, Math.hypot(from.accuracyKm, to.accuracyKm))
  );
}
