import { addDays, addMonths } from '../../../../domain/dates.js';
import { RECORD_LIMITS } from '../../../../domain/records.js';
import { getYear } from './calendar.js';
import { isValidRange, PERIOD_PATTERNS } from './periodPatterns.js';

// Each period found in the text is replaced by "@index", so that the words around it can be read.
const RANGE_PATTERN =
  /between (?:the )?@(\d+) and (?:the )?@(\d+)|(?:from |since )?@(\d+) (?:to|until|till|through) (?:the )?@(\d+)/g;
const BOUND_PATTERN =
  /\b(since|after|before|until|till|up to|by) (?:the )?(?:(?:beginning|start|(end)) of )?@(\d+)/g;
const FUTURE_PATTERN =
  /\b(?:due|upcoming|will|expires?|planned|scheduled|need|should|must|prepare|get ready|coming up)\b/;
// `[pattern, replacement]`: each spells out the period that a comparison leaves implicit.
const COMPARISON_REWRITES = [
  [/\b(this (week|month|quarter|year)\b.* (?:than|with|to|vs|versus|or) last)$/, '$1 $2'],
  [
    /(?<!\b(?:this|last|\d{4})\b.*)\b((?:than|compared to|compared with) (?:in )?last (week|month|quarter|year))$/,
    'this $2 $1',
  ],
  [
    /\b(\d{4})\b(.*) the (?:year before|previous year)$/,
    (_match, year, rest) => `${year}${rest} ${year - 1}`,
  ],
  [/\b(last (month|year)\b.*) the \2 before$/, '$1 $2 before last'],
];
// Day first or month first: nothing in the text says which.
const AMBIGUOUS_DATE_PATTERN = /\d[/.]\d+[/.]\d/;

const { minDate, maxDate } = RECORD_LIMITS;

/** Gives a period without a year its latest occurrence that starts on or before `latestDate`. */
function resolvePeriod(period, latestDate) {
  if (!period.getRangeInYear) return period;
  const range = period.getRangeInYear(getYear(latestDate));
  return range.startDate <= latestDate ? range : period.getRangeInYear(getYear(latestDate) - 1);
}

function joinPeriods(first, last, latestDate) {
  const isOpenEnded = last.getRangeInYear && !first.getRangeInYear;
  const limitDate = isOpenEnded ? addDays(addMonths(first.startDate, 12), -1) : latestDate;
  const { endDate } = resolvePeriod(last, limitDate);
  return { startDate: resolvePeriod(first, endDate).startDate, endDate };
}

function boundPeriod({ startDate, endDate }, preposition, isFromEnd, today) {
  if (preposition === 'after' || (preposition === 'since' && isFromEnd)) {
    return { startDate: addDays(endDate, 1), endDate: today };
  }
  if (preposition === 'since') return { startDate, endDate: today };
  const excludesPeriod = preposition === 'before' && !isFromEnd;
  return { startDate: minDate, endDate: excludesPeriod ? addDays(startDate, -1) : endDate };
}

/**
 * Replaces each period in the space-separated words of `text` with "period". Returns that `text`
 * and `periods`, inclusive date ranges in the order written, or null if one names an impossible or
 * ambiguous date.
 */
export function extractPeriods(text, today) {
  const periods = [];
  const addPeriod = (period) => `@${periods.push(period) - 1}`;
  const latestDate = FUTURE_PATTERN.test(text) ? addMonths(today, 11) : today;

  if (AMBIGUOUS_DATE_PATTERN.test(text)) return { text, periods: null };

  let remainingText = COMPARISON_REWRITES.reduce(
    (result, rewrite) => result.replace(...rewrite),
    text,
  );
  for (const { pattern, parse } of PERIOD_PATTERNS) {
    remainingText = remainingText.replace(pattern, (...match) =>
      addPeriod(parse(match.at(-1), today)),
    );
  }
  if (!periods.every((period) => isValidRange(resolvePeriod(period, latestDate)))) {
    return { text: remainingText, periods: null };
  }

  remainingText = remainingText
    .replace(RANGE_PATTERN, (_match, ...indexes) => {
      const [first, last] = indexes.filter(Boolean).map((index) => periods[index]);
      return addPeriod(joinPeriods(first, last, latestDate));
    })
    .replace(BOUND_PATTERN, (_match, preposition, end, index) =>
      addPeriod(
        boundPeriod(resolvePeriod(periods[index], latestDate), preposition, Boolean(end), today),
      ),
    );

  // In "March and April 2025", the year of the last period is that of the first too.
  const writtenPeriods = [...remainingText.matchAll(/@(\d+)/g)].map(([, index]) => periods[index]);
  const lastEndDate = writtenPeriods.at(-1)?.endDate;
  const limitDate = lastEndDate < latestDate ? lastEndDate : latestDate;
  const ranges = writtenPeriods.map((period) => resolvePeriod(period, limitDate));
  const isValid = ranges.every((range) => isValidRange(range) && range.endDate <= maxDate);
  return { text: remainingText.replace(/@\d+/g, 'period'), periods: isValid ? ranges : null };
}
