import { addDays, getMonth, getMonthRange } from '../dates.js';

function getMonday(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

/**
 * Returns the section of the trip list that holds `date`, as `{ type, startDate }`. `type` is
 * 'thisWeek', 'lastWeek', 'month', or 'restOfMonth' for the days of a month before last week.
 */
export function getTripPeriod(date, today) {
  const thisMonday = getMonday(today);
  const lastMonday = addDays(thisMonday, -7);
  if (date >= thisMonday) return { type: 'thisWeek', startDate: thisMonday };
  if (date >= lastMonday) return { type: 'lastWeek', startDate: lastMonday };
  const { startDate, endDate } = getMonthRange(getMonth(date));
  return { type: endDate >= lastMonday ? 'restOfMonth' : 'month', startDate };
}

/** Sums `{ date, distanceKm }` rows into a Map by the `startDate` of their period. */
export function sumDistanceByPeriod(rows, today) {
  const totals = new Map();
  for (const { date, distanceKm } of rows) {
    const { startDate } = getTripPeriod(date, today);
    totals.set(startDate, (totals.get(startDate) ?? 0) + distanceKm);
  }
  return totals;
}
