import { capitalizeText } from '../../../../domain/formatting/reminders.js';
import { sumByCurrency } from '../../../../domain/money.js';
import { sumBy } from '../../../../domain/numbers.js';
import { formatCount } from '../../../../domain/text.js';
import { TIME_RATE } from '../question/features.js';
import { TOPICS } from '../question/topicDefinitions.js';
import { isPartOfTopic, isWithinTopic } from '../question/topics.js';
import { joinParagraphs } from './answer.js';
import {
  findGrouping,
  getRankDirection,
  listGroupLines,
  listGroupRows,
  toGroupBullets,
} from './grouping.js';
import { answerNoMatch } from './noMatch.js';
import { changeQuery, hasCue, narrowToRows, selectRecords } from './scope.js';
import { describeTimeAverage } from './timeAverage.js';
import {
  countRecords,
  describeCostSubject,
  describeFilters,
  formatTotal,
  joinWords,
} from './wording.js';

/** Amounts in other currencies are shown, but cannot take part in a ranking. */
function summarizeCost({ formatter, currency }, totals) {
  const value = sumBy(totals, (total) => (total.currency === currency ? total.amountMinor : 0));
  return { value, text: formatTotal(totals, formatter) };
}

export function listCostRows(scope, totals, grouping) {
  return listGroupRows(scope, totals, grouping, (group) => summarizeCost(scope, group));
}

function listTopicRows(scope) {
  const { topics } = scope.query;
  if (topics.length === 1) return [];
  return topics.map((topic) => {
    const totals = selectRecords(changeQuery(scope, { topics: [topic] }), 'amount').listTotals();
    return { label: capitalizeText(TOPICS[topic].label), ...summarizeCost(scope, totals) };
  });
}

/** Lists the `grouping` asked for; without one, the categories or topics, then the vehicles. */
function listBreakdownLines(scope, totals, grouping) {
  const direction = getRankDirection(scope) || -1;
  if (grouping) {
    const rows = listCostRows(scope, totals, grouping);
    return grouping === 'vendor' ? toGroupBullets(rows, direction) : listGroupLines(scope, rows);
  }
  const subjectRows =
    scope.query.topics.length > 0 ? listTopicRows(scope) : listCostRows(scope, totals, 'category');
  return joinParagraphs(
    [subjectRows, listCostRows(scope, totals, 'vehicle')]
      .filter((rows) => rows.length > 1)
      .map((rows) => toGroupBullets(rows, direction)),
  );
}

function formatShares({ formatter }, totals, getDivisor, separator) {
  const shares = sumByCurrency(totals).map(({ amountMinor, currency }) => ({
    currency,
    amountMinor: amountMinor / getDivisor(currency),
  }));
  return formatter.formatTotals(shares, separator);
}

function describeRecordAverage(scope, totals) {
  const isAsked =
    hasCue(scope, 'perTank') ||
    (hasCue(scope, 'fill') && hasCue(scope, 'present')) ||
    (scope.query.topics.length === 1 && hasCue(scope, 'average', ...TIME_RATE));
  const countInCurrency = (code) =>
    countRecords(totals.filter(({ currency }) => currency === code));
  return (
    isAsked && `Each one cost ${formatShares(scope, totals, countInCurrency, ' or ')} on average.`
  );
}

/** A record has one amount, so the share of one of its parts is unknown. */
function describeSharedCost({ query: { topics } }, selection) {
  const isAboutParts =
    topics.length > 0 &&
    topics.every((topic) => topic !== 'maintenance' && isWithinTopic(topic, 'maintenance'));
  const isOtherPart = (key) => !topics.some((topic) => isPartOfTopic(key, topic));
  return (
    isAboutParts &&
    selection.listPartIds().some(isOtherPart) &&
    'This includes other work done on the same visits.'
  );
}

export function answerSpending(fullScope) {
  const selection = selectRecords(fullScope, 'amount');
  const grouping = findGrouping(fullScope);
  const totals = selection.listTotals(grouping ?? 'category');
  if (totals.length === 0) return answerNoMatch(fullScope);

  const scope = narrowToRows(fullScope, totals);
  const paragraph = joinWords(
    `You spent ${formatTotal(totals, scope.formatter)}`,
    scope.period === null && 'in total',
    describeCostSubject(scope),
    describeFilters(scope),
    `(${formatCount(countRecords(totals), 'record')}).`,
    describeTimeAverage(scope, (divisor) => formatShares(scope, totals, () => divisor)),
    describeRecordAverage(scope, totals),
    describeSharedCost(scope, selection),
  );
  return {
    lines: [paragraph, ...listBreakdownLines(scope, totals, grouping)],
    recordIds: selection.listCitedIds(),
  };
}
