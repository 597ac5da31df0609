import { describe, expect, test } from 'vitest';
import { dumpRowsAsText } from '../support/database.js';
import { describeError, describeFieldError } from '../support/fixtures.js';
import { createClient, startTestServer } from '../support/testServer.js';

const EMAIL = 'driver@example.com';
const INVALID_CODE = describeError(401, 'invalid_code');

async function requestCode(server, email = EMAIL) {
  await server.anonymous.post('/auth/code', { email }).expect(204);
  return /\d{6}/.exec(server.mailbox.at(-1).text)[0];
}

const verifyCode = (server, code, fields) =>
  server.anonymous.post('/auth/verify', { email: EMAIL, code, ...fields });

const signIn = async (server, fields) =>
  (await verifyCode(server, await requestCode(server), fields)).body;

async function failAttempts(server, code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < attemptCount; index++)
    await verifyCode(server, wrongCode).expect(401);
}

describe('codes', () => {
  test('the e-mailed code opens a session', async () => {
    const server = await startTestServer();
    const { token } = await signIn(server);
    const response = await createClient(server.url, token).get('/me');
    expect(response.body).toMatchObject({ email: EMAIL, units: 'km', premiumUntil: null });
  });

  test('an address ignores case and surrounding spaces', async () => {
    const server = await startTestServer();
    const code = await requestCode(server, ' Driver@Example.COM ');
    const response = await verifyCode(server, code, { email: 'DRIVER@example.com' });
    expect(response.body.user.email).toBe(EMAIL);
  });

  test.each(['driver', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'the address %j is refused',
    async (email) => {
      const server = await startTestServer();
      expect(await server.anonymous.post('/auth/code', { email })).toMatchObject(
        describeFieldError('email'),
      );
    },
  );

  test('a code of another length is a wrong code', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);
    expect(await verifyCode(server, code.slice(1))).toMatchObject(INVALID_CODE);
  });

  test('a code works once', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);
    await verifyCode(server, code).expect(200);
    expect(await verifyCode(server, code)).toMatchObject(INVALID_CODE);
  });

  test.each([
    [599_999, 200],
    [600_000, 401],
  ])('after %i ms a code gets %i', async (delayMs, status) => {
    const server = await startTestServer();
    const code = await requestCode(server);
    server.clock.advance(delayMs);
    expect((await verifyCode(server, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts the right code gets %i', async (attemptCount, status) => {
    const server = await startTestServer();
    const code = await requestCode(server);
    await failAttempts(server, code, attemptCount);
    expect((await verifyCode(server, code)).status).toBe(status);
  });

  test('a new code replaces the previous one', async () => {
    const codes = ['111111', '222222'];
    const server = await startTestServer({ generateSignInCode: () => codes.shift() });
    const firstCode = await requestCode(server);
    await requestCode(server);
    expect(await verifyCode(server, firstCode)).toMatchObject(INVALID_CODE);
  });

  test("a code does not open another address's account", async () => {
    const server = await startTestServer();
    const code = await requestCode(server, 'other@example.com');
    expect(await verifyCode(server, code)).toMatchObject(INVALID_CODE);
  });

  test('the database does not hold the code', async () => {
    const server = await startTestServer();
    const code = await requestCode(server);
    expect(dumpRowsAsText(server.database)).not.toContain(`"${code}"`);
  });
});

describe('sessions', () => {
  test('the database does not hold the token', async () => {
    const server = await startTestServer();
    const { token } = await signIn(server);
    expect(dumpRowsAsText(server.database)).not.toContain(token);
  });

  test('sign-out revokes only the current session', async () => {
    const server = await startTestServer();
    const [phone, tablet] = [server.signIn({ email: EMAIL }), server.signIn({ email: EMAIL })];
    await phone.post('/auth/sign-out').expect(204);
    expect(await phone.get('/me')).toMatchObject(describeError(401, 'unauthenticated'));
    expect((await tablet.get('/me')).status).toBe(200);
  });

  test('preferences apply only when the account is created', async () => {
    const server = await startTestServer();
    await signIn(server, { preferences: { units: 'mi', currency: 'GBP' } });
    const { user } = await signIn(server, { preferences: { units: 'km', currency: 'USD' } });
    expect(user).toMatchObject({ units: 'mi', currency: 'GBP', volumeUnit: 'l' });
  });
});

describe('rate limits', () => {
  const RATE_LIMITED = describeError(429, 'rate_limited');

  test('an address gets 8 codes an hour, whatever its case', async () => {
    const server = await startTestServer({ rateLimitMultiplier: 1 });
    for (let index = 0; index < 8; index++) await requestCode(server);
    const response = await server.anonymous.post('/auth/code', { email: EMAIL.toUpperCase() });
    expect(response).toMatchObject(RATE_LIMITED);
  });

  test('a client gets 100 codes an hour', async () => {
    const server = await startTestServer({ rateLimitMultiplier: 1 });
    for (let index = 0; index < 100; index++) await requestCode(server, `user${index}@example.com`);
    expect(await server.anonymous.post('/auth/code', { email: EMAIL })).toMatchObject(RATE_LIMITED);
  });
});
