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

/**
 * Lets the user pick from `source` ('camera', 'library' or 'files'), and returns the stored file, or
 * null when they cancel. A photo is named after `kind` and the date.
 */
export async function pickFile(account, source, kind) {
  const { adapters } = account;
  const picked = await PICKERS_BY_SOURCE[source](adapters);
  if (!picked) return null;

  // A picked file can be far too large to read into memory.
  if (source === 'files') assertFileSize(picked.sizeBytes);
  const photoName = `${DOCUMENT_KIND_LABELS[kind]} ${toLocalDate(adapters.clock.now())}`;
  return storeNewFile(account, {
    bytes: await adapters.files.readBytes(picked.uri),
    fileName: source === 'files' ? picked.name : photoName,
  });
}
