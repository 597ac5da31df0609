import { attachFiles } from './attachments';
import { getOriginalUri, storeNewFile } from './localFiles';

export { listVehicleDocuments } from './documents';

/** Returns the file of `document`, from the phone or else from the server. */
export async function readDocumentBytes(account, document) {
  return account.adapters.files.readBytes(await getOriginalUri(account, document));
}

/**
 * Adds a document in the transaction of `editor`, and returns it. Rejects with the code
 * 'unsupported_file_type' or 'file_too_large' before it writes anything.
 */
export async function addDocumentFromBytes(account, editor, { bytes, fileName, ...attachment }) {
  const file = await storeNewFile(account, { bytes, fileName });
  const [document] = await attachFiles(editor, { ...attachment, files: [file] });
  return document;
}
