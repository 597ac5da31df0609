import { toLocalDate } from '../../../domain/dates';
import { DOCUMENT_KIND_LABELS, DOCUMENT_MIMES } from '../../../domain/documents/documents';
import { assertFileSize, DocumentError, storeNewFile } from './localFiles';

async function takePhoto({ imagePicker }) {
  if (!(await imagePicker.requestCameraPermission())) {
    throw new DocumentError('camera_denied', 'The camera permission is not granted');
  }
  return imagePicker.takePhoto();
}

const PICKERS_BY_SOURCE = {
  camera: takePhoto,
  library: ({ imagePicker }) => imagePicker.pickPhoto(),
  files: ({ files }) => files.pickDocument({ mimeTypes: DOCUMENT_MIMES }),
};

async function recoverPhoto({ imagePicker }, confirmRecovery) {
  const photo = await imagePicker.takeInterruptedPhoto();
  return photo && (await confirmRecovery()) ? photo : null;
}

/**
 * Lets the user pick from `source` ('camera', 'library' or 'files'), and returns the stored file, or
 * null when they cancel. A photo is named after `kind` and the date. When the system closed the app
 * during the previous photo, `confirmRecovery()` resolves to whether that one is used instead.
 */
export async function pickFile(account, source, kind, confirmRecovery) {
  const { adapters } = account;
  const recoveredPhoto = source === 'files' ? null : await recoverPhoto(adapters, confirmRecovery);
  const picked = recoveredPhoto ?? (await PICKERS_BY_SOURCE[source](adapters));
  if (!picked) return null;

  // A picked file can be far too large to read into memory.
  if (source === 'files') assertFileSize(picked.sizeBytes);
  const photoName = `${DOCUMENT_KIND_LABELS[kind]} ${toLocalDate(adapters.clock.now())}`;
  return storeNewFile(account, {
    bytes: await adapters.files.readBytes(picked.uri),
    fileName: source === 'files' ? picked.name : photoName,
  });
}
