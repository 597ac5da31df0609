import { parseTypedNumber } from '../numbers.js';
import { toHalfWidth } from './halfWidth.js';
import { isCurrencyText, isUnitText } from './units.js';

const MAX_NUMBER_TEXT_LENGTH = 40;
const BLANK_CELL = /^([-–—?]*|n\/?a|#n\/a|nan|null|none)$/i;
const NUMBER_WITH_AFFIXES = /^(\D*?)([.,]?\d(?:[\d.,\s'’]*\d)?(?:e[+-]?\d{1,2})?)(\D*)$/i;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?e/i;
const INDIAN_GROUPING = /^\d{1,2}(,\d\d)+,\d{3}(\.|$)/;

/** One separator before exactly three digits: 1.234 is either 1234 or a little over 1. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

export function isBlankCell(cell) {
  return BLANK_CELL.test(cell);
}

/**
 * Splits a cell such as "-$1,234.56" or "40 L" into `{ digits, isNegative, affix }`.
 * Returns null unless the text around the digits is a currency or a unit.
 */
export function splitNumberCell(cell) {
  const match =
    cell.length <= MAX_NUMBER_TEXT_LENGTH && NUMBER_WITH_AFFIXES.exec(toHalfWidth(cell));
  if (!match) return null;
  // "12,-" is a whole amount, not a negative one.
  const [prefix, digits, suffix] = [match[1], match[2], match[3].replace(/^[.,][-–]*/, '')];
  const affix = (prefix + suffix).replace(/[-−–+()\s]/g, '');
  if (affix && !isCurrencyText(affix) && !isUnitText(affix)) return null;
  const isNegative = /[-−–(]/.test(prefix) || /^\s*[-−]$/.test(suffix);
  return { digits, isNegative, affix };
}

function parseDigits(digits, decimalSeparator) {
  if (SCIENTIFIC_NUMBER.test(digits)) return Number(digits.replace(',', '.'));
  if (INDIAN_GROUPING.test(digits)) return parseTypedNumber(digits.replace(/,/g, ''));
  // A space groups thousands; "40 5" is not a number.
  if (/\s(?!\d{3})/.test(digits)) return null;
  const ambiguousSeparator = AMBIGUOUS_NUMBER.exec(digits)?.[1];
  const isGrouped =
    ambiguousSeparator !== undefined &&
    decimalSeparator !== null &&
    ambiguousSeparator !== decimalSeparator;
  return parseTypedNumber(digits, { preferGrouping: isGrouped });
}

/**
 * Returns `{ value, affix }`, or null when `cell` is not a number. `decimalSeparator` decides the
 * ambiguous form 1.234; null reads either separator there as a decimal one.
 */
export function parseNumberCell(cell, decimalSeparator) {
  const parts = splitNumberCell(cell);
  const magnitude = parts && parseDigits(parts.digits, decimalSeparator);
  if (magnitude === null) return null;
  return { value: parts.isNegative && magnitude > 0 ? -magnitude : magnitude, affix: parts.affix };
}

/** Returns the value of a `cell` that needs no thousands separator, such as a code, or null. */
export function parsePlainNumber(cell = '') {
  return parseNumberCell(cell, null)?.value ?? null;
}

export function getOtherSeparator(separator) {
  return separator === '.' ? ',' : '.';
}

/** Returns the separator of a `cell` of the form 1.234, else null. */
export function findAmbiguousSeparator(cell) {
  return AMBIGUOUS_NUMBER.exec(splitNumberCell(cell)?.digits ?? '')?.[1] ?? null;
}

/** Returns the decimal separator that `cell` proves its file to use, else null. */
export function findProvenSeparator(cell) {
  const digits = splitNumberCell(cell)?.digits ?? '';
  const separators = digits.match(/[.,]/g);
  if (!separators || AMBIGUOUS_NUMBER.test(digits)) return null;
  const lastSeparator = separators.at(-1);
  const isRepeated = separators.at(-2) === lastSeparator;
  return isRepeated ? getOtherSeparator(lastSeparator) : lastSeparator;
}

/** Tells whether `cell` holds anything but a blank or a zero. */
export function hasValue(cell) {
  return !isBlankCell(cell) && parsePlainNumber(cell) !== 0;
}
