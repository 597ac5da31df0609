import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_QUESTION_LENGTH } from '../../../domain/assistant.js';
import { createFormatter } from '../../../domain/formatting/createFormatter.js';
import { createAnswer } from '../../src/assistant/answers/createAnswer.js';
import { CUE_ENTRIES } from '../../src/assistant/question/cues.js';
import { interpretQuestion } from '../../src/assistant/question/interpretQuestion.js';
import { isValidRange, PERIOD_WORDS } from '../../src/assistant/question/periodPatterns.js';
import { TOPIC_ENTRIES } from '../../src/assistant/question/topics.js';
import { createLogbookReader } from '../../src/services/assistant/logbook/logbookReader.js';
import { listOwnedVehicles } from '../../src/services/vehicles/access.js';
import {
  addRecord,
  addTripSummary,
  addVehicle,
  postCreated,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { interpretText, TODAY } from './fixtures.js';

const EDGE_PHRASES =
  `last 999 years|0 days ago|31|29 feb|in 2026|in 1999|next year|since|to|between|over 5
  |under 0|between 5 and €9|partner|9999-12-31|0000-01-01|"|@7|日本|constructor|top 0|last 99`.split(
    '|',
  );

const toPhraseArbitrary = (entries) => fc.constantFrom(...entries.map(([phrase]) => phrase));
const phraseArbitrary = fc.oneof(
  { weight: 4, arbitrary: toPhraseArbitrary(CUE_ENTRIES.filter(([, { cue }]) => cue)) },
  toPhraseArbitrary(TOPIC_ENTRIES),
  fc.constantFrom(...PERIOD_WORDS),
  fc.constantFrom(...EDGE_PHRASES),
);
const toQuestionArbitrary = (arbitrary, maxLength) =>
  fc
    .array(arbitrary, { minLength: 1, maxLength, size: 'max' })
    .map((phrases) => phrases.join(' ').slice(0, MAX_QUESTION_LENGTH));

test('any text is read as a query that has valid periods and survives storage', () => {
  const fragmentArbitrary = fc.oneof(
    phraseArbitrary,
    fc.constantFrom(...PERIOD_WORDS, ...EDGE_PHRASES),
    fc.string({ unit: 'binary' }),
    fc.nat(3000).map(String),
  );
  fc.assert(
    fc.property(toQuestionArbitrary(fragmentArbitrary, 12), (question) => {
      const query = interpretText(question);
      expect(query.periods.filter((period) => !isValidRange(period))).toEqual([]);
      expect(JSON.parse(JSON.stringify(query))).toEqual(query);
    }),
    { seed: 7, numRuns: 500 },
  );
});

/** Returns a Scope, less its query, on a logbook with incomplete and unusual records. */
async function createIrregularScope() {
  const { server, owner, vehicle } = await startServerWithVehicle();
  await addVehicle(owner, { model: 'Partner' });
  const fill = { kind: 'fuel', quantity: 40, fullTank: true };
  for (const fields of [
    { ...fill, date: '2026-02-01', odometer: 50_500 },
    { ...fill, date: '2026-03-01', odometer: 51_200, currency: 'CHF' },
    { ...fill, quantity: null, amountMinor: null },
    { kind: 'maintenance', partIds: ['engine_oil'], amountMinor: -100 },
    { kind: 'odometer', odometer: 52_000, amountMinor: null },
    { category: null },
  ]) {
    await addRecord(owner, vehicle, fields);
  }
  await addTripSummary(owner, vehicle);
  await postCreated(owner, '/reminders', {
    vehicleId: vehicle.id,
    title: 'Oil change',
    dueOdometer: 52_500,
  });
  return {
    today: TODAY,
    vehicles: listOwnedVehicles(server.context, owner.user.id),
    logbook: createLogbookReader(server.context, { today: TODAY, utcOffsetMs: 0 }),
    formatter: createFormatter('en-GB', owner.user),
    currency: 'EUR',
  };
}

test('any conversation gets answers without an exception or a broken value', async () => {
  const scope = await createIrregularScope();
  const questionArbitrary = toQuestionArbitrary(phraseArbitrary, 4);

  fc.assert(
    fc.property(fc.tuple(questionArbitrary, questionArbitrary), (questions) => {
      let previousQuery = null;
      for (const question of questions) {
        const query = interpretQuestion(question, { ...scope, previousQuery });
        const { text } = createAnswer({ ...scope, query });
        expect(text).toMatch(/^\S/);
        expect(text).not.toMatch(/NaN|undefined|null|false|Infinity|∞|\[object/);
        previousQuery = query;
      }
    }),
    { seed: 7, numRuns: 500 },
  );
}, 60_000);
