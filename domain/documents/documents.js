export const DOCUMENT_KIND_LABELS = {
  registration: 'Registration',
  invoice: 'Invoice',
  photo: 'Photo',
  other: 'Other',
};
export const DOCUMENT_KINDS = Object.keys(DOCUMENT_KIND_LABELS);

export const PDF_MIME = 'application/pdf';
export const FILE_EXTENSIONS_BY_MIME = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  [PDF_MIME]: 'pdf',
};
export const DOCUMENT_MIMES = Object.keys(FILE_EXTENSIONS_BY_MIME);

export const MAX_DOCUMENT_MEGABYTES = 15;

export const DOCUMENT_LIMITS = {
  maxSizeBytes: MAX_DOCUMENT_MEGABYTES * 1024 * 1024,
  maxFileNameLength: 200,
};

export function isPdf({ mime }) {
  return mime === PDF_MIME;
}

/** Returns the API's error code for a file that the server would refuse, or null. */
export function findFileErrorCode({ mime, sizeBytes }) {
  if (!DOCUMENT_MIMES.includes(mime)) return 'unsupported_file_type';
  return sizeBytes > DOCUMENT_LIMITS.maxSizeBytes ? 'file_too_large' : null;
}

/** Returns `text` as a name to store: composed accents, no control character, within the limit. */
export function normalizeDocumentName(text) {
  const name = text
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Cs}]/gu, ' ')
    .trim();
  // The cut may split a surrogate pair, whose first half is then removed.
  return (
    name
      .slice(0, DOCUMENT_LIMITS.maxFileNameLength)
      .replace(/\p{Cs}/u, '')
      .trim() || 'Document'
  );
}

/** Returns the name of `document` with the extension of its type, which a rename may have dropped. */
export function getNameWithExtension({ fileName, mime }) {
  const extension = FILE_EXTENSIONS_BY_MIME[mime];
  const hasExtension = fileName
    .toLowerCase()
    .replace(/\.jpeg$/, '.jpg')
    .endsWith(`.${extension}`);
  return hasExtension ? fileName : `${fileName}.${extension}`;
}
