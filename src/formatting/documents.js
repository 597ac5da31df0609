import { MAX_DOCUMENT_MEGABYTES } from '../../domain/documents/documents';

const BYTES_PER_KILOBYTE = 1024;

/** The user's words for the error codes of documents and scans. */
export const DOCUMENT_ERROR_MESSAGES = {
  file_too_large: `That file is over ${MAX_DOCUMENT_MEGABYTES} MB. Choose a smaller one.`,
  unsupported_file_type: 'That file isn’t a JPEG, PNG or PDF. Choose another one.',
  unreadable_file: 'That picture is damaged or too large to open. Choose another one.',
  storage_limit_reached: 'This account has no space left for files. Delete some, then try again.',
  file_missing: 'The file is no longer on this phone. Delete it here and add it again.',
};

export function formatFileSize(sizeBytes, { formatNumber }) {
  const kilobytes = Math.max(1, sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return `${formatNumber(kilobytes, 0)} KB`;
  return `${formatNumber(kilobytes / BYTES_PER_KILOBYTE, 1)} MB`;
}
