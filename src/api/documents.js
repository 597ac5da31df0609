import { DOCUMENT_MIMES } from '../../domain/documents/documents';
import { ApiError } from './client';
import { createEntityEndpoints } from './entities';

// Enough for a file at the size limit over a 400 kbit/s connection.
const TRANSFER_TIMEOUT_MS = 330_000;

const { update, remove } = createEntityEndpoints('/documents');

/** There is no `create`: a document is created by its upload, which has a queue of its own. */
export const documentEndpoints = { update, remove };

/**
 * Uploads `filePart` with the form `fields`, of which null ones are left out.
 * @returns {Promise<import('./schema').components['schemas']['Document']>}
 */
export async function uploadDocument(http, { fields, filePart, onProgress, signal }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) form.append(name, value);
  }
  form.append('file', filePart);
  const { data } = await http.post('/documents', form, {
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    signal,
  });
  return data;
}

/** The body of an error is JSON, although bytes were asked for. */
function decodeErrorBody(data, headers) {
  const isJson = headers['content-type']?.startsWith('application/json');
  return isJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Returns the bytes at /documents/`path`: the file, its thumbnail or one of its pages. */
export async function downloadDocumentFile(http, path) {
  const { data, headers } = await http.get(`/documents/${path}`, {
    responseType: 'arraybuffer',
    transformResponse: decodeErrorBody,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  // The page of a captive portal must not be stored as the document.
  if (!DOCUMENT_MIMES.includes(headers['content-type'])) {
    const message = `Unexpected content-type ${headers['content-type']} for /documents/${path}`;
    throw new ApiError({ code: 'unreachable', message });
  }
  return new Uint8Array(data);
}
