const FULL_WIDTH_CHARACTER = /[\uff01-\uff5e\uffe0-\uffe6]/g;

/**
 * Replaces the digits, letters and signs of East Asian keyboards: "４０．５" becomes "40.5".
 * Normalising the whole text would also turn the footnote mark of "40²" into a digit.
 */
export function toHalfWidth(text) {
  return text.replace(FULL_WIDTH_CHARACTER, (character) => character.normalize('NFKC'));
}
