import { roundTo } from '../numbers.js';
import { RECORD_LIMITS } from '../records.js';
import { toKm } from '../units.js';
import { getDistanceUnit } from './entryUnits.js';
import { hasValue, parseNumberCell } from './numberCells.js';

// Many drivers note only the trip counter: the distance since the previous fill. Economy needs
// odometers, so they are derived. `rows` are one vehicle's `{ entry, record }` in file order.

/** No tank lasts longer, in kilometres or miles. */
export const MAX_TRIP_DISTANCE = 2000;
const [FORWARD, BACKWARD] = [1, -1];

export function readTripKm(entry, { decimalSeparator, distanceUnit }) {
  const distance = parseNumberCell(entry.tripDistance, decimalSeparator)?.value;
  return distance > 0 ? toKm(distance, getDistanceUnit(entry) ?? distanceUnit) : null;
}

/** Lists the fills of the latest fill's energy type, oldest first; another fuel's trips overlap. */
function listChainedFills(rows) {
  const fills = rows.filter(({ record, problem }) => !problem && record.kind === 'fuel');
  // Only the file's direction orders the fills of one day.
  if (fills[0]?.record.date > fills.at(-1)?.record.date) fills.reverse();
  fills.sort((a, b) => Date.parse(a.record.date) - Date.parse(b.record.date));
  return fills.filter(({ record }) => record.energyType === fills.at(-1).record.energyType);
}

function setDerivedOdometer(row, odometerKm) {
  row.record.odometer = roundTo(odometerKm, 3);
  row.isOdometerDerived = true;
}

const hasOdometer = ({ record }) => record.odometer !== null;

/** Returns, for each of `fills`, the next stated odometer, or `endKm` after the last one. */
function listNextOdometersKm(fills, endKm) {
  let nextKm = endKm;
  return [...fills]
    .reverse()
    .map(({ record }) => (nextKm = record.odometer ?? nextKm))
    .reverse();
}

/**
 * Derives each missing odometer from that of the fill before it in `direction`, and never past a
 * stated one. `getStepKm(fill)` is the distance driven up to `fill`, or null when it is unknown.
 */
function deriveRuns(fills, direction, getStepKm) {
  const isForward = direction === FORWARD;
  const orderedFills = isForward ? fills : [...fills].reverse();
  const limitsKm = listNextOdometersKm(orderedFills, isForward ? RECORD_LIMITS.maxOdometerKm : 0);
  for (let index = 1; index < orderedFills.length; index += 1) {
    const [knownFill, fill] = [orderedFills[index - 1], orderedFills[index]];
    if (hasOdometer(fill) || !hasOdometer(knownFill)) continue;
    const stepKm = getStepKm(isForward ? fill : knownFill);
    const odometerKm = knownFill.record.odometer + direction * stepKm;
    const isWithinLimit = direction * (limitsKm[index] - odometerKm) >= 0;
    if (stepKm !== null && isWithinLimit) setDerivedOdometer(fill, odometerKm);
  }
}

/** A trip over MAX_TRIP_DISTANCE is a misplaced reading, or was computed from a blank odometer. */
function readUnbrokenTripKm({ entry, record }, answers) {
  const tripKm = readTripKm(entry, answers);
  return record.missedFill || entry.isFirstFill || tripKm > MAX_TRIP_DISTANCE ? null : tripKm;
}

/** A gap of unknown length is skipped, and closes no interval, so earlier fills keep their economy. */
function deriveFromLastOdometer(fills, lastOdometerKm, answers) {
  for (const { entry, record } of fills.slice(1)) {
    record.missedFill ||= Boolean(entry.isFirstFill) || readTripKm(entry, answers) === null;
  }
  setDerivedOdometer(fills.at(-1), lastOdometerKm);
  deriveRuns(fills, BACKWARD, ({ entry }) => readTripKm(entry, answers) ?? 0);
}

/**
 * Gives an odometer to each fill that an unbroken run of trip distances links with a stated one.
 * Where no fill states one, the run ends at `answers.lastOdometersKm.get(vehicleKey)`, if given.
 */
export function deriveOdometers(rows, answers) {
  const fills = listChainedFills(rows);
  if (fills.some(hasOdometer)) {
    const getStepKm = (fill) => readUnbrokenTripKm(fill, answers);
    deriveRuns(fills, FORWARD, getStepKm);
    deriveRuns(fills, BACKWARD, getStepKm);
    return;
  }
  const lastOdometerKm = answers.lastOdometersKm?.get(fills[0]?.entry.vehicleKey);
  if (lastOdometerKm > 0 && lastOdometerKm <= RECORD_LIMITS.maxOdometerKm) {
    deriveFromLastOdometer(fills, lastOdometerKm, answers);
  }
}

/** Lists the keys of the vehicles whose fills have trip distances and no odometer. */
export function listKeysWithOnlyTrips(entries) {
  const fills = entries.filter(({ kind, problem }) => kind === 'fuel' && !problem);
  const listKeys = (field) =>
    new Set(fills.filter((fill) => hasValue(fill[field])).map(({ vehicleKey }) => vehicleKey));
  const keysWithOdometers = listKeys('odometer');
  return [...listKeys('tripDistance')].filter((key) => !keysWithOdometers.has(key));
}
