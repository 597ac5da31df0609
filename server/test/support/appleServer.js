import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { onTestFinished } from 'vitest';
import { createAppleClient } from '../../src/adapters/appleClient.js';
import { startHttpServer } from '../../src/httpServer.js';
import { createTestClock, START_TIME_MS } from './testServer.js';

// A loopback stand-in for Apple's three endpoints, written from their description.

const ISSUER = 'https://appleid.apple.com';
const CREDENTIALS = { clientId: 'com.example.kilomark', teamId: 'TEAM123456', keyId: 'KEY1234567' };
const SIGNING_KEY_ID = 'signing-key';

export const generateRsaKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
const signingKeys = generateRsaKeys();
const teamKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

async function verifyClientSecret(request, _response, next) {
  await jwtVerify(request.body.client_secret, teamKeys.publicKey, {
    issuer: CREDENTIALS.teamId,
    subject: request.body.client_id,
    audience: ISSUER,
    currentDate: new Date(START_TIME_MS),
  });
  next();
}

/** Returns the `appleClient`, the `revokedTokens`, and `close`, which makes Apple unreachable. */
export async function startAppleServer() {
  const revokedTokens = [];
  const publicJwk = { ...signingKeys.publicKey.export({ format: 'jwk' }), kid: SIGNING_KEY_ID };
  const app = express()
    .get('/auth/keys', (_request, response) => response.json({ keys: [publicJwk] }))
    .use(express.urlencoded(), verifyClientSecret)
    .post('/auth/token', ({ body }, response) => {
      if (body.code === 'expired') response.status(400).json({ error: 'invalid_grant' });
      else response.json({ refresh_token: `refresh-${body.code}` });
    })
    .post('/auth/revoke', ({ body }, response) => {
      revokedTokens.push(body.token);
      response.end();
    });
  const { url, close } = await startHttpServer(app, {
    host: '127.0.0.1',
    port: 0,
    gracePeriodMs: 0,
  });
  onTestFinished(close);

  const privateKeyPem = teamKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
  const appleClient = createAppleClient({
    ...CREDENTIALS,
    url,
    privateKeyPem,
    clock: createTestClock(),
  });
  return { appleClient, revokedTokens, close };
}

export async function createAppleOverrides() {
  const { appleClient } = await startAppleServer();
  return { appleClient };
}

/** Requests a nonce, signs an identity token that `claims` override, and posts it. */
export async function signInWithApple(client, { claims, privateKey, ...body } = {}) {
  const {
    body: { nonce },
  } = await client.post('/auth/apple/nonce');
  const identityToken = await new SignJWT({
    iss: ISSUER,
    aud: CREDENTIALS.clientId,
    sub: '001234.abcdef',
    exp: START_TIME_MS / 1000 + 600,
    email: 'driver@example.com',
    email_verified: true,
    nonce,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
    .sign(privateKey ?? signingKeys.privateKey);
  return client.post('/auth/apple', { identityToken, authorizationCode: 'code', ...body });
}
