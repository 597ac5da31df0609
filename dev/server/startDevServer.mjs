import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { systemClock } from '../../server/src/adapters/clock.js';
import { createFileStore } from '../../server/src/adapters/fileStore.js';
import { createLogger } from '../../server/src/adapters/logger.js';
import { createApp } from '../../server/src/app.js';
import { prepareDataDirectory } from '../../server/src/dataDirectory.js';
import { closeDatabase, openDatabase } from '../../server/src/db/database.js';
import { startHttpServer } from '../../server/src/httpServer.js';
import { startJobs } from '../../server/src/jobs.js';
import { createDevRequestListener } from './devRoutes.mjs';
import { createDocumentStandIns } from './documentStandIns.mjs';
import { fakeAppleClient } from './fakeAppleClient.mjs';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.mjs';
import { createMapStandIns } from './mapStandIns.mjs';
import { createRecordingMailer } from './recordingMailer.mjs';
import { generateDevSignInCode } from './testLogins.mjs';

// The browser preview has another origin than the server. Phones need none of these.
const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', '*'],
  ['Access-Control-Allow-Headers', 'Authorization, *'],
  ['Access-Control-Expose-Headers', '*'],
  ['Access-Control-Max-Age', '7200'],
]);

// Each logger adds a listener to the process, and a test run starts many servers.
const errorLogger = createLogger('error');

function createRequestListener(app, handleDevRequest) {
  return (request, response) => {
    response.setHeaders(CORS_HEADERS);
    if (request.method === 'OPTIONS') response.writeHead(204).end();
    else if (request.url.startsWith('/dev/')) handleDevRequest(request, response);
    else app(request, response);
  };
}

/**
 * Starts the real app with stand-ins for outside services. Without `dataDirectory`, the database
 * is in memory and the files are temporary. `overrides` replace entries of the app's context.
 */
export async function startDevServer({
  port = 0,
  host = '127.0.0.1',
  dataDirectory,
  printsMail = false,
  clock = systemClock,
  logger = errorLogger,
  ...overrides
} = {}) {
  const directory = dataDirectory ?? (await mkdtemp(join(tmpdir(), 'kilomark-')));
  const { databasePath, fileDirectory } = prepareDataDirectory(directory);
  const database = overrides.database ?? openDatabase(dataDirectory ? databasePath : ':memory:');
  const { mailer, mailbox } = createRecordingMailer({ printsMail });
  const context = {
    database,
    clock,
    logger,
    mailer,
    fileStore: createFileStore(fileDirectory),
    generateSignInCode: generateDevSignInCode,
    appleClient: fakeAppleClient,
    receiptVerifier: fakeReceiptVerifier,
    rateLimitMultiplier: 1000,
    ...createDocumentStandIns({ clock, logger }),
    ...createMapStandIns({ clock, logger }),
    ...overrides,
  };

  const app = createApp(context);
  const handleRequest = createRequestListener(app, createDevRequestListener(context, mailbox));
  const httpServer = await startHttpServer(app, { host, port, gracePeriodMs: 0, handleRequest });
  const stopJobs = startJobs(context);

  async function close() {
    await httpServer.close();
    await stopJobs();
    closeDatabase(database);
    if (!dataDirectory) await rm(directory, { recursive: true });
  }

  return { url: httpServer.url, database, mailbox, context, close };
}
