import { parseTypedNumber } from '../../../../domain/numbers.js';

const CURRENCY_SYMBOLS = { eur: '€', euro: '€', dollar: '$', pound: '£' };
const CURRENCY = `[€$£]|(?:${Object.keys(CURRENCY_SYMBOLS).join('|')})s?`;
const CURRENCY_PATTERN = new RegExp(`(?<=^| )(?:${CURRENCY})(?= |$)`);

const toAmountSource = (name) => `(?:[€$£] )?(?<${name}>\\d[\\d.,]*)(?: (?:${CURRENCY}))?`;
const NO_OTHER_UNIT = '(?= |$)(?! (?:km|kilomet|mile|l\\b|lit|kwh|gal|day|week|month|year))';
const BOUNDS_PATTERNS = [
  // Without a currency, "between 2024 and 2025" is a period.
  `between (?=(?:[\\d.,]+ |and ){0,3}(?:${CURRENCY}))${toAmountSource('min')} and ${toAmountSource('max')}`,
  `(?:over|above|more than|at least) ${toAmountSource('min')}`,
  `(?:under|below|less than|at most) ${toAmountSource('max')}`,
].map((source) => new RegExp(`\\b${source}${NO_OTHER_UNIT}`));

/** Returns the symbol of the currency that the space-separated words of `text` name, or null. */
export function findCurrencySymbol(text) {
  const word = CURRENCY_PATTERN.exec(text)?.[0].replace(/s$/, '');
  return CURRENCY_SYMBOLS[word] ?? word ?? null;
}

/**
 * Returns `text` without its limits on an amount, and those `amountBounds`: `{ min, max }` or null.
 */
export function extractAmountBounds(text) {
  let amountBounds = null;
  function takeBounds(phrase, ...match) {
    const bounds = Object.entries(match.at(-1)).map(([name, digits]) => [
      name,
      parseTypedNumber(digits, { preferGrouping: true }),
    ]);
    if (!bounds.every(([, amount]) => Number.isFinite(amount))) return phrase;
    amountBounds = { ...amountBounds, ...Object.fromEntries(bounds) };
    return '';
  }
  const remainingText = BOUNDS_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, takeBounds),
    text,
  );
  return { text: remainingText, amountBounds };
}
