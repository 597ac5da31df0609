import { spawnServer } from './spawnServer';

export default async function startSharedServer() {
  globalThis.sharedServer = await spawnServer();
  process.env.TEST_SERVER_URL = globalThis.sharedServer.url;
}
