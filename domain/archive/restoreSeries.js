import { addDays } from '../dates.js';
import { findNextOccurrenceDate, listOccurrenceDates } from '../recurrence.js';

/**
 * Returns the date from which an exported `series` resumes, given the `recordDates` of its imported
 * records. The app generates every missing occurrence, so the series must start after the last
 * one that is absent from the import: an occurrence that was deleted or moved stays so.
 */
export function getRestoredStartDate(series, recordDates) {
  const { startDate, nextDate, endDate } = series;
  const lastPastDate = nextDate ? addDays(nextDate, -1) : (endDate ?? startDate);
  const lastAbsentDate = listOccurrenceDates(series, lastPastDate).findLast(
    (date) => !recordDates.has(date),
  );
  if (!lastAbsentDate) return startDate;
  return findNextOccurrenceDate({ ...series, endDate: null }, lastAbsentDate);
}
