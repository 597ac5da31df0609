import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createFormatter } from '../../../domain/formatting/createFormatter.js';
import { createAnswer } from '../../src/assistant/answers/createAnswer.js';
import { CUE_ENTRIES } from '../../src/assistant/question/cues.js';
import { DEFAULT_INTENT_RULES, INTENT_RULES } from '../../src/assistant/question/intentRules.js';
import { findRule } from '../../src/assistant/question/intents.js';
import { interpretQuestion } from '../../src/assistant/question/interpretQuestion.js';
import { PERIOD_WORDS } from '../../src/assistant/question/periodPatterns.js';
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

const TODAY = '2026-06-15';
const VEHICLES = [
  { id: 'up', make: 'Volkswagen', model: 'Up', plate: '', type: 'car', fuelType: 'petrol' },
  {
    id: '2008',
    make: 'Peugeot',
    model: '2008',
    plate: 'AB-123-CD',
    type: 'car',
    fuelType: 'diesel',
  },
  { id: 'mt', make: 'Yamaha', model: 'MT-07', plate: '', type: 'motorcycle', fuelType: 'petrol' },
];

const interpretText = (text) =>
  interpretQuestion(text, { vehicles: VEHICLES, today: TODAY, previousQuery: null });

const ALL_RULES = [...INTENT_RULES, ...DEFAULT_INTENT_RULES];

test.each(ALL_RULES)('$example reaches its rule for $intent', (rule) => {
  expect(findRule(ALL_RULES, interpretText(rule.example))).toBe(rule);
});

describe('periods', () => {
  test.each([
    ['yesterday', '2026-06-14', '2026-06-14'],
    ['last week', '2026-06-08', '2026-06-14'],
    ['in March', '2026-03-01', '2026-03-31'],
    ['in November', '2025-11-01', '2025-11-30'],
    ['last June', '2025-06-01', '2025-06-30'],
    ['in feb last year', '2025-02-01', '2025-02-28'],
    ['on the 3rd of May', '2026-05-03', '2026-05-03'],
    ['in the last 30 days', '2026-05-17', '2026-06-15'],
    ['over the last year', '2025-06-16', '2026-06-15'],
    ['two months ago', '2026-04-01', '2026-04-30'],
    ['the year before last', '2024-01-01', '2024-12-31'],
    ['last quarter', '2026-01-01', '2026-03-31'],
    ['in the second half of 2025', '2025-07-01', '2025-12-31'],
    ['last summer', '2025-06-01', '2025-08-31'],
    ['this winter', '2025-12-01', '2026-02-28'],
    ['since the start of the year', '2026-01-01', '2026-06-15'],
    ['after April', '2026-05-01', '2026-06-15'],
    ['before 2026', '1900-01-01', '2025-12-31'],
    ['from November to February', '2025-11-01', '2026-02-28'],
    ['from March 2024 to May', '2024-03-01', '2024-05-31'],
    ['between 2026-01-10 and 2026-02-20', '2026-01-10', '2026-02-20'],
  ])('"%s" runs from %s to %s', (text, startDate, endDate) => {
    expect(interpretText(`What did I spend ${text}?`)).toMatchObject({
      periods: [{ startDate, endDate }],
      terms: [],
    });
  });

  test.each(['on 31 February', 'from 2026 to 2024', 'on 2026-13-01', 'on 12/05/2026'])(
    '"%s" is refused',
    (text) => {
      expect(interpretText(`What did I spend ${text}?`).intent).toBe('invalidDate');
    },
  );

  test.each([
    ['more than last year', ['2026-01-01', '2025-01-01']],
    ['in 2025 compared to the year before', ['2025-01-01', '2024-01-01']],
    ['in March and April 2024', ['2024-03-01', '2024-04-01']],
  ])('"%s" names periods that start on %j', (text, startDates) => {
    expect(interpretText(`Did I spend ${text}?`).periods.map(({ startDate }) => startDate)).toEqual(
      startDates,
    );
  });

  test.each(['May I see my costs?', 'What did the winter tyres cost?'])('"%s" has none', (text) => {
    expect(interpretText(text).periods).toEqual([]);
  });
});

test.each([
  ['When did I last fill up?', []],
  ['What did the Up cost?', ['up']],
  ['Costs of the 2008 in 2025', ['2008']],
  ['Costs of ab123cd', ['2008']],
  ['How far did the mt07 go?', ['mt']],
  ['How far did my bike go?', ['mt']],
  ['Costs of the diesel car', ['2008']],
  ['Costs of the Puegeot', ['2008']],
])('"%s" names the vehicles %j', (text, vehicleIds) => {
  expect(interpretText(text).vehicleIds).toEqual(vehicleIds);
});

test.each(['tools', 'paint', 'stereo', 'battle'])(
  '"%s" is not corrected to another word',
  (word) => {
    expect(interpretText(`What did I spend on ${word}?`)).toMatchObject({
      terms: [word],
      topics: [],
    });
  },
);

test.each([
  ['What did I spend last fortnight?', ['fortnight'], []],
  ['What did the Up’s sunroof cost?', ['sunroof'], []],
  ['Fuel costs in Italy', ['italy'], []],
  ['What has it gobbled up in fuel?', ['gobbled'], ['gobbled']],
])('"%s" has the terms %j, of which %j may be left out', (text, terms, optionalTerms) => {
  expect(interpretText(text)).toMatchObject({ terms, optionalTerms });
});

test('any conversation gets answers without an exception or a broken value', async () => {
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
  const scope = {
    today: TODAY,
    vehicles: listOwnedVehicles(server.context, owner.user.id),
    logbook: createLogbookReader(server.context, { today: TODAY, utcOffsetMs: 0 }),
    formatter: createFormatter('en-GB', owner.user),
    currency: 'EUR',
  };
  const toPhraseArbitrary = (entries) => fc.constantFrom(...entries.map(([phrase]) => phrase));
  const phraseArbitrary = fc.oneof(
    { weight: 4, arbitrary: toPhraseArbitrary(CUE_ENTRIES.filter(([, { cue }]) => cue)) },
    toPhraseArbitrary(TOPIC_ENTRIES),
    fc.constantFrom(...PERIOD_WORDS),
    fc.constantFrom(
      'last 999 years',
      '0 days ago',
      '31',
      'in 2026',
      'in 1999',
      'next year',
      'since',
      'to',
      'over 5',
      'partner',
      '9999-12-31',
      '"',
      '@7',
      '日本',
    ),
  );
  const questionArbitrary = fc
    .array(phraseArbitrary, { minLength: 1, maxLength: 4 })
    .map((phrases) => phrases.join(' '));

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
