import {
  MAX_DRIFT_KM,
  MAX_SEGMENT_EVIDENCE_MS,
  MAX_WALKING_SPEED_KMH,
  MOTOR_DURATION_MS,
  MOTOR_SPEED_KMH,
  START_DURATION_MS,
  START_SPEED_KMH,
} from './thresholds.js';

/** Times above START_SPEED_KMH (without a break, and in all) and above MOTOR_SPEED_KMH. */
export const NO_EVIDENCE = { continuousMs: 0, accumulatedMs: 0, motorMs: 0 };

export function addEvidence(evidence, { to, distanceKm, speedKmh, averageSpeedKmh, movingMs }) {
  if (speedKmh <= START_SPEED_KMH) return { ...evidence, continuousMs: 0 };
  const evidenceMs = Math.min(movingMs, MAX_SEGMENT_EVIDENCE_MS);
  const endSpeedKmh = to.speedKmh ?? averageSpeedKmh;
  // A low average reveals a stop between two fixes, but that of a short segment is noisy.
  const minAverageKmh = distanceKm < MAX_DRIFT_KM ? MAX_WALKING_SPEED_KMH : START_SPEED_KMH;
  const isUnbroken = endSpeedKmh > START_SPEED_KMH && averageSpeedKmh > minAverageKmh;
  return {
    continuousMs: isUnbroken ? evidence.continuousMs + evidenceMs : 0,
    accumulatedMs: evidence.accumulatedMs + evidenceMs,
    motorMs: evidence.motorMs + (endSpeedKmh > MOTOR_SPEED_KMH ? evidenceMs : 0),
  };
}

/** Two continuous minutes start a trip; so do two minutes between stops, in a motor vehicle. */
export function meetsStartRule({ continuousMs, accumulatedMs, motorMs }) {
  return (
    continuousMs >= START_DURATION_MS ||
    (accumulatedMs >= START_DURATION_MS && motorMs >= MOTOR_DURATION_MS)
  );
}
