import fc from 'fast-check';

import {
  detectDocumentMime,
  DOCUMENT_LIMITS,
  getNameWithExtension,
  normalizeDocumentName,
} from './documents.js';

test.each([
  ['%PDF-1.7', 'application/pdf'],
  ['\xff\xd8\xff\xe0', 'image/jpeg'],
  ['\0\0\0\x18ftypheic', null],
  ['', null],
])('detectDocumentMime(%j) is %s', (content, mime) => {
  expect(detectDocumentMime(Buffer.from(content, 'latin1'))).toBe(mime);
});

test('normalizeDocumentName composes the accents that iOS decomposes', () => {
  expect(normalizeDocumentName('re\u0301vision.pdf')).toBe('révision.pdf');
});

test('a normalized name is non-empty, within the limit, and valid in a header', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const name = normalizeDocumentName(text);
      expect(name.length).toBeLessThanOrEqual(DOCUMENT_LIMITS.maxFileNameLength);
      expect(decodeURIComponent(encodeURIComponent(name))).toMatch(/^[^\r\n]+$/);
    }),
  );
});

test.each([
  ['Photo.JPEG', 'Photo.JPEG'],
  ['Photo', 'Photo.jpg'],
  ['Photo.html', 'Photo.html.jpg'],
])('a JPEG named %s is shared as %s', (fileName, expectedName) => {
  expect(getNameWithExtension({ fileName, mime: 'image/jpeg' })).toBe(expectedName);
});
