import { getAverageEconomy, summarizeEconomy } from '../../../../domain/economy.js';
import { sumBy } from '../../../../domain/numbers.js';
import { ENERGY_TYPE_LABELS } from '../../../../domain/records.js';
import { isPricedFill, sumPricedFills } from '../../../../domain/statistics/rates.js';
import { formatCount } from '../../../../domain/text.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { TOPICS } from '../question/topicDefinitions.js';
import {
  findGroupLabeller,
  getRankDirection,
  getVendorLabel,
  groupItems,
  hasCue,
  listTimeAverage,
  listGroupLines,
  toGroupBullets,
} from './grouping.js';
import {
  answerNoMatch,
  changeQuery,
  narrowToRecords,
  selectRecords,
  toRecordBullet,
} from './selectRecords.js';
import {
  createTextAnswer,
  describeFilters,
  describePeriod,
  formatTotal,
  joinAnswers,
  joinWords,
  toBullet,
} from './wording.js';

const getFillNoun = (energyType) => (energyType === 'electricity' ? 'charge' : 'fill-up');
const countFills = (fills, energyType) => formatCount(fills.length, getFillNoun(energyType));

/** A question in litres is not about charging, and one in kWh is about nothing else. */
function isInAskedUnit(scope, { energyType }) {
  if (hasCue(scope, 'inVolume') === hasCue(scope, 'inKwh')) return true;
  return hasCue(scope, 'inKwh') === (energyType === 'electricity');
}

/** Answers about the fills that pass `isUsable`, once for each distinct `getKey(fill)`. */
function answerFillGroups(scope, isUsable, getKey, answerGroup) {
  const fuelScope =
    scope.query.topics.length > 0 ? scope : changeQuery(scope, { topics: ['fuel'] });
  const fills = selectRecords(fuelScope).filter(
    (record) => record.kind === 'fuel' && isUsable(record) && isInAskedUnit(scope, record),
  );
  if (fills.length === 0) return answerNoMatch(fuelScope);
  return joinAnswers(
    groupItems(fills, getKey).map(([, group]) => answerGroup(narrowToRecords(scope, group), group)),
    [''],
  );
}

function answerEnergyQuantity(scope, fills) {
  const { formatter } = scope;
  const { energyType } = fills[0];
  const sumQuantities = (group) => sumBy(group, ({ quantity }) => quantity);
  const formatShare = (divisor) =>
    formatter.formatQuantity(sumQuantities(fills) / divisor, energyType);
  const getLabel = findGroupLabeller(scope);
  const rows = getLabel
    ? groupItems(fills, getLabel).map(([label, group]) => ({
        label,
        value: sumQuantities(group),
        text: formatter.formatQuantity(sumQuantities(group), energyType),
      }))
    : [];
  const sentence = joinWords(
    `${ENERGY_TYPE_LABELS[energyType]} ${describeFilters(scope)}: ${formatShare(1)} in ${countFills(fills, energyType)}, for ${formatTotal(fills, formatter)}.`,
    hasCue(scope, 'average', 'perTank') && `Each one took ${formatShare(fills.length)} on average.`,
    ...listTimeAverage(scope, formatShare),
  );
  return {
    lines: [sentence, ...(getLabel ? listGroupLines(rows, getRankDirection(scope)) : [])],
    records: fills,
  };
}

export function answerQuantity(scope) {
  return answerFillGroups(
    scope,
    ({ quantity }) => quantity > 0,
    ({ energyType }) => energyType,
    answerEnergyQuantity,
  );
}

const getUnitPrice = ({ amountMinor, quantity }) => amountMinor / quantity;

