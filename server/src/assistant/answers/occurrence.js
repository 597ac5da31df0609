import { countDaysBetween } from '../../../../domain/dates.js';
import { formatDuration } from '../../../../domain/formatting/reminders.js';
import { MIN_DISTANCE_KM } from '../../../../domain/statistics/rates.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { joinAnswers } from './answer.js';
import { answerList } from './lists.js';
import { answerNoMatch } from './noMatch.js';
import { changeQuery, hasCue, narrowToVehicle, selectRecords } from './scope.js';
import { describeNotes, describePeriod, describeRecord, joinWords, toBullet } from './wording.js';

/** Without a period, a record dated in the future is not the latest. */
export function findLatestRecord(scope) {
  const range = scope.period ?? { ...scope.range, endDate: scope.today };
  return selectRecords({ ...scope, range }).listLatest(1)[0];
}

function findRecord(scope) {
  return hasCue(scope, 'first') ? selectRecords(scope).listEarliest(1)[0] : findLatestRecord(scope);
}

function describeElapsed({ logbook, today, formatter }, vehicle, { date, odometer }) {
  const dayCount = countDaysBetween(date, today);
  const distanceKm = odometer === null ? 0 : logbook.getOdometer(vehicle) - odometer;
  const distance = distanceKm >= MIN_DISTANCE_KM && `and ${formatter.formatDistance(distanceKm)}`;
  return dayCount > 0 && joinWords('That was', formatDuration(dayCount), distance, 'ago.');
}

function answerVehicleOccurrence(scope, vehicle, record) {
  const heading = joinWords(
    hasCue(scope, 'first') ? 'First' : 'Latest',
    `for the ${getVehicleName(vehicle)}`,
    describePeriod(scope),
  );
  const details = [describeElapsed(scope, vehicle, record), describeNotes(record)].filter(Boolean);
  return {
    lines: [`${heading}: ${describeRecord(record, scope.formatter)}.`, ...details.map(toBullet)],
    recordIds: [record.id],
  };
}

/** When, where and for how much something was last, or first, done on each vehicle. */
export function answerOccurrence(scope) {
  const { topics, recordCount } = scope.query;
  if (recordCount > 1) return answerList(scope);
  if (topics.length > 1) {
    return joinAnswers(
      topics.map((topic) => answerOccurrence(changeQuery(scope, { topics: [topic] }))),
    );
  }
  const answers = scope.vehicles
    .map((vehicle) => ({ vehicle, record: findRecord(narrowToVehicle(scope, vehicle)) }))
    .filter(({ record }) => record)
    .sort((a, b) => b.record.date.localeCompare(a.record.date))
    .map(({ vehicle, record }) => answerVehicleOccurrence(scope, vehicle, record));
  return answers.length > 0 ? joinAnswers(answers) : answerNoMatch(scope);
}
