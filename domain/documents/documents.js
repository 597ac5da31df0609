export const DOCUMENT_KIND_LABELS = {
  registration: 'Registration',
  invoice: 'Invoice',
  photo: 'Photo',
  other: 'Other',
};
export const DOCUMENT_KINDS = Object.keys(DOCUMENT_KIND_LABELS);

const PDF_MIME = 'application/pdf';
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

const SIGNATURES_BY_MIME = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  [PDF_MIME]: [0x25, 0x50, 0x44, 0x46],
};

/** Returns which of DOCUMENT_MIMES the file that starts with `bytes` is, or null. */
export function detectDocumentMime(bytes) {
  const hasSignature = (mime) =>
    SIGNATURES_BY_MIME[mime].every((byte, index) => bytes[index] === byte);
  return DOCUMENT_MIMES.find(hasSignature) ?? null;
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
