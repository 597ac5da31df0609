import { groupBy } from './import/groupBy.js';
import { foldText } from './text.js';

// A shortcut fills the record editor from an earlier record. Records are given newest first.

const MAX_SHORTCUT_COUNT = 4;

/** Groups `records` by `getKey`, largest group first; of equal ones, the most recent. */
function groupByFrequency(records, getKey) {
  return [...groupBy(records, getKey).values()].sort((a, b) => b.length - a.length);
}

const listLatestOfEach = (groups) => groups.slice(0, MAX_SHORTCUT_COUNT).map(([latest]) => latest);

/** Lists the latest priced charge in `currency` of each charger among `fills`. */
export function listLatestCharges(fills, currency) {
  const charges = fills.filter(
    (fill) =>
      fill.energyType === 'electricity' &&
      fill.currency === currency &&
      fill.amountMinor >= 0 &&
      fill.quantity > 0,
  );
  return listLatestOfEach(groupByFrequency(charges, ({ vendor }) => foldText(vendor)));
}

/** Lists the `expenses` that were entered by hand more than once, such as a daily toll. */
export function listRepeatedExpenses(expenses) {
  const groups = groupByFrequency(
    expenses.filter(({ seriesId, amountMinor }) => seriesId === null && amountMinor > 0),
    ({ category, title, vendor, amountMinor, currency }) =>
      JSON.stringify([category, title, vendor, amountMinor, currency]),
  );
  return listLatestOfEach(groups.filter((group) => group.length > 1));
}
