import { estimateOdometerAt } from '../distance.js';

// A "service" is a record that completed a reminder or serviced a part, reduced to
// `{ id, date, odometer, reminderId, partIds }`. Its odometer is never null: see `toService`.

export function isServiceRecord({ reminderId, partIds }) {
  return reminderId !== null || partIds.length > 0;
}

/** Estimates the odometer from `timeline` when `record` has none. */
export function toService(record, timeline) {
  const { id, date, reminderId, partIds } = record;
  const isOdometerEstimated = record.odometer === null;
  const odometer = isOdometerEstimated
    ? Math.round(estimateOdometerAt(timeline, Date.parse(record.recordedAt)))
    : record.odometer;
  return { id, date, odometer, isOdometerEstimated, reminderId, partIds };
}

export function sortServices(services) {
  return [...services].sort(
    (a, b) => Date.parse(a.date) - Date.parse(b.date) || a.odometer - b.odometer,
  );
}

export function findLatestService(services) {
  return sortServices(services).at(-1) ?? null;
}
