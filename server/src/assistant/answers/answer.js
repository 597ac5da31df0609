import { MAX_CITATION_COUNT } from '../../../../domain/assistant.js';
import { describeRecordInFull, toBullet } from './wording.js';

export const listCitedIds = (records) => records.slice(0, MAX_CITATION_COUNT).map(({ id }) => id);

export const createTextAnswer = (...lines) => ({ lines, recordIds: [] });

export const createRefusal = (...lines) => ({ ...createTextAnswer(...lines), isUnderstood: false });

/** Lists and cites `records` under `heading`. */
export function answerRecordList(scope, heading, records) {
  const bullets = records.map((record) => toBullet(describeRecordInFull(scope, record)));
  return { lines: [heading, ...bullets], recordIds: listCitedIds(records) };
}

/** Joins lists of lines, with an empty line between them. */
export const joinParagraphs = (paragraphs) =>
  paragraphs.flatMap((lines, index) => (index === 0 ? lines : ['', ...lines]));

/** Joins the answers about several vehicles, topics or periods. */
export function joinAnswers(answers) {
  return {
    lines: joinParagraphs(answers.map(({ lines }) => lines)),
    recordIds: answers.flatMap(({ recordIds }) => recordIds),
  };
}
