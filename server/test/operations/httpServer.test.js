import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { text } from 'node:stream/consumers';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { startHttpServer } from '../../src/httpServer.js';

const CLIENT_COUNT = 40;

async function sendRequest(url, agent) {
  const [response] = await once(get(url, { agent }), 'response');
  await text(response);
}

const createAgents = () =>
  Array.from({ length: CLIENT_COUNT }, () => new Agent({ keepAlive: true }));

test('busy connections do not keep new ones waiting', async () => {
  const app = express().use((_request, response) => response.end());
  const { url, close } = await startHttpServer(app, {
    host: '127.0.0.1',
    port: 0,
    gracePeriodMs: 0,
  });
  onTestFinished(close);
  const busyAgents = createAgents();
  await Promise.all(busyAgents.map((agent) => sendRequest(url, agent)));

  let isWaiting = true;
  let overtakingCount = 0;
  const busyClients = busyAgents.map(async (agent) => {
    for (; isWaiting; overtakingCount += 1) await sendRequest(url, agent);
  });
  await Promise.all(createAgents().map((agent) => sendRequest(url, agent)));
  isWaiting = false;
  await Promise.all(busyClients);

  expect(overtakingCount / CLIENT_COUNT).toBeLessThan(5);
});
