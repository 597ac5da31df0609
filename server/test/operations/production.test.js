import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { getDataPaths, prepareDataDirectory } from '../../src/dataDirectory.js';
import { createTemporaryDirectory, startProductionServer } from '../support/processes.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createClient } from '../support/testServer.js';

const EMAIL = 'demo@example.com';

async function startServers(settings) {
  const smtp = await startSmtpServer();
  const server = await startProductionServer({
    DATA_DIRECTORY: createTemporaryDirectory(),
    SMTP_URL: smtp.url,
    ...settings,
  });
  return { smtp, server, client: createClient(server.url) };
}

test('a user signs in with a code sent by SMTP, and the log holds neither code nor token', async () => {
  const { smtp, server, client } = await startServers();
  await client.post('/auth/code', { email: EMAIL }).expect(204);
  const [, code] = /Subject: (\d{6})/.exec(smtp.messages[0].source);
  const { body } = await client.post('/auth/verify', { email: EMAIL, code }).expect(200);
  await createClient(server.url, body.token).get('/me').expect(200);
  await server.stop();

  const log = server.logLines.join('\n');
  expect(log).toContain('"path":"/me"');
  expect([code, body.token, EMAIL].filter((secret) => log.includes(secret))).toEqual([]);
});

test('SIGTERM lets an open request finish, then exits with code 0', async () => {
  const { server } = await startServers();
  const request = createHttpRequest(`${server.url}/auth/code`, {
    method: 'POST',
    agent: false,
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(request, 'continue');

  const exitCode = server.stop('SIGTERM');
  await vi.waitUntil(() => server.logLines.some((line) => line.includes('Shutting down')), 10_000);
  request.end(JSON.stringify({ email: EMAIL }));

  const [response] = await once(request, 'response');
  expect([response.statusCode, await exitCode]).toEqual([204, 0]);
});

test('invalid settings stop the start and are all named', async () => {
  await expect(startServers({ PORT: 'http', MAIL_FROM: '' })).rejects.toThrow(
    /Exit code 1.*PORT.*MAIL_FROM/s,
  );
});

test('stored files without their database stop the start', async () => {
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(join(prepareDataDirectory(dataDirectory).fileDirectory, 'invoice.pdf'), 'content');
  await expect(startServers({ DATA_DIRECTORY: dataDirectory })).rejects.toThrow(
    /Exit code 1.*kilomark.sqlite is missing/s,
  );
});

test("only the server's user can read the database", async () => {
  const dataDirectory = createTemporaryDirectory();
  await startServers({ DATA_DIRECTORY: dataDirectory });
  expect(statSync(getDataPaths(dataDirectory).databasePath).mode & 0o777).toBe(0o600);
});
