import { getMonth } from '../../../../domain/dates.js';
import { EXPENSE_CATEGORY_LABELS, RECORD_KIND_LABELS } from '../../../../domain/records.js';
import { hasCue } from './scope.js';
import { getVehicleNameById, toBullet } from './wording.js';

// A row is one group of a breakdown: `{ label, value, text }`, `value` being what ranks it.

const MAX_GROUP_COUNT = 24;
const MAX_RANKED_COUNT = 5;

const GROUPINGS = {
  month: {
    getKey: ({ date }) => getMonth(date),
    formatKey: ({ formatter }, month) => formatter.formatMonth(month),
  },
  year: { getKey: ({ date }) => date.slice(0, 4) },
  vendor: { getKey: ({ vendor }) => vendor || 'No vendor given' },
  category: {
    getKey: ({ kind, category }) =>
      kind === 'expense' ? EXPENSE_CATEGORY_LABELS[category ?? 'other'] : RECORD_KIND_LABELS[kind],
  },
  vehicle: { getKey: ({ vehicleId }) => vehicleId, formatKey: getVehicleNameById },
};

/** Returns -1 for a question about the highest, 1 for the lowest, and 0 for neither. */
export function getRankDirection(scope) {
  if (hasCue(scope, 'least', 'cheapest')) return 1;
  return hasCue(scope, 'most', 'dearest') ? -1 : 0;
}

/** Returns 'month' or 'year' if the question asks for that breakdown, or else null. */
export function findTimeGrouping(scope) {
  if (hasCue(scope, 'byMonth')) return 'month';
  return hasCue(scope, 'byYear') ? 'year' : null;
}

/** Like `findTimeGrouping`, and also 'vendor'. "Where does my money go?" asks for no vendor. */
export function findGrouping(scope) {
  const isByVendor =
    hasCue(scope, 'byVendor') || (hasCue(scope, 'where') && !hasCue(scope, 'byCategory'));
  return findTimeGrouping(scope) ?? (isByVendor ? 'vendor' : null);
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

/**
 * Lists the rows of `items` by a key of GROUPINGS. `summarize(group)` returns `{ value, text }`.
 */
export function listGroupRows(scope, items, grouping, summarize) {
  const { getKey, formatKey } = GROUPINGS[grouping];
  return groupItems(items, getKey).map(([key, group]) => ({
    label: formatKey ? formatKey(scope, key) : key,
    ...summarize(group),
  }));
}

/** Lists `rows` as bullets, ranked by `value` if `direction` is not 0. */
export function toGroupBullets(rows, direction) {
  const sortedRows = rows.toSorted((a, b) => direction * (a.value - b.value));
  const bullets = sortedRows
    .slice(0, MAX_GROUP_COUNT)
    .map(({ label, text }) => toBullet(`${label}: ${text}`));
  return rows.length > MAX_GROUP_COUNT
    ? [...bullets, `and ${rows.length - MAX_GROUP_COUNT} more.`]
    : bullets;
}

/** Lists `rows`: the leading ones under a heading if the question ranks them, else all. */
export function listGroupLines(scope, rows) {
  const direction = getRankDirection(scope);
  const bullets = toGroupBullets(rows, direction);
  if (direction === 0) return bullets;
  return [direction < 0 ? 'The highest:' : 'The lowest:', ...bullets.slice(0, MAX_RANKED_COUNT)];
}
