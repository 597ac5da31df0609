import { MAX_CITATION_COUNT } from '../../../../domain/assistant.js';
import { isWithinTopic } from '../question/topics.js';
import { createRefusal, createTextAnswer, joinAnswers } from './answer.js';
import { answerCostPerDistance } from './costPerDistance.js';
import { answerCount, answerFrequency } from './counts.js';
import { answerDistance, answerOdometer } from './distance.js';
import { answerEconomy } from './economy.js';
import { answerPrice, answerQuantity } from './fills.js';
import { answerExtreme, answerList } from './lists.js';
import { answerOccurrence } from './occurrence.js';
import { answerCondition } from './parts.js';
import { answerPrepare } from './preparation.js';
import { answerDue } from './reminders.js';
import { ALL_TIME, changeQuery } from './scope.js';
import { answerSpecification } from './specification.js';
import { answerSpending } from './spending.js';
import { answerSummary } from './summary.js';
import { answerTrips } from './trips.js';
import { describeTopics, quoteTerms, toBullet } from './wording.js';

const MAX_PERIOD_COUNT = 4;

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
  keywords: answerKeywords,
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

// These answers describe a whole vehicle: they cannot honour a word, an amount or most topics.
const WHOLE_VEHICLE_INTENTS = [
  'economy',
  'distance',
  'odometer',
  'trips',
  'summary',
  'specification',
];
// These would add up the whole period, and silently ignore "since the last service".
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

// These look for records of one thing, and mean nothing without it.
const LOOKUP_INTENTS = ['occurrence', 'frequency', 'count', 'list', 'keywords'];

/** Returns the part of `query` that its answer would ignore, in the user's words, or null. */
function findIgnoredCondition({ intent, cues, terms, topics, excludedTopics, amountBounds }) {
  if (TOTAL_INTENTS.includes(intent) && cues.includes('since'))
    return 'a period that starts or ends with an event';
  if (cues.includes('except') && (excludedTopics.length === 0 || terms.length > 0))
    return 'that exception';
  if (
    TOTAL_INTENTS.includes(intent) &&
    intent !== 'trips' &&
    cues.some((cue) => ['trip', 'business', 'personal'].includes(cue))
  )
    return 'trips';
  const isWholeVehicle = WHOLE_VEHICLE_INTENTS.includes(intent);
  if ((isWholeVehicle || intent === 'condition') && terms.length > 0) return quoteTerms(terms);
  if (!isWholeVehicle) return null;
  if (amountBounds !== null) return 'that limit';
  const ignoredTopics = [
    ...topics.filter((topic) => !isWithinTopic(topic, 'fuel')),
    ...excludedTopics,
  ];
  return ignoredTopics.length > 0 ? describeTopics(ignoredTopics) : null;
}

function answerPeriod(scope, period) {
  const { query, today } = scope;
  const isFuture = period !== null && period.startDate > today;
  const intent = isFuture && TOTAL_INTENTS.includes(query.intent) ? 'forecast' : query.intent;
  return ANSWER_FUNCTIONS[intent]({ ...scope, ...(period ? { period, range: period } : ALL_TIME) });
}

function answerQuery(scope) {
  const { query, vehicles } = scope;
  if (vehicles.length === 0)
    return createTextAnswer(
      'Your garage is empty. Add a vehicle and its records, then ask me again.',
    );
  if (query.periods.length > MAX_PERIOD_COUNT)
    return createTextAnswer(
      `I can compare up to ${MAX_PERIOD_COUNT} periods. Try asking “by month” or “by year”.`,
    );
  const ignoredCondition = findIgnoredCondition(query);
  if (ignoredCondition) {
    return createRefusal(
      `I can’t narrow that down by ${ignoredCondition}. Try asking with only a vehicle, a category or dates.`,
    );
  }
  const answers = (query.periods.length > 0 ? query.periods : [null]).map((period) =>
    answerPeriod(scope, period),
  );
  return answers.find(({ isUnderstood }) => isUnderstood === false) ?? joinAnswers(answers);
}

/** Answers without the optional terms when nothing holds them, and says so first. */
function answerWithOptionalTerms(scope) {
  const { intent, topics, terms, optionalTerms } = scope.query;
  const answer = answerQuery(scope);
  const requiredTerms = terms.filter((term) => !optionalTerms.includes(term));
  const losesSubject =
    LOOKUP_INTENTS.includes(intent) && topics.length + requiredTerms.length === 0;
  if (answer.isUnderstood !== false || optionalTerms.length === 0 || losesSubject) return answer;

  const broaderAnswer = answerQuery(changeQuery(scope, { terms: requiredTerms }));
  if (broaderAnswer.isUnderstood === false) return answer;
  return joinAnswers([
    createTextAnswer(`I didn’t understand ${quoteTerms(optionalTerms)}, so I left it out.`),
    broaderAnswer,
  ]);
}

/** Answers by rule the Scope `scope`, less its period. Returns `{ text, recordIds, isUnderstood }`. */
export function createAnswer(scope) {
  const { lines, recordIds, isUnderstood = true } = answerWithOptionalTerms(scope);
  return {
    text: lines.join('\n'),
    recordIds: [...new Set(recordIds)].slice(0, MAX_CITATION_COUNT),
    isUnderstood,
  };
}
