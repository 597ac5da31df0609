import { findDefaultIntent, findIntent } from './intents.js';
import { readQuestion } from './readQuestion.js';

/**
 * @typedef {object} Query What a question asks. It is stored, for the next question to follow up.
 * @property {string} intent A key of ANSWER_FUNCTIONS.
 * @property {string[]} cues Keys of cues.js; they also choose averages, groups and order.
 * @property {string[]} topics Keys of TOPICS; a record must match one. Likewise `excludedTopics`.
 * @property {string[]} terms Words that a record's texts must hold.
 * @property {string[]} optionalTerms The terms that are left out, openly, if nothing holds them.
 * @property {{ startDate: string, endDate: string }[]} periods Each is answered; none is all time.
 * @property {string[]} vehicleIds The vehicles named; none means all those of the filter.
 */

const TERMINAL_INTENTS = [
  'unsupported',
  'forecast',
  'command',
  'help',
  'thanks',
  'keywords',
  'invalidDate',
];
const SUBJECT_FIELDS = ['topics', 'excludedTopics', 'terms', 'optionalTerms'];
const SUBJECT_FREE_INTENTS = [
  'economy',
  'distance',
  'odometer',
  'trips',
  'summary',
  'specification',
];
// A follow-up's cue replaces the previous question's cues of the same group.
const EXCLUSIVE_CUE_GROUPS = [
  [
    'average',
    'perDay',
    'perWeek',
    'perMonth',
    'perYear',
    'byMonth',
    'byYear',
    'byVendor',
    'byCategory',
  ],
  ['most', 'least', 'dearest', 'cheapest', 'best', 'worst', 'last', 'first'],
  ['business', 'personal'],
];
const MODIFIER_CUES = [
  ...EXCLUSIVE_CUE_GROUPS.flat(),
  'allTime',
  'allVehicles',
  'otherVehicle',
  'where',
  'when',
];

function createQuery({ unknownWords, literalWords, ...fields }) {
  const listTexts = (words) => words.map(({ text }) => text);
  return {
    ...fields,
    terms: [...literalWords, ...listTexts(unknownWords)],
    optionalTerms: listTexts(unknownWords.filter(({ isOptional }) => isOptional)),
  };
}

function mergeCues(previousCues, cues) {
  const replacedCues = EXCLUSIVE_CUE_GROUPS.filter((group) =>
    group.some((cue) => cues.includes(cue)),
  ).flat();
  return [...new Set([...previousCues.filter((cue) => !replacedCues.includes(cue)), ...cues])];
}

function inheritVehicleIds({ cues, vehicleIds }, previous, vehicles) {
  if (vehicleIds.length > 0 || cues.includes('allVehicles') || cues.includes('whichVehicle'))
    return vehicleIds;
  if (!cues.includes('otherVehicle')) return previous.vehicleIds;
  return vehicles.map(({ id }) => id).filter((id) => !previous.vehicleIds.includes(id));
}

function inheritPeriods({ cues, periods }, previous) {
  if (cues.includes('allTime')) return periods;
  if (periods.length === 1 && cues.includes('compare'))
    return [...previous.periods.slice(0, 1), ...periods];
  return periods.length > 0 ? periods : previous.periods;
}

/** Fills what `query` leaves out from the `previous` one. `ownIntent` is null for "And in May?". */
function completeFollowUp(query, ownIntent, previous, vehicles) {
  const hasSubject = query.topics.length + query.terms.length > 0;
  const keepsSubject = !hasSubject && !SUBJECT_FREE_INTENTS.includes(ownIntent);
  const subject = SUBJECT_FIELDS.filter((field) => keepsSubject && query[field].length === 0);
  // "How much did it cost?" is about the record just found, not about all such records.
  const isAboutSameRecord =
    ['occurrence', 'extreme'].includes(previous.intent) &&
    !hasSubject &&
    ['spending', 'odometer', 'distance', 'quantity'].includes(ownIntent) &&
    query.cues.includes('past') &&
    query.periods.length === 0 &&
    !query.cues.includes('allTime');
  if (isAboutSameRecord) return previous;

  const isRankChange =
    ownIntent === 'extreme' && ['economy', 'price', 'trips'].includes(previous.intent);
  const intent = isRankChange ? previous.intent : (ownIntent ?? previous.intent);
  return {
    ...query,
    ...Object.fromEntries(subject.map((field) => [field, previous[field]])),
    intent,
    cues: intent === previous.intent ? mergeCues(previous.cues, query.cues) : query.cues,
    periods:
      intent === 'due' && intent !== previous.intent
        ? query.periods
        : inheritPeriods(query, previous),
    vehicleIds: inheritVehicleIds(query, previous, vehicles),
  };
}

function isFollowUp(query, ownIntent, startsWithAnd) {
  const { cues, topics, excludedTopics, terms, periods, vehicleIds } = query;
  const hasSubject = topics.length + terms.length > 0;
  const isMarked = startsWithAnd || cues.includes('followUp');
  if (cues.includes('reference')) return true;
  if (ownIntent !== null) {
    const refersBack = cues.includes('pronoun') && !hasSubject && vehicleIds.length === 0;
    return refersBack || startsWithAnd || (isMarked && !hasSubject);
  }
  const hasChange =
    periods.length + vehicleIds.length + excludedTopics.length > 0 ||
    cues.some((cue) => MODIFIER_CUES.includes(cue));
  return isMarked || cues.includes('restriction')
    ? hasChange || hasSubject
    : hasChange && !hasSubject;
}

/**
 * Returns the Query of `question`. `previousQuery` is that of the question before it, or null.
 *
 * @returns {Query}
 */
export function interpretQuestion(question, { vehicles, today, previousQuery }) {
  const { isCommand, startsWithAnd, ...reading } = readQuestion(question, { vehicles, today });
  const query = createQuery(reading);
  if (reading.periods === null) return { ...query, periods: [], intent: 'invalidDate' };
  if (isCommand) return { ...query, intent: 'command' };

  const ownIntent = findIntent(query);
  const canFollowUp = previousQuery !== null && !TERMINAL_INTENTS.includes(previousQuery.intent);
  return canFollowUp && isFollowUp(query, ownIntent, startsWithAnd)
    ? completeFollowUp(query, ownIntent, previousQuery, vehicles)
    : { ...query, intent: ownIntent ?? findDefaultIntent(query) };
}
