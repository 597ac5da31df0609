import { toSafeFileName } from './fileNames.js';

test('keeps accents and spaces', () => {
  expect(toSafeFileName('Révision 2026.pdf')).toBe('Révision 2026.pdf');
});

test('removes path separators and leading dots', () => {
  expect(toSafeFileName('../a\\b:c.png')).toBe('-a-b-c.png');
});

test('shortens a long name and keeps its extension', () => {
  expect(toSafeFileName(`${'a'.repeat(300)}.jpeg`)).toBe(`${'a'.repeat(55)}.jpeg`);
});

test('names a file whose name is empty', () => {
  expect(toSafeFileName('..')).toBe('file');
});

test('replaces square brackets', () => {
  expect(toSafeFileName('invoice [1].pdf')).toBe('invoice -1-.pdf');
});
