import { resolve } from 'node:path';
import { systemClock } from '../adapters/clock.js';
import { restrictFileModes } from '../dataDirectory.js';
import { readSettings, storageSettingsSchema } from '../settings/settings.js';
import { backupCommands } from './backup.js';
import { mapCommands } from './map.js';
import { premiumCommands } from './premium.js';

/**
 * @typedef {object} Command
 * @property {string[]} parameters The names of its required arguments.
 * @property {string} description
 * @property {Function} run `({ dataDirectory, clock }, ...arguments)` returns the text to print.
 */

/** @type {Record<string, Command>} */
const commands = { ...backupCommands, ...premiumCommands, ...mapCommands };

function formatUsage() {
  const lines = Object.entries(commands).map(
    ([name, { parameters, description }]) =>
      `  ${[name, ...parameters].join(' ')}\n      ${description}`,
  );
  return ['Usage: npm run command --prefix server -- COMMAND', ...lines].join('\n');
}

async function runCommand([name, ...commandArguments]) {
  const command = commands[name];
  if (command?.parameters?.length !== commandArguments.length) throw new Error(formatUsage());
  const { DATA_DIRECTORY } = readSettings(storageSettingsSchema, process.env);
  const dataDirectory = resolve(DATA_DIRECTORY);
  // npm runs a script in server/. Paths in the arguments are relative to the caller's directory.
  process.chdir(process.env.INIT_CWD ?? '.');
  return command.run({ dataDirectory, clock: systemClock }, ...commandArguments);
}

restrictFileModes();
try {
  console.log(await runCommand(process.argv.slice(2)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
