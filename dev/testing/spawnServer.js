import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Starts the real server on an in-memory database, in a process of its own. */
export async function spawnServer() {
  const child = fork(join(__dirname, '../server/serveForTests.mjs'), { execArgv: [] });
  const [url] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (typeof url !== 'string') throw new Error(`The test server exited with code ${url}`);

  async function close() {
    child.disconnect();
    await once(child, 'exit');
  }

  return { url, close };
}
