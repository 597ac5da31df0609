import fc from 'fast-check';

/** Random deletions and insertions that damage a text, for the property tests of parsers. */
export const textEditsArbitrary = fc.array(
  fc.record({
    position: fc.nat(),
    deletedLength: fc.oneof(fc.nat(3), fc.nat(60)),
    insertedText: fc.oneof(
      fc.string({ unit: fc.constantFrom(...'",;\n#-.e09\\'), maxLength: 4 }),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
      fc.constantFrom('constructor', '__proto__', '1e99', '9999999', ' ', '  ', '<', '</a>'),
    ),
  }),
);

export function applyTextEdits(originalText, edits) {
  return edits.reduce((text, { position, deletedLength, insertedText }) => {
    const index = position % (text.length + 1);
    return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
  }, originalText);
}
