import { roundTo } from '../numbers.js';
import { RECORD_LIMITS } from '../records.js';
import { toKm } from '../units.js';
import { getDistanceUnit } from './entryUnits.js';
import { hasValue, parseNumberCell } from './numberCells.js';

// Many drivers note only the trip counter: the distance since the previous fill. Economy needs
// odometers, so they are derived. `rows` are one vehicle's `{ entry, record }` in file order.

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

/**
 * Derives each missing odometer from the next fill's, where `getStepKm(nextFill)` is not null.
 * No derived odometer falls below an earlier reading.
 */
function deriveBackward(fills, getStepKm) {
  let highestKm = 0;
  const minOdometersKm = fills.map(
    ({ record }) => (highestKm = Math.max(highestKm, record.odometer)),
  );
  for (let index = fills.length - 2; index >= 0; index -= 1) {
    const [fill, nextFill] = [fills[index], fills[index + 1]];
    if (hasOdometer(fill) || !hasOdometer(nextFill)) continue;
    const stepKm = getStepKm(nextFill);
    const odometerKm = nextFill.record.odometer - stepKm;
    if (stepKm !== null && odometerKm >= minOdometersKm[index])
      setDerivedOdometer(fill, odometerKm);
  }
}

/** The mirror of deriveBackward, where `getStepKm(fill)` is not null. */
function deriveForward(fills, getStepKm) {
  let lowestKm = RECORD_LIMITS.maxOdometerKm;
  const maxOdometersKm = [...fills]
    .reverse()
    .map(({ record }) => (lowestKm = Math.min(lowestKm, record.odometer ?? Infinity)))
    .reverse();
  for (let index = 1; index < fills.length; index += 1) {
    const [previousFill, fill] = [fills[index - 1], fills[index]];
    if (hasOdometer(fill) || !hasOdometer(previousFill)) continue;
    const stepKm = getStepKm(fill);
    const odometerKm = previousFill.record.odometer + stepKm;
    if (stepKm !== null && odometerKm <= maxOdometersKm[index])
      setDerivedOdometer(fill, odometerKm);
  }
}

/** A gap of unknown length is skipped, and closes no interval, so earlier fills keep their economy. */
function deriveFromLastOdometer(fills, lastOdometerKm, answers) {
  for (const { entry, record } of fills.slice(1)) {
    record.missedFill ||= Boolean(entry.isFirstFill) || readTripKm(entry, answers) === null;
  }
  setDerivedOdometer(fills.at(-1), lastOdometerKm);
  deriveBackward(fills, ({ entry }) => readTripKm(entry, answers) ?? 0);
}

/**
 * Gives an odometer to each fill that an unbroken run of trip distances links with a stated one.
 * Where no fill states one, the run ends at `answers.lastOdometersKm.get(vehicleKey)`, if given.
 */
export function deriveOdometers(rows, answers) {
  const fills = listChainedFills(rows);
  if (fills.some(hasOdometer)) {
    const getStepKm = ({ entry, record }) =>
      record.missedFill || entry.isFirstFill ? null : readTripKm(entry, answers);
    deriveForward(fills, getStepKm);
    deriveBackward(fills, getStepKm);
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
