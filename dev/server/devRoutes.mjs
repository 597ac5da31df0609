import { text } from 'node:stream/consumers';
import { DAY_MS, toIsoTime } from '../../domain/dates.js';
import { normalizeEmail } from '../../domain/preferences.js';
import { createSession } from '../../server/src/services/auth/sessions.js';
import { findOrCreateUser, serializeUser, setUserValues } from '../../server/src/services/users.js';
import { restoreSnapshot, saveSnapshot } from './databaseSnapshot.mjs';

const PREMIUM_DURATION_MS = 365 * DAY_MS;

export function setPremiumUntil(context, { email, premiumUntil }) {
  const user = findOrCreateUser(context, normalizeEmail(email));
  return serializeUser(setUserValues(context, user.id, { premiumUntil }));
}

/** Signs in without a code. An undefined `premium` keeps the account's plan. */
export function createDevSession(context, { email, premium, preferences }) {
  const user = findOrCreateUser(context, normalizeEmail(email), preferences);
  if (premium === undefined) return createSession(context, user);
  const premiumUntil = premium ? toIsoTime(context.clock.now() + PREMIUM_DURATION_MS) : null;
  return createSession(context, setUserValues(context, user.id, { premiumUntil }));
}

function listMail(mailbox, email) {
  return mailbox.filter(({ to }) => !email || to === normalizeEmail(email)).reverse();
}

/** Returns the request listener for the paths under /dev/. */
export function createDevRequestListener(context, mailbox) {
  const handlers = {
    'GET /dev/mail': ({ query }) => ({ items: listMail(mailbox, query.get('to')) }),
    'POST /dev/sessions': ({ body }) => createDevSession(context, body),
    'POST /dev/premium': ({ body }) => setPremiumUntil(context, body),
    'POST /dev/snapshot': () => saveSnapshot(context.database),
    'POST /dev/restore': () => restoreSnapshot(context.database),
  };

  return async (request, response) => {
    const sendJson = (status, body) =>
      response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    const handle = handlers[`${request.method} ${pathname}`];
    if (!handle) return sendJson(404, { error: { code: 'not_found', message: pathname } });
    try {
      const body = JSON.parse((await text(request)) || '{}');
      sendJson(200, handle({ query: searchParams, body }) ?? {});
    } catch (error) {
      sendJson(400, { error: { code: 'bad_request', message: error.message } });
    }
  };
}
