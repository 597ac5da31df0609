import { fork } from 'node:child_process';
import { once } from 'node:events';
import { setPriority } from 'node:os';

import { SCAN_LIMITS } from './limits.js';

const WORKER_URL = new URL('./worker.js', import.meta.url);

/**
 * Runs `taskName` of worker.js in a new process, with an optional `priority`. Decoders and OCR thus never
 * block the API's event loop, cannot crash the server, and return their memory when done.
 * Rejects after `timeoutMs`, or when `signal` aborts.
 */
export async function runInWorker(taskName, input, { timeoutMs, priority, signal }) {
  const worker = fork(WORKER_URL, {
    execArgv: [`--max-old-space-size=${SCAN_LIMITS.maxHeapMegabytes}`],
    // The process parses untrusted files, and needs none of the server's secrets.
    env: {},
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    killSignal: 'SIGKILL',
    timeout: timeoutMs,
    signal,
  });
  let reply = null;
  worker.once('spawn', () => {
    if (priority !== undefined) setPriority(worker.pid, priority);
    // Sending fails only when the process has ended, which its exit reports below.
    worker.send({ taskName, input }, () => {});
  });
  worker.once('message', (message) => {
    reply = message;
    worker.kill('SIGKILL');
  });

  const [exitCode, exitSignal] = await once(worker, 'exit');
  if (reply === null) {
    const cause = worker.killed ? `timeoutMs ${timeoutMs}` : `exit ${exitCode ?? exitSignal}`;
    throw new Error(`Task ${taskName} ended without a result: ${cause}`);
  }
  if ('errorMessage' in reply) throw new Error(`Task ${taskName} failed: ${reply.errorMessage}`);
  return reply.output;
}
