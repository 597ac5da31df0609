import { addMonths, countDaysBetween } from '../../../../domain/dates.js';
import { formatDuration } from '../../../../domain/formatting/reminders.js';
import { intersectRanges } from '../../../../domain/statistics/buckets.js';
import { MIN_DISTANCE_KM } from '../../../../domain/statistics/rates.js';
import { formatCount } from '../../../../domain/text.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { getRankDirection, groupItems, hasCue, listTimeAverage } from './grouping.js';
import {
  answerNoMatch,
  changeQuery,
  narrowToRecords,
  narrowToVehicle,
  selectCosts,
  selectRecords,
  toRecordBullet,
} from './selectRecords.js';
import {
  describeNotes,
  describePeriod,
  describeRecord,
  describeSelection,
  formatTotal,
  joinAnswers,
  joinWords,
  toBullet,
} from './wording.js';

const DEFAULT_LIST_LENGTH = 5;
const RECENT_MONTH_COUNT = 3;

/** Looks in the recent months first, where the latest of a frequent kind of record is. */
export function findLatestRecord(scope) {
  const { range, today } = scope;
  const pastRange = scope.period ? range : { ...range, endDate: today };
  const recentRange = intersectRanges(pastRange, {
    ...range,
    startDate: addMonths(today, -RECENT_MONTH_COUNT),
  });
  const [recentRecord] = recentRange ? selectRecords({ ...scope, range: recentRange }) : [];
  return recentRecord ?? selectRecords({ ...scope, range: pastRange })[0];
}

function describeElapsed({ logbook, today, formatter }, vehicle, { date, odometer }) {
  const dayCount = countDaysBetween(date, today);
  const distanceKm = odometer === null ? 0 : logbook.getOdometer(vehicle) - odometer;
  const distance = distanceKm >= MIN_DISTANCE_KM && `and ${formatter.formatDistance(distanceKm)}`;
  return dayCount > 0 && joinWords('That was', formatDuration(dayCount), distance, 'ago.');
}

function answerVehicleOccurrence(scope, vehicle) {
  const vehicleScope = narrowToVehicle(scope, vehicle);
  const isFirst = hasCue(scope, 'first');
  const record = isFirst ? selectRecords(vehicleScope).at(-1) : findLatestRecord(vehicleScope);
  if (!record) return [];
  const heading = joinWords(
    isFirst ? 'First' : 'Latest',
    `for the ${getVehicleName(vehicle)}`,
    describePeriod(scope),
  );
  const details = [describeElapsed(scope, vehicle, record), describeNotes(record)].filter(Boolean);
  return {
    lines: [`${heading}: ${describeRecord(record, scope.formatter)}.`, ...details.map(toBullet)],
    records: [record],
  };
}

/** When, where and for how much something was last, or first, done on each vehicle. */
export function answerOccurrence(scope) {
  const { topics, recordCount } = scope.query;
  if (recordCount > 1) return answerList(scope);
  if (topics.length > 1) {
    return joinAnswers(
      topics.map((topic) => answerOccurrence(changeQuery(scope, { topics: [topic] }))),
      [''],
    );
  }
  const answers = scope.vehicles
    .flatMap((vehicle) => answerVehicleOccurrence(scope, vehicle))
    .sort((a, b) => b.records[0].date.localeCompare(a.records[0].date));
  return answers.length > 0 ? joinAnswers(answers, ['']) : answerNoMatch(scope);
}

function describeMatches(scope, records) {
  const hasAmounts = records.some(({ amountMinor }) => amountMinor !== null);
  const selection = describeSelection(scope, formatCount(records.length, 'record'));
  return `I found ${selection}${hasAmounts ? `, for ${formatTotal(records, scope.formatter)}` : ''}.`;
}

export function answerList(fullScope) {
  const { recordCount } = fullScope.query;
  const matches = selectRecords(fullScope);
  if (matches.length === 0) return answerNoMatch(fullScope);
  const scope = narrowToRecords(fullScope, matches);
  const isOldestFirst = hasCue(scope, 'first');
  const orderedMatches = isOldestFirst ? matches.toReversed() : matches;
  const listedRecords = orderedMatches.slice(0, recordCount ?? DEFAULT_LIST_LENGTH);
  const heading = `The ${isOldestFirst ? 'first' : 'latest'} ${listedRecords.length} cost ${formatTotal(listedRecords, scope.formatter)}:`;
  return {
    lines: [
      joinWords(describeMatches(scope, matches), listedRecords.length < matches.length && heading),
      ...listedRecords.map((record) => toRecordBullet(scope, record)),
    ],
    records: recordCount ? listedRecords : matches,
  };
}

export function answerCount(scope) {
  const { vehicles, formatter } = scope;
  const records = selectRecords(scope);
  if (records.length === 0) return answerNoMatch(scope);
  const averages = listTimeAverage(scope, (divisor) =>
    formatter.formatNumber(records.length / divisor, 1),
  );
  const bullets = vehicles.map((vehicle) => {
    const { length } = records.filter(({ vehicleId }) => vehicleId === vehicle.id);
    return toBullet(`${getVehicleName(vehicle)}: ${length}`);
  });
  return {
    lines: [
      joinWords(describeMatches(scope, records), ...averages),
      ...(bullets.length > 1 ? bullets : []),
    ],
    records,
  };
}

function describeFrequency(records, formatter) {
  if (records.length < 2) return `only once, on ${formatter.formatDate(records[0].date)}`;
  const gapCount = records.length - 1;
  const [latest, earliest] = [records[0], records.at(-1)];
  const dayCount = Math.round(countDaysBetween(earliest.date, latest.date) / gapCount);
  const hasReadings =
    latest.odometer !== null && earliest.odometer !== null && latest.odometer > earliest.odometer;
  const distance =
    hasReadings &&
    `or ${formatter.formatDistance((latest.odometer - earliest.odometer) / gapCount)}`;
  return joinWords(`every ${formatDuration(dayCount)}`, distance, 'on average');
}

export function answerFrequency(scope) {
  const records = selectRecords(scope);
  if (records.length === 0) return answerNoMatch(scope);
  const bullets = groupItems(records, ({ vehicleId }) => vehicleId).map(([vehicleId, group]) => {
    const vehicle = scope.vehicles.find(({ id }) => id === vehicleId);
    return toBullet(`${getVehicleName(vehicle)}: ${describeFrequency(group, scope.formatter)}`);
  });
  return { lines: [describeMatches(scope, records), ...bullets], records };
}

/** The most or least expensive record. Currencies cannot be compared, so each has its own. */
export function answerExtreme(scope) {
  const direction = getRankDirection(scope) || -1;
  const costs = selectCosts(scope).filter(({ amountMinor }) => amountMinor >= 0);
  if (costs.length === 0) return answerNoMatch(scope);
  const records = groupItems(costs, ({ currency }) => currency).flatMap(([, group]) =>
    group
      .sort((a, b) => direction * (a.amountMinor - b.amountMinor))
      .slice(0, scope.query.recordCount ?? 1),
  );
  const noun = `The ${direction < 0 ? 'most' : 'least'} expensive ${records.length > 1 ? 'records' : 'record'}`;
  return {
    lines: [
      `${describeSelection(scope, noun)}:`,
      ...records.map((record) => toRecordBullet(scope, record)),
    ],
    records,
  };
}
