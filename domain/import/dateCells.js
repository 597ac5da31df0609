import { addDays, isCalendarDate, joinDate } from '../dates.js';
import { foldText } from '../text.js';
import { toHalfWidth } from './halfWidth.js';

/** The orders of day, month and year in which a date such as 05/08/25 can be written. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

// English, French, German, Spanish, Italian, Portuguese and Dutch.
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|maa|mrt|mrz)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

const MAX_DATE_TEXT_LENGTH = 60;
const TIME_OF_DAY = /(?:t|,?\s+)\d{1,2}[:h]\d{2}.*$/;
const TWO_DIGIT_YEAR_PIVOT = 70;

// A spreadsheet cell that has lost its format shows the days since this date.
const SERIAL_EPOCH_DATE = '1899-12-30';
const SERIAL_DATE = /^([2-6]\d{4})(?:[.,]\d+)?$/;

function toDate(yearText, monthText, dayText) {
  if (yearText.length !== 2 && yearText.length !== 4) return null;
  const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const date = joinDate(year, Number(monthText), Number(dayText));
  return isCalendarDate(date) ? date : null;
}

/** Takes the last word that names a month, since a weekday ("mardi") may precede it. */
function findMonthNumber(text) {
  const monthNumbers = (text.match(/[a-z]{3,}/g) ?? []).map(
    (word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1,
  );
  return monthNumbers.findLast(Boolean) ?? null;
}

function parseDateWithMonthName(text, [first, second]) {
  const month = findMonthNumber(text);
  if (month === null) return null;
  return first.length === 4 ? toDate(first, month, second) : toDate(second, month, first);
}

function parseNumericDate(text, [first, second, third], dateOrder) {
  if (first.length === 4) return toDate(first, second, third);
  if (dateOrder === 'dmy') return toDate(third, second, first);
  if (dateOrder === 'mdy') return toDate(third, first, second);
  // A two-digit year comes first only in the shortened ISO form.
  return /^\d\d-\d\d-\d\d$/.test(text) ? toDate(first, second, third) : null;
}

/** Returns the calendar date as written, without any time of day, or null. */
export function parseDateCell(cell, dateOrder) {
  if (cell.length > MAX_DATE_TEXT_LENGTH) return null;
  const text = foldText(toHalfWidth(cell)).replace(TIME_OF_DAY, '');

  const serialMatch = SERIAL_DATE.exec(text);
  if (serialMatch) return addDays(SERIAL_EPOCH_DATE, Number(serialMatch[1]));
  const compactMatch = /^(\d{4})(\d{2})(\d{2})$/.exec(text);
  if (compactMatch) return toDate(compactMatch[1], compactMatch[2], compactMatch[3]);

  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length === 2) return parseDateWithMonthName(text, numbers);
  return numbers.length === 3 ? parseNumericDate(text, numbers, dateOrder) : null;
}

export function isDateCell(cell) {
  return (
    !SERIAL_DATE.test(toHalfWidth(cell)) && DATE_ORDERS.some((order) => parseDateCell(cell, order))
  );
}

/**
 * Returns the orders that read the most `cells`. Several are returned only when the file leaves
 * the choice open and they give different dates.
 */
export function listPossibleDateOrders(cells) {
  const orderedCells = [...new Set(cells)].filter((cell) => !/^\d{4}\D/.test(cell));
  const readings = DATE_ORDERS.map((order) => {
    const dates = orderedCells.map((cell) => parseDateCell(cell, order));
    return { order, signature: dates.join(), dateCount: dates.filter(Boolean).length };
  });
  const maxDateCount = Math.max(...readings.map(({ dateCount }) => dateCount));
  const bestReadings = readings.filter(({ dateCount }) => dateCount === maxDateCount);

  // No locale writes the month first with points.
  const isDotted = orderedCells.every((cell) => /^\d\d?\.\s?\d\d?\./.test(cell));
  const isSettled =
    isDotted || bestReadings.every((r) => r.signature === bestReadings[0].signature);
  return bestReadings.slice(0, isSettled ? 1 : undefined).map(({ order }) => order);
}
