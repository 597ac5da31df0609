import { getMonth, getMonthRange, getYearRange } from '../../../../domain/dates.js';
import { formatRecordTitle } from '../../../../domain/formatting/records.js';
import { sumByCurrency } from '../../../../domain/money.js';
import { RECORD_LIMITS } from '../../../../domain/records.js';
import { isPricedFill } from '../../../../domain/statistics/rates.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { TOPICS } from '../question/topicDefinitions.js';

// An answer function takes a `scope` (see createAnswer.js) and returns `{ lines, records }`: the text
// and the records that it cites.

export const toBullet = (text) => `• ${text}`;

export const joinWords = (...parts) => parts.filter(Boolean).join(' ');

function joinList(items, conjunction = 'and') {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

/** Joins the answers about several vehicles or periods, with `separator` lines between them. */
export function joinAnswers(answers, separator = []) {
  return {
    lines: answers.flatMap(({ lines }, index) => (index === 0 ? lines : [...separator, ...lines])),
    records: answers.flatMap(({ records = [] }) => records),
  };
}

export const createTextAnswer = (...lines) => ({ lines, records: [] });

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

export const describeTopics = (topics, conjunction) =>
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

/** Restates the filters other than the topics, so that a misreading is visible in the answer. */
export function describeFilters(scope) {
  const {
    query: { terms, excludedTopics, amountBounds },
    formatter,
    currency,
  } = scope;
  const formatBound = (amount) =>
    formatter.formatCurrency(amount, currency, Number.isInteger(amount) ? 0 : 2);
  return joinWords(
    terms.length > 0 && `matching ${quoteTerms(terms)}`,
    amountBounds?.min !== undefined && `of ${formatBound(amountBounds.min)} or more`,
    amountBounds?.max !== undefined && `of ${formatBound(amountBounds.max)} or less`,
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

export const formatTotal = (records, formatter) => formatter.formatTotals(sumByCurrency(records));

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

/** Prefixes `text` with the name of the vehicle when the answer covers several. */
export function nameVehicle({ vehicles }, vehicleId, text) {
  if (vehicles.length === 1) return text;
  return `${getVehicleName(vehicles.find(({ id }) => id === vehicleId))}: ${text}`;
}
