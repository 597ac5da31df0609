import { isCalendarDate } from '../../../domain/dates.js';

const MINUTE_MS = 60_000;
const TIMESTAMP_PATTERN =
  /^(\d{4}-\d{2}-\d{2})[T ](\d{2}:\d{2}(?::\d{2})?)(?:\.\d+)? ?(Z|UTC|[+-]\d{2}(?::?\d{2})?)?$/;

// Created at first use: it loads several megabytes of time-zone data.
let offsetFormat;

/** Converts a zone designator (`Z`, `UTC`, `+02`, `+0200`, `GMT+02:00`) to milliseconds. */
function parseOffsetMs(zone) {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d{2}):?(\d{2})?/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

function getParisOffsetMs(timeMs) {
  offsetFormat ??= new Intl.DateTimeFormat('en', {
    timeZone: 'Europe/Paris',
    timeZoneName: 'longOffset',
  });
  return parseOffsetMs(offsetFormat.format(timeMs));
}

function convertParisWallClock(wallClockMs) {
  return wallClockMs - getParisOffsetMs(wallClockMs - getParisOffsetMs(wallClockMs));
}

function splitTimestamp(value) {
  const match = typeof value === 'string' && TIMESTAMP_PATTERN.exec(value.trim());
  if (!match || !isCalendarDate(match[1])) return null;
  const wallClockMs = Date.parse(`${match[1]}T${match[2]}Z`);
  return Number.isNaN(wallClockMs) ? null : { wallClockMs, zone: match[3] };
}

/** Reads `value` as Paris wall-clock time, whatever zone it names. Returns milliseconds or null. */
export function parseParisTimeMs(value) {
  const timestamp = splitTimestamp(value);
  return timestamp && convertParisWallClock(timestamp.wallClockMs);
}

/** Reads `value` in the zone it names, else in Paris time. Returns milliseconds or null. */
export function parseTimestampMs(value) {
  const timestamp = splitTimestamp(value);
  if (!timestamp) return null;
  const { wallClockMs, zone } = timestamp;
  return zone ? wallClockMs - parseOffsetMs(zone) : convertParisWallClock(wallClockMs);
}

/** Returns the Paris `dayIndex` (0 is Monday) and `minute` of the day at `timeMs`. */
export function getParisWeekTime(timeMs) {
  const wallClock = new Date(timeMs + getParisOffsetMs(timeMs));
  return {
    dayIndex: (wallClock.getUTCDay() + 6) % 7,
    minute: wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes(),
  };
}
