// Prints what the app's importer reads from a file: npm run --silent inspect-import -- FILE
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { describeImportError, ImportError } from '../../domain/import/problems.js';
import { checkFileSize } from '../../src/services/import/openImportFile';
import { inspectFile } from './inspectFile';

async function printInspection(commandArguments) {
  if (commandArguments.length !== 1) throw new Error('Usage: npm run inspect-import -- FILE');
  // npm runs scripts in the project's root; INIT_CWD is where the user typed the command.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', commandArguments[0]);
  const name = path.basename(filePath);
  checkFileSize({ name, sizeBytes: (await stat(filePath)).size });
  const bytes = await readFile(filePath);
  const { assumptions, ...inspection } = await inspectFile({ name, bytes }, Date.now());
  console.log(JSON.stringify(inspection, null, 2));
  for (const [question, answer] of Object.entries(assumptions)) {
    console.error(`The file does not state ${question}; assumed ${answer}`);
  }
}

printInspection(process.argv.slice(2)).catch((error) => {
  console.error(error instanceof ImportError ? describeImportError(error) : error.message);
  process.exitCode = 1;
});
