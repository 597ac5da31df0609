/** `weekdays` are those of `Date.getDay`; the two times are minutes after local midnight. */
export const DEFAULT_WORK_HOURS = {
  isEnabled: false,
  weekdays: [1, 2, 3, 4, 5],
  startMinute: 8 * 60,
  endMinute: 18 * 60,
};

export function getMinuteOfDay(time) {
  const localTime = new Date(time);
  return localTime.getHours() * 60 + localTime.getMinutes();
}

export function isOvernightShift({ startMinute, endMinute }) {
  return endMinute <= startMinute;
}

/** Whether `time` lies in a shift. One that passes midnight belongs to the day of its start. */
export function isWorkTime(workHours, time) {
  const { isEnabled, weekdays, startMinute, endMinute } = workHours;
  if (!isEnabled) return false;
  const weekday = new Date(time).getDay();
  const minute = getMinuteOfDay(time);
  const hasStartedToday = weekdays.includes(weekday) && minute >= startMinute;
  if (!isOvernightShift(workHours)) return hasStartedToday && minute < endMinute;
  return hasStartedToday || (weekdays.includes((weekday + 6) % 7) && minute < endMinute);
}
