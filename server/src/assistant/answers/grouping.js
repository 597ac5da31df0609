import { countDaysBetween, getMonth } from '../../../../domain/dates.js';
import { EXPENSE_CATEGORY_LABELS, RECORD_KIND_LABELS } from '../../../../domain/records.js';
import { intersectRanges } from '../../../../domain/statistics/buckets.js';
import { countMonthsInRange } from '../../../../domain/statistics/rates.js';
import { toBullet } from './wording.js';

const MAX_GROUP_COUNT = 24;
const MAX_RANKED_COUNT = 5;

export const hasCue = ({ query }, ...cues) => cues.some((cue) => query.cues.includes(cue));

/** Returns -1 for a question about the highest, 1 for the lowest, and 0 for neither. */
export function getRankDirection(scope) {
  if (hasCue(scope, 'least', 'cheapest')) return 1;
  return hasCue(scope, 'most', 'dearest') ? -1 : 0;
}

/** Returns the `[key, items]` of each distinct `getKey(item)`, in order of appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}

export function getCategoryLabel({ kind, category }) {
  return kind === 'expense'
    ? EXPENSE_CATEGORY_LABELS[category ?? 'other']
    : RECORD_KIND_LABELS[kind];
}

/** Returns the function that labels a dated item with the group that the question asks for, or null. */
export function findGroupLabeller(scope) {
  if (hasCue(scope, 'byMonth')) return ({ date }) => scope.formatter.formatMonth(getMonth(date));
  if (hasCue(scope, 'byYear')) return ({ date }) => date.slice(0, 4);
  return null;
}

export const getVendorLabel = ({ vendor }) => vendor || 'No vendor given';

/** Lists `rows` of `{ label, value, text }` as bullets, ranked by `value` if `direction` is not 0. */
export function toGroupBullets(rows, direction) {
  const sortedRows = rows.toSorted((a, b) => direction * (a.value - b.value));
  const bullets = sortedRows
    .slice(0, MAX_GROUP_COUNT)
    .map(({ label, text }) => toBullet(`${label}: ${text}`));
  return rows.length > MAX_GROUP_COUNT
    ? [...bullets, `and ${rows.length - MAX_GROUP_COUNT} more.`]
    : bullets;
}

/** Lists `rows`: the leading ones under a heading if `direction` ranks them, else all. */
export function listGroupLines(rows, direction) {
  const bullets = toGroupBullets(rows, direction);
  if (direction === 0) return bullets;
  return [direction < 0 ? 'The highest:' : 'The lowest:', ...bullets.slice(0, MAX_RANKED_COUNT)];
}

/** Returns the part of the scope's range that the logbook covers, or null. */
export function getCoveredRange({ logbook, vehicles, range, today }) {
  return intersectRanges(range, { startDate: logbook.getFirstDate(vehicles), endDate: today });
}

const countDays = ({ startDate, endDate }) => countDaysBetween(startDate, endDate) + 1;

const MONTH_UNIT = { cue: 'perMonth', name: 'month', countUnits: countMonthsInRange };
const TIME_UNITS = [
  { cue: 'perDay', name: 'day', countUnits: countDays },
  { cue: 'perWeek', name: 'week', countUnits: (range) => countDays(range) / 7 },
  MONTH_UNIT,
  { cue: 'perYear', name: 'year', countUnits: (range) => countMonthsInRange(range) / 12 },
];

/**
 * Returns the sentence with the average that the question asks for, or none. `formatShare(divisor)`
 * formats the total over `divisor`. Less than one unit of time would make the average a forecast.
 */
export function listTimeAverage(scope, formatShare) {
  const unit =
    TIME_UNITS.find(({ cue }) => hasCue(scope, cue)) ??
    (hasCue(scope, 'average', 'byMonth') && MONTH_UNIT);
  const range = unit && getCoveredRange(scope);
  const unitCount = range ? unit.countUnits(range) : 0;
  return unitCount >= 1 ? [`That is ${formatShare(unitCount)} a ${unit.name} on average.`] : [];
}
