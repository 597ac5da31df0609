import { getMonth, getMonthRange, getYearRange } from '../../../../domain/dates.js';
import { formatRecordTitle } from '../../../../domain/formatting/records.js';
import { sumByCurrency } from '../../../../domain/money.js';
import { sumBy } from '../../../../domain/numbers.js';
import { RECORD_LIMITS } from '../../../../domain/records.js';
import { isPricedFill } from '../../../../domain/statistics/rates.js';
import { formatCount } from '../../../../domain/text.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { TOPICS } from '../question/topicDefinitions.js';

export const toBullet = (text) => `• ${text}`;

export const joinWords = (...parts) => parts.filter(Boolean).join(' ');

function joinList(items, conjunction = 'and') {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

const isSameRange = (a, b) => a.startDate === b.startDate && a.endDate === b.endDate;

/** Returns, for example, "in 2026" or "in May 2026"; '' for all time. */
export function describePeriod({ period, formatter: { formatDate, formatMonth } }) {
  if (period === null) return '';
  const { startDate, endDate } = period;
  const year = startDate.slice(0, 4);
  if (startDate === endDate) return `on ${formatDate(startDate)}`;
  if (startDate === RECORD_LIMITS.minDate) return `up to ${formatDate(endDate)}`;
  if (isSameRange(period, getYearRange(year))) return `in ${year}`;
  if (isSameRange(period, getMonthRange(getMonth(startDate))))
    return `in ${formatMonth(getMonth(startDate))}`;
  return `from ${formatDate(startDate)} to ${formatDate(endDate)}`;
}

const describeTopics = (topics, conjunction) =>
  joinList(
    topics.map((topic) => TOPICS[topic].label),
    conjunction,
  );

export const quoteTerms = (terms) => `“${terms.join(' ')}”`;

export function describeVehicles({ vehicles }) {
  return vehicles.length === 1
    ? `for the ${getVehicleName(vehicles[0])}`
    : `across ${vehicles.length} vehicles`;
}

function describeAmountBounds({ query, formatter, currency }) {
  if (!query.amountBounds) return '';
  const [min, max] = [query.amountBounds.min, query.amountBounds.max].map(
    (amount) =>
      amount !== undefined &&
      formatter.formatCurrency(amount, currency, Number.isInteger(amount) ? 0 : 2),
  );
  if (min && max) return `of ${min} to ${max}`;
  return min ? `of ${min} or more` : `of ${max} or less`;
}

/** Restates the filters other than the topics, so that a misreading is visible in the answer. */
export function describeFilters(scope) {
  const { terms, excludedTopics } = scope.query;
  return joinWords(
    terms.length > 0 && `matching ${quoteTerms(terms)}`,
    describeAmountBounds(scope),
    describeVehicles(scope),
    describePeriod(scope),
    excludedTopics.length > 0 && `excluding ${describeTopics(excludedTopics)}`,
  );
}

/** Returns, for example, "fuel records for the Renault Clio in 2026". */
export function describeSelection(scope, noun) {
  const { topics } = scope.query;
  return joinWords(
    noun,
    topics.length > 0 && `of ${describeTopics(topics, 'or')}`,
    describeFilters(scope),
  );
}

export const describeCostSubject = ({ query: { topics } }) =>
  topics.length > 0 && `on ${describeTopics(topics)}`;

/** `rows` are records, or the totals of a record selection. */
export const formatTotal = (rows, formatter) => formatter.formatTotals(sumByCurrency(rows));

export const countRecords = (totals) => sumBy(totals, ({ recordCount }) => recordCount);

export function describeMatches(scope, totals) {
  const hasAmounts = totals.some(({ amountMinor }) => amountMinor !== null);
  const selection = describeSelection(scope, formatCount(countRecords(totals), 'record'));
  return `I found ${selection}${hasAmounts ? `, for ${formatTotal(totals, scope.formatter)}` : ''}.`;
}

/** Returns "Oil change on 5 Jul 2025, at 44,900 km, for €129.00, at Garage des Canuts". */
export function describeRecord(record, formatter) {
  const { date, odometer, amountMinor, currency, vendor } = record;
  const price =
    record.kind === 'fuel' && isPricedFill(record) && `(${formatter.formatUnitPrice(record)})`;
  return [
    `${formatRecordTitle(record, formatter)} on ${formatter.formatDate(date)}`,
    odometer !== null && `at ${formatter.formatDistance(odometer)}`,
    amountMinor !== null && joinWords(`for ${formatter.formatMoney(amountMinor, currency)}`, price),
    vendor && `at ${vendor}`,
  ]
    .filter(Boolean)
    .join(', ');
}

const MAX_NOTES_LENGTH = 200;

export function describeNotes({ notes }) {
  const text = notes.replace(/\s+/g, ' ').trim();
  if (text === '') return '';
  return `Note: “${text.length > MAX_NOTES_LENGTH ? `${text.slice(0, MAX_NOTES_LENGTH).toWellFormed()}…` : text}”`;
}

export const getVehicleNameById = ({ vehicles }, vehicleId) =>
  getVehicleName(vehicles.find(({ id }) => id === vehicleId));

/** Prefixes `text` with the name of the vehicle when the answer covers several. */
export function nameVehicle(scope, vehicleId, text) {
  return scope.vehicles.length === 1 ? text : `${getVehicleNameById(scope, vehicleId)}: ${text}`;
}

/** Returns the record and its notes, after the name of its vehicle if the answer covers several. */
export function describeRecordInFull(scope, record) {
  const text = joinWords(`${describeRecord(record, scope.formatter)}.`, describeNotes(record));
  return nameVehicle(scope, record.vehicleId, text);
}

export function describeOdometer({ logbook, formatter }, vehicle) {
  return `The ${getVehicleName(vehicle)} is at ${formatter.formatDistance(logbook.getOdometer(vehicle))}.`;
}

export const getFillNoun = (energyType) => (energyType === 'electricity' ? 'charge' : 'fill-up');
