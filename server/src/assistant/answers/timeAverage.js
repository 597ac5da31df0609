import { countDaysBetween } from '../../../../domain/dates.js';
import { intersectRanges } from '../../../../domain/statistics/buckets.js';
import { countMonthsInRange } from '../../../../domain/statistics/rates.js';
import { hasCue } from './scope.js';

const countDays = ({ startDate, endDate }) => countDaysBetween(startDate, endDate) + 1;

const MONTH_UNIT = { cue: 'perMonth', name: 'month', countUnits: countMonthsInRange };
const TIME_UNITS = [
  { cue: 'perDay', name: 'day', countUnits: countDays },
  { cue: 'perWeek', name: 'week', countUnits: (range) => countDays(range) / 7 },
  MONTH_UNIT,
  { cue: 'perYear', name: 'year', countUnits: (range) => countMonthsInRange(range) / 12 },
];

/** Returns the part of the scope's range that the logbook covers, or null. */
export function getCoveredRange({ logbook, vehicles, range, today }) {
  return intersectRanges(range, { startDate: logbook.getFirstDate(vehicles), endDate: today });
}

/**
 * Returns the sentence with the average that the question asks for, or ''. `formatShare(divisor)`
 * formats the total over `divisor`. Less than one unit of time would make the average a forecast.
 */
export function describeTimeAverage(scope, formatShare) {
  const unit =
    TIME_UNITS.find(({ cue }) => hasCue(scope, cue)) ??
    (hasCue(scope, 'average', 'byMonth') && MONTH_UNIT);
  const range = unit && getCoveredRange(scope);
  const unitCount = range ? unit.countUnits(range) : 0;
  return unitCount >= 1 ? `That is ${formatShare(unitCount)} a ${unit.name} on average.` : '';
}
