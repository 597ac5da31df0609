import { addDays } from '../../domain/dates';
import { capitalizeText } from '../../domain/formatting/reminders';

// Any Sunday without a change of clock time serves to name weekdays and times of day.
const SUNDAY = '2023-01-01';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** Returns an instant whose local time is `minute` minutes after midnight. */
export function toTimeOfDayMs(minute) {
  return new Date(`${SUNDAY}T00:00`).setMinutes(minute);
}

export function formatWeekday(weekday, formatter) {
  return capitalizeText(
    formatter.formatCalendarDate(addDays(SUNDAY, weekday), { weekday: 'short' }),
  );
}

function formatWeekdays(weekdays, formatter) {
  const indexes = WEEKDAYS_FROM_MONDAY.flatMap((weekday, index) =>
    weekdays.includes(weekday) ? [index] : [],
  );
  const names = indexes.map((index) => formatWeekday(WEEKDAYS_FROM_MONDAY[index], formatter));
  const isRange = indexes.length > 2 && indexes.at(-1) - indexes[0] === indexes.length - 1;
  return isRange ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}

/** Returns "Mon – Fri · 08:00 – 18:00". */
export function formatWorkHours({ weekdays, startMinute, endMinute }, formatter) {
  const formatMinute = (minute) => formatter.formatTime(toTimeOfDayMs(minute));
  return `${formatWeekdays(weekdays, formatter)} · ${formatMinute(startMinute)} – ${formatMinute(endMinute)}`;
}
