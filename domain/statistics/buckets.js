import { addDays, getMonth, getMonthRange, getYearRange } from '../dates.js';

// A bucket is one column of a chart: `{ key, startDate, endDate }`, `key` being YYYY-MM or YYYY.

const MAX_MONTH_BUCKET_COUNT = 36;

const getYear = (date) => date.slice(0, 4);
const getMonthIndex = (date) => 12 * Number(getYear(date)) + Number(date.slice(5, 7));

const BUCKET_UNITS = {
  month: { getKey: getMonth, getRange: getMonthRange },
  year: { getKey: getYear, getRange: getYearRange },
};

/** Returns 'month', or 'year' for a range with more months than a chart can show. */
export function chooseBucketUnit({ startDate, endDate }) {
  const monthCount = getMonthIndex(endDate) - getMonthIndex(startDate) + 1;
  return monthCount > MAX_MONTH_BUCKET_COUNT ? 'year' : 'month';
}

/** Splits the inclusive `range` by `unit`. The first and last bucket are clipped to it. */
export function listBuckets(range, unit) {
  const { getKey, getRange } = BUCKET_UNITS[unit];
  const buckets = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const key = getKey(startDate);
    const { endDate } = getRange(key);
    buckets.push({ key, startDate, endDate: endDate < range.endDate ? endDate : range.endDate });
    startDate = addDays(endDate, 1);
  }
  return buckets;
}

/** Returns the `items` of each bucket. `getDate(item)` is a date or a month in the buckets' range. */
export function groupByBucket(buckets, items, getDate) {
  const keyLength = buckets[0].key.length;
  const groups = new Map(buckets.map(({ key }) => [key, []]));
  for (const item of items) groups.get(getDate(item).slice(0, keyLength)).push(item);
  return [...groups.values()];
}

/** Closes the null ends of `range` with the `logbookRange`, without inverting it. */
export function closeRange(range, logbookRange) {
  const { startDate, endDate } = range;
  return {
    startDate: startDate ?? [logbookRange.startDate, endDate].filter(Boolean).sort()[0],
    endDate: endDate ?? [logbookRange.endDate, startDate].filter(Boolean).sort().at(-1),
  };
}

/** Returns the dates that both ranges hold, or null when there are none. */
export function intersectRanges(a, b) {
  const startDate = a.startDate > b.startDate ? a.startDate : b.startDate;
  const endDate = a.endDate < b.endDate ? a.endDate : b.endDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

export function isInRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}
