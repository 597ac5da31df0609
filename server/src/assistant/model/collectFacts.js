import { createAnswer } from '../answers/createAnswer.js';
import { changeQuery } from '../answers/scope.js';

const MAX_SEARCHED_TERM_COUNT = 3;
const NO_FILTER = {
  cues: [],
  topics: [],
  excludedTopics: [],
  terms: [],
  optionalTerms: [],
  amountBounds: null,
  recordCount: null,
};

/**
 * Returns the rule-based answers that a model may draw on: `answer` itself when the question was
 * understood, else the records of its topics and words, what is due, and a summary.
 */
export function collectFacts(scope, answer) {
  if (answer.isUnderstood) return [answer];
  const { topics, terms } = scope.query;
  const createFact = (fields) => createAnswer(changeQuery(scope, { ...NO_FILTER, ...fields }));
  const searches = [
    ...(topics.length > 0 ? [{ topics }] : []),
    ...terms.slice(0, MAX_SEARCHED_TERM_COUNT).map((term) => ({ terms: [term] })),
  ];
  return [
    ...searches
      .map((fields) => createFact({ ...fields, intent: 'list' }))
      .filter(({ recordIds }) => recordIds.length > 0),
    createFact({ intent: 'due', periods: [] }),
    createFact({ intent: 'summary' }),
  ];
}
