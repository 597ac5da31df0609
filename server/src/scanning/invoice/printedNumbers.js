import { parseTypedNumber } from '../../../../domain/numbers.js';
import { findMatches } from '../text/findMatches.js';

const NOT_IN_NUMBER_BEFORE = String.raw`(?<![\d/]|\d[.,:])`;
const NOT_IN_NUMBER_AFTER = String.raw`(?!\d|[.,/:-]\d| ?%)`;
const INTEGER = String.raw`(?:[1-9]\d{0,2}(?:[ .,']\d{3}){1,2}|\d{1,7})`;
const CURRENCY_SIGN = String.raw`(?:[€£$¥]|eur|usd|gbp|chf|jpy)`;

function createNumberPattern(source) {
  return new RegExp(`${NOT_IN_NUMBER_BEFORE}(?:${source})${NOT_IN_NUMBER_AFTER}`, 'g');
}

// Two decimals, after a separator or as in "45€50"; or a whole number beside a currency sign.
const AMOUNT = createNumberPattern(
  String.raw`${INTEGER}(?: ?[.,] ?|€)\d{2}|(?<=${CURRENCY_SIGN} ?)\d{1,7}|(?:[1-9]\d{0,2} \d{3}|\d{1,7})(?= ?${CURRENCY_SIGN})|(?<=¥ ?)${INTEGER}`,
);
const DECIMAL = new RegExp(
  String.raw`${NOT_IN_NUMBER_BEFORE}\d{1,3}(?: ?[.,] ?\d{1,4})?(?!\d|[.,/:-]\d\d| ?%)`,
  'g',
);
const WHOLE_NUMBER = createNumberPattern(INTEGER);
const PERCENTAGE = /(?<![\d.,])\d{1,2}(?:[.,]\d{1,3})?(?= ?%)/g;

function findNumbers(lines, pattern, options) {
  return findMatches(lines, pattern)
    .map((match) => ({ ...match, value: parseTypedNumber(match.text.replace('€', ','), options) }))
    .filter(({ value }) => value !== null);
}

// Each function returns the matches of findMatches, with their unsigned `value`.

export const findAmounts = (lines) => findNumbers(lines, AMOUNT, { preferGrouping: true });
export const findDecimals = (lines) => findNumbers(lines, DECIMAL);
export const findWholeNumbers = (lines) =>
  findNumbers(lines, WHOLE_NUMBER, { preferGrouping: true });
export const findPercentages = (lines) => findNumbers(lines, PERCENTAGE);
