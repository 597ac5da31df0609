export const listIds = (records) => records.map(({ id }) => id);

export const createTextAnswer = (...lines) => ({ lines, recordIds: [] });

export const createRefusal = (...lines) => ({ ...createTextAnswer(...lines), isUnderstood: false });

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
