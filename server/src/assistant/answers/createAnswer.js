import { MAX_CITATION_COUNT } from '../../../../domain/assistant.js';
import { findIgnoredCondition } from '../question/conditions.js';
import { createRefusal, createTextAnswer, joinAnswers } from './answer.js';
import { answerCostPerDistance } from './costPerDistance.js';
import { answerCount, answerFrequency } from './counts.js';
import { answerDistance, answerOdometer } from './distance.js';
import { answerEconomy } from './economy.js';
import { answerPrice, answerQuantity } from './fills.js';
import { answerDetail, answerExtreme, answerList } from './lists.js';
import { answerOccurrence } from './occurrence.js';
import { answerCondition } from './parts.js';
import { answerPrepare } from './preparation.js';
import { answerDue } from './reminders.js';
import { ALL_TIME, changeQuery, hasCue } from './scope.js';
import { answerSpecification } from './specification.js';
import { answerSpending } from './spending.js';
import { answerSummary } from './summary.js';
import { answerTrips } from './trips.js';
import { quoteTerms, toBullet } from './wording.js';

// Each period and each topic can take a pass over the logbook.
const MAX_PERIOD_COUNT = 4;
const MAX_TOPIC_COUNT = 5;

const ABILITY_LINES = [
  'I can tell you from your logbook:',
  ...[
    'when something was last done',
    'what you spent, by category or period',
    'consumption, fuel prices and distance',
    'what is due, and how to prepare for it',
    'which records mention a word',
  ].map(toBullet),
];

const answerUnsupported = () =>
  createRefusal('I didn’t understand that question.', '', ...ABILITY_LINES);

/** Words alone are a search only if a record holds them. */
function answerKeywords(scope) {
  const answer = answerList(scope);
  return answer.recordIds.length > 0 ? answer : answerUnsupported();
}

const ANSWER_FUNCTIONS = {
  spending: answerSpending,
  costPerDistance: answerCostPerDistance,
  occurrence: answerOccurrence,
  list: answerList,
  count: answerCount,
  frequency: answerFrequency,
  extreme: answerExtreme,
  quantity: answerQuantity,
  price: answerPrice,
  economy: answerEconomy,
  distance: answerDistance,
  odometer: answerOdometer,
  trips: answerTrips,
  due: answerDue,
  prepare: answerPrepare,
  condition: answerCondition,
  summary: answerSummary,
  specification: answerSpecification,
  detail: answerDetail,
  keywords: answerKeywords,
  // The consent screen promises that documents are not shared.
  document: () =>
    createTextAnswer('I can’t see your documents or photos. Look in the vehicle’s Documents tab.'),
  unsupported: answerUnsupported,
  forecast: () =>
    createTextAnswer(
      'I can’t predict that. I can tell you what happened in a past period, or what is due.',
    ),
  invalidDate: () =>
    createTextAnswer('I didn’t understand that date. Try “in March 2026” or “since 5 March”.'),
  command: () =>
    createTextAnswer(
      'I can read your logbook, but not change it. You can do that on the vehicle’s page.',
    ),
  help: () => createTextAnswer(...ABILITY_LINES),
  thanks: () => createTextAnswer('You’re welcome.'),
};

const TOTAL_INTENTS = [
  'spending',
  'costPerDistance',
  'count',
  'quantity',
  'price',
  'economy',
  'trips',
  'distance',
];

/** Returns the answer that says why the query cannot be answered as asked, or null. */
function findObjection({ query, vehicles, formatter, currency }) {
  if (vehicles.length === 0) {
    return createTextAnswer(
      'Your garage is empty. Add a vehicle and its records, then ask me again.',
    );
  }
  if (query.periods.length > MAX_PERIOD_COUNT) {
    return createTextAnswer(
      `I can compare up to ${MAX_PERIOD_COUNT} periods. Try asking “by month” or “by year”.`,
    );
  }
  if (query.topics.length + query.excludedTopics.length > MAX_TOPIC_COUNT) {
    return createTextAnswer(`I can look at up to ${MAX_TOPIC_COUNT} things in one question.`);
  }
  if (
    query.currencySymbol &&
    !formatter.getCurrencySymbol(currency).includes(query.currencySymbol)
  ) {
    return createTextAnswer('I can’t convert currencies. Try asking without naming one.');
  }
  const condition = findIgnoredCondition(query);
  if (!condition) return null;
  const description = condition.name === 'terms' ? quoteTerms(query.terms) : condition.description;
  return createRefusal(`I can’t take ${description} into account here. Try asking without it.`);
}

function answerPeriod(scope, period) {
  const { query, today } = scope;
  const isFuture = period !== null && period.startDate > today;
  const intent = isFuture && TOTAL_INTENTS.includes(query.intent) ? 'forecast' : query.intent;
  return ANSWER_FUNCTIONS[intent]({ ...scope, ...(period ? { period, range: period } : ALL_TIME) });
}

function answerPeriods(scope) {
  const { periods } = scope.query;
  const answers = (periods.length > 0 ? periods : [null]).map((period) =>
    answerPeriod(scope, period),
  );
  return answers.find(({ isUnderstood }) => isUnderstood === false) ?? joinAnswers(answers);
}

/** An overview names each of its items, so it cannot be mistaken for a figure about the terms. */
function isOverview(scope) {
  const isGeneral = scope.query.topics.every((topic) => topic === 'maintenance');
  return isGeneral && hasCue(scope, 'due', 'prepare', 'summary') && !hasCue(scope, 'money', 'when');
}

function answerQuery(scope) {
  const { terms } = scope.query;
  const answer = findObjection(scope) ?? answerPeriods(scope);
  if (answer.isUnderstood !== false || terms.length === 0 || !isOverview(scope)) return answer;

  const overview = answerQuery(changeQuery(scope, { terms: [] }));
  if (overview.isUnderstood === false) return answer;
  const notice = createTextAnswer(`I found nothing about ${quoteTerms(terms)}. Leaving that out:`);
  return { ...joinAnswers([notice, overview]), isUnderstood: false };
}

/**
 * Answers by rule the Scope `scope`, less its period. Returns `{ text, recordIds, isUnderstood }`.
 */
export function createAnswer(scope) {
  const { lines, recordIds, isUnderstood = true } = answerQuery(scope);
  return {
    text: lines.join('\n'),
    recordIds: [...new Set(recordIds)].slice(0, MAX_CITATION_COUNT),
    isUnderstood,
  };
}
