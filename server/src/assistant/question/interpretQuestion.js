import { findRule } from './features.js';
import { completeFollowUp, isFollowUp } from './followUps.js';
import { DEFAULT_INTENT_RULES, INTENT_RULES } from './intentRules.js';
import { readQuestion } from './readQuestion.js';

/**
 * @typedef {object} Query What a question asks. It is stored, for the next question to follow up.
 * @property {string} intent A key of ANSWER_FUNCTIONS in createAnswer.js.
 * @property {string[]} cues Keys of cues.js; they also choose averages, groups and order.
 * @property {string[]} topics Keys of TOPICS; a record must match one. Likewise `excludedTopics`.
 * @property {string[]} terms Words that a record's texts must hold.
 * @property {{ startDate: string, endDate: string }[]} periods Each is answered; none is all time.
 * @property {string[]} vehicleIds The vehicles named; none means all those of the filter.
 * @property {?{ min?: number, max?: number }} amountBounds In major units of the user's currency.
 * @property {?string} currencySymbol That of the currency named.
 * @property {?number} recordCount The 3 of "the last 3 fill-ups".
 */

/**
 * Returns the Query of `question`. `previousQuery` is that of the question before it, or null.
 *
 * @returns {Query}
 */
export function interpretQuestion(question, { vehicles, today, previousQuery }) {
  const { isCommand, ...query } = readQuestion(question, { vehicles, today });
  if (query.periods === null) return { ...query, periods: [], intent: 'invalidDate' };
  if (isCommand) return { ...query, intent: 'command' };

  const ownIntent = findRule(INTENT_RULES, query)?.intent ?? null;
  return isFollowUp(query, ownIntent, previousQuery)
    ? completeFollowUp(query, ownIntent, previousQuery, vehicles)
    : { ...query, intent: ownIntent ?? findRule(DEFAULT_INTENT_RULES, query).intent };
}
