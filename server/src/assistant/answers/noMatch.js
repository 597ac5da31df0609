import { isTopicInText } from '../question/topics.js';
import { answerRecordList, createRefusal, createTextAnswer } from './answer.js';
import { changeQuery, selectRecords } from './scope.js';
import { describeSelection } from './wording.js';

const MAX_SEARCHED_NOTE_COUNT = 200;
const MAX_MENTION_COUNT = 3;

function listMentioningRecords(scope) {
  const { topics } = scope.query;
  if (topics.length === 0) return [];
  return selectRecords(changeQuery(scope, { topics: [] }), 'notes')
    .listLatest(MAX_SEARCHED_NOTE_COUNT)
    .filter(({ notes }) => topics.some((topic) => isTopicInText(topic, notes)))
    .slice(0, MAX_MENTION_COUNT);
}

/** Says that no record matches, and shows the recent ones whose notes at least mention a topic. */
export function answerNoMatch(scope) {
  const sentence = `I found no ${describeSelection(scope, 'record')}.`;
  if (scope.query.terms.length > 0) {
    return createRefusal(sentence, 'If I misread the question, try other words.');
  }
  const records = listMentioningRecords(scope);
  if (records.length === 0) return createTextAnswer(sentence);
  return answerRecordList(scope, `${sentence} These notes mention it:`, records);
}
