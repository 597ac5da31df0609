import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { startServerProcess } from '../../../dev/server/serverProcess.mjs';

const COMMANDS_PATH = fileURLToPath(new URL('../../src/commands/main.js', import.meta.url));

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'kilomark-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Starts the production entry, collects its `logLines`, and kills it after the current test. */
export async function startProductionServer(settings) {
  const logLines = [];
  const server = await startServerProcess(settings, (line) => logLines.push(line));
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, logLines };
}

/** Runs an operator command. Rejects, with `stderr` in the message, when it exits with an error. */
export function runCommand(dataDirectory, ...commandArguments) {
  return promisify(execFile)(process.execPath, [COMMANDS_PATH, ...commandArguments], {
    env: { DATA_DIRECTORY: dataDirectory },
  });
}
