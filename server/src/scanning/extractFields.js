import { isPdf } from '../../../domain/documents/documents.js';
import { startOcrEngine } from './image/ocrEngine.js';
import { readInvoiceFields } from './invoice/readInvoiceFields.js';
import { withPdf } from './pdf/openPdf.js';
import { readFacturX } from './pdf/readFacturX.js';
import { transcribeImage, transcribePdf } from './readDocument.js';
import { readRegistrationFields } from './registration/readRegistrationFields.js';

const FIELD_READERS = { invoice: readInvoiceFields, registration: readRegistrationFields };

/** Returns the `{ value, confidence }` fields of `target` in the file. Runs in the worker process. */
export async function extractFields({ filePath, mime, target, today, workDirectory }) {
  const readFields = (transcripts) => FIELD_READERS[target](transcripts, today);
  let ocrEngine = null;
  const getOcrEngine = async () => (ocrEngine ??= await startOcrEngine(workDirectory));

  if (!isPdf({ mime })) return readFields(await transcribeImage(getOcrEngine, filePath));
  return withPdf(filePath, async (pdf) => ({
    // Factur-X has no odometer or fuel quantity, so the printed text completes it.
    ...readFields(await transcribePdf(getOcrEngine, pdf)),
    ...(target === 'invoice' && (await readFacturX(pdf))),
  }));
}
