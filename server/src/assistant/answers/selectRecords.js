import { toMajorUnits } from '../../../../domain/money.js';
import { getPartLabel } from '../../../../domain/parts/catalog.js';
import { RECORD_KINDS, RECORD_LIMITS } from '../../../../domain/records.js';
import { isRecordOfTopic, isTopicInText, listTopicKinds } from '../question/topics.js';
import { removePlural, splitWords } from '../question/words.js';
import {
  createTextAnswer,
  describeNotes,
  describeRecord,
  describeSelection,
  joinWords,
  nameVehicle,
  toBullet,
} from './wording.js';

/** The `period` and `range` of a scope without a period. */
export const ALL_TIME = {
  period: null,
  range: { startDate: RECORD_LIMITS.minDate, endDate: RECORD_LIMITS.maxDate },
};

const MIN_PREFIX_LENGTH = 4;
const MAX_MENTION_COUNT = 3;

/** Tells whether `text` holds every one of `terms`; "rotated" also finds "rotation". */
export function hasTerms(text, terms) {
  if (terms.length === 0) return true;
  const words = splitWords(text).map(removePlural);
  const joinedPairs = words.slice(1).map((word, index) => words[index] + word);
  return terms.map(removePlural).every((term) => {
    const stem = term.replace(/(?<=.{4})(?:ed|ing|ion|ment)$/, '');
    const isMatch = (word) =>
      word === term || (stem.length >= MIN_PREFIX_LENGTH && word.startsWith(stem));
    return words.some(isMatch) || joinedPairs.includes(term);
  });
}

function isWithinBounds({ amountMinor, currency }, amountBounds, userCurrency) {
  if (amountBounds === null) return true;
  const { min = -Infinity, max = Infinity } = amountBounds;
  if (amountMinor === null || currency !== userCurrency) return false;
  const amount = toMajorUnits(amountMinor, currency);
  return amount >= min && amount <= max;
}

function isSelected(record, { query: { topics, excludedTopics, terms, amountBounds }, currency }) {
  const { title, vendor, notes, partIds } = record;
  const text =
    terms.length > 0 ? [title, vendor, notes, ...partIds.map(getPartLabel)].join(' ') : '';
  // With terms, the topic can be half of a name: a "fuel pump" is no fill.
  const isOfTopic = (topic) => isRecordOfTopic(record, topic) || isTopicInText(topic, text);
  return (
    hasTerms(text, terms) &&
    (topics.length === 0 || topics.some(isOfTopic)) &&
    !excludedTopics.some((topic) => isRecordOfTopic(record, topic)) &&
    isWithinBounds(record, amountBounds, currency)
  );
}

function listCandidates({ logbook, vehicles, range, query: { topics, terms } }) {
  const isNarrow = topics.length > 0 && terms.length === 0;
  const kinds = isNarrow ? [...new Set(topics.flatMap(listTopicKinds))] : RECORD_KINDS;
  return logbook.listRecords(vehicles, kinds, range);
}

/** Lists the records that the scope's query is about, newest first. */
export function selectRecords(scope) {
  return listCandidates(scope).filter((record) => isSelected(record, scope));
}

export const selectCosts = (scope) =>
  selectRecords(scope).filter(({ amountMinor }) => amountMinor !== null);

/** Returns `scope` with some fields of its query replaced. */
export const changeQuery = (scope, fields) => ({ ...scope, query: { ...scope.query, ...fields } });

export const narrowToVehicle = (scope, vehicle) => ({ ...scope, vehicles: [vehicle] });

/** Returns `scope` with only the vehicles that have one of the non-empty `records`. */
export function narrowToRecords(scope, records) {
  const vehicles = scope.vehicles.filter(({ id }) =>
    records.some(({ vehicleId }) => vehicleId === id),
  );
  return { ...scope, vehicles };
}

/** Says that no record matches, and shows those whose notes at least mention a topic. */
export function answerNoMatch(scope) {
  const { topics, terms } = scope.query;
  const sentence = `I found no ${describeSelection(scope, 'record')}.`;
  if (terms.length > 0) {
    const answer = createTextAnswer(sentence, 'If I misread the question, try other words.');
    return { ...answer, isUnderstood: false };
  }
  const records = listCandidates(scope)
    .filter(({ notes }) => topics.some((topic) => isTopicInText(topic, notes)))
    .slice(0, MAX_MENTION_COUNT);
  if (records.length === 0) return createTextAnswer(sentence);
  return {
    lines: [
      `${sentence} These notes mention it:`,
      ...records.map((record) => toRecordBullet(scope, record)),
    ],
    records,
  };
}

export function toRecordBullet(scope, record) {
  const text = joinWords(`${describeRecord(record, scope.formatter)}.`, describeNotes(record));
  return toBullet(nameVehicle(scope, record.vehicleId, text));
}
