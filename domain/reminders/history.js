import { toIsoTime } from '../dates.js';
import { createOdometerTimeline, estimateOdometerAt } from '../distance.js';
import { deriveOdometer } from '../odometer.js';
import { getUsageWindow, measureRecentUsage } from './usage.js';

// Reminders and parts need a vehicle's odometer at a few instants only, so the app and the server
// load the readings on either side of those instants instead of the whole logbook.
// `serviceRecords` are the records with reminderIds or partIds, `reading` is the highest reading,
// and `trips` are the trips after it.

function listLatestRecords(serviceRecords) {
  const latestRecords = new Map();
  for (const record of serviceRecords) {
    for (const subject of [...record.reminderIds, ...record.partIds]) {
      const latest = latestRecords.get(subject);
      if (!latest || record.recordedAt > latest.recordedAt) latestRecords.set(subject, record);
    }
  }
  return [...new Set(latestRecords.values())];
}

/** Lists the instants whose neighbouring readings `createServiceHistory` needs. */
export function listSampleInstants({ serviceRecords, reading, trips }) {
  const { startMs } = getUsageWindow(createOdometerTimeline([reading], trips));
  const unmeasuredRecords = listLatestRecords(serviceRecords).filter(
    ({ odometer }) => odometer === null,
  );
  return [toIsoTime(startMs), ...unmeasuredRecords.map(({ recordedAt }) => recordedAt)];
}

function toService(record, timeline) {
  const { id, date, reminderIds, partIds } = record;
  const isOdometerEstimated = record.odometer === null;
  const odometer = isOdometerEstimated
    ? Math.round(estimateOdometerAt(timeline, Date.parse(record.recordedAt)))
    : record.odometer;
  return { id, date, odometer, isOdometerEstimated, reminderIds, partIds };
}

/** Returns the `{ services, odometer, usage }` from which reminders and parts are derived. */
export function createServiceHistory({ serviceRecords, reading, trips }, sampledReadings) {
  const timeline = createOdometerTimeline([reading, ...sampledReadings], trips);
  return {
    services: serviceRecords.map((record) => toService(record, timeline)),
    odometer: deriveOdometer(reading, trips).odometer,
    usage: measureRecentUsage(timeline),
  };
}
