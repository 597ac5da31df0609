import { saveDocument } from '../../src/services/documents/documents';
import { transferDocuments } from '../../src/services/documents/lifecycle';
import { pickFile } from '../../src/services/documents/pickFile';
import { syncDevices } from './devices';

/** One grey pixel. */
export const PNG_BYTES = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==',
    'base64',
  ),
);

export function pickTestFile(account, { name = 'révision.png', content = PNG_BYTES } = {}) {
  account.adapters.files.queuePickedFile({ name, content });
  return pickFile(account, 'files', 'photo');
}

/** Saves a new document on the phone, and returns its file. */
export async function addDocument(account, vehicle, kind = 'photo') {
  const file = await pickTestFile(account);
  await saveDocument(account, { vehicle, file, kind, fileName: file.fileName });
  return file;
}

/** Does for each device in turn what the running app does: sync, transfer the files, sync again. */
export async function syncDocuments(...devices) {
  for (const device of devices) {
    await syncDevices(device);
    await transferDocuments(device.account);
    await syncDevices(device);
  }
}
