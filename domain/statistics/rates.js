import { addDays } from '../dates.js';
import { sumBy } from '../numbers.js';
import { countMonthsBetween } from '../parts/wear.js';

/** Below this, a distance is shown as zero and a cost per km means nothing. */
export const MIN_DISTANCE_KM = 1;

/** Counts the months of the inclusive `range`, an incomplete one for its share. */
export function countMonthsInRange({ startDate, endDate }) {
  return countMonthsBetween(startDate, addDays(endDate, 1));
}

/** Tells whether `record` has a unit price. A free charge has one; a refund does not. */
export function isPricedFill({ quantity, amountMinor }) {
  return quantity > 0 && amountMinor !== null && amountMinor >= 0;
}

/** Totals priced `fills` of one energy type and currency for `formatUnitPrice`; null without any. */
export function sumPricedFills(fills) {
  if (fills.length === 0) return null;
  return {
    energyType: fills[0].energyType,
    currency: fills[0].currency,
    amountMinor: sumBy(fills, ({ amountMinor }) => amountMinor),
    quantity: sumBy(fills, ({ quantity }) => quantity),
  };
}
