const DAY_MINUTES = 24 * 60;
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** The feed converts XML to JSON, so a one-element list collapses to its element. */
export const toList = (value) => [value ?? []].flat();

function parseMinute(text) {
  const match = /^([01]?\d|2[0-4])[.:]([0-5]\d)$/.exec(typeof text === 'string' ? text : '');
  return match && Number(match[1]) * 60 + Number(match[2]);
}

/** Returns `[startMinute, endMinute]`; a slot that closes after midnight ends past DAY_MINUTES. */
function parseSlot(slot) {
  const startMinute = parseMinute(slot?.['@ouverture']);
  const endMinute = parseMinute(slot?.['@fermeture']);
  // Equal times are the entry form's default, and mean neither "closed" nor "all day".
  if (startMinute === null || endMinute === null || startMinute === endMinute) return null;
  if (endMinute === DAY_MINUTES - 1) return [startMinute, DAY_MINUTES];
  return [startMinute, endMinute < startMinute ? endMinute + DAY_MINUTES : endMinute];
}

function parseDay(day) {
  if (day?.['@ferme'] === '1') return [];
  const slots = toList(day?.horaire).map(parseSlot);
  return slots.length > 0 && !slots.includes(null) ? slots : null;
}

/** Converts the feed's `horaires` to seven slot lists from Monday: empty if closed, null if unknown. */
export function parseWeekSlots(hours) {
  const days = toList(hours?.jour);
  const weekSlots = DAY_INDEXES.map((dayIndex) =>
    parseDay(days.find((day) => day?.['@id'] === String(dayIndex + 1))),
  );
  // Seven closed days are a form left unfilled: these stations still publish prices.
  const isNeverOpen = weekSlots.every((slots) => slots?.length === 0);
  return isNeverOpen ? DAY_INDEXES.map(() => null) : weekSlots;
}

const includesMinute = (slots, minute) =>
  slots.some(([startMinute, endMinute]) => minute >= startMinute && minute < endMinute);

/** Returns whether the station is open at the Paris `dayIndex` and `minute`, or null if unknown. */
export function isStationOpen({ isAlwaysOpen, weekSlots }, { dayIndex, minute }) {
  if (isAlwaysOpen) return true;
  const previousSlots = weekSlots.at(dayIndex - 1) ?? [];
  if (includesMinute(previousSlots, minute + DAY_MINUTES)) return true;
  return weekSlots[dayIndex] && includesMinute(weekSlots[dayIndex], minute);
}
