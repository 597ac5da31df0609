import { getDistanceKm } from '../geo.js';
import { HOUR_MS } from './segments.js';
import {
  DEFAULT_ACCURACY_KM,
  JUMP_DISTANCE_KM,
  MAX_ACCURACY_KM,
  MAX_ROAD_SPEED_KMH,
} from './thresholds.js';

// A fix is `{ lat, lng, timeMs, accuracyKm, speedKmh }`; `speedKmh` is null when unknown.

const KMH_PER_METRE_PER_SECOND = 3.6;

/** Converts a location of expo-location. Returns null if its position is invalid. */
export function toFix({ timestamp, coords: { latitude, longitude, accuracy, speed } }) {
  const isValid =
    [latitude, longitude].every(Number.isFinite) &&
    Math.abs(latitude) <= 90 &&
    Math.abs(longitude) <= 180;
  // iOS marks an invalid position with a negative accuracy; Android reports an unknown one as 0.
  if (!isValid || accuracy < 0) return null;
  return {
    lat: latitude,
    lng: longitude,
    timeMs: timestamp,
    accuracyKm: accuracy > 0 ? accuracy / 1000 : DEFAULT_ACCURACY_KM,
    // An unknown speed is negative on iOS and 0 on Android.
    speedKmh: speed > 0 ? speed * KMH_PER_METRE_PER_SECOND : null,
  };
}

export const isCoarse = (fix) => fix.accuracyKm > MAX_ACCURACY_KM;

export function isPossibleJump(previousFix, fix) {
  return previousFix !== null && getDistanceKm(previousFix, fix) > JUMP_DISTANCE_KM;
}

/** A jump goes out and back: `nextFix` is nearer to `previousFix` than to `suspectFix`. */
export function isJump(previousFix, suspectFix, nextFix) {
  return getDistanceKm(previousFix, nextFix) < getDistanceKm(suspectFix, nextFix);
}

/** Whether no road vehicle could have gone from `previousFix` to `fix`, whatever their errors. */
export function isUnreachable(previousFix, fix) {
  const minDistanceKm = getDistanceKm(previousFix, fix) - previousFix.accuracyKm - fix.accuracyKm;
  return minDistanceKm > (MAX_ROAD_SPEED_KMH * (fix.timeMs - previousFix.timeMs)) / HOUR_MS;
}
