import { addDays, isCalendarDate, joinDate } from '../../../../domain/dates.js';
import {
  addUnits,
  getMonthSpan,
  getUnitRange,
  getYear,
  MONTH_NAMES,
  SEASON_START_MONTHS,
} from './calendar.js';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth'];
const UNIT_OFFSETS = { this: 0, current: 0, last: -1, previous: -1, prior: -1, next: 1, coming: 1 };
const SEASON_NAMES = Object.keys(SEASON_START_MONTHS);

const APPROXIMATE_COUNTS = { 'couple of': 2, few: 3 };
const COUNT = `(?<count>\\d{1,3}|${NUMBER_WORDS.join('|')}|couple of|few)`;
const UNIT = '(?<unit>day|week|month|quarter|year)s?';
const RELATIVE = `(?<relative>${Object.keys(UNIT_OFFSETS).join('|')})`;
const MONTH = `(?<month>${MONTH_NAMES.join('|')}|${MONTH_NAMES.map((name) => name.slice(0, 3)).join('|')}|sept)`;
const DAY = '(?<day>[0-3]?\\d)(?:st|nd|rd|th)?';
const YEAR = '(?:(?: of| in)? (?:(?<year>(?:19|20)\\d\\d)|(?<relativeYear>this|last|next) year))?';

export const PERIOD_WORDS = [
  ...MONTH_NAMES,
  ...MONTH_NAMES.map((name) => name.slice(0, 3)),
  ...SEASON_NAMES,
  ...NUMBER_WORDS,
  ...ORDINAL_WORDS,
  ...Object.keys(UNIT_OFFSETS),
  ...'today yesterday tomorrow quarter half couple beginning start sept ytd week'.split(' '),
];

function parseCount(text) {
  if (text === undefined || text === 'a') return 1;
  return APPROXIMATE_COUNTS[text] ?? (NUMBER_WORDS.indexOf(text) + 1 || Number(text));
}

const parseMonth = (text) => MONTH_NAMES.findIndex((name) => name.startsWith(text)) + 1;

/** A span that recurs each year. Without a year, it is resolved later, through `getRangeInYear`. */
function createYearlyPeriod(getRangeInYear, { year, relativeYear, relative }, today) {
  if (year) return getRangeInYear(Number(year));
  if (relativeYear) return getRangeInYear(getYear(today) + UNIT_OFFSETS[relativeYear]);
  if (relative === undefined) return { getRangeInYear };

  const ranges = [-2, -1, 0, 1].map((offset) => getRangeInYear(getYear(today) + offset));
  const offset = UNIT_OFFSETS[relative];
  if (offset < 0) return ranges.findLast(({ endDate }) => endDate < today);
  if (offset > 0) return ranges.find(({ startDate }) => startDate > today);
  return (
    ranges.find(({ endDate }) => endDate >= today && getYear(endDate) === getYear(today)) ??
    (ranges[2].startDate <= today ? ranges[2] : ranges[1])
  );
}

function parseMonthSpan(month, monthCount, groups, today) {
  return createYearlyPeriod((year) => getMonthSpan(year, month, monthCount), groups, today);
}

function parseDayOfMonth(groups, today) {
  const toDate = (year) => joinDate(year, parseMonth(groups.month), groups.day);
  const getRangeInYear = (year) => getUnitRange(toDate(year), 'day');
  return createYearlyPeriod(getRangeInYear, groups, today);
}

function parseRollingPeriod({ direction, count, unit }, today) {
  const unitCount = parseCount(count);
  return direction === 'next' || direction === 'coming'
    ? { startDate: today, endDate: addUnits(today, unit, unitCount) }
    : { startDate: addDays(addUnits(today, unit, -unitCount), 1), endDate: today };
}

const parseUnitOffset = (unit, offset, today) => getUnitRange(addUnits(today, unit, offset), unit);

// `[pattern, parse(groups, today)]`, tried in this order.
const PATTERNS = [
  ['(?<date>\\d{4}-\\d\\d-\\d\\d)', ({ date }) => getUnitRange(date, 'day')],
  ['today', (_groups, today) => getUnitRange(today, 'day')],
  ['yesterday', (_groups, today) => parseUnitOffset('day', -1, today)],
  ['tomorrow', (_groups, today) => parseUnitOffset('day', 1, today)],
  [`${DAY}(?: of)? ${MONTH}${YEAR}`, parseDayOfMonth],
  [`${MONTH}(?: the)? ${DAY}${YEAR}`, parseDayOfMonth],
  [
    // "may" is also a verb.
    `(?:${RELATIVE} )?(?:month of )?${MONTH}(?<!\\b(?:i|we|it|that) may)(?! (?:i|we|be|need)\\b)${YEAR}`,
    (groups, today) => parseMonthSpan(parseMonth(groups.month), 1, groups, today),
  ],
  [
    `(?:${RELATIVE} )?(?<season>${SEASON_NAMES.join('|')})(?! t[yi]res?)${YEAR}`,
    (groups, today) => parseMonthSpan(SEASON_START_MONTHS[groups.season], 3, groups, today),
  ],
  [
    `(?:q(?<number>[1-4])|(?<ordinal>${ORDINAL_WORDS.join('|')}) quarter)${YEAR}`,
    (groups, today) => {
      const quarter = groups.number ?? ORDINAL_WORDS.indexOf(groups.ordinal) + 1;
      return parseMonthSpan(3 * quarter - 2, 3, groups, today);
    },
  ],
  [
    `(?<ordinal>first|second) half(?: of the year)?${YEAR}`,
    (groups, today) => parseMonthSpan(groups.ordinal === 'first' ? 1 : 7, 6, groups, today),
  ],
  [`${UNIT} before last`, ({ unit }, today) => parseUnitOffset(unit, -2, today)],
  [
    `(?:${COUNT}|a) ${UNIT} ago`,
    ({ count, unit }, today) => parseUnitOffset(unit, -parseCount(count), today),
  ],
  [`(?<direction>last|past|previous|next|coming|within|in) ${COUNT} ${UNIT}`, parseRollingPeriod],
  [`(?:past|(?<=(?:in|over|within|during) the )last) ${UNIT}`, parseRollingPeriod],
  [
    `${RELATIVE}(?: calendar)? ${UNIT}`,
    ({ relative, unit }, today) => parseUnitOffset(unit, UNIT_OFFSETS[relative], today),
  ],
  [
    `ytd|${UNIT} to date|(?<=(?:beginning|start|end) of )the (?<currentUnit>week|month|year)`,
    ({ unit, currentUnit }, today) => getUnitRange(today, unit ?? currentUnit ?? 'year'),
  ],
  [
    '(?:year )?(?<year>(?:19|20)\\d\\d)(?! (?:km|kilomet|mile|euro))',
    ({ year }) => getMonthSpan(Number(year), 1, 12),
  ],
];

export const PERIOD_PATTERNS = PATTERNS.map(([source, parse]) => ({
  pattern: new RegExp(`(?<=^| )(?:${source})(?= |$)`, 'g'),
  parse,
}));

/** Tells a real range from one built on a day that does not exist, such as 31 February. */
export function isValidRange({ startDate, endDate }) {
  return isCalendarDate(startDate) && isCalendarDate(endDate) && startDate <= endDate;
}