function answerEnergyPrice(scope, fills) {
  const { formatUnitPrice } = scope.formatter;
  const { energyType } = fills[0];
  const sentence = `${ENERGY_TYPE_LABELS[energyType]} ${describeFilters(scope)} cost ${formatUnitPrice(sumPricedFills(fills))} on average, over ${countFills(fills, energyType)}.`;
  const direction = hasCue(scope, 'best') ? 1 : getRankDirection(scope);
  const isByVendor = hasCue(scope, 'byVendor', 'where');
  const getLabel = isByVendor ? getVendorLabel : findGroupLabeller(scope);
  if (getLabel) {
    const rows = groupItems(fills, getLabel).map(([label, group]) => {
      const total = sumPricedFills(group);
      return { label, value: getUnitPrice(total), text: formatUnitPrice(total) };
    });
    return {
      lines: [sentence, ...toGroupBullets(rows, direction || Number(isByVendor))],
      records: fills,
    };
  }

  const [fill] = fills.toSorted((a, b) => direction * (getUnitPrice(a) - getUnitPrice(b)));
  const adjective = { '-1': 'highest', 0: 'latest', 1: 'lowest' }[direction];
  return {
    lines: [`${sentence} The ${adjective} price:`, toRecordBullet(scope, fill)],
    records: direction === 0 ? fills : [fill],
  };
}

export function answerPrice(scope) {
  return answerFillGroups(
    scope,
    isPricedFill,
    ({ energyType, currency }) => energyType + currency,
    answerEnergyPrice,
  );
}

function listEconomyDetails(scope, { energyType, intervals }) {
  const { formatEconomy, formatDate } = scope.formatter;
  const newestFirst = intervals.toReversed();
  const getLabel = findGroupLabeller(scope);
  if (getLabel) {
    const rows = groupItems(newestFirst, getLabel).map(([label, group]) => {
      const value = getAverageEconomy(group);
      return { label, value, text: formatEconomy(value, energyType) };
    });
    return toGroupBullets(rows, Number(hasCue(scope, 'best')) - Number(hasCue(scope, 'worst')));
  }
  const ranked = intervals.toSorted((a, b) => a.economy - b.economy);
  const asksExtremes = hasCue(scope, 'best', 'worst', 'most', 'least');
  const details = {
    Latest: newestFirst[0],
    ...(asksExtremes && { Best: ranked[0], Worst: ranked.at(-1) }),
  };
  return Object.entries(details).map(([label, { economy, date }]) =>
    toBullet(`${label}: ${formatEconomy(economy, energyType)} on ${formatDate(date)}`),
  );
}

function answerEnergyEconomy(scope, vehicle, summary) {
  const { formatEconomy, formatDistance } = scope.formatter;
  const { energyType, average, intervals } = summary;
  const distanceKm = sumBy(intervals, (interval) => interval.distanceKm);
  const sentence = joinWords(
    `The ${getVehicleName(vehicle)} averaged ${formatEconomy(average, energyType)}`,
    describePeriod(scope),
    `(${ENERGY_TYPE_LABELS[energyType]}, measured over ${formatDistance(distanceKm)}).`,
    hasCue(scope, 'perTank', 'range') &&
      `It covered ${formatDistance(distanceKm / intervals.length)} between full ${getFillNoun(energyType)}s on average.`,
  );
  return {
    lines: [sentence, ...(intervals.length > 1 ? listEconomyDetails(scope, summary) : [])],
    records: intervals.map(({ closingFill }) => closingFill).reverse(),
  };
}

export function answerEconomy(scope) {
  const { logbook, vehicles, range, query } = scope;
  const energyTypes = query.topics.flatMap((topic) => TOPICS[topic].energyType ?? []);
  const answers = vehicles.flatMap((vehicle) =>
    summarizeEconomy(logbook.listEconomyIntervals(vehicle, range))
      .filter(({ energyType }) => energyTypes.length === 0 || energyTypes.includes(energyType))
      .map((summary) => answerEnergyEconomy(scope, vehicle, summary)),
  );
  if (answers.length > 0) return joinAnswers(answers, ['']);
  return createTextAnswer(
    `I can’t work out the consumption ${describeFilters(scope)}. It needs two full tanks or charges, each with its odometer.`,
  );
}
