// Photographs generated documents, runs the real extractor on each, and prints the share of right fields.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { toLocalDate } from '../../domain/dates.js';
import { isDoubtfulField } from '../../domain/documents/scans.js';
import { createExtractor } from '../../server/src/adapters/extractor.js';
import { generatePhotos } from '../scans/generatePhotos.mjs';
import { scoreFields } from '../scans/scoreFields.mjs';

const OUTPUT_DIRECTORY = path.resolve('output/scans');

const { values: options } = parseArgs({
  options: { seed: { type: 'string', default: '5' }, count: { type: 'string', default: '36' } },
});

async function scanPhoto({ name, target, jpeg }) {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.jpg`);
  await writeFile(filePath, jpeg);
  const request = { filePath, mime: 'image/jpeg', target, today: toLocalDate(Date.now()) };
  return createExtractor()
    .extractFields(request)
    .catch((error) => {
      console.log(`${name}: ${error.message}`);
      return {};
    });
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const results = [];
for await (const photo of generatePhotos(Number(options.seed), Number(options.count))) {
  for (const result of scoreFields(await scanPhoto(photo), photo.expectedFields)) {
    results.push(result);
    if (result.outcome !== 'right') console.log(`${photo.name}: ${JSON.stringify(result)}`);
  }
}

function printShare(label, isCounted) {
  const count = results.filter(isCounted).length;
  console.log(
    `${label}: ${count} of ${results.length} (${((100 * count) / results.length).toFixed(1)} %)`,
  );
}

printShare('Right', ({ outcome }) => outcome === 'right');
printShare(
  'Right but flagged',
  ({ outcome, field }) => outcome === 'right' && isDoubtfulField(field),
);
printShare('Missing', ({ outcome }) => outcome === 'missing');
printShare('Wrong and flagged', ({ outcome }) => outcome === 'wrongAndFlagged');
printShare('Wrong and not flagged', ({ outcome }) => outcome === 'wrongAndConfident');
