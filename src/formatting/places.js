import { toLocalDate } from '../../domain/dates';
import { PROFESSION_LABELS } from '../../domain/map/professions';
import { formatCount } from '../../domain/text';

export const PRICE_NOT_AVAILABLE = 'Price not available';

const PRICE_DECIMAL_COUNT = 3;
const PRECISE_DISTANCE_LIMIT_KM = 10;
const OPENING_HOURS_WORDS = {
  Mo: 'Mon',
  Tu: 'Tue',
  We: 'Wed',
  Th: 'Thu',
  Fr: 'Fri',
  Sa: 'Sat',
  Su: 'Sun',
  PH: 'Public holidays',
  SH: 'School holidays',
  off: 'closed',
};
const OPENING_HOURS_WORD_PATTERN = new RegExp(
  `\\b(?:${Object.keys(OPENING_HOURS_WORDS).join('|')})\\b`,
  'g',
);

export function formatFuelPrice(station, fuel, formatter) {
  return formatter.formatCurrency(station.prices[fuel], station.currency, PRICE_DECIMAL_COUNT);
}

/** Returns "Today", "Yesterday" or the date of the price, or null when the feed gives none. */
export function formatPriceDate(station, fuel, { formatter, today }) {
  const updatedAt = station.pricesUpdatedAt[fuel];
  return updatedAt && formatter.formatRelativeDate(toLocalDate(updatedAt), today);
}

export function formatPlaceDistance({ distanceKm }, formatter) {
  if (distanceKm === null) return null;
  return formatter.formatDistance(distanceKm, distanceKm < PRECISE_DISTANCE_LIMIT_KM ? 1 : 0);
}

export function formatPower(powerKw, formatter) {
  return `${formatter.formatNumber(powerKw, Number.isInteger(powerKw) ? 0 : 1)}\u00a0kW`;
}

/** Returns the highest known power of `connector`, or of any type when it is null; else null. */
export function findMaxPowerKw(chargePoint, connector) {
  const connectors = chargePoint.connectors.filter(({ type }) => !connector || type === connector);
  return Math.max(0, ...connectors.map(({ maxKw }) => maxKw)) || null;
}

/** Returns the Badge props for `availableCount`, null when unknown, of `count` points. */
export function describeAvailability(availableCount, count) {
  if (availableCount === null) return { label: formatCount(count, 'point'), tone: 'neutral' };
  const label = `${availableCount} of ${count} available`;
  return { label, tone: availableCount > 0 ? 'success' : 'danger' };
}

/** Returns the Badge props for a station's opening state, or null when it is unknown. */
export function describeOpening({ isOpen, isAlwaysOpen }) {
  if (isOpen === null) return null;
  if (!isOpen) return { label: 'Closed now', tone: 'danger' };
  return { label: isAlwaysOpen ? 'Open 24/7' : 'Open now', tone: 'success' };
}

export function formatProfessions({ professions }) {
  return professions.map((profession) => PROFESSION_LABELS[profession]).join(', ');
}

/** Writes OpenStreetMap's `opening_hours` syntax in plain words, with one rule a line. */
export function formatOpeningHours({ openingHours }) {
  return openingHours
    ?.replace(OPENING_HOURS_WORD_PATTERN, (word) => OPENING_HOURS_WORDS[word])
    .replace(/-/g, '–')
    .replace(/,\s*/g, ', ')
    .replace(/;\s*/g, '\n');
}
