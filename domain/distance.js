import { addDays, getLocalDayStartMs, toIsoTime } from './dates.js';
import { findHighestReading, sumTripDistanceSince } from './odometer.js';

/** Orders `readings` by time and drops each one below an earlier one: an odometer never decreases. */
function keepAscendingReadings(readings) {
  const oldestFirst = readings
    .map(({ odometer, recordedAt }) => ({ odometer, timeMs: Date.parse(recordedAt) }))
    .sort((a, b) => a.timeMs - b.timeMs || a.odometer - b.odometer);
  const points = [];
  for (const point of oldestFirst) {
    if (points.length === 0 || point.odometer >= points.at(-1).odometer) points.push(point);
  }
  return points;
}

/** Builds the odometer over time of one vehicle from its non-empty `readings` and its `trips`. */
export function createOdometerTimeline(readings, trips) {
  const points = keepAscendingReadings(readings);
  const lastReading = findHighestReading(readings);
  const laterTrips = trips.filter(({ endAt }) => endAt > lastReading.recordedAt);
  return { points, lastReading, laterTrips };
}

function findFirstPointIndexAfter(points, timeMs) {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (points[middle].timeMs > timeMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Interpolates between readings; after the last reading, adds the trips made until `timeMs`. */
export function estimateOdometerAt({ points, lastReading, laterTrips }, timeMs) {
  const nextIndex = findFirstPointIndexAfter(points, timeMs);
  if (nextIndex === 0) return points[0].odometer;
  if (nextIndex === points.length) {
    const laterDistanceKm = sumTripDistanceSince(laterTrips, lastReading.recordedAt);
    const remainingKm = sumTripDistanceSince(laterTrips, toIsoTime(timeMs));
    return lastReading.odometer + laterDistanceKm - remainingKm;
  }
  const previous = points[nextIndex - 1];
  const next = points[nextIndex];
  const share = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return previous.odometer + share * (next.odometer - previous.odometer);
}

/** Returns the km driven in the inclusive date range, apportioned by time between readings. */
export function getDistanceInRange(timeline, { startDate, endDate }) {
  return (
    estimateOdometerAt(timeline, getLocalDayStartMs(addDays(endDate, 1))) -
    estimateOdometerAt(timeline, getLocalDayStartMs(startDate))
  );
}
