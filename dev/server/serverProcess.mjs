import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));

/**
 * Runs a script that logs `{ url }` as a JSON line once it listens, with `environment` alone.
 * `stop(signal)` resolves to the exit code. `onLogLine` receives each line of standard output.
 */
export async function startListeningProcess(scriptPath, environment, onLogLine) {
  const child = spawn(process.execPath, [scriptPath], { env: environment });
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'close').then(([code]) => code);

  const url = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      onLogLine?.(line);
      if (line.includes('"Listening"')) resolve(JSON.parse(line).url);
    });
    exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await errorOutput}`)));
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }
  return { url, pid: child.pid, stop };
}

/** Starts the production entry on a free loopback port. */
export function startServerProcess(settings, onLogLine) {
  const environment = {
    HOST: '127.0.0.1',
    PORT: '0',
    MAIL_FROM: 'kilomark@example.com',
    ...settings,
  };
  return startListeningProcess(MAIN_PATH, environment, onLogLine);
}
