import { generateFuelReceipt } from './generateFuelReceipt.mjs';
import { generateGarageInvoice } from './generateGarageInvoice.mjs';
import { generateRegistration } from './generateRegistration.mjs';
import { photographPage } from './photographPage.mjs';
import { createRandom } from '../random.mjs';

const GENERATORS = [
  ['invoice', generateGarageInvoice],
  ['receipt', generateFuelReceipt],
  ['registration', generateRegistration],
];

/** Yields `{ name, target, jpeg, expectedFields }` for `count` documents, the three kinds in turn. */
export async function* generatePhotos(seed, count) {
  for (let index = 0; index < count; index += 1) {
    const random = createRandom(seed * 100_003 + index);
    const [kind, generateDocument] = GENERATORS[index % GENERATORS.length];
    const { svg, ...document } = generateDocument(random);
    yield { ...document, name: `${index}-${kind}`, jpeg: await photographPage(random, svg) };
  }
}
