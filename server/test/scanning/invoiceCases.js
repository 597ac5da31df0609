import { expect, test } from 'vitest';
import { readInvoiceFields } from '../../src/scanning/invoice/readInvoiceFields.js';
import { TODAY, toTranscript } from './transcripts.js';

export const readFields = (text) => readInvoiceFields([toTranscript(text)], TODAY);
export const readOcrFields = (...texts) =>
  readInvoiceFields(
    texts.map((text) => toTranscript(text, 0.9)),
    TODAY,
  );

/** Each case is `[description, text, expectedValue]`; undefined means that the field is absent. */
export function testValues(fieldName, cases) {
  test.each(cases)('%s', (_description, text, expectedValue) => {
    expect(readFields(text)[fieldName]?.value).toEqual(expectedValue);
  });
}
