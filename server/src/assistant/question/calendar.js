import { addDays, addMonths, getMonth, getMonthRange, joinDate } from '../../../../domain/dates.js';

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** The first month of each meteorological season of the northern hemisphere. */
export const SEASON_START_MONTHS = { spring: 3, summer: 6, autumn: 9, fall: 9, winter: 12 };

const MONTHS_PER_UNIT = { month: 1, quarter: 3, year: 12 };
const DAYS_PER_UNIT = { day: 1, week: 7 };

export const getYear = (date) => Number(date.slice(0, 4));

export function addUnits(date, unit, count) {
  return unit in DAYS_PER_UNIT
    ? addDays(date, count * DAYS_PER_UNIT[unit])
    : addMonths(date, count * MONTHS_PER_UNIT[unit]);
}

export function getMonthSpan(year, month, monthCount = 1) {
  const startDate = joinDate(year, month, 1);
  return {
    startDate,
    endDate: getMonthRange(getMonth(addMonths(startDate, monthCount - 1))).endDate,
  };
}

/** Returns the day, week (from Monday), month, quarter or year that holds `date`. */
export function getUnitRange(date, unit) {
  if (unit === 'day') return { startDate: date, endDate: date };
  if (unit === 'week') {
    const startDate = addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
    return { startDate, endDate: addDays(startDate, 6) };
  }
  const monthCount = MONTHS_PER_UNIT[unit];
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return getMonthSpan(getYear(date), monthIndex - (monthIndex % monthCount) + 1, monthCount);
}
