import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDevSession } from '../../../dev/server/devRoutes.mjs';
import { FAKE_SCAN_FIELDS } from '../../../dev/server/fakeExtractor.mjs';
import { startDevServer } from '../../../dev/server/startDevServer.mjs';
import {
  MAX_ATTEMPT_COUNT,
  MAX_QUEUED_SCANS_PER_USER,
} from '../../src/services/documents/scanQueue.js';
import { describeError, postCreated, startServerWithVehicle } from '../support/fixtures.js';
import { createClient, startTestServer } from '../support/testServer.js';
import { addDocument, createFastOverrides } from './documentFixtures.js';

const blockedExtractor = {
  async extractFields({ signal }) {
    await once(signal, 'abort');
    throw signal.reason;
  },
};

const startServer = (extractor) =>
  startServerWithVehicle({ ...createFastOverrides(), ...(extractor && { extractor }) });

async function startScan(client) {
  const { id: documentId } = await addDocument(client);
  return postCreated(client, '/scans', { documentId, target: 'invoice' });
}

const pollScan = (client, { id }) =>
  expect.poll(async () => (await client.get(`/scans/${id}`)).body);

test("a scan is queued, then done with the extractor's fields", async () => {
  const { owner } = await startServer();
  const scan = await startScan(owner);
  expect(scan).toMatchObject({ status: 'queued', fields: {} });
  await pollScan(owner, scan).toMatchObject({ status: 'done', fields: FAKE_SCAN_FIELDS.invoice });
});

test('a scan that finds no field has failed', async () => {
  const { owner } = await startServer({ extractFields: async () => ({}) });
  await pollScan(owner, await startScan(owner)).toMatchObject({ status: 'failed', fields: {} });
});

test('the queue continues after an extractor error', async () => {
  const { owner } = await startServer({ extractFields: () => Promise.reject(new Error('crash')) });
  await startScan(owner);
  await pollScan(owner, await startScan(owner)).toMatchObject({ status: 'failed' });
});

test('repeating the request returns the same scan', async () => {
  const { owner } = await startServer(blockedExtractor);
  const scan = await startScan(owner);
  const { documentId, target } = scan;
  expect(await postCreated(owner, '/scans', { documentId, target })).toEqual(scan);
});

test('a user cannot queue more than MAX_QUEUED_SCANS_PER_USER scans', async () => {
  const { owner } = await startServer(blockedExtractor);
  for (let index = 0; index < MAX_QUEUED_SCANS_PER_USER; index += 1) await startScan(owner);
  const { id: documentId } = await addDocument(owner);
  const response = await owner.post('/scans', { documentId, target: 'invoice' });
  expect(response).toMatchObject(describeError(429, 'rate_limited'));
});

test.each([
  [1, 'done'],
  [MAX_ATTEMPT_COUNT, 'failed'],
])('a scan interrupted by %i restarts is %s', async (restartCount, status) => {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'kilomark-test-'));
  onTestFinished(() => rm(dataDirectory, { recursive: true }));
  const options = { ...createFastOverrides(), dataDirectory };
  const email = 'owner@example.com';
  let scan;
  for (let index = 0; index < restartCount; index += 1) {
    const server = await startDevServer({ ...options, extractor: blockedExtractor });
    const { token } = createDevSession(server.context, { email });
    scan ??= await startScan(createClient(server.url, token));
    await server.close();
  }

  const server = await startTestServer(options);

  await pollScan(server.signIn({ email }), scan).toMatchObject({ status });
});
