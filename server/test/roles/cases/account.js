import { DEMO_EMAIL, TEST_LOGIN_CODE } from '../../../../dev/server/testLogins.mjs';
import { createAppleOverrides, signInWithApple } from '../../support/appleServer.js';
import { buildReceipt } from '../../support/fixtures.js';
import { EVERYONE, SIGNED_IN } from '../callers.js';

export default {
  'GET /health': { allowed: EVERYONE, send: (caller) => caller.get('/health') },
  'POST /auth/code': {
    allowed: EVERYONE,
    send: (caller) => caller.post('/auth/code', { email: DEMO_EMAIL }),
  },
  'POST /auth/verify': {
    allowed: EVERYONE,
    async send(caller) {
      await caller.post('/auth/code', { email: DEMO_EMAIL });
      return caller.post('/auth/verify', { email: DEMO_EMAIL, code: TEST_LOGIN_CODE });
    },
  },
  'POST /auth/sign-out': { allowed: SIGNED_IN, send: (caller) => caller.post('/auth/sign-out') },
  'POST /auth/apple/nonce': {
    allowed: EVERYONE,
    createOverrides: createAppleOverrides,
    send: (caller) => caller.post('/auth/apple/nonce'),
  },
  'POST /auth/apple': {
    allowed: EVERYONE,
    createOverrides: createAppleOverrides,
    send: (caller) => signInWithApple(caller),
  },
  'GET /billing': { allowed: SIGNED_IN, send: (caller) => caller.get('/billing') },
  'POST /billing/receipts': {
    allowed: SIGNED_IN,
    send: (caller) => caller.post('/billing/receipts', buildReceipt()),
  },
  'DELETE /me': { allowed: SIGNED_IN, send: (caller) => caller.delete('/me') },
  'GET /me': { allowed: SIGNED_IN, send: (caller) => caller.get('/me') },
  'PATCH /me': { allowed: SIGNED_IN, send: (caller) => caller.patch('/me', { units: 'mi' }) },
};
