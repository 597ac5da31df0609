import express from 'express';
import { contentSecurityPolicy, strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { handleErrors, handleUnknownRoute } from './middleware/handleErrors.js';
import { logRequests } from './middleware/logRequests.js';
import { registerRoute } from './registerRoute.js';
import { routes } from './routes/index.js';

/**
 * Everything that touches the outside. Routes and services receive it as their first parameter.
 * It also holds the adapters of documents, map and assistant (src/adapters/*Adapters.js).
 *
 * @typedef {object} Context
 * @property {import('drizzle-orm/better-sqlite3').BetterSQLite3Database} database
 * @property {{ now: () => number }} clock
 * @property {import('pino').Logger} logger
 * @property {{ send: (mail: { to, subject, text }) => Promise<void> }} mailer
 * @property {object} fileStore See src/adapters/fileStore.js.
 * @property {(email: string) => string} generateSignInCode
 * @property {object} [receiptVerifier] Absent when no store is connected.
 * @property {object} [appleClient] Absent when Apple sign-in is not configured.
 * @property {number} [trustedProxyCount]
 * @property {number} [rateLimitMultiplier]
 */

/** @param {Context} context */
export function createApp(context) {
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', context.trustedProxyCount || false);

  app.use(logRequests(context));
  // The API serves no pages. These keep a browser from running an uploaded file as one.
  app.use(
    contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'none'" } }),
    xContentTypeOptions(),
    strictTransportSecurity(),
  );
  for (const route of routes) registerRoute(app, context, route);
  app.use(handleUnknownRoute, handleErrors(context));
  return app;
}
