import { uploadDocument } from '../../api/documents';
import { createScan, fetchScan } from '../../api/scans';
import { createFilePart } from './localFiles';

const POLL_INTERVAL_MS = 700;

// The scan's field names that differ from those of a record.
const RECORD_FIELD_NAMES = { partKeys: 'partIds' };

const waitForNextPoll = () => new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));

/**
 * Returns what the Review form takes: the `file`, the `values` found and their `confidences`.
 * `status` is 'done', 'failed', or 'skipped' when the user chose to type the values.
 */
export function createScanResult(file, status, fields = {}) {
  const entries = Object.entries(fields).map(([name, field]) => [
    RECORD_FIELD_NAMES[name] ?? name,
    field,
  ]);
  return {
    file,
    status,
    values: Object.fromEntries(entries.map(([name, { value }]) => [name, value])),
    confidences: Object.fromEntries(entries.map(([name, { confidence }]) => [name, confidence])),
  };
}

/**
 * Uploads the picked `file`, attached to no vehicle, and waits for the fields of `target`.
 * `onProgress` receives the upload's progress from 0 to 1. Nothing is saved.
 */
export async function scanFile(account, { file, target, onProgress, signal }) {
  const { http } = account;
  const { pageCount } = await uploadDocument(http, {
    fields: { id: file.id, kind: target, fileName: file.fileName },
    filePart: await createFilePart(account, file),
    onProgress,
    signal,
  });
  onProgress(1);

  let scan = await createScan(http, { documentId: file.id, target }, signal);
  while (scan.status === 'queued') {
    await waitForNextPoll();
    scan = await fetchScan(http, scan.id, signal);
  }
  return createScanResult({ ...file, pageCount, isFileSent: true }, scan.status, scan.fields);
}
