import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { createTextPdf } from '../../../dev/scans/createTextPdf.mjs';
import { generateFuelReceipt } from '../../../dev/scans/generateFuelReceipt.mjs';
import { photographPage } from '../../../dev/scans/photographPage.mjs';
import { createRandom } from '../../../dev/random.mjs';
import { createExtractor } from '../../src/adapters/extractor.js';
import { createFacturX } from './facturXml.js';
import { TODAY } from './transcripts.js';

const OCR_TEST_OPTIONS = { timeout: 120_000 };
const INVOICE_ROWS = [
  'Garage du Port',
  '4 rue Haute, 29200 Brest',
  'Date de facture : 10/04/2026',
  'Kilométrage : 61 200 km',
  ['Plaquettes de frein avant', '180,00'],
];
const TOTAL_ROWS = [['Total TTC', '216,00 €']];

async function extractValues(bytes, mime, extractorOptions) {
  const directory = await mkdtemp(join(tmpdir(), 'kilomark-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'document');
  await writeFile(filePath, bytes);
  const request = { filePath, mime, target: 'invoice', today: TODAY };
  const fields = await createExtractor(extractorOptions).extractFields(request);
  return Object.fromEntries(Object.entries(fields).map(([name, { value }]) => [name, value]));
}

const extractPdfValues = (pages, options) =>
  extractValues(createTextPdf(pages, options), 'application/pdf');

test("a long PDF is read from its text layer's first and last pages", async () => {
  const pages = [INVOICE_ROWS, ...Array(30).fill(['Conditions']), TOTAL_ROWS];
  expect(await extractPdfValues(pages)).toEqual({
    date: '2026-04-10',
    amountMinor: 21_600,
    currency: 'EUR',
    vendor: 'Garage du Port',
    odometer: 61_200,
    partKeys: ['brake_front'],
  });
});

test('Factur-X data overrides the printed text, which completes it', async () => {
  const values = await extractPdfValues([INVOICE_ROWS, TOTAL_ROWS], {
    facturXml: createFacturX(380),
  });
  expect(values).toMatchObject({
    date: '2026-04-11',
    amountMinor: 23_345,
    currency: 'CHF',
    vendor: 'Pièces & Pneus',
    odometer: 61_200,
  });
});

test('a malformed Factur-X attachment leaves the printed total', async () => {
  const facturXml = createFacturX(380).slice(0, -5);
  const values = await extractPdfValues([INVOICE_ROWS, TOTAL_ROWS], { facturXml });
  expect(values.amountMinor).toBe(21_600);
});

test('a Factur-X credit note has a negative amount', async () => {
  const values = await extractPdfValues([INVOICE_ROWS], { facturXml: createFacturX(381) });
  expect(values.amountMinor).toBe(-23_345);
});

test('a PDF without a usable text layer is read by OCR', OCR_TEST_OPTIONS, async () => {
  const values = await extractPdfValues([['Garage du Port', ...TOTAL_ROWS]]);
  expect(values.amountMinor).toBe(21_600);
});

test('a tilted, blurred and shadowed receipt is read', OCR_TEST_OPTIONS, async () => {
  const random = createRandom(7);
  const { svg, expectedFields } = generateFuelReceipt(random);
  const { date, amountMinor, quantity } = expectedFields;
  const values = await extractValues(await photographPage(random, svg), 'image/jpeg');
  expect(values).toMatchObject({ date, amountMinor, quantity });
});

test('a blank image gives no field', OCR_TEST_OPTIONS, async () => {
  const image = sharp({ create: { width: 300, height: 1, channels: 3, background: 'white' } });
  expect(await extractValues(await image.png().toBuffer(), 'image/png')).toEqual({});
});

test('a damaged PDF rejects with its cause', async () => {
  await expect(extractValues('%PDF-1.7', 'application/pdf')).rejects.toThrow('Invalid PDF');
});

test('the worker is killed after timeoutMs', async () => {
  const extraction = extractValues(createTextPdf([INVOICE_ROWS]), 'application/pdf', {
    timeoutMs: 1,
  });
  await expect(extraction).rejects.toThrow('timeoutMs 1');
});
