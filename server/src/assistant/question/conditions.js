import { findRule, GROUP, MONEY, RANK, TIME_RATE } from './features.js';

// A condition is a part of a question that changes its right answer. Each intent lists those that
// its answer function applies, and a question with any other is refused: ignoring it would answer
// another question. `description` completes "I can’t take … into account"; features.js explains
// `all` and `none`.

const defineCondition = (description, all, none = []) => ({ description, all, none });

const CONDITIONS = {
  negation: defineCondition('a “not” or “never”', [['negation']]),
  since: defineCondition('a period that starts with an event', [['since']]),
  sequence: defineCondition('a “before” or “after” that is not a date', [['sequence']]),
  when: defineCondition('a “when”', [['when']], ['byMonth', 'byYear']),
  otherException: defineCondition('that exception', [['except']], ['excludedTopic']),
  termException: defineCondition('that exception', [['except'], ['terms']]),
  exclusion: defineCondition('an exception', [['excludedTopic']]),
  terms: defineCondition('an unknown word', [['terms']]),
  fuelTopic: defineCondition('a fuel', [['fuelTopic']]),
  otherTopic: defineCondition('a part or a category', [['otherTopic']]),
  amountBounds: defineCondition('a limit on the amount', [['amountBounds']]),
  period: defineCondition('a date', [['period']]),
  trip: defineCondition('trips', [['trip', 'business', 'personal']]),
  money: defineCondition('a cost', [MONEY]),
  recordCount: defineCondition('a number of records', [['recordCount']]),
  first: defineCondition('a “first”', [['first']]),
  last: defineCondition('a “last” that is not a date', [['last']]),
  vehicleOrder: defineCondition('that order', [['whichVehicle'], ['first', 'last']], ['subject']),
  recordRank: defineCondition('a highest or lowest', [RANK], [...GROUP, 'where']),
  rateRank: defineCondition('a highest or lowest', [RANK, TIME_RATE], GROUP),
  quality: defineCondition('a best or worst', [['best', 'worst']]),
  average: defineCondition('an average', [['average']]),
  timeRate: defineCondition('an average over time', [TIME_RATE]),
  timeGroup: defineCondition('a split by month or year', [['byMonth', 'byYear']]),
  vendorGroup: defineCondition('a place', [['byVendor', 'where']]),
  categoryGroup: defineCondition('a split by category', [['byCategory']]),
};

const SUBJECT = 'terms fuelTopic otherTopic';
const RECORD_FILTER = `${SUBJECT} exclusion amountBounds period money vendorGroup`;
const TOTAL = 'period average timeRate timeGroup';
// What is due is the same list, however the question leads up to it.
const OUTLOOK = 'when since sequence trip first last recordRank quality average timeRate timeGroup';

const APPLIED_CONDITIONS = {
  spending: `${RECORD_FILTER} ${TOTAL} categoryGroup`,
  count: `${RECORD_FILTER} ${TOTAL}`,
  frequency: `${RECORD_FILTER} average timeRate`,
  quantity: `${RECORD_FILTER} ${TOTAL} when recordRank`,
  price: `${RECORD_FILTER} average timeGroup when last recordRank quality`,
  occurrence: `${RECORD_FILTER} when since recordCount first last timeGroup`,
  list: `${RECORD_FILTER} when recordCount first last`,
  keywords: RECORD_FILTER,
  detail: `${RECORD_FILTER} last`,
  extreme: `${RECORD_FILTER} when recordCount recordRank`,
  costPerDistance: `${SUBJECT} exclusion amountBounds period money average`,
  economy: 'fuelTopic period average timeGroup when last recordRank quality',
  distance: TOTAL,
  odometer: 'period last',
  trips: `${TOTAL} trip when last recordRank categoryGroup`,
  summary: 'period categoryGroup',
  specification: 'fuelTopic timeGroup',
  due: `${SUBJECT} ${OUTLOOK} period`,
  prepare: `${SUBJECT} ${OUTLOOK} period money`,
  condition: `fuelTopic otherTopic ${OUTLOOK}`,
};

/** Returns the condition of `query` that the answer to its intent would ignore, if there is one. */
export function findIgnoredCondition(query) {
  const appliedNames = APPLIED_CONDITIONS[query.intent]?.split(' ');
  if (!appliedNames) return undefined;
  const ignoredNames = Object.keys(CONDITIONS).filter((name) => !appliedNames.includes(name));
  const rules = ignoredNames.map((name) => ({ name, ...CONDITIONS[name] }));
  return findRule(rules, query);
}
