import { z } from 'zod';
import { DAY_MS } from '../../../domain/dates.js';
import { getEmailKey, HOUR_MS } from '../middleware/limitRate.js';
import { initialPreferencesSchema, sessionSchema } from '../schemas/users.js';
import { emailSchema } from '../schemas/values.js';
import { revokeSession } from '../services/auth/sessions.js';
import { sendSignInCode, signInWithCode } from '../services/auth/signInCodes.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'E-mail a one-time sign-in code',
    access: 'public',
    request: { body: z.strictObject({ email: emailSchema }) },
    rateLimits: [
      { limit: 100, windowMs: HOUR_MS },
      { limit: 8, windowMs: HOUR_MS, getKey: getEmailKey, skipsUnavailable: true },
      { limit: 20, windowMs: DAY_MS, getKey: getEmailKey, skipsUnavailable: true },
    ],
    response: { status: 204 },
    handle: (context, { body }) => sendSignInCode(context, body.email),
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a code for a session; the first sign-in creates the account',
    access: 'public',
    request: {
      body: z.strictObject({
        email: emailSchema,
        code: z.string().trim(),
        preferences: initialPreferencesSchema,
      }),
    },
    rateLimits: [{ limit: 300, windowMs: HOUR_MS }],
    response: { status: 200, schema: sessionSchema },
    handle: (context, { body }) => signInWithCode(context, body),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: "Revoke the caller's session",
    access: 'user',
    response: { status: 204 },
    handle: (context, { token }) => revokeSession(context, token),
  },
];
