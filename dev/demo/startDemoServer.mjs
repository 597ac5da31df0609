import { fileURLToPath } from 'node:url';

import { seedDemoAccount } from './seedDemoAccount.mjs';
import { loadDemoMapData } from '../mapData/loadDemoMapData.mjs';
import { startDevServer } from '../server/startDevServer.mjs';

/** Starts the dev server with the demo data. It listens on every interface, so that a phone can reach it. */
export async function startDemoServer(port) {
  const dataDirectory =
    process.env.DATA_DIRECTORY ?? fileURLToPath(new URL('../data', import.meta.url));
  const host = process.env.HOST ?? '0.0.0.0';
  const server = await startDevServer({ host, port, dataDirectory, printsMail: true });
  await loadDemoMapData(server.context, `${dataDirectory}/feeds`);
  await seedDemoAccount(`http://127.0.0.1:${port}`);
  return server;
}
