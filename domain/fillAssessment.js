import { listEconomyIntervals } from './economy.js';

/** How many earlier intervals define a vehicle's usual economy. */
export const USUAL_INTERVAL_COUNT = 10;
const MIN_USUAL_INTERVAL_COUNT = 3;

// One missed fill roughly halves the figure, while seasons and driving style move it by a quarter.
const LOW_ECONOMY_RATIO = 0.65;
const HIGH_ECONOMY_RATIO = 1.6;
// Below this, several fills in a row would have to be missing: a wrong digit is likelier.
const TYPO_ECONOMY_RATIO = 0.2;

const UNSAVED_FILL_ID = '~unsaved';

/** The median, so that one earlier typo does not make every later tank look unusual. */
function getUsualEconomy(intervals) {
  if (intervals.length < MIN_USUAL_INTERVAL_COUNT) return null;
  const economies = intervals.map(({ economy }) => economy).sort((a, b) => a - b);
  return economies[Math.floor(economies.length / 2)];
}

function classifyEconomy(economy, usualEconomy) {
  const ratio = economy / usualEconomy;
  if (ratio < TYPO_ECONOMY_RATIO || ratio > HIGH_ECONOMY_RATIO) return 'probableTypo';
  return ratio < LOW_ECONOMY_RATIO ? 'probableMissedFill' : null;
}

function getDistanceSincePrevious(fill, otherFills) {
  if (fill.odometer === null) return null;
  const earlierOdometers = otherFills
    .filter(({ date, odometer }) => date <= fill.date && odometer !== null)
    .map(({ odometer }) => odometer)
    .filter((odometer) => odometer < fill.odometer);
  return earlierOdometers.length > 0 ? fill.odometer - Math.max(...earlierOdometers) : null;
}

/**
 * Evaluates a fill being entered among its `neighbourFills` of the same energy type. Returns the
 * distance since the previous fill, the interval it would close, the usual economy, and an `anomaly`
 * of 'probableMissedFill' or 'probableTypo'; each is null when it does not apply.
 */
export function assessFill(enteredFill, neighbourFills) {
  const fill = { ...enteredFill, id: enteredFill.id ?? UNSAVED_FILL_ID };
  const otherFills = neighbourFills.filter(({ id }) => id !== fill.id);
  const interval =
    listEconomyIntervals([...otherFills, fill]).find(({ recordId }) => recordId === fill.id) ??
    null;
  const usualEconomy = getUsualEconomy(listEconomyIntervals(otherFills));
  return {
    distanceKm: getDistanceSincePrevious(fill, otherFills),
    interval,
    usualEconomy,
    anomaly: interval && usualEconomy ? classifyEconomy(interval.economy, usualEconomy) : null,
  };
}

/**
 * Tells whether the vehicle of `recentFills` also runs on something other than `energyType`, as a
 * plug-in hybrid does. Its economy then follows the mix of the two, and reveals no anomaly.
 */
export function hasOtherEnergyType(recentFills, energyType) {
  return recentFills.some((fill) => fill.energyType !== energyType);
}
