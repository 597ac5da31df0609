import { readFileSync } from 'node:fs';
import { createAppleClient } from './adapters/appleClient.js';
import { createAssistantAdapters } from './adapters/assistantAdapters.js';
import { systemClock } from './adapters/clock.js';
import { createDocumentAdapters } from './adapters/documentAdapters.js';
import { createFileStore } from './adapters/fileStore.js';
import { createLogger } from './adapters/logger.js';
import { createMapAdapters } from './adapters/mapAdapters.js';
import { createSmtpMailer } from './adapters/smtpMailer.js';
import { createApp } from './app.js';
import { prepareDataDirectory, restrictFileModes } from './dataDirectory.js';
import { closeDatabase, openDatabase } from './db/database.js';
import { startHttpServer } from './httpServer.js';
import { startJobs } from './jobs.js';
import { generateSignInCode } from './services/auth/secrets.js';
import { readSettings, serverSettingsSchema } from './settings/settings.js';

const SHUTDOWN_GRACE_PERIOD_MS = 10_000;

function createConfiguredAppleClient(settings) {
  if (!settings.APPLE_CLIENT_ID) return undefined;
  return createAppleClient({
    url: settings.APPLE_URL,
    clientId: settings.APPLE_CLIENT_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKeyPem: readFileSync(settings.APPLE_KEY_PATH, 'utf8'),
    clock: systemClock,
  });
}

function createContext(settings) {
  const { databasePath, fileDirectory } = prepareDataDirectory(settings.DATA_DIRECTORY);
  const logger = createLogger(settings.LOG_LEVEL);
  const dependencies = { settings, logger, clock: systemClock };
  return {
    database: openDatabase(databasePath),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    fileStore: createFileStore(fileDirectory),
    generateSignInCode,
    appleClient: createConfiguredAppleClient(settings),
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    rateLimitMultiplier: settings.RATE_LIMIT_MULTIPLIER,
    ...createDocumentAdapters(dependencies),
    ...createMapAdapters(dependencies),
    ...createAssistantAdapters(dependencies),
  };
}

async function startServer(settings) {
  const context = createContext(settings);
  const httpServer = await startHttpServer(createApp(context), {
    host: settings.HOST,
    port: settings.PORT,
    gracePeriodMs: SHUTDOWN_GRACE_PERIOD_MS,
  });
  const stopJobs = startJobs(context);

  async function shutDown(signal) {
    context.logger.info({ signal }, 'Shutting down');
    await httpServer.close();
    await stopJobs();
    closeDatabase(context.database);
  }
  process.once('SIGTERM', shutDown).once('SIGINT', shutDown);
  context.logger.info({ url: httpServer.url }, 'Listening');
}

restrictFileModes();
try {
  await startServer(readSettings(serverSettingsSchema, process.env));
} catch (error) {
  console.error(`The server did not start. ${error.message}`);
  process.exitCode = 1;
}
