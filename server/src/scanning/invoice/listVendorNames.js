import { sumBy } from '../../../../domain/numbers.js';
import { RECORD_LIMITS } from '../../../../domain/records.js';
import { foldText } from '../../../../domain/text.js';
import { findCaptionAbove } from '../text/findMatches.js';
import { CUSTOMER_LABEL, LEGAL_FORM, NOT_A_NAME, PERSON_TITLE } from './vendorWords.js';

export const MIN_WORD_SCORE = 0.4;
const MAX_NAME_WORD_COUNT = 8;

// A dash, a company number in brackets, or "au capital de".
const NAME_END = /^([-–—•·] |\((\d|co\W)|au capital)/;
const DIGIT_IN_WORD = /\d\p{L}{2}/u;

const joinWords = (words) => words.map(({ text }) => text).join(' ');

/** Cuts a letterhead such as "Garage du Port - 4 rue Haute" to its name. */
function takeNameWords(words) {
  const leadingWords = words.slice(0, MAX_NAME_WORD_COUNT + 2);
  const endIndex = leadingWords.findIndex(
    (_, index) => index > 0 && NAME_END.test(`${foldText(joinWords(leadingWords.slice(index)))} `),
  );
  return endIndex === -1 ? leadingWords : leadingWords.slice(0, endIndex);
}

function trimSpecks(words) {
  const isPartOfName = ({ text, score }) =>
    /[\p{L}\d]\W?[\p{L}\d]\W?[\p{L}\d]/u.test(text) ||
    (/[\p{L}\d]/u.test(text) && score >= 2 * MIN_WORD_SCORE);
  return words.slice(words.findIndex(isPartOfName), words.findLastIndex(isPartOfName) + 1);
}

/** Without a legal form, "Mr Smith" is the customer and "4 Mill Yard" an address. */
function isNameText(text) {
  return (
    /[a-z]{3}|^bp\b/.test(text.replace(LEGAL_FORM, '')) &&
    !/[@:]|\d{4}|\d[.,/]\d/.test(text) &&
    !NOT_A_NAME.test(text) &&
    (LEGAL_FORM.test(text) || !(PERSON_TITLE.test(text) || /^\d+,? /.test(text)))
  );
}

/** A digit in a word is a misread letter, and a speck with a letter may be the rest of a word. */
function showsDamage(words, untrimmedWords) {
  return untrimmedWords.some((word) =>
    (words.includes(word) ? DIGIT_IN_WORD : /\p{L}/u).test(word.text),
  );
}

/** Returns `{ value, text, score, lineIndex, height, isDamaged }` of each cell that may be a name. */
export function listVendorNames(lines) {
  return lines.flatMap((line, lineIndex) =>
    line.cells.flatMap((cell) => {
      const untrimmedWords = takeNameWords(cell.words);
      const words = trimSpecks(untrimmedWords);
      const value = joinWords(words).replace(/[,;]$/, '');
      const text = foldText(value);
      const score = sumBy(words, (word) => word.score) / words.length;
      const isName =
        isNameText(text) &&
        words.length <= MAX_NAME_WORD_COUNT &&
        value.length <= RECORD_LIMITS.maxVendorLength &&
        score >= MIN_WORD_SCORE &&
        !CUSTOMER_LABEL.test(findCaptionAbove(lines, lineIndex, cell));
      const isDamaged = showsDamage(words, untrimmedWords);
      return isName ? [{ value, text, score, lineIndex, height: cell.height, isDamaged }] : [];
    }),
  );
}
