import { sumBy } from './numbers.js';

// Economy is stored quantity (litres, kWh or kg) per 100 km.

/** Tells whether `fill` can open and close an economy interval. */
function isClosingFill(fill) {
  return fill.fullTank === true && fill.odometer !== null;
}

/** Orders by date, odometer (unknown first), then partial before full; the id makes it total. */
function compareFills(a, b) {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return (
    (a.odometer ?? -1) - (b.odometer ?? -1) ||
    Number(a.fullTank === true) - Number(b.fullTank === true) ||
    (a.id < b.id ? -1 : 1)
  );
}

function listIntervalsOfEnergyType(fills) {
  const intervals = [];
  let baseline = null;
  let closedInterval = null;
  let openQuantity = 0;

  for (const fill of fills.sort(compareFills)) {
    // An unknown quantity leaves the interval as incomplete as a missed fill does.
    if (fill.missedFill || !fill.quantity) baseline = null;
    openQuantity += fill.quantity ?? 0;
    if (!isClosingFill(fill)) continue;

    const distanceKm = baseline ? fill.odometer - baseline.odometer : null;
    if (distanceKm > 0) {
      const { id: recordId, date, energyType } = fill;
      closedInterval = { recordId, date, energyType, distanceKm, quantity: openQuantity };
      intervals.push(closedInterval);
    } else if (distanceKm === 0 && closedInterval) {
      closedInterval.quantity += openQuantity;
    } else {
      closedInterval = null;
    }
    baseline = fill;
    openQuantity = 0;
  }
  return intervals;
}

/**
 * Returns the full-to-full intervals of one vehicle's `records`, by energy type and oldest first:
 * `{ recordId, date, energyType, distanceKm, quantity, economy }`, `recordId` being the closing fill.
 */
export function listEconomyIntervals(records) {
  const fills = records.filter(({ kind }) => kind === 'fuel');
  const energyTypes = [...new Set(fills.map(({ energyType }) => energyType))];
  const intervals = energyTypes.flatMap((type) =>
    listIntervalsOfEnergyType(fills.filter((fill) => fill.energyType === type)),
  );
  for (const interval of intervals) interval.economy = getAverageEconomy([interval]);
  return intervals;
}

/** Returns total quantity over total distance of same-energy `intervals`, or null without any. */
export function getAverageEconomy(intervals) {
  if (intervals.length === 0) return null;
  const quantity = sumBy(intervals, (interval) => interval.quantity);
  return (100 * quantity) / sumBy(intervals, (interval) => interval.distanceKm);
}

/** Returns `{ energyType, average, intervals }` for each energy type that has an interval. */
export function summarizeEconomy(intervals) {
  const energyTypes = [...new Set(intervals.map(({ energyType }) => energyType))];
  return energyTypes.map((energyType) => {
    const matchingIntervals = intervals.filter((interval) => interval.energyType === energyType);
    return {
      energyType,
      average: getAverageEconomy(matchingIntervals),
      intervals: matchingIntervals,
    };
  });
}
