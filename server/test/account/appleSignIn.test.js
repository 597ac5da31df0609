import { describe, expect, test } from 'vitest';
import { generateRsaKeys, signInWithApple, startAppleServer } from '../support/appleServer.js';
import { describeError } from '../support/fixtures.js';
import { createClient, START_TIME_MS, startTestServer } from '../support/testServer.js';

const INVALID_TOKEN = describeError(401, 'invalid_identity_token');
const UNAVAILABLE = describeError(503, 'apple_unavailable');

async function startServers() {
  const apple = await startAppleServer();
  const server = await startTestServer({ appleClient: apple.appleClient });
  return { apple, server, signIn: (options) => signInWithApple(server.anonymous, options) };
}

const requestNonce = async (server) =>
  (await server.anonymous.post('/auth/apple/nonce')).body.nonce;

describe('sign-in', () => {
  test('a valid token creates the account with its name', async () => {
    const { signIn } = await startServers();
    const response = await signIn({ displayName: 'Driver' });
    expect(response.body.user).toMatchObject({
      email: 'driver@example.com',
      displayName: 'Driver',
    });
  });

  test.each([
    ['issuer', { iss: 'https://example.com' }],
    ['audience', { aud: 'com.example.other' }],
    ['expiry', { exp: START_TIME_MS / 1000 - 1 }],
    ['nonce', { nonce: 'not-issued' }],
    ['missing nonce', { nonce: undefined }],
  ])('a token is refused for its %s', async (_name, claims) => {
    const { signIn } = await startServers();
    expect(await signIn({ claims })).toMatchObject(INVALID_TOKEN);
  });

  test('a token signed with another key is refused', async () => {
    const { signIn } = await startServers();
    expect(await signIn({ privateKey: generateRsaKeys().privateKey })).toMatchObject(INVALID_TOKEN);
  });

  test('a nonce works once', async () => {
    const { server, signIn } = await startServers();
    const claims = { nonce: await requestNonce(server) };
    expect((await signIn({ claims })).status).toBe(200);
    expect(await signIn({ claims })).toMatchObject(INVALID_TOKEN);
  });

  test('a nonce expires after 10 minutes', async () => {
    const { server, signIn } = await startServers();
    const claims = { nonce: await requestNonce(server) };
    server.clock.advance(600_000);
    expect(await signIn({ claims })).toMatchObject(INVALID_TOKEN);
  });

  test('the account is keyed on sub, not on the address', async () => {
    const { signIn } = await startServers();
    const first = await signIn();
    const second = await signIn({ claims: { email: undefined } });
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test.each([true, 'true'])('email_verified %j links the existing account', async (isVerified) => {
    const { server, signIn } = await startServers();
    const { user } = server.signIn({ email: 'driver@example.com' });
    const response = await signIn({
      claims: { email: 'Driver@example.com', email_verified: isVerified },
    });
    expect(response.body.user.id).toBe(user.id);
  });

  test.each([false, 'false', undefined])('email_verified %j links nothing', async (isVerified) => {
    const { server, signIn } = await startServers();
    server.signIn({ email: 'driver@example.com' });
    const response = await signIn({ claims: { email_verified: isVerified } });
    expect(response).toMatchObject(describeError(403, 'email_unverified'));
  });

  test('an unreachable key set gives 503', async () => {
    const { apple, signIn } = await startServers();
    await apple.close();
    expect(await signIn()).toMatchObject(UNAVAILABLE);
  });

  test('a server without Apple settings gives 503', async () => {
    const server = await startTestServer({ appleClient: undefined });
    expect(await server.anonymous.post('/auth/apple/nonce')).toMatchObject(UNAVAILABLE);
  });
});

describe('account deletion', () => {
  const deleteAccount = async (server, { body }) =>
    (await createClient(server.url, body.token).delete('/me')).body;

  test("revokes Apple's refresh token", async () => {
    const { apple, server, signIn } = await startServers();
    expect(await deleteAccount(server, await signIn())).toEqual({ needsManualAppleUnlink: false });
    expect(apple.revokedTokens).toEqual(['refresh-code']);
  });

  test('asks for a manual unlink when the code exchange had failed', async () => {
    const { server, signIn } = await startServers();
    const session = await signIn({ authorizationCode: 'expired' });
    expect(await deleteAccount(server, session)).toEqual({ needsManualAppleUnlink: true });
  });

  test('asks for a manual unlink when Apple is unreachable', async () => {
    const { apple, server, signIn } = await startServers();
    const session = await signIn();
    await apple.close();
    expect(await deleteAccount(server, session)).toEqual({ needsManualAppleUnlink: true });
  });
});
