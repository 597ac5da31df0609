import { MAX_CITATION_COUNT } from '../../../../domain/assistant.js';
import { getAverageEconomy, summarizeEconomy } from '../../../../domain/economy.js';
import { sumBy } from '../../../../domain/numbers.js';
import { ENERGY_TYPE_LABELS } from '../../../../domain/records.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { TOPICS } from '../question/topicDefinitions.js';
import { createTextAnswer, joinAnswers } from './answer.js';
import { findTimeGrouping, getRankDirection, listGroupRows, toGroupBullets } from './grouping.js';
import { hasCue } from './scope.js';
import { describeFilters, describePeriod, getFillNoun, joinWords, toBullet } from './wording.js';

/** `intervals` are newest first. */
function listEconomyDetails(scope, energyType, intervals) {
  const { formatEconomy, formatDate } = scope.formatter;
  const direction = hasCue(scope, 'best') - hasCue(scope, 'worst');
  const grouping = findTimeGrouping(scope);
  if (grouping) {
    const rows = listGroupRows(scope, intervals, grouping, (group) => {
      const value = getAverageEconomy(group);
      return { value, text: formatEconomy(value, energyType) };
    });
    return toGroupBullets(rows, direction);
  }
  const details = { Latest: intervals[0] };
  if (hasCue(scope, 'best', 'worst') || getRankDirection(scope) !== 0) {
    const ranked = intervals.toSorted((a, b) => a.economy - b.economy);
    Object.assign(details, { Best: ranked[0], Worst: ranked.at(-1) });
  }
  return Object.entries(details).map(([label, { economy, date }]) =>
    toBullet(`${label}: ${formatEconomy(economy, energyType)} on ${formatDate(date)}`),
  );
}

function answerEnergyEconomy(scope, vehicle, { energyType, average, intervals }) {
  const { formatEconomy, formatDistance } = scope.formatter;
  const distanceKm = sumBy(intervals, (interval) => interval.distanceKm);
  const sentence = joinWords(
    `The ${getVehicleName(vehicle)} averaged ${formatEconomy(average, energyType)}`,
    describePeriod(scope),
    `(${ENERGY_TYPE_LABELS[energyType]}, measured over ${formatDistance(distanceKm)}).`,
    hasCue(scope, 'perTank', 'range') &&
      `It covered ${formatDistance(distanceKm / intervals.length)} between full ${getFillNoun(energyType)}s on average.`,
  );
  const newestFirst = intervals.toReversed();
  const details = intervals.length > 1 ? listEconomyDetails(scope, energyType, newestFirst) : [];
  const recordIds = newestFirst.slice(0, MAX_CITATION_COUNT).map(({ recordId }) => recordId);
  return { lines: [sentence, ...details], recordIds };
}

export function answerEconomy(scope) {
  const { logbook, vehicles, range, query } = scope;
  const energyTypes = query.topics.flatMap((topic) => TOPICS[topic].energyType ?? []);
  const answers = vehicles.flatMap((vehicle) =>
    summarizeEconomy(logbook.listEconomyIntervals(vehicle, range))
      .filter(({ energyType }) => energyTypes.length === 0 || energyTypes.includes(energyType))
      .map((summary) => answerEnergyEconomy(scope, vehicle, summary)),
  );
  if (answers.length > 0) return joinAnswers(answers);
  return createTextAnswer(
    `I can’t work out the consumption ${describeFilters(scope)}. It needs two full tanks or charges, each with its odometer.`,
  );
}
