import { DEMO_EMAIL, TEST_LOGIN_CODE } from '../../../../dev/server/testLogins.mjs';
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
  'GET /me': { allowed: SIGNED_IN, send: (caller) => caller.get('/me') },
  'PATCH /me': { allowed: SIGNED_IN, send: (caller) => caller.patch('/me', { units: 'mi' }) },
};
