import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createAssistantAdapters } from '../../src/adapters/assistantAdapters.js';
import { chatExchanges } from '../../src/db/schema/assistant.js';
import { assistantSettings } from '../../src/settings/assistant.js';
import { readSettings } from '../../src/settings/settings.js';
import { addRecord, addVehicle, buildRecord, describeError } from '../support/fixtures.js';
import { askQuestion, startServerWithConsent } from './fixtures.js';
import { createCompletion, startModelServer } from './modelServer.js';

const RECORD_ID = randomUUID();
const QUESTION = 'How much did I spend on tolls?';
const RULE_ANSWER = {
  text: expect.stringMatching(/^You spent €1,250.00/),
  citedRecordIds: [RECORD_ID],
};

const createReply = (text, citedRecordIds = [RECORD_ID]) =>
  createCompletion(JSON.stringify({ text, citedRecordIds }));
const getPrompt = ({ body }) => body.messages.map(({ content }) => content).join('\n');

async function startServerWithModel(respond, { pathSuffix = '/v1', ...environment } = {}) {
  const { url, requests } = await startModelServer(respond);
  const settings = readSettings(z.object(assistantSettings), {
    MODEL_SERVER_URL: url + pathSuffix,
    ...environment,
  });
  const fixture = await startServerWithConsent(createAssistantAdapters({ settings }));
  await addRecord(fixture.owner, fixture.vehicle, {
    id: RECORD_ID,
    category: 'tolls',
    amountMinor: 125_000,
  });
  return { ...fixture, requests };
}

test('the model words the answer from the computed facts', async () => {
  const { owner, requests } = await startServerWithModel(() => createReply('Tolls came to €1250.'));

  expect(await askQuestion(owner, QUESTION)).toMatchObject({
    text: 'Tolls came to €1250.',
    citedRecordIds: [RECORD_ID],
  });
  expect(getPrompt(requests[0])).toMatch(new RegExp(`You spent €1,250.00[^]*${RECORD_ID}`));
});

test.each(['', '/v1/'])(
  'the request follows the protocol with the URL suffix "%s"',
  async (pathSuffix) => {
    const environment = { pathSuffix, MODEL_NAME: 'local-model', MODEL_SERVER_API_KEY: 'secret' };
    const { owner, requests } = await startServerWithModel(() => createReply('Done.'), environment);

    await askQuestion(owner, QUESTION);

    expect(requests).toMatchObject([
      {
        path: '/v1/chat/completions',
        headers: { authorization: 'Bearer secret' },
        body: {
          model: 'local-model',
          messages: [{ role: 'system' }, { role: 'user' }],
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'answer', schema: { type: 'object' } },
          },
        },
      },
    ]);
  },
);

test('citations that were not supplied are discarded', async () => {
  const otherRecordId = randomUUID();
  const { owner, vehicle } = await startServerWithModel(() =>
    createReply('Done.', [otherRecordId, 'invented', RECORD_ID, RECORD_ID]),
  );
  await addRecord(owner, vehicle, { id: otherRecordId, category: 'wash' });

  expect((await askQuestion(owner, QUESTION)).citedRecordIds).toEqual([RECORD_ID]);
});

test('reasoning and a code fence around the JSON are ignored', async () => {
  const content =
    '<think>12 + 30 = 42</think>\n```json\n{"text": "Done.", "citedRecordIds": []}\n```';
  const { owner } = await startServerWithModel(() => createCompletion(content));

  expect((await askQuestion(owner, QUESTION)).text).toBe('Done.');
});

test.each([
  ['plain text', () => createCompletion('You spent a lot.')],
  ['JSON that is cut short', () => createCompletion('{"text": "You sp')],
  ['JSON of another shape', () => createCompletion('{"answer": "Done."}')],
  ['an empty text', () => createReply(' ')],
  ['null content', () => createCompletion(null)],
  ['no choice', () => ({ choices: [] })],
  ['a figure that was not supplied', () => createReply('Tolls came to €1,520.00.')],
  ['a body that is not JSON', (_request, response) => void response.end('<html>')],
  [
    'status 503',
    (_request, response) => void response.writeHead(503).end('{"error": {"code": 503}}'),
  ],
  ['a closed connection', (_request, response) => void response.destroy()],
])('after %s, the answer is worded by rule', async (_name, respond) => {
  const { owner } = await startServerWithModel(respond);
  expect(await askQuestion(owner, QUESTION)).toMatchObject(RULE_ANSWER);
});

test.each([
  ['headers', () => {}],
  ['body', (_request, response) => void response.write('{"choices": [')],
])('after a timeout on the %s, the answer is worded by rule', async (_name, respond) => {
  const { owner } = await startServerWithModel(respond, { MODEL_TIMEOUT_SECONDS: '0.2' });
  expect(await askQuestion(owner, QUESTION)).toMatchObject(RULE_ANSWER);
});

test('a redirect is not followed', async () => {
  const target = await startModelServer(() => createReply('Done.'));
  const { owner } = await startServerWithModel(
    (_request, response) => void response.writeHead(307, { Location: target.url }).end(),
  );

  await askQuestion(owner, QUESTION);

  expect(target.requests).toEqual([]);
});

test('a question that the rules do not understand gets a summary of the user’s own logbook', async () => {
  const { server, owner, requests } = await startServerWithModel(() => createReply('Done.'));
  const stranger = server.signIn();
  await addVehicle(stranger, { make: 'Lancia' });

  await askQuestion(owner, 'Why is it so dear to own?');

  expect(getPrompt(requests[0])).toContain('The Peugeot 308 is at');
  expect(getPrompt(requests[0])).not.toMatch(/Lancia|owner@example\.com/);
});

test('the prompt of a large logbook with long notes stays within its budget', async () => {
  const { owner, vehicle, requests } = await startServerWithModel(() => createReply('Done.'));
  const items = Array.from({ length: 60 }, () =>
    buildRecord(vehicle, { title: 'Toll '.repeat(39), notes: 'gate '.repeat(200) }),
  );
  await owner.post('/records/batch', { items }).expect(200);

  await askQuestion(owner, 'Show the last 50 tolls');

  expect(getPrompt(requests[0]).length).toBeLessThan(6500);
});

test('the model receives nothing without consent', async () => {
  const { owner, requests } = await startServerWithModel(() => createReply('Done.'));
  await owner.delete('/assistant/consent');

  await owner.post('/assistant/messages', { text: QUESTION }).expect(403);

  expect(requests).toEqual([]);
});

test('an answer is not stored when consent is withdrawn while the model writes it', async () => {
  const { server, owner } = await startServerWithModel(async () => {
    await owner.delete('/assistant/consent');
    return createReply('Done.');
  });

  const response = await owner.post('/assistant/messages', { text: QUESTION });

  expect(response).toMatchObject(describeError(403, 'consent_required'));
  expect(server.database.select().from(chatExchanges).all()).toEqual([]);
});
