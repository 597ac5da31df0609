const DIGITS_BY_LETTER = { O: '0', Q: '0', D: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8' };
const LETTERS_BY_DIGIT = { 0: 'D', 1: 'L', 2: 'Z', 4: 'A', 5: 'S', 6: 'G', 7: 'T', 8: 'B' };

// Each function takes upper-case OCR output and corrects what the field's format rules out.

export const toDigits = (text) =>
  text.replace(/[A-Z]/g, (letter) => DIGITS_BY_LETTER[letter] ?? letter);
export const toLetters = (text) => text.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);

/** In a make or a model, a zero among letters is an O. */
export const toName = (text) => text.replace(/(?<=[A-Z])0(?=[A-Z]|$)|(?<!\d)0(?=[A-Z]{2})/g, 'O');

/** A VIN has no I, O or Q. */
export const toVinCharacters = (text) => text.replace(/[IOQ]/g, toDigits);

/** Returns the seven `characters` as a French plate, AB-123-CD, or null when they are not one. */
export function toFrenchPlate(characters) {
  const plate = [
    toLetters(characters.slice(0, 2)),
    toDigits(characters.slice(2, 5)),
    toLetters(characters.slice(5)),
  ].join('-');
  return /^[A-Z]{2}-\d{3}-[A-Z]{2}$/.test(plate) ? plate : null;
}
