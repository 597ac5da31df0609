import { addDays } from '../../../../domain/dates.js';
import { RECORD_LIMITS } from '../../../../domain/records.js';
import { sumBy } from '../../../../domain/numbers.js';
import { listBuckets } from '../../../../domain/statistics/buckets.js';
import { MIN_DISTANCE_KM } from '../../../../domain/statistics/rates.js';
import { splitTripDistance } from '../../../../domain/statistics/tripDistances.js';
import { formatCount } from '../../../../domain/text.js';
import { TRIP_CATEGORY_LABELS } from '../../../../domain/trips/trips.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import {
  findGroupLabeller,
  getCoveredRange,
  getRankDirection,
  groupItems,
  hasCue,
  listTimeAverage,
  listGroupLines,
} from './grouping.js';
import { createTextAnswer, describeFilters, joinWords, nameVehicle, toBullet } from './wording.js';

const toDistanceRow = (label, value, formatter) => ({
  label,
  value,
  text: formatter.formatDistance(value),
});

function describeOdometer({ logbook, formatter }, vehicle) {
  return `The ${getVehicleName(vehicle)} is at ${formatter.formatDistance(logbook.getOdometer(vehicle))}.`;
}

function listDistanceRows(scope, range, distanceGetters) {
  const { vehicles, formatter } = scope;
  const getLabel = findGroupLabeller(scope);
  if (getLabel) {
    return listBuckets(range, hasCue(scope, 'byMonth') ? 'month' : 'year')
      .reverse()
      .map((bucket) =>
        toDistanceRow(
          getLabel({ date: bucket.startDate }),
          sumBy(distanceGetters, (getDistance) => getDistance(bucket)),
          formatter,
        ),
      );
  }
  return vehicles.map((vehicle, index) =>
    toDistanceRow(getVehicleName(vehicle), distanceGetters[index](range), formatter),
  );
}

export function answerDistance(scope) {
  const { logbook, vehicles, formatter, period } = scope;
  const range = getCoveredRange(scope);
  const distanceGetters = range
    ? vehicles.map((vehicle) => logbook.loadDistances(vehicle, range.startDate))
    : [];
  const distanceKm = sumBy(distanceGetters, (getDistance) => getDistance(range));
  // Without a period, "How many km has it done?" can also mean the odometer.
  const odometerLines =
    period === null ? vehicles.map((vehicle) => describeOdometer(scope, vehicle)) : [];
  if (distanceKm < MIN_DISTANCE_KM) {
    return createTextAnswer(
      `The logbook shows no distance ${describeFilters(scope)}.`,
      ...odometerLines,
    );
  }

  const rows = listDistanceRows(scope, range, distanceGetters);
  const sentence = joinWords(
    `The logbook shows ${formatter.formatDistance(distanceKm)} driven`,
    `${joinWords(describeFilters(scope), period === null && `since ${formatter.formatDate(range.startDate)}`)}.`,
    ...listTimeAverage(scope, (divisor) => formatter.formatDistance(distanceKm / divisor)),
  );
  return {
    lines: [
      sentence,
      ...(rows.length > 1 ? listGroupLines(rows, getRankDirection(scope)) : []),
      ...odometerLines,
    ],
    records: logbook.listReadingRecords(vehicles, range),
  };
}

export function answerOdometer(scope) {
  const { logbook, vehicles, formatter, period, range, today } = scope;
  const isPast = period !== null && period.endDate < today;
  const describePastOdometer = (vehicle) => {
    const name = getVehicleName(vehicle);
    const date = formatter.formatDate(range.endDate);
    if (range.endDate < logbook.getFirstDate([vehicle]))
      return `The logbook of the ${name} starts after ${date}.`;
    const laterKm = logbook.loadDistances(
      vehicle,
      range.endDate,
    )({ startDate: addDays(range.endDate, 1), endDate: RECORD_LIMITS.maxDate });
    return `The ${name} was at about ${formatter.formatDistance(logbook.getOdometer(vehicle) - laterKm)} on ${date}.`;
  };
  const readingRange = { startDate: RECORD_LIMITS.minDate, endDate: range.endDate };
  return {
    lines: vehicles.map((vehicle) =>
      isPast ? describePastOdometer(vehicle) : describeOdometer(scope, vehicle),
    ),
    records: vehicles.flatMap((vehicle) =>
      logbook.listReadingRecords([vehicle], readingRange).slice(0, 1),
    ),
  };
}

function listTripDetails(scope, trips) {
  const { formatter } = scope;
  const direction = getRankDirection(scope);
  const getLabel = findGroupLabeller(scope);
  if (getLabel) {
    const rows = groupItems(trips, getLabel).map(([label, group]) =>
      toDistanceRow(label, sumTrips(group), formatter),
    );
    return listGroupLines(rows, direction);
  }
  if (direction === 0 && !hasCue(scope, 'last', 'when')) return [];
  const [trip] = trips.toSorted((a, b) => direction * (a.distanceKm - b.distanceKm));
  const adjective = { '-1': 'Longest', 0: 'Latest', 1: 'Shortest' }[direction];
  const text = `${formatter.formatDistance(trip.distanceKm, 1)} on ${formatter.formatDate(trip.date)}`;
  return [toBullet(`${adjective}: ${nameVehicle(scope, trip.vehicleId, text)}`)];
}

function sumTrips(trips) {
  const { business, personal } = splitTripDistance(trips);
  return business + personal;
}

export function answerTrips(scope) {
  const { logbook, vehicles, range, formatter } = scope;
  const namedCategories = Object.keys(TRIP_CATEGORY_LABELS).filter((category) =>
    hasCue(scope, category),
  );
  const category = namedCategories.length === 1 ? namedCategories[0] : null;
  const trips = logbook
    .listTrips(vehicles, range)
    .filter((trip) => category === null || trip.category === category);
  const noun = joinWords('confirmed', category, 'trip');
  if (trips.length === 0) return createTextAnswer(`I found no ${noun} ${describeFilters(scope)}.`);

  const distanceKm = sumTrips(trips);
  const splitBullets = Object.entries(splitTripDistance(trips)).map(([key, km]) =>
    toBullet(`${TRIP_CATEGORY_LABELS[key]}: ${formatter.formatDistance(km)}`),
  );
  return createTextAnswer(
    joinWords(
      `${formatCount(trips.length, noun)} ${describeFilters(scope)} covered ${formatter.formatDistance(distanceKm)}.`,
      hasCue(scope, 'average') &&
        `Each one was ${formatter.formatDistance(distanceKm / trips.length, 1)} on average.`,
      ...listTimeAverage(scope, (divisor) => formatter.formatDistance(distanceKm / divisor)),
    ),
    ...(category === null ? splitBullets : []),
    ...listTripDetails(scope, trips),
  );
}
