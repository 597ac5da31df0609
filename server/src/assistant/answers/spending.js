import { capitalizeText } from '../../../../domain/formatting/reminders.js';
import { sumByCurrency } from '../../../../domain/money.js';
import { sumBy } from '../../../../domain/numbers.js';
import { MIN_DISTANCE_KM } from '../../../../domain/statistics/rates.js';
import { formatCount } from '../../../../domain/text.js';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { TOPICS } from '../question/topicDefinitions.js';
import { isPartOfTopic, isRecordOfTopic, isWithinTopic } from '../question/topics.js';
import {
  findGroupLabeller,
  getCategoryLabel,
  getRankDirection,
  getVendorLabel,
  groupItems,
  hasCue,
  listTimeAverage,
  listGroupLines,
  toGroupBullets,
} from './grouping.js';
import { answerNoMatch, narrowToRecords, selectCosts } from './selectRecords.js';
import { describeFilters, describeTopics, formatTotal, joinWords, toBullet } from './wording.js';

/** Amounts in other currencies are shown, but cannot take part in a ranking. */
function toCostRow(label, records, { formatter, currency }) {
  const value = sumBy(records, (record) => (record.currency === currency ? record.amountMinor : 0));
  return { label, value, text: formatTotal(records, formatter) };
}

const listCostRows = (scope, records, getLabel) =>
  groupItems(records, getLabel).map(([label, group]) => toCostRow(label, group, scope));

export const listCostBullets = (scope, records, getLabel, direction = -1) =>
  toGroupBullets(listCostRows(scope, records, getLabel), direction);

const filterByVehicle = (records, { id }) => records.filter(({ vehicleId }) => vehicleId === id);

function listBreakdowns(scope, records) {
  const {
    query: { topics },
    vehicles,
  } = scope;
  const direction = getRankDirection(scope);
  const getTimeLabel = findGroupLabeller(scope);
  if (getTimeLabel) return [listGroupLines(listCostRows(scope, records, getTimeLabel), direction)];
  if (hasCue(scope, 'byVendor') || (hasCue(scope, 'where') && !hasCue(scope, 'byCategory'))) {
    return [listCostBullets(scope, records, getVendorLabel, direction || -1)];
  }

  const topicRows = topics.map((topic) =>
    toCostRow(
      capitalizeText(TOPICS[topic].label),
      records.filter((record) => isRecordOfTopic(record, topic)),
      scope,
    ),
  );
  const vehicleRows = vehicles.map((vehicle) =>
    toCostRow(getVehicleName(vehicle), filterByVehicle(records, vehicle), scope),
  );
  return [
    topics.length > 0
      ? toGroupBullets(topicRows, -1)
      : listCostBullets(scope, records, getCategoryLabel),
    toGroupBullets(vehicleRows, direction || -1),
  ].filter((bullets) => bullets.length > 1);
}

function listAverages(scope, records) {
  const { formatter, query } = scope;
  const totals = sumByCurrency(records);
  const formatShares = (getDivisor) =>
    formatter.formatTotals(
      totals.map(({ amountMinor, currency }) => ({
        currency,
        amountMinor: amountMinor / getDivisor(currency),
      })),
    );
  const countRecords = (currency) =>
    records.filter((record) => record.currency === currency).length;
  const asksTypicalCost = hasCue(scope, 'average')
    ? query.topics.length > 0
    : hasCue(scope, 'fill') && hasCue(scope, 'present');
  const asksPerRecord =
    hasCue(scope, 'perTank') ||
    (asksTypicalCost && !hasCue(scope, 'perDay', 'perWeek', 'perMonth', 'perYear'));
  return [
    ...(asksPerRecord
      ? [`Each one cost ${formatShares(countRecords).replaceAll(' + ', ' or ')} on average.`]
      : []),
    ...listTimeAverage(scope, (divisor) => formatShares(() => divisor)),
  ];
}

/** A record has one amount, so the share of one of its parts is unknown. */
function listSharedCostNote({ query: { topics } }, records) {
  const isAboutParts =
    topics.length > 0 &&
    topics.every((topic) => topic !== 'maintenance' && isWithinTopic(topic, 'maintenance'));
  const coversOtherParts = ({ partIds }) =>
    partIds.some((key) => !topics.some((topic) => isPartOfTopic(key, topic)));
  return isAboutParts && records.some(coversOtherParts)
    ? ['This includes other work done on the same visits.']
    : [];
}

const describeSubject = ({ query: { topics } }) =>
  topics.length > 0 && `on ${describeTopics(topics)}`;

export function answerSpending(fullScope) {
  const records = selectCosts(fullScope);
  if (records.length === 0) return answerNoMatch(fullScope);
  const scope = narrowToRecords(fullScope, records);
  const total = formatTotal(records, scope.formatter);
  const sentence = joinWords(
    `You spent ${total}`,
    scope.period === null && 'in total',
    describeSubject(scope),
    describeFilters(scope),
  );
  return {
    lines: [
      joinWords(
        `${sentence} (${formatCount(records.length, 'record')}).`,
        ...listAverages(scope, records),
        ...listSharedCostNote(scope, records),
      ),
      ...listBreakdowns(scope, records).flatMap((bullets, index) =>
        index === 0 ? bullets : ['', ...bullets],
      ),
    ],
    records,
  };
}

function describeCostPerDistance({ formatter }, records, distanceKm) {
  if (distanceKm < MIN_DISTANCE_KM) return 'unknown, as no distance was logged';
  if (records.length === 0) return 'no cost was logged';
  const rates = sumByCurrency(records).map((total) =>
    formatter.formatCostPerDistance({ ...total, distanceKm }),
  );
  return `${rates.join(' + ')} per ${formatter.distanceSymbol} (${formatTotal(records, formatter)} over ${formatter.formatDistance(distanceKm)})`;
}

export function answerCostPerDistance(scope) {
  const { logbook, vehicles, range } = scope;
  const records = selectCosts(scope);
  if (records.length === 0) return answerNoMatch(scope);
  const distances = vehicles.map((vehicle) =>
    logbook.loadDistances(vehicle, range.startDate)(range),
  );
  const rate = describeCostPerDistance(
    scope,
    records,
    sumBy(distances, (distanceKm) => distanceKm),
  );
  const bullets = vehicles.map((vehicle, index) =>
    toBullet(
      `${getVehicleName(vehicle)}: ${describeCostPerDistance(scope, filterByVehicle(records, vehicle), distances[index])}`,
    ),
  );
  const subject = joinWords('Spending', describeSubject(scope), describeFilters(scope));
  return { lines: [`${subject}: ${rate}.`, ...(bullets.length > 1 ? bullets : [])], records };
}
