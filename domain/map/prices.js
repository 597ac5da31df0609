import { DAY_MS } from '../dates.js';

const MAX_CURRENT_PRICE_AGE_MS = 30 * DAY_MS;

/** Some stations stop reporting, and their last price must not pass for today's. */
export function isPriceCurrent(station, fuel, nowMs) {
  const updatedAt = station.pricesUpdatedAt[fuel];
  return updatedAt !== null && nowMs - Date.parse(updatedAt) <= MAX_CURRENT_PRICE_AGE_MS;
}

/** Returns the stations with the lowest current price of `fuel`, in the order of `stations`. */
export function listCheapestStations(stations, fuel, nowMs) {
  const candidates = stations.filter((station) => isPriceCurrent(station, fuel, nowMs));
  const lowestPrice = Math.min(...candidates.map(({ prices }) => prices[fuel]));
  return candidates.filter(({ prices }) => prices[fuel] === lowestPrice);
}

/** Orders current prices first, then old ones, then stations without a price. Ties keep their order. */
export function sortByPrice(stations, fuel, nowMs) {
  const getRank = (station) =>
    Number(station.prices[fuel] === null) + Number(!isPriceCurrent(station, fuel, nowMs));
  return [...stations].sort((a, b) => getRank(a) - getRank(b) || a.prices[fuel] - b.prices[fuel]);
}
