// Prints what the app's importer reads from a file: npm run --silent inspect-import -- FILE
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { describeImportError, ImportError } from '../../domain/import/problems.js';
import { checkFileSize } from '../../src/services/import/openImportFile.js';
import { inspectFile } from './inspectFile.js';

async function printInspection(filePath) {
  const name = path.basename(filePath);
  checkFileSize({ name, sizeBytes: (await stat(filePath)).size });
  const bytes = await readFile(filePath);
  const { assumptions, ...inspection } = await inspectFile({ name, bytes }, Date.now());
  console.log(JSON.stringify(inspection, null, 2));
  for (const [question, answer] of Object.entries(assumptions)) {
    console.error(`The file does not state ${question}; assumed ${answer}`);
  }
}

try {
  if (process.argv.length !== 3) throw new Error('Usage: npm run --silent inspect-import -- FILE');
  // npm runs scripts in the project's root; INIT_CWD is where the user typed the command.
  await printInspection(path.resolve(process.env.INIT_CWD ?? '.', process.argv[2]));
} catch (error) {
  console.error(error.name === ImportError.name ? describeImportError(error) : error.message);
  process.exitCode = 1;
}
