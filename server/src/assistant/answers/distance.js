import { addDays } from '../../../../domain/dates.js';
import { sumBy } from '../../../../domain/numbers.js';
import { listBuckets } from '../../../../domain/statistics/buckets.js';
import { MIN_DISTANCE_KM } from '../../../../domain/statistics/rates.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { createTextAnswer, listCitedIds } from './answer.js';
import { findTimeGrouping, listGroupLines, listGroupRows } from './grouping.js';
import { ALL_TIME } from './scope.js';
import { describeTimeAverage, getCoveredRange } from './timeAverage.js';
import { describeFilters, describeOdometer, joinWords } from './wording.js';

const sumDistances = (parts) => sumBy(parts, ({ distanceKm }) => distanceKm);

const selectReadings = ({ logbook }, vehicles, range) =>
  logbook.selectRecords({ vehicles, range, requirement: 'odometer' });

/** Lists the `{ vehicleId, date, distanceKm }` of each vehicle in each of `ranges`. */
function listDistanceParts({ logbook, vehicles }, ranges) {
  return vehicles.flatMap((vehicle) =>
    logbook.listDistances(vehicle, ranges).map((distanceKm, index) => ({
      vehicleId: vehicle.id,
      date: ranges[index].startDate,
      distanceKm,
    })),
  );
}

export function answerDistance(scope) {
  const { vehicles, formatter, period } = scope;
  const range = getCoveredRange(scope);
  const grouping = findTimeGrouping(scope);
  const parts = range
    ? listDistanceParts(scope, grouping ? listBuckets(range, grouping).reverse() : [range])
    : [];
  const distanceKm = sumDistances(parts);
  // Without a period, "How many km has it done?" can also mean the odometer.
  const odometerLines = period ? [] : vehicles.map((vehicle) => describeOdometer(scope, vehicle));
  if (distanceKm < MIN_DISTANCE_KM) {
    const sentence = `The logbook shows no distance ${describeFilters(scope)}.`;
    return createTextAnswer(sentence, ...odometerLines);
  }

  const rows = listGroupRows(scope, parts, grouping ?? 'vehicle', (group) => {
    const value = sumDistances(group);
    return { value, text: formatter.formatDistance(value) };
  });
  const sentence = joinWords(
    `The logbook shows ${formatter.formatDistance(distanceKm)} driven`,
    `${joinWords(describeFilters(scope), !period && `since ${formatter.formatDate(range.startDate)}`)}.`,
    describeTimeAverage(scope, (divisor) => formatter.formatDistance(distanceKm / divisor)),
  );
  return {
    lines: [sentence, ...(rows.length > 1 ? listGroupLines(scope, rows) : []), ...odometerLines],
    recordIds: selectReadings(scope, vehicles, range).listCitedIds(),
  };
}

function describePastOdometer({ logbook, formatter, range: { endDate } }, vehicle) {
  const name = getVehicleName(vehicle);
  const date = formatter.formatDate(endDate);
  if (endDate < logbook.getFirstDate([vehicle])) {
    return `The logbook of the ${name} starts after ${date}.`;
  }
  const laterRange = { ...ALL_TIME.range, startDate: addDays(endDate, 1) };
  const [laterKm] = logbook.listDistances(vehicle, [laterRange]);
  return `The ${name} was at about ${formatter.formatDistance(logbook.getOdometer(vehicle) - laterKm)} on ${date}.`;
}

export function answerOdometer(scope) {
  const { vehicles, range, today } = scope;
  const describe = range.endDate < today ? describePastOdometer : describeOdometer;
  const readingRange = { ...ALL_TIME.range, endDate: range.endDate };
  return {
    lines: vehicles.map((vehicle) => describe(scope, vehicle)),
    recordIds: vehicles.flatMap((vehicle) =>
      listCitedIds(selectReadings(scope, [vehicle], readingRange).listLatest(1)),
    ),
  };
}
