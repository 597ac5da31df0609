import { addMonths, getMonth, getMonthRange, getYearRange } from './dates.js';

export const PERIOD_LABELS = {
  allTime: 'All time',
  thisMonth: 'This month',
  sixMonths: '6 months',
  twelveMonths: '12 months',
  thisYear: 'This year',
  lastYear: 'Last year',
  custom: 'Custom',
};

/** Returns the last `monthCount` calendar months, the month of `today` included. */
function getRecentMonthsRange(today, monthCount) {
  const { startDate, endDate } = getMonthRange(getMonth(today));
  return { startDate: addMonths(startDate, 1 - monthCount), endDate };
}

const RANGE_GETTERS = {
  allTime: () => ({ startDate: null, endDate: null }),
  thisMonth: (today) => getRecentMonthsRange(today, 1),
  sixMonths: (today) => getRecentMonthsRange(today, 6),
  twelveMonths: (today) => getRecentMonthsRange(today, 12),
  thisYear: (today) => getYearRange(today.slice(0, 4)),
  lastYear: (today) => getYearRange(today.slice(0, 4) - 1),
};

/** Returns the inclusive date range of any `period` but 'custom'; null is an open end. */
export function getPeriodRange(period, today) {
  return RANGE_GETTERS[period](today);
}
