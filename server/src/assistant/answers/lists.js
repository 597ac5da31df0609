import { listIds } from './answer.js';
import { getRankDirection } from './grouping.js';
import { answerNoMatch } from './noMatch.js';
import { hasCue, narrowToRows, selectRecords } from './scope.js';
import {
  countRecords,
  describeMatches,
  describeSelection,
  formatTotal,
  joinWords,
  toRecordBullet,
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
  return {
    lines: [
      joinWords(describeMatches(scope, totals), records.length < countRecords(totals) && heading),
      ...records.map((record) => toRecordBullet(scope, record)),
    ],
    recordIds: recordCount ? listIds(records) : selection.listCitedIds(),
  };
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
  return {
    lines: [
      `${describeSelection(scope, noun)}:`,
      ...records.map((record) => toRecordBullet(scope, record)),
    ],
    recordIds: listIds(records),
  };
}
