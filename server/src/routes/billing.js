import { z } from 'zod';
import { getUserKey, HOUR_MS } from '../middleware/limitRate.js';
import { userSchema } from '../schemas/users.js';
import { redeemReceipt } from '../services/billing.js';
import { serializeUser } from '../services/users.js';

export const billingRoutes = [
  {
    method: 'get',
    path: '/billing',
    summary: 'Report whether the server can verify a purchase; ask before charging',
    access: 'user',
    response: { status: 200, schema: z.object({ canVerifyReceipts: z.boolean() }) },
    handle: ({ receiptVerifier }) => ({ canVerifyReceipts: receiptVerifier !== undefined }),
  },
  {
    method: 'post',
    path: '/billing/receipts',
    summary: "Extend the caller's Premium from a store receipt",
    access: 'user',
    request: { body: z.strictObject({ receipt: z.string().min(1) }) },
    rateLimits: [{ limit: 60, windowMs: HOUR_MS, getKey: getUserKey }],
    response: { status: 200, schema: userSchema },
    handle: async (context, { user, body }) =>
      serializeUser(await redeemReceipt(context, user.id, body.receipt)),
  },
];
