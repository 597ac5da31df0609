import { z } from 'zod';
import { HOUR_MS } from '../middleware/limitRate.js';
import { displayNameSchema, initialPreferencesSchema, sessionSchema } from '../schemas/users.js';
import { createAppleNonce, signInWithApple } from '../services/auth/appleSignIn.js';

const CLIENT_RATE_LIMIT = { limit: 100, windowMs: HOUR_MS };

export const appleSignInRoutes = [
  {
    method: 'post',
    path: '/auth/apple/nonce',
    summary: "Issue the single-use nonce to pass to Apple's sign-in request",
    access: 'public',
    rateLimits: [CLIENT_RATE_LIMIT],
    response: { status: 201, schema: z.object({ nonce: z.string() }) },
    handle: (context) => ({ nonce: createAppleNonce(context) }),
  },
  {
    method: 'post',
    path: '/auth/apple',
    summary: 'Exchange an Apple identity token for a session',
    access: 'public',
    request: {
      body: z.strictObject({
        identityToken: z.string().min(1),
        authorizationCode: z.string().min(1).optional(),
        displayName: displayNameSchema.optional(),
        preferences: initialPreferencesSchema,
      }),
    },
    rateLimits: [CLIENT_RATE_LIMIT],
    response: { status: 200, schema: sessionSchema },
    handle: (context, { body }) => signInWithApple(context, body),
  },
];
