import { expect, test } from 'vitest';
import { buildReminder } from '../reminders/fixtures.js';
import { addRecord, addVehicle, postCreated } from '../support/fixtures.js';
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

test('a part’s typical life is round in the user’s units', async () => {
  const records = [{ kind: 'maintenance', odometer: 50_100, partIds: ['engine_oil'] }];
  const preferences = { units: 'mi' };
  expect(await getAnswerText('How worn is the oil?', { records, preferences })).toContain(
    'service life of 9,000 mi',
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

test('an exception keeps the records that have no category', async () => {
  const records = [
    { category: 'tolls', amountMinor: 500 },
    { kind: 'maintenance', amountMinor: 7000 },
  ];
  expect(await getAnswerText('Costs except tolls and diesel', { records })).toContain('€70.00');
});

test('a limit on the amount leaves out other currencies', async () => {
  const records = [{ amountMinor: 15_000 }, { amountMinor: 15_000, currency: 'CHF' }];
  expect(await getAnswerText('Expenses between 100 and 200 euros', { records })).toMatch(
    /^I found 1 record of €100 to €200/,
  );
});

test('the user’s own currency may be named', async () => {
  const records = [{ amountMinor: 900, currency: 'USD' }];
  const preferences = { currency: 'USD' };
  expect(await getAnswerText('How many dollars did I spend?', { records, preferences })).toContain(
    '$9.00',
  );
});

test.each([
  ['Costs in 2021, 2022, 2023, 2024 and 2025', 'up to 4 periods'],
  ['Tolls, parking, fines, tax, insurance and washes', 'up to 5 things'],
])('"%s" is past a limit', async (question, expected) => {
  expect(await getAnswerText(question, { records: [] })).toContain(expected);
});

test('records are counted by month', async () => {
  const records = [{ date: '2026-02-01' }, { date: '2026-02-09' }, { date: '2026-03-01' }];
  expect(await getAnswerText('How many expenses each month?', { records })).toContain(
    '• March 2026: 1\n• February 2026: 2',
  );
});

test('the worst price is the highest', async () => {
  const records = [
    createFill('2026-02-01', null, 10, { amountMinor: 2000 }),
    createFill('2026-03-01', null, 10, { amountMinor: 1500 }),
  ];
  expect(await getAnswerText('Worst price per litre', { records })).toMatch(
    /highest price:\n.*€2\.000/,
  );
});

test('a cost per km counts only the distance of the vehicles with that cost', async () => {
  const { owner, vehicle } = await startServerWithConsent();
  const electricCar = await addVehicle(owner, { model: 'e-208', fuelType: 'electric' });
  await addRecord(owner, vehicle, createFill('2026-02-01', 50_100, 6, { amountMinor: 1000 }));
  await addRecord(owner, electricCar, createFill('2026-02-01', 50_900, 40));

  expect((await askQuestion(owner, 'Diesel cost per km')).text).toContain('€0.100 per km');
});

test('what is due cites the record that last completed each reminder', async () => {
  const { owner, vehicle } = await startServerWithConsent();
  const reminder = buildReminder(vehicle, { intervalKm: 500 });
  await postCreated(owner, '/reminders', reminder);
  const service = { kind: 'maintenance', odometer: 51_000, reminderIds: [reminder.id] };
  const { id } = await addRecord(owner, vehicle, service);

  expect((await askQuestion(owner, 'What is due?')).citedRecordIds).toEqual([id]);
});
