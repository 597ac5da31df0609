import {
  detectDocumentMime,
  DOCUMENT_LIMITS,
  FILE_EXTENSIONS_BY_MIME,
  isPdf,
  normalizeDocumentName,
} from '../../../domain/documents/documents';
import { downloadDocumentFile } from '../../api/documents';
import { listDocumentIds } from '../../db/documents';
import { listUploads } from '../../db/documentUploads';
import { listOutboxEntriesOf } from '../../db/outbox';

// A "file" is a document that may not be saved yet: `{ id, fileName, mime, sizeBytes, pageCount }`.
// Each stored name starts with that id and a point.

export class DocumentError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DocumentError';
    this.code = code;
  }
}

/** The files that an open editor may hold, which no row refers to yet. */
const unsavedFileIds = new Set();

const getOriginalName = ({ id, mime }) => `${id}.${FILE_EXTENSIONS_BY_MIME[mime]}`;
const getFileId = (name) => name.split('.')[0];

export function assertFileSize(sizeBytes) {
  if (sizeBytes > DOCUMENT_LIMITS.maxSizeBytes) {
    throw new DocumentError('file_too_large', `sizeBytes ${sizeBytes} exceeds maxSizeBytes`);
  }
}

/** Checks `bytes`, keeps them on the phone, and returns their file. Pickers misreport types. */
export async function storeNewFile({ adapters, storageKey }, { bytes, fileName }) {
  assertFileSize(bytes.length);
  const mime = detectDocumentMime(bytes);
  if (!mime) throw new DocumentError('unsupported_file_type', 'Expected a JPEG, PNG or PDF file');

  const file = {
    id: adapters.ids.createId(),
    fileName: normalizeDocumentName(fileName),
    mime,
    sizeBytes: bytes.length,
    pageCount: null,
  };
  unsavedFileIds.add(file.id);
  await adapters.documentStore.write(storageKey, getOriginalName(file), bytes);
  return file;
}

export function findOriginalUri({ adapters, storageKey }, file) {
  return adapters.documentStore.findUri(storageKey, getOriginalName(file));
}

async function getOrDownloadUri({ adapters: { documentStore }, storageKey, http }, name, path) {
  const storedUri = await documentStore.findUri(storageKey, name);
  if (storedUri) return storedUri;
  await documentStore.write(storageKey, name, await downloadDocumentFile(http, path));
  return documentStore.findUri(storageKey, name);
}

export function getOriginalUri(account, file) {
  return getOrDownloadUri(account, getOriginalName(file), file.id);
}

/**
 * Returns the local URI of an image of `file`: its 1-based `page`, or 'thumbnail'. It is downloaded
 * once. Returns null for a PDF of which the server has no images.
 */
export async function getImageUri(account, file, page) {
  const originalUri = isPdf(file) ? null : await findOriginalUri(account, file);
  if (originalUri || file.pageCount === null) return originalUri;
  const path = page === 'thumbnail' ? `${file.id}/thumbnail` : `${file.id}/pages/${page}`;
  return getOrDownloadUri(account, `${file.id}.${page}.jpg`, path);
}

/** Returns the value of the upload form's `file` part. */
export async function createFilePart(account, file) {
  const uri = await findOriginalUri(account, file);
  if (!uri) throw new DocumentError('file_missing', `The file of document ${file.id} is missing`);
  return account.adapters.documentStore.createFormPart(uri, file.mime);
}

async function listReferencedIds(db, fileIds) {
  const uploads = await listUploads(db);
  // A deleted document stays in the outbox for as long as Undo is offered.
  const outboxEntries = await listOutboxEntriesOf(db, fileIds);
  return new Set([
    ...(await listDocumentIds(db)),
    ...uploads.map(({ id }) => id),
    ...outboxEntries.map(({ entityId }) => entityId),
  ]);
}

/** Removes the files of deleted documents, of vehicles no longer shared, and of discarded forms. */
export async function removeUnusedFiles({ adapters: { documentStore }, storageKey, database }) {
  const names = await documentStore.listNames(storageKey);
  // The transaction writes nothing; it makes the three lists one snapshot.
  const referencedIds = await database.write((db) => listReferencedIds(db, names.map(getFileId)));
  for (const name of names) {
    const fileId = getFileId(name);
    if (!referencedIds.has(fileId) && !unsavedFileIds.has(fileId)) {
      await documentStore.remove(storageKey, name);
    }
  }
}

/** From now on, the file is kept only while a row refers to it. */
export function markFileSaved(fileId) {
  unsavedFileIds.delete(fileId);
}

export async function removeAllFiles({ adapters: { documentStore }, storageKey }) {
  for (const name of await documentStore.listNames(storageKey)) {
    await documentStore.remove(storageKey, name);
  }
}
