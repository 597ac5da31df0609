import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  MAX_EXCHANGE_COUNT,
  MAX_QUESTION_LENGTH,
  SUGGESTED_QUESTIONS,
} from '../../../domain/assistant.js';
import { chatExchanges } from '../../src/db/schema/assistant.js';
import {
  addMember,
  addRecord,
  addVehicle,
  describeError,
  describeFieldError,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { acceptConsent, askQuestion, listMessages, startServerWithConsent } from './fixtures.js';

const listStoredExchanges = ({ database }) => database.select().from(chatExchanges).all();
const postQuestion = (client, fields) =>
  client.post('/assistant/messages', { text: 'What did I spend?', ...fields });

describe('consent and plan', () => {
  test('a question without consent is refused', async () => {
    const { owner } = await startServerWithVehicle();
    expect(await postQuestion(owner)).toMatchObject(describeError(403, 'consent_required'));
  });

  test('a question without Premium is refused', async () => {
    const { server, owner } = await startServerWithConsent();
    server.endPremium(owner);
    expect(await postQuestion(owner)).toMatchObject(describeError(403, 'premium_required'));
  });

  test('withdrawing consent deletes the history, even after Premium has ended', async () => {
    const { server, owner } = await startServerWithConsent();
    await askQuestion(owner, 'What is due?');
    server.endPremium(owner);

    const response = await owner.delete('/assistant/consent').expect(200);

    expect([response.body.aiConsentAt, listStoredExchanges(server)]).toEqual([null, []]);
  });
});

describe('history', () => {
  test('it lists each question, then its answer', async () => {
    const { owner, vehicle } = await startServerWithConsent();
    const answer = await askQuestion(owner, 'What is due?', { vehicleId: vehicle.id });

    expect(await listMessages(owner)).toMatchObject([
      { role: 'user', text: 'What is due?', vehicleId: vehicle.id },
      answer,
    ]);
  });

  test('a repeated question id returns the stored answer', async () => {
    const { owner } = await startServerWithConsent();
    const id = randomUUID();
    const answer = await askQuestion(owner, 'What is due?', { id });

    expect(await askQuestion(owner, 'What is due?', { id })).toEqual(answer);
    expect(await listMessages(owner)).toHaveLength(2);
  });

  test('deleting it leaves that of other users', async () => {
    const { server, owner, vehicle } = await startServerWithConsent();
    const member = addMember(server, vehicle, 'viewer', { premium: true });
    await acceptConsent(member);
    for (const client of [owner, member]) await askQuestion(client, 'What is due?');

    await owner.delete('/assistant/history').expect(204);

    expect(listStoredExchanges(server)).toMatchObject([{ userId: member.user.id }]);
  });

  test('it keeps the latest exchanges', async () => {
    const { owner } = await startServerWithConsent();
    for (let index = 0; index <= MAX_EXCHANGE_COUNT; index += 1)
      await askQuestion(owner, `Why ${index}?`);

    const messages = await listMessages(owner);

    expect([messages.length, messages[0].text]).toEqual([2 * MAX_EXCHANGE_COUNT, 'Why 1?']);
  }, 30_000);

  test('deleting a vehicle deletes the exchanges that drew on it', async () => {
    const { server, owner, vehicle } = await startServerWithConsent();
    await addVehicle(owner, { make: 'Renault', model: 'Clio' });
    await askQuestion(owner, 'What did I spend?');
    await askQuestion(owner, 'What did the Clio cost?');

    await owner.delete(`/vehicles/${vehicle.id}`).expect(204);

    expect(listStoredExchanges(server)).toMatchObject([{ question: 'What did the Clio cost?' }]);
  });

  test('deleting the account deletes it', async () => {
    const { server, owner } = await startServerWithConsent();
    await askQuestion(owner, 'What is due?');
    await owner.delete('/me').expect(200);
    expect(listStoredExchanges(server)).toEqual([]);
  });
});

describe('access', () => {
  test('an answer counts shared vehicles, and no other user’s', async () => {
    const { server, owner, vehicle } = await startServerWithConsent();
    const sharedRecord = await addRecord(owner, vehicle);
    await addRecord(owner, await addVehicle(owner, { model: '208' }));
    const member = addMember(server, vehicle, 'viewer', { premium: true });
    await acceptConsent(member);

    expect((await askQuestion(member, 'What did I spend?')).citedRecordIds).toEqual([
      sharedRecord.id,
    ]);
  });

  test('a revoked member no longer sees the answers about the vehicle', async () => {
    const { server, owner, vehicle } = await startServerWithConsent();
    const member = addMember(server, vehicle, 'viewer', { premium: true });
    await acceptConsent(member);
    await askQuestion(member, 'Summarise my history');

    await owner.delete(`/vehicles/${vehicle.id}/members/${member.membershipId}`).expect(204);

    expect(await listMessages(member)).toEqual([]);
  });

  test('the filter applies, unless the question names a vehicle', async () => {
    const { owner, vehicle } = await startServerWithConsent();
    const filteredRecord = await addRecord(owner, vehicle);
    const namedRecord = await addRecord(
      owner,
      await addVehicle(owner, { make: 'Renault', model: 'Clio' }),
    );
    const listCitations = async (text) =>
      (await askQuestion(owner, text, { vehicleId: vehicle.id })).citedRecordIds;

    expect(await listCitations('What did I spend?')).toEqual([filteredRecord.id]);
    expect(await listCitations('What did the Clio cost?')).toEqual([namedRecord.id]);
  });
});

describe('input', () => {
  test.each([
    ['text', ' '],
    ['text', 'a'.repeat(MAX_QUESTION_LENGTH + 1)],
    ['locale', 'not a locale'],
  ])('an invalid %s is refused', async (field, value) => {
    const { owner } = await startServerWithConsent();
    expect(await postQuestion(owner, { [field]: value })).toMatchObject(describeFieldError(field));
  });

  test('every suggested question is understood, also on an empty logbook', async () => {
    const { owner } = await startServerWithConsent();
    for (const question of SUGGESTED_QUESTIONS) {
      expect((await askQuestion(owner, question)).text).not.toMatch(
        /understand|misread|into account|matching/,
      );
    }
  });
});
