import { sumBy } from '../../../../domain/numbers.js';
import { ENERGY_TYPE_LABELS } from '../../../../domain/records.js';
import { isPricedFill, sumPricedFills } from '../../../../domain/statistics/rates.js';
import { formatCount } from '../../../../domain/text.js';
import { answerRecordList, joinAnswers, listCitedIds } from './answer.js';
import {
  findGrouping,
  getRankDirection,
  groupItems,
  listGroupLines,
  listGroupRows,
  toGroupBullets,
} from './grouping.js';
import { answerNoMatch } from './noMatch.js';
import { changeQuery, hasCue, narrowToRows, selectRecords } from './scope.js';
import { describeTimeAverage } from './timeAverage.js';
import { describeFilters, formatTotal, getFillNoun, joinWords } from './wording.js';

const RANK_ADJECTIVES = { '-1': 'highest', 0: 'latest', 1: 'lowest' };

const getQuantity = ({ quantity }) => quantity;
const getUnitPrice = ({ amountMinor, quantity }) => amountMinor / quantity;
const countFills = (fills) => formatCount(fills.length, getFillNoun(fills[0].energyType));

/** A question in litres is not about charging, and one in kWh is about nothing else. */
function createUnitFilter(scope) {
  const isInKwh = hasCue(scope, 'inKwh');
  const isInAnyUnit = hasCue(scope, 'inVolume') === isInKwh;
  return ({ energyType }) => isInAnyUnit || isInKwh === (energyType === 'electricity');
}

/** Answers about the fills that pass `isUsable`, once for each distinct `getKey(fill)`. */
function answerFillGroups(scope, isUsable, getKey, answerGroup) {
  const fuelScope =
    scope.query.topics.length > 0 ? scope : changeQuery(scope, { topics: ['fuel'] });
  const fills = selectRecords(fuelScope, 'fill')
    .listFills()
    .filter(isUsable)
    .filter(createUnitFilter(scope));
  if (fills.length === 0) return answerNoMatch(fuelScope);
  return joinAnswers(
    groupItems(fills, getKey).map(([, group]) => answerGroup(narrowToRows(scope, group), group)),
  );
}

/**
 * Follows `sentence` with the fill that `direction` ranks first by `getValue`; at 0, the latest.
 */
function answerRankedFill(scope, sentence, fills, { name, getValue, direction }) {
  const { id } = fills.reduce((leader, fill) =>
    direction * (getValue(fill) - getValue(leader)) < 0 ? fill : leader,
  );
  const heading = `${sentence} The ${RANK_ADJECTIVES[direction]} ${name}:`;
  const answer = answerRecordList(scope, heading, scope.logbook.listRecordsById([id]));
  return direction === 0 ? { ...answer, recordIds: listCitedIds(fills) } : answer;
}

function answerEnergyQuantity(scope, fills) {
  const { formatter } = scope;
  const { energyType } = fills[0];
  function summarizeQuantity(group) {
    const value = sumBy(group, getQuantity);
    return { value, text: formatter.formatQuantity(value, energyType) };
  }
  const total = summarizeQuantity(fills);
  const formatShare = (divisor) => formatter.formatQuantity(total.value / divisor, energyType);
  const sentence = joinWords(
    `${ENERGY_TYPE_LABELS[energyType]} ${describeFilters(scope)}: ${total.text} in ${countFills(fills)}, for ${formatTotal(fills, formatter)}.`,
    hasCue(scope, 'average', 'perTank') && `Each one took ${formatShare(fills.length)} on average.`,
    describeTimeAverage(scope, formatShare),
  );

  const grouping = findGrouping(scope);
  const direction = getRankDirection(scope);
  if (grouping === null && direction !== 0) {
    const ranking = { name: 'quantity', getValue: getQuantity, direction };
    return answerRankedFill(scope, sentence, fills, ranking);
  }
  const groupLines = grouping
    ? listGroupLines(scope, listGroupRows(scope, fills, grouping, summarizeQuantity))
    : [];
  return { lines: [sentence, ...groupLines], recordIds: listCitedIds(fills) };
}

function answerEnergyPrice(scope, fills) {
  function summarizePrice(group) {
    const total = sumPricedFills(group);
    return { value: getUnitPrice(total), text: scope.formatter.formatUnitPrice(total) };
  }
  const sentence = `${ENERGY_TYPE_LABELS[fills[0].energyType]} ${describeFilters(scope)} cost ${summarizePrice(fills).text} on average, over ${countFills(fills)}.`;

  const grouping = findGrouping(scope);
  const direction = hasCue(scope, 'best') - hasCue(scope, 'worst') || getRankDirection(scope);
  if (grouping === null) {
    const ranking = { name: 'price', getValue: getUnitPrice, direction };
    return answerRankedFill(scope, sentence, fills, ranking);
  }
  const rows = listGroupRows(scope, fills, grouping, summarizePrice);
  return {
    lines: [sentence, ...toGroupBullets(rows, direction || Number(grouping === 'vendor'))],
    recordIds: listCitedIds(fills),
  };
}

export function answerQuantity(scope) {
  const getKey = ({ energyType }) => energyType;
  return answerFillGroups(scope, ({ quantity }) => quantity > 0, getKey, answerEnergyQuantity);
}

export function answerPrice(scope) {
  const getKey = ({ energyType, currency }) => energyType + currency;
  return answerFillGroups(scope, isPricedFill, getKey, answerEnergyPrice);
}
