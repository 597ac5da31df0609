import { isWithinTopic } from './topics.js';

const MONEY_CUES = ['money', 'costlier', 'dearest', 'cheapest'];
const RANK_CUES = ['most', 'least', 'dearest', 'cheapest'];
const GROUP_CUES = ['byMonth', 'byYear', 'byVendor', 'byCategory', 'whichVehicle'];
const RATE_CUES = ['average', 'perDay', 'perWeek', 'perMonth', 'perYear'];
const DISTANCE_CUES = ['distance', 'mileage', 'drive'];

function describeQuery({ cues, topics, periods, terms, optionalTerms, amountBounds }) {
  const has = (...names) => names.flat().some((name) => cues.includes(name));
  const isFuelOnly = topics.every((topic) => isWithinTopic(topic, 'fuel'));
  return {
    has,
    isFuelOnly,
    isAboutFuel: isFuelOnly && topics.length > 0,
    isAboutMoney: has(MONEY_CUES, 'price'),
    hasSubject: topics.length + terms.length > optionalTerms.length,
    hasTopic: topics.length > 0,
    hasPeriod: periods.length > 0,
    hasAmountBounds: amountBounds !== null,
  };
}

// `[intent, test]`: the first test that passes decides, so the specific ones come first.
const RULES = [
  ['unsupported', (query) => query.has('unsupported')],
  [
    'specification',
    (query) =>
      (query.has('specification') || (query.has('age') && !query.hasSubject)) &&
      !query.isAboutMoney,
  ],
  [
    'prepare',
    (query) =>
      query.has('prepare') ||
      (query.has('next', 'due') && query.has('since') && query.has('should')),
  ],
  [
    'prepare',
    (query) =>
      query.has('next', 'due') &&
      (query.isAboutMoney || (query.has('howMuch') && query.has('future'))),
  ],
  ['forecast', (query) => query.has('future') && (query.isAboutMoney || query.has('drive'))],
  [
    'due',
    (query) =>
      (query.has('due', 'next', 'should', 'future') ||
        (query.has('need') && !query.has('howMuch'))) &&
      !query.has('last', 'condition') &&
      !query.isAboutMoney,
  ],

  ['costPerDistance', (query) => query.has('perDistance', 'perHundred') && query.isAboutMoney],
  [
    'economy',
    (query) =>
      query.has('economy', 'perHundred', 'range') ||
      (query.has('perTank') && query.has(DISTANCE_CUES)),
  ],
  [
    'economy',
    (query) =>
      query.has('use') &&
      query.isFuelOnly &&
      !query.hasPeriod &&
      !query.isAboutMoney &&
      query.has('present', 'perDistance', 'average', 'whichVehicle') &&
      !query.has('perMonth', 'perWeek', 'perYear', 'perDay'),
  ],
  ['economy', (query) => query.has('best', 'worst') && query.has('fill') && !query.isAboutMoney],
  ['costPerDistance', (query) => query.has('perDistance')],
  [
    'price',
    (query) =>
      query.isAboutFuel &&
      query.has('cheapest', 'dearest', 'costlier') &&
      !query.has('fill', 'byMonth', 'byYear', 'whichVehicle'),
  ],
  [
    'price',
    (query) =>
      query.has('perQuantity') ||
      (query.has('price') && query.isAboutFuel && !query.has('last', 'perTank')),
  ],
  [
    'price',
    (query) =>
      query.isFuelOnly && query.has('cheapest', 'costlier') && query.has('byVendor', 'where'),
  ],

  ['trips', (query) => query.has('trip', 'business', 'personal') && !query.isAboutMoney],
  ['frequency', (query) => query.has('frequency')],
  ['spending', (query) => query.has('where', 'byVendor') && query.has('average', 'most')],
  [
    'occurrence',
    (query) =>
      query.has('last', 'first') &&
      !(query.has('since') && query.isAboutMoney) &&
      (query.hasSubject || !query.has(DISTANCE_CUES, 'odometer')),
  ],
  [
    'quantity',
    (query) =>
      query.isFuelOnly &&
      !query.isAboutMoney &&
      (query.has('quantity') || (query.isAboutFuel && query.has('use', 'howMuchOf'))),
  ],
  [
    'condition',
    (query) =>
      query.has('condition') && !query.isAboutMoney && !query.has('past', 'done', 'summary'),
  ],
  ['extreme', (query) => query.has(RANK_CUES) && !query.has(GROUP_CUES, 'where', DISTANCE_CUES)],
  [
    'occurrence',
    (query) =>
      query.hasSubject &&
      !query.isAboutMoney &&
      !query.has('count') &&
      query.has('when', 'where', 'age') &&
      !query.has(RANK_CUES),
  ],
  [
    'occurrence',
    (query) =>
      query.hasTopic &&
      !query.isAboutMoney &&
      query.has('distance', 'mileage', 'odometer', 'since'),
  ],

  ['odometer', (query) => query.has('odometer')],
  [
    'odometer',
    (query) => query.has('mileage') && !query.hasPeriod && !query.has(RATE_CUES, GROUP_CUES),
  ],
  ['distance', (query) => query.has(DISTANCE_CUES) && !query.isAboutMoney],
  ['list', (query) => query.hasAmountBounds && !query.has('count', 'howMuch')],
  ['count', (query) => query.has('count')],
  [
    'summary',
    (query) => query.has('summary', 'history') && !query.hasSubject && !query.isAboutMoney,
  ],
  ['list', (query) => query.has('search', 'history', 'summary') && !query.isAboutMoney],
  ['spending', (query) => query.isAboutMoney || query.has('howMuch', 'byCategory')],
  [
    'list',
    (query) => query.has('list') || (query.has('done') && (query.hasPeriod || !query.hasSubject)),
  ],
  ['occurrence', (query) => query.has('done')],
];

/** Returns the intent that the cues of `query` express, or null when they express none. */
export function findIntent(query) {
  const description = describeQuery(query);
  return RULES.find(([, test]) => test(description))?.[0] ?? null;
}

/** Returns the intent of a question without a deciding cue, such as "Tolls in 2025" or "Hello". */
export function findDefaultIntent(query) {
  const { has, hasTopic, hasPeriod } = describeQuery(query);
  if (hasTopic && (hasPeriod || has(RATE_CUES, GROUP_CUES, 'compare'))) return 'spending';
  if (hasTopic) return 'list';
  if (query.terms.length > 0) return 'keywords';
  if (has('when', 'where')) return 'unsupported';
  if (hasPeriod || query.vehicleIds.length > 0) return 'summary';
  if (has('thanks')) return 'thanks';
  return has('greeting', 'help') ? 'help' : 'unsupported';
}
