import { addMonths, countDaysBetween, getMonth } from '../../domain/dates';
import { capitalizeText } from '../../domain/formatting/reminders';
import { getTripDestination } from '../../domain/trips/classification';

const WEEK_TITLES = { thisWeek: 'This week', lastWeek: 'Last week' };

export function formatTripDistance(distanceKm, formatter) {
  return formatter.formatDistance(distanceKm, 1);
}

export function formatTripTimes({ startAt, endAt }, formatter) {
  return `${formatter.formatTime(startAt)} – ${formatter.formatTime(endAt)}`;
}

export function formatTripDuration({ startAt, endAt }) {
  // Whole minutes, so that the duration agrees with the two times shown beside it.
  const toMinutes = (time) => Math.floor(Date.parse(time) / 60_000);
  const minutes = toMinutes(endAt) - toMinutes(startAt);
  if (minutes < 60) return `${minutes}\u00a0min`;
  return `${Math.floor(minutes / 60)}\u00a0h\u00a0${String(minutes % 60).padStart(2, '0')}`;
}

function formatTripDay(date, today, formatter, isShort) {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays <= 1) return formatter.formatRelativeDate(date, today);
  if (ageInDays < 7)
    return formatter.formatCalendarDate(date, { weekday: isShort ? 'short' : 'long' });
  if (isShort) return formatter.formatShortDate(date);
  return formatter.formatCalendarDate(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** Returns "Home → Office", or as much of it as is known, or null. */
export function formatTripEnds(trip) {
  const startName = trip.startLocation?.name;
  const endName = getTripDestination(trip);
  if (startName && endName) return `${startName} → ${endName}`;
  if (endName) return `To ${endName}`;
  return startName ? `From ${startName}` : null;
}

const formatMonthTitle = (month, formatter) => capitalizeText(formatter.formatMonth(month));

/** Lists the months from that of `today` back to that of `firstDate`, as `{ value, label }`. */
export function listMonthOptions(firstDate, today, formatter) {
  const options = [];
  for (let date = today; getMonth(date) >= getMonth(firstDate); date = addMonths(date, -1)) {
    options.push({ value: getMonth(date), label: formatMonthTitle(getMonth(date), formatter) });
  }
  return options;
}

export function formatTripPeriod({ type, startDate }, formatter) {
  if (type === 'month') return formatMonthTitle(getMonth(startDate), formatter);
  return (
    WEEK_TITLES[type] ?? `Earlier in ${formatter.formatCalendarDate(startDate, { month: 'long' })}`
  );
}

/** Returns a trip's `title`, its ends if known or else its day, and its `subtitle`. */
export function describeTrip(trip, today, formatter) {
  const ends = formatTripEnds(trip);
  const day = capitalizeText(formatTripDay(trip.date, today, formatter, ends !== null));
  const times = formatTripTimes(trip, formatter);
  return ends
    ? { title: ends, subtitle: `${day} · ${times}` }
    : { title: day, subtitle: `${times} · ${formatTripDuration(trip)}` };
}
