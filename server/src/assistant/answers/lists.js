import { hasSubject } from '../question/features.js';
import { answerRecordList, createRefusal } from './answer.js';
import { getRankDirection } from './grouping.js';
import { answerNoMatch } from './noMatch.js';
import { hasCue, narrowToRows, selectRecords } from './scope.js';
import {
  countRecords,
  describeMatches,
  describeSelection,
  formatTotal,
  joinWords,
} from './wording.js';

const DEFAULT_LIST_LENGTH = 5;

export function answerList(fullScope) {
  const selection = selectRecords(fullScope);
  const totals = selection.listTotals();
  if (totals.length === 0) return answerNoMatch(fullScope);

  const scope = narrowToRows(fullScope, totals);
  const { recordCount } = scope.query;
  const isOldestFirst = hasCue(scope, 'first');
  const listRecords = isOldestFirst ? selection.listEarliest : selection.listLatest;
  const records = listRecords(recordCount ?? DEFAULT_LIST_LENGTH);
  const heading = `The ${isOldestFirst ? 'first' : 'latest'} ${records.length} cost ${formatTotal(records, scope.formatter)}:`;
  const isPartial = records.length < countRecords(totals);
  const answer = answerRecordList(
    scope,
    joinWords(describeMatches(scope, totals), isPartial && heading),
    records,
  );
  return recordCount ? answer : { ...answer, recordIds: selection.listCitedIds() };
}

/**
 * A size, a brand or a number has no field of its own, but the notes on its subject may hold it.
 */
export function answerDetail(scope) {
  const records = hasSubject(scope.query)
    ? selectRecords(scope, 'notes').listLatest(DEFAULT_LIST_LENGTH)
    : [];
  if (records.length === 0) return createRefusal('I found no such detail in your logbook.');
  return answerRecordList(
    scope,
    'I can’t pick out that detail, but these notes may hold it:',
    records,
  );
}

/** The most or least expensive records. Currencies cannot be compared, so each has its own. */
export function answerExtreme(scope) {
  const direction = getRankDirection(scope) || -1;
  const selection = selectRecords(scope, 'payment');
  const currencies = new Set(selection.listTotals().map(({ currency }) => currency));
  const records = [...currencies].flatMap((currency) =>
    selection.listByAmount(currency, direction, scope.query.recordCount ?? 1),
  );
  if (records.length === 0) return answerNoMatch(scope);
  const noun = `The ${direction < 0 ? 'most' : 'least'} expensive ${records.length > 1 ? 'records' : 'record'}`;
  return answerRecordList(scope, `${describeSelection(scope, noun)}:`, records);
}
