import { formatCount } from '../text.js';
import { preventLineBreaks } from './records.js';

const DAYS_PER_MONTH = 365.25 / 12;

function formatMonthCount(monthCount) {
  return monthCount % 12 === 0 && monthCount >= 24
    ? formatCount(monthCount / 12, 'year')
    : formatCount(monthCount, 'month');
}

/** Rounds to the unit that reads best: "12 days", "8 months", "3 years". */
export function formatDuration(dayCount) {
  if (dayCount < 60) return formatCount(dayCount, 'day');
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  return formatMonthCount(monthCount < 24 ? monthCount : 12 * Math.round(monthCount / 12));
}

export function formatRemainingDays(remainingDays) {
  if (remainingDays === 0) return 'due today';
  const duration = formatDuration(Math.abs(remainingDays));
  return remainingDays > 0 ? `in ${duration}` : `${duration} overdue`;
}

export function formatRemainingDistance(remainingKm, formatter) {
  if (Math.abs(remainingKm) < 1) return 'due now';
  const distance = formatter.formatDistance(Math.abs(remainingKm));
  return remainingKm > 0 ? `in ${distance}` : `${distance} overdue`;
}

/** Returns what is left until the due value that comes first, such as "in 900 km". */
export function formatRemaining({ isDone, measure, remainingDays, remainingKm }, formatter) {
  if (isDone) return 'done';
  if (measure === null) return 'not scheduled';
  return measure === 'date'
    ? formatRemainingDays(remainingDays)
    : formatRemainingDistance(remainingKm, formatter);
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns, for example, "Due at 60,000 km or on 10 Apr 2027". */
export function formatDueValues({ dueOdometer, dueDate }, formatter) {
  const values = [
    dueOdometer !== null && `at ${formatter.formatDistance(dueOdometer)}`,
    dueDate !== null && `on ${formatter.formatDate(dueDate)}`,
  ].filter(Boolean);
  return values.length > 0 ? `Due ${values.join(' or ')}` : 'No due date or distance';
}

/** Formats an interval or a service life: "15,000 km or 12 months". Either value can be null. */
export function formatSpan(distanceKm, monthCount, formatter) {
  return [
    distanceKm && formatter.formatDistance(distanceKm),
    monthCount && preventLineBreaks(formatMonthCount(monthCount)),
  ]
    .filter(Boolean)
    .join(' or ');
}

export function formatServiceOdometer({ odometer, isOdometerEstimated }, formatter) {
  return `${isOdometerEstimated ? 'about ' : ''}${formatter.formatDistance(odometer)}`;
}
