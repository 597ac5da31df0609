import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MAX_CITATION_COUNT } from '../../../../domain/assistant.js';
import { COST_ANALYSIS_QUESTIONS } from './costAnalysis.js';
import { startDemoLogbook } from './demoLogbook.js';
import { DISTANCE_QUESTIONS } from './distance.js';
import { FOLLOW_UP_QUESTIONS } from './followUps.js';
import { FUEL_QUESTIONS } from './fuel.js';
import { HISTORY_QUESTIONS } from './history.js';
import { REMINDER_QUESTIONS } from './reminders.js';
import { SEARCH_QUESTIONS } from './search.js';
import { SPENDING_QUESTIONS } from './spending.js';
import { UNANSWERABLE_QUESTIONS } from './unanswerable.js';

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
  ['history', HISTORY_QUESTIONS],
  ['spending', SPENDING_QUESTIONS],
  ['cost analysis', COST_ANALYSIS_QUESTIONS],
  ['fuel', FUEL_QUESTIONS],
  ['distance', DISTANCE_QUESTIONS],
  ['reminders', REMINDER_QUESTIONS],
  ['search', SEARCH_QUESTIONS],
  ['follow-ups', FOLLOW_UP_QUESTIONS],
  ['unanswerable', UNANSWERABLE_QUESTIONS],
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
