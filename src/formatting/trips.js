import { countDaysBetween, getMonth } from '../../domain/dates';

const WEEK_TITLES = { thisWeek: 'This week', lastWeek: 'Last week' };

export function formatTripDistance(distanceKm, formatter) {
  return formatter.formatDistance(distanceKm, 1);
}

export function formatTripTimes({ startAt, endAt }, formatter) {
  return `${formatter.formatTime(startAt)} – ${formatter.formatTime(endAt)}`;
}

export function formatTripDuration({ startAt, endAt }) {
  const minutes = Math.round((Date.parse(endAt) - Date.parse(startAt)) / 60_000);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}

export function formatTripDay(date, today, formatter) {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays <= 1) return formatter.formatRelativeDate(date, today);
  if (ageInDays < 7) return formatter.formatCalendarDate(date, { weekday: 'long' });
  return formatter.formatCalendarDate(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** Returns "Home → Office", or as much of it as is known, or null. */
export function formatTripEnds({ startLocation, endLocation, destination }) {
  const startName = startLocation?.name;
  const endName = destination || endLocation?.name;
  if (startName && endName) return `${startName} → ${endName}`;
  if (endName) return `To ${endName}`;
  return startName ? `From ${startName}` : null;
}

export function formatTripPeriod({ type, startDate }, formatter) {
  if (type === 'month') return formatter.formatMonth(getMonth(startDate));
  return (
    WEEK_TITLES[type] ?? `Earlier in ${formatter.formatCalendarDate(startDate, { month: 'long' })}`
  );
}

/** Returns a trip's `title`, its ends if known or else its day, and its `subtitle`. */
export function describeTrip(trip, today, formatter) {
  const day = formatTripDay(trip.date, today, formatter);
  const times = formatTripTimes(trip, formatter);
  const ends = formatTripEnds(trip);
  return ends ? { title: ends, subtitle: `${day} · ${times}` } : { title: day, subtitle: times };
}
