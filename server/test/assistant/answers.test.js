import { expect, test } from 'vitest';
import { addRecord } from '../support/fixtures.js';
import { askQuestion, startServerWithConsent } from './fixtures.js';

async function getAnswerText(question, { records, preferences, ...fields }) {
  const { owner, vehicle } = await startServerWithConsent();
  if (preferences) await owner.patch('/me', preferences).expect(200);
  for (const record of records) await addRecord(owner, vehicle, record);
  return (await askQuestion(owner, question, fields)).text.replace(/[\u00a0\u202f]/g, ' ');
}

const createFill = (date, odometer, quantity, fields) => ({
  kind: 'fuel',
  date,
  odometer,
  quantity,
  fullTank: true,
  ...fields,
});

test('currencies are never added', async () => {
  const records = [{ amountMinor: 1000 }, { amountMinor: 500, currency: 'JPY' }];
  expect(await getAnswerText('What did I spend?', { records, locale: 'en-US' })).toContain(
    '€10.00 + ¥500',
  );
});

test('a refund lowers the total', async () => {
  const records = [{ amountMinor: 5000 }, { amountMinor: -1200 }];
  expect(await getAnswerText('What did I spend?', { records })).toContain('€38.00');
});

test('figures are in the user’s units', async () => {
  const records = [
    createFill('2026-02-01', 50_000, 40),
    createFill('2026-03-01', 50_643.738, 45.4609),
  ];
  const preferences = { units: 'mi', economyUnit: 'mpgUk' };
  expect(await getAnswerText('What is my consumption?', { records, preferences })).toMatch(
    /40\.0 mpg.*400 mi/,
  );
});

test('numbers follow the phone’s locale', async () => {
  const records = [{ amountMinor: 123_456 }];
  expect(await getAnswerText('What did I spend?', { records, locale: 'fr-FR' })).toContain(
    '1 234,56 €',
  );
});

test('"today" is the caller’s local date', async () => {
  const records = [
    { date: '2026-06-15', amountMinor: 100 },
    { date: '2026-06-16', amountMinor: 200 },
  ];
  expect(
    await getAnswerText('What did I spend today?', { records, utcOffsetMinutes: 780 }),
  ).toContain('€2.00');
});

test('a period’s consumption includes a partial fill before its start', async () => {
  const records = [
    createFill('2026-03-20', 51_000, 40),
    createFill('2026-03-28', 51_300, 20, { fullTank: false }),
    createFill('2026-04-05', 51_600, 22),
  ];
  expect(await getAnswerText('Consumption in April', { records })).toContain('7.0 L/100 km');
});

test('an imported record without parts is found by its French title', async () => {
  const records = [{ kind: 'maintenance', title: 'Vidange moteur', date: '2026-02-03' }];
  expect(await getAnswerText('When was the last oil change?', { records })).toContain('3 Feb 2026');
});

test('a mention in a note is not taken for the work itself', async () => {
  const records = [{ kind: 'maintenance', title: 'Service', notes: 'Tyres will need replacing.' }];
  expect(await getAnswerText('When were the tyres replaced?', { records })).toMatch(
    /^I found no record.*notes mention it/,
  );
});

test('a part whose name starts with a topic is found by its words', async () => {
  const records = [
    createFill('2026-02-01', null, 40),
    { kind: 'maintenance', title: 'Fuel pump', amountMinor: 31_000 },
  ];
  expect(await getAnswerText('How much did the fuel pump cost?', { records })).toContain(
    'You spent €310.00',
  );
});

test('a vendor may be named like a word of the vocabulary', async () => {
  const records = [{ vendor: 'Total', amountMinor: 700 }, { vendor: 'Esso' }];
  expect(await getAnswerText('How much did I spend at Total?', { records })).toContain(
    'You spent €7.00',
  );
});

test('the cost of a part says when the visit covered other work', async () => {
  const records = [{ kind: 'maintenance', partIds: ['engine_oil', 'timing_belt'] }];
  expect(await getAnswerText('What did the oil cost?', { records })).toContain(
    'includes other work',
  );
});
