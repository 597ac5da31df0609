/**
 * Matches text that a spreadsheet would evaluate. The CSV writer prefixes it with an apostrophe.
 * Text that already has apostrophes before such a character matches too, so that reading it back
 * can always remove exactly one.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@]|^'*[\t\r]/;

export function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}
