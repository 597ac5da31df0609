import { isCalendarDate, joinDate } from '../../../../domain/dates.js';
import { findMatches } from './findMatches.js';

// French, English, German and Dutch names, as folded prefixes.
const MONTH_PREFIXES = [
  'jan',
  'fe[vb]',
  'ma{0,2}r',
  'a[vp]r',
  'm[ae][iy]',
  'jui?n',
  'jui?l',
  'a[ou][ug]',
  'sep',
  'o[ck]t',
  'nov',
  'de[cz]',
];
const MONTH_NAME = `(?<monthName>(?:${MONTH_PREFIXES.join('|')})[a-z]{0,6})\\.?`;
const YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d)(?![\d%]|[.,/]\d)`;
const DAY = String.raw`(?<day>\d\d?)(?:er|st|nd|rd|th)?`;

const DATE_PATTERNS = [
  String.raw`(?<![\d/.,-])(?<year>(?:19|20)\d\d)[/.-](?<month>\d\d)[/.-](?<day>\d\d)(?!\d)`,
  // The lookarounds keep out French telephone numbers, as in 04.12.11.20.18.
  String.raw`(?<!\d|\d[/.,-])(?<first>\d\d?) ?(?<separator>[/.-]) ?(?<second>\d\d?) ?\k<separator> ?${YEAR}(?!-\d\d-)`,
  String.raw`(?<!\d)${DAY}[ ./-]{0,2}${MONTH_NAME}[ ,/-]{0,2}${YEAR}`,
  String.raw`(?<![a-z])${MONTH_NAME} ?${DAY}(?: ?, ?| )(?<year>(?:19|20)\d\d)(?!\d)`,
].map((source) => new RegExp(source, 'g'));

function getMonthNumber(monthName) {
  return MONTH_PREFIXES.findIndex((prefix) => new RegExp(`^${prefix}`).test(monthName)) + 1;
}

/** Returns the calendar dates that the match can mean, the likelier one first. */
function listInterpretations({ year, month, monthName, day, first, second }, isMonthFirst) {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const dayFirstDates = [joinDate(fullYear, second, first), joinDate(fullYear, first, second)];
  const numericDates = isMonthFirst ? dayFirstDates.reverse() : dayFirstDates;
  const dates = first
    ? numericDates
    : [joinDate(fullYear, month ?? getMonthNumber(monthName), day)];
  return [...new Set(dates)].filter(isCalendarDate);
}

/** Returns the matches of findMatches that are dates, with their `value` and `isAmbiguous`. */
export function findDates(lines, { isMonthFirst = false } = {}) {
  return DATE_PATTERNS.flatMap((pattern) => findMatches(lines, pattern))
    .map((match) => {
      const dates = listInterpretations(match.groups, isMonthFirst);
      return { ...match, value: dates[0], isAmbiguous: dates.length > 1 };
    })
    .filter(({ value }) => value !== undefined)
    .sort((a, b) => a.lineIndex - b.lineIndex);
}
