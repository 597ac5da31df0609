import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createDevSession, setPremiumUntil } from '../../../dev/server/devRoutes.mjs';
import { startDevServer } from '../../../dev/server/startDevServer.mjs';
import { toIsoTime } from '../../../domain/dates.js';

export const START_TIME_MS = Date.parse('2026-06-15T12:00:00.000Z');

/** Returns the instant `minuteCount` minutes before the test clock's start. */
export function getInstantBeforeStart(minuteCount) {
  return toIsoTime(START_TIME_MS - minuteCount * 60_000);
}

// Vitest prints console output only for a test that fails.
const logger = pino({ level: 'error' }, { write: (line) => console.error(line) });

export function createTestClock() {
  let timeMs = START_TIME_MS;
  return { now: () => timeMs, advance: (durationMs) => (timeMs += durationMs) };
}

/** Returns `get(path)`, `post(path, body)` and so on; each returns a Supertest request. */
export function createClient(url, token) {
  const createMethod = (method) => (path, body) => {
    const request = supertest(url)[method](path);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, createMethod(method)]));
}

/**
 * Starts the dev server on an empty in-memory database, with a clock that only `clock.advance`
 * moves, and closes it after the current test. `overrides` replace entries of the context.
 */
export async function startTestServer(overrides) {
  const server = await startDevServer({ clock: createTestClock(), logger, ...overrides });
  onTestFinished(server.close);
  const { url, context } = server;

  return {
    ...server,
    clock: context.clock,
    anonymous: createClient(url),
    /** Returns a client with its `user` and `token`. */
    signIn({ email = `${randomUUID()}@example.com`, ...options } = {}) {
      const session = createDevSession(context, { email, ...options });
      return { ...createClient(url, session.token), ...session };
    },
    endPremium: ({ user }) => setPremiumUntil(context, { email: user.email, premiumUntil: null }),
  };
}
