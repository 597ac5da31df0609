import { setImmediate } from 'node:timers/promises';
import { createAnswer } from '../answers/createAnswer.js';
import { changeQuery } from '../answers/scope.js';

const MAX_SEARCHED_TERM_COUNT = 3;
const NO_FILTER = {
  cues: [],
  topics: [],
  excludedTopics: [],
  terms: [],
  amountBounds: null,
  currencySymbol: null,
  recordCount: null,
};

async function createFact(scope, fields) {
  // Each fact can take a pass over the logbook, so other requests get a turn between them.
  await setImmediate();
  return createAnswer(changeQuery(scope, { ...NO_FILTER, ...fields }));
}

/**
 * Returns the rule-based answers that a model may draw on: `answer` itself when the question was
 * understood, else the records of its topics and words, what is due, and a summary.
 */
export async function collectFacts(scope, answer) {
  if (answer.isUnderstood) return [answer];
  const { topics, terms } = scope.query;
  const searches = [
    ...(topics.length > 0 ? [{ topics }] : []),
    ...terms.slice(0, MAX_SEARCHED_TERM_COUNT).map((term) => ({ terms: [term] })),
  ];
  const facts = [];
  for (const fields of searches) {
    const fact = await createFact(scope, { ...fields, intent: 'list' });
    if (fact.recordIds.length > 0) facts.push(fact);
  }
  return [
    ...facts,
    await createFact(scope, { intent: 'due', periods: [] }),
    await createFact(scope, { intent: 'summary' }),
  ];
}
