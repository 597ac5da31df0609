import { addMonths, countDaysBetween } from '../dates.js';
import { roundTo } from '../numbers.js';
import { findLatestService } from '../reminders/services.js';
import { listCatalogParts } from './catalog.js';

export const CONDITIONS = ['red', 'amber', 'green', 'grey'];

const AMBER_WEAR = 0.7;
const RED_WEAR = 1;

/** Counts calendar months, the current one for its elapsed share, so that an anniversary is whole. */
export function countMonthsBetween(startDate, endDate) {
  if (endDate <= startDate) return 0;
  let monthCount = Math.floor(countDaysBetween(startDate, endDate) / 31);
  while (addMonths(startDate, monthCount + 1) <= endDate) monthCount += 1;
  const monthStartDate = addMonths(startDate, monthCount);
  const monthLength = countDaysBetween(monthStartDate, addMonths(startDate, monthCount + 1));
  return monthCount + countDaysBetween(monthStartDate, endDate) / monthLength;
}

/** Maps `wear` to 'green', 'amber' or 'red'; null (no history) is 'grey'. */
function getCondition(wear) {
  if (wear === null) return 'grey';
  if (wear >= RED_WEAR) return 'red';
  return wear >= AMBER_WEAR ? 'amber' : 'green';
}

function measureWear({ lifeKm, lifeMonths }, lastService, { odometer, today }) {
  if (!lastService) return null;
  const kmSinceService = Math.max(0, roundTo(odometer - lastService.odometer, 3));
  const monthsSinceService = countMonthsBetween(lastService.date, today);
  const wear = Math.max(
    lifeKm ? kmSinceService / lifeKm : 0,
    lifeMonths ? monthsSinceService / lifeMonths : 0,
  );
  // Rounding keeps a binary representation error from crossing a threshold.
  return roundTo(wear, 9);
}

/** Two phones can each store a life for `key` while offline: the later edit applies. */
export function findStoredPart(storedParts, key) {
  const [latest = null] = storedParts
    .filter((part) => part.key === key)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt) || (a.id < b.id ? -1 : 1));
  return latest;
}

/**
 * Lists the parts of `vehicle`, most worn first and those without history last, each as
 * `{ key, label, lifeKm, lifeMonths, defaultLife, lastService, wear, condition }`.
 * `storedParts` holds the edited lives; `services` is as in `services.js`. The other lives are
 * round in `units`.
 */
export function listPartConditions({ vehicle, storedParts, services, today, units }) {
  return listCatalogParts(vehicle, units)
    .map(({ key, label, ...defaultLife }) => {
      const { lifeKm, lifeMonths } = findStoredPart(storedParts, key) ?? defaultLife;
      const life = { lifeKm, lifeMonths };
      const lastService = findLatestService(
        services.filter(({ partIds }) => partIds.includes(key)),
      );
      const wear = measureWear(life, lastService, { odometer: vehicle.odometer, today });
      return { key, label, ...life, defaultLife, lastService, wear, condition: getCondition(wear) };
    })
    .sort((a, b) => (b.wear ?? -1) - (a.wear ?? -1));
}
