import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_CITATION_COUNT } from '../../../domain/assistant.js';
import { startDemoLogbook } from './demoLogbook.js';
import { DESIGN_QUESTIONS } from './designQuestions.js';
import { FINAL_QUESTIONS } from './finalQuestions.js';
import { LATER_QUESTIONS } from './laterQuestions.js';

const FIGURE_PATTERN = /€|\d km|\d (L|kWh)/;

let logbook;
beforeAll(async () => {
  logbook = await startDemoLogbook();
}, 60_000);
beforeEach(() => logbook.api.delete('/assistant/history'));
afterAll(() => logbook.close());

async function askConversation(conversation) {
  let answer;
  for (const text of conversation.split(' > ')) {
    answer = await logbook.api.post('/assistant/messages', { text, locale: 'en-GB' });
  }
  return { ...answer, text: answer.text.replaceAll('\u00a0', ' ') };
}

describe.each([
  ['design questions', DESIGN_QUESTIONS],
  ['later questions', LATER_QUESTIONS],
  ['final questions', FINAL_QUESTIONS],
])('%s', (_name, questions) => {
  test.each(questions)('%s', async (conversation, getExpected) => {
    const { texts, recordIds, isRefusal } = getExpected(logbook);

    const { text, citedRecordIds } = await askConversation(conversation);

    for (const fragment of texts) expect(text, text).toContain(fragment);
    if (isRefusal) expect(text, text).not.toMatch(FIGURE_PATTERN);
    if (recordIds) {
      expect(recordIds, text).toEqual(expect.arrayContaining(citedRecordIds));
      expect(citedRecordIds, text).toHaveLength(Math.min(recordIds.length, MAX_CITATION_COUNT));
    }
  });
});
