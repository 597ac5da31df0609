import { roundTo } from '../numbers.js';

const RATE_DECIMAL_COUNT = 3;
const METRE_DECIMAL_COUNT = 3;

/** Returns the fewest decimals that write all `distancesKm` exactly, so that printed sums add up. */
export function getExactDecimalCount(distancesKm) {
  for (let decimalCount = 0; decimalCount < METRE_DECIMAL_COUNT; decimalCount += 1) {
    if (distancesKm.every((km) => roundTo(km, decimalCount) === km)) return decimalCount;
  }
  return METRE_DECIMAL_COUNT;
}

// `formatNumber(value, decimalCount)` is that of the report's or the screen's locale.

export function formatExactDistance(distanceKm, formatNumber) {
  return `${formatNumber(distanceKm, getExactDecimalCount([distanceKm]))}\u00a0km`;
}

/** Writes a band's formula around `distanceText`, as in "d × 0.357 + 1,395". */
export function formatFormula({ rate, fixed }, distanceText, formatNumber) {
  const product = `${distanceText} × ${formatNumber(rate, RATE_DECIMAL_COUNT)}`;
  return fixed === 0 ? product : `${product} + ${formatNumber(fixed, 0)}`;
}

/** Writes the distances that `bands[index]` covers, as in "5,000 < d ≤ 20,000 km". */
export function formatBandRange(bands, index, formatNumber) {
  const [minKm, maxKm] = [bands[index - 1]?.maxKm, bands[index].maxKm];
  if (maxKm === null) return `d > ${formatExactDistance(minKm, formatNumber)}`;
  const upperBound = `d ≤ ${formatExactDistance(maxKm, formatNumber)}`;
  return index === 0 ? upperBound : `${formatNumber(minKm, 0)} < ${upperBound}`;
}
