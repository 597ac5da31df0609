import { toLocalDate } from './dates.js';
import { roundTo } from './numbers.js';

// A reading is `{ odometer, date, recordedAt }`: a record with an odometer, or a vehicle's first one.

const MAX_ODOMETER_GAP_KM = 20_000;

export function getInitialReading({ initialOdometer, initialOdometerAt }) {
  return {
    odometer: initialOdometer,
    date: toLocalDate(initialOdometerAt),
    recordedAt: initialOdometerAt,
  };
}

/** Returns the highest of the non-empty `readings`; of equal ones, the latest. */
export function findHighestReading(readings) {
  return readings.reduce((highest, reading) => {
    const isHigher =
      reading.odometer > highest.odometer ||
      (reading.odometer === highest.odometer && reading.recordedAt > highest.recordedAt);
    return isHigher ? reading : highest;
  });
}

/**
 * Sums the distance that `trips` cover after `sinceAt`. A trip that spans `sinceAt`, or overlaps an
 * earlier trip, counts for the share of its duration that is not yet covered.
 */
export function sumTripDistanceSince(trips, sinceAt) {
  const intervals = trips
    .map(({ startAt, endAt, distanceKm }) => ({
      startMs: Date.parse(startAt),
      endMs: Date.parse(endAt),
      distanceKm,
    }))
    .sort((a, b) => a.startMs - b.startMs || b.endMs - a.endMs || b.distanceKm - a.distanceKm);

  const sinceMs = Date.parse(sinceAt);
  let coveredUntilMs = sinceMs;
  let totalKm = 0;
  for (const { startMs, endMs, distanceKm } of intervals) {
    if (startMs === endMs) {
      // A trip without a duration overlaps nothing.
      if (endMs > sinceMs) totalKm += distanceKm;
    } else if (endMs > coveredUntilMs) {
      totalKm += (distanceKm * (endMs - Math.max(startMs, coveredUntilMs))) / (endMs - startMs);
      coveredUntilMs = endMs;
    }
  }
  return roundTo(totalKm, 3);
}

/** Derives a vehicle's odometer, and the part of it that trips contribute. */
export function deriveOdometer(highestReading, trips) {
  const tripDistanceKm = sumTripDistanceSince(trips, highestReading.recordedAt);
  return { odometer: roundTo(highestReading.odometer + tripDistanceKm, 3), tripDistanceKm };
}

// An odometer is shown whole, so a reading retyped from the screen can be lower than the stored one.
const DISPLAY_ROUNDING_KM = 0.81;

/**
 * Compares `candidate` with its neighbours by date among `readings`.
 * Returns `{ type: 'belowPrevious' | 'aboveLater' | 'farAbovePrevious', reading }`, or null.
 */
export function findOdometerWarning(candidate, readings) {
  const earlierReadings = readings.filter(({ date }) => date <= candidate.date);
  const previous = earlierReadings.length > 0 ? findHighestReading(earlierReadings) : null;
  if (previous && candidate.odometer < previous.odometer - DISPLAY_ROUNDING_KM) {
    return { type: 'belowPrevious', reading: previous };
  }

  const lowerLaterReading = readings.find(
    ({ date, odometer }) =>
      date > candidate.date && odometer < candidate.odometer - DISPLAY_ROUNDING_KM,
  );
  if (lowerLaterReading) return { type: 'aboveLater', reading: lowerLaterReading };

  if (previous && candidate.odometer > previous.odometer + MAX_ODOMETER_GAP_KM) {
    return { type: 'farAbovePrevious', reading: previous };
  }
  return null;
}
