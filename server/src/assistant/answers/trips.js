import { splitTripDistance } from '../../../../domain/statistics/tripDistances.js';
import { formatCount } from '../../../../domain/text.js';
import { TRIP_CATEGORY_LABELS } from '../../../../domain/trips/trips.js';
import { createTextAnswer } from './answer.js';
import { findTimeGrouping, getRankDirection, listGroupLines, listGroupRows } from './grouping.js';
import { hasCue } from './scope.js';
import { describeTimeAverage } from './timeAverage.js';
import { describeFilters, joinWords, nameVehicle, toBullet } from './wording.js';

const RANK_ADJECTIVES = { '-1': 'Longest', 0: 'Latest', 1: 'Shortest' };

const sumCategories = ({ business, personal }) => business + personal;

function listTripDetails(scope, trips) {
  const { formatDistance, formatDate } = scope.formatter;
  const grouping = findTimeGrouping(scope) ?? (hasCue(scope, 'whichVehicle') && 'vehicle');
  if (grouping) {
    const rows = listGroupRows(scope, trips, grouping, (group) => {
      const value = sumCategories(splitTripDistance(group));
      return { value, text: formatDistance(value) };
    });
    return listGroupLines(scope, rows);
  }
  const direction = getRankDirection(scope);
  if (direction === 0 && !hasCue(scope, 'last', 'when')) return [];
  const [trip] = trips.toSorted((a, b) => direction * (a.distanceKm - b.distanceKm));
  const text = `${formatDistance(trip.distanceKm, 1)} on ${formatDate(trip.date)}`;
  return [toBullet(`${RANK_ADJECTIVES[direction]}: ${nameVehicle(scope, trip.vehicleId, text)}`)];
}

export function answerTrips(scope) {
  const { logbook, vehicles, range, formatter } = scope;
  const namedCategories = Object.keys(TRIP_CATEGORY_LABELS).filter((key) => hasCue(scope, key));
  const category = namedCategories.length === 1 ? namedCategories[0] : null;
  const trips = logbook
    .listTrips(vehicles, range)
    .filter((trip) => category === null || trip.category === category);
  const noun = joinWords('confirmed', category, 'trip');
  if (trips.length === 0) return createTextAnswer(`I found no ${noun} ${describeFilters(scope)}.`);

  const categoryDistances = splitTripDistance(trips);
  const distanceKm = sumCategories(categoryDistances);
  const categoryBullets = Object.entries(categoryDistances).map(([key, km]) =>
    toBullet(`${TRIP_CATEGORY_LABELS[key]}: ${formatter.formatDistance(km)}`),
  );
  return createTextAnswer(
    joinWords(
      `${formatCount(trips.length, noun)} ${describeFilters(scope)} covered ${formatter.formatDistance(distanceKm)}.`,
      hasCue(scope, 'average') &&
        `Each one was ${formatter.formatDistance(distanceKm / trips.length, 1)} on average.`,
      describeTimeAverage(scope, (divisor) => formatter.formatDistance(distanceKm / divisor)),
    ),
    ...(category === null ? categoryBullets : []),
    ...listTripDetails(scope, trips),
  );
}
