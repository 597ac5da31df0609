import { getUserKey, HOUR_MS } from '../middleware/limitRate.js';
import { chatMessageSchema, questionSchema } from '../schemas/assistant.js';
import { userSchema } from '../schemas/users.js';
import { createListSchema } from '../schemas/values.js';
import { answerQuestion } from '../services/assistant/answerQuestion.js';
import { acceptConsent, assertConsent, withdrawConsent } from '../services/assistant/consent.js';
import {
  deleteExchanges,
  listExchanges,
  serializeExchange,
} from '../services/assistant/exchanges.js';
import { serializeUser } from '../services/users.js';

export const assistantRoutes = [
  {
    method: 'post',
    path: '/assistant/consent',
    summary: "Record the caller's consent to the assistant",
    access: 'user',
    response: { status: 200, schema: userSchema },
    handle: (context, { user }) => serializeUser(acceptConsent(context, user)),
  },
  {
    method: 'delete',
    path: '/assistant/consent',
    summary: "Withdraw the caller's consent and delete their chat history",
    access: 'user',
    response: { status: 200, schema: userSchema },
    handle: (context, { user }) => serializeUser(withdrawConsent(context, user)),
  },
  {
    method: 'get',
    path: '/assistant/messages',
    summary: "List the caller's chat history, oldest first",
    access: 'user',
    response: { status: 200, schema: createListSchema(chatMessageSchema) },
    handle(context, { user }) {
      assertConsent(user);
      return { items: listExchanges(context, user).flatMap(serializeExchange) };
    },
  },
  {
    method: 'post',
    path: '/assistant/messages',
    summary:
      'Ask a question about the logbook, and return the answer. Requires consent and Premium',
    access: { permission: 'read', getVehicleId: (_context, { body }) => body.vehicleId ?? null },
    request: { body: questionSchema },
    rateLimits: [{ limit: 240, windowMs: HOUR_MS, getKey: getUserKey }],
    response: { status: 201, schema: chatMessageSchema },
    handle: async (context, { user, body }) =>
      serializeExchange(await answerQuestion(context, user, body))[1],
  },
  {
    method: 'delete',
    path: '/assistant/history',
    summary: "Delete the caller's chat history",
    access: 'user',
    response: { status: 204 },
    handle: (context, { user }) => deleteExchanges(context, user.id),
  },
];
