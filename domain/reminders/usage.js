import { addDays, DAY_MS, toLocalDate } from '../dates.js';
import { estimateOdometerAt } from '../distance.js';

const USAGE_WINDOW_DAYS = 90;
const MIN_USAGE_DAYS = 7;
const MAX_ESTIMATE_DAYS = 3650;

/** Returns the USAGE_WINDOW_DAYS that end with the last reading or trip of `timeline`. */
export function getUsageWindow({ points, laterTrips }) {
  const endMs = laterTrips.reduce(
    (latestMs, { endAt }) => Math.max(latestMs, Date.parse(endAt)),
    points.at(-1).timeMs,
  );
  return { startMs: endMs - USAGE_WINDOW_DAYS * DAY_MS, endMs };
}

/** Returns `{ dailyKm, lastDate }`, or null with under a week of data or with no distance. */
export function measureRecentUsage(timeline) {
  const { startMs: windowStartMs, endMs } = getUsageWindow(timeline);
  const startMs = Math.max(timeline.points[0].timeMs, windowStartMs);
  const dayCount = (endMs - startMs) / DAY_MS;
  const distanceKm = estimateOdometerAt(timeline, endMs) - estimateOdometerAt(timeline, startMs);
  if (dayCount < MIN_USAGE_DAYS || distanceKm <= 0) return null;
  return { dailyKm: distanceKm / dayCount, lastDate: toLocalDate(endMs) };
}

/** Estimates when `remainingKm` will have been driven, never before `today`; null when unknown. */
export function estimateReachedDate(remainingKm, usage, today) {
  if (usage === null || remainingKm <= 0) return null;
  const dayCount = Math.ceil(remainingKm / usage.dailyKm);
  if (dayCount > MAX_ESTIMATE_DAYS) return null;
  const date = addDays(usage.lastDate, dayCount);
  return date < today ? today : date;
}
