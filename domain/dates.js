// A "date" is a calendar date, YYYY-MM-DD. An instant is named "...At" as an ISO 8601 UTC string
// and "...Ms" as milliseconds since the Unix epoch.

export const DAY_MS = 86_400_000;

const padNumber = (value, length) => String(value).padStart(length, '0');
const splitDate = (date) => date.split('-').map(Number);
const toUtcDate = (timeMs) => new Date(timeMs).toISOString().slice(0, 10);

export function joinDate(year, month, day) {
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(day, 2)}`;
}

export function isCalendarDate(text) {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const timeMs = Date.parse(text);
  return !Number.isNaN(timeMs) && toUtcDate(timeMs) === text;
}

export function toIsoTime(timeMs) {
  return new Date(timeMs).toISOString();
}

/** Returns the calendar date of `time` (milliseconds, ISO string or Date) in the local time zone. */
export function toLocalDate(time) {
  const localTime = new Date(time);
  return joinDate(localTime.getFullYear(), localTime.getMonth() + 1, localTime.getDate());
}

export function getLocalDayStartMs(date) {
  const [year, month, day] = splitDate(date);
  return new Date(year, month - 1, day).getTime();
}

export function getLocalDayEndMs(date) {
  return getLocalDayStartMs(addDays(date, 1)) - 1;
}

export function addDays(date, dayCount) {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Clamps to the last day of a shorter month. Add to the anchor date to keep its day in a series. */
export function addMonths(date, monthCount) {
  const [year, month, day] = splitDate(date);
  const monthEnd = new Date(Date.UTC(year, month + monthCount, 0));
  return joinDate(
    monthEnd.getUTCFullYear(),
    monthEnd.getUTCMonth() + 1,
    Math.min(day, monthEnd.getUTCDate()),
  );
}

export function countDaysBetween(startDate, endDate) {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / DAY_MS);
}

/** Returns the YYYY-MM month of `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

/** Returns the inclusive date range of a YYYY-MM `month`. */
export function getMonthRange(month) {
  const startDate = `${month}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

export function getYearRange(year) {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}
