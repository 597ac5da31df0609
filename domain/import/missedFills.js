import { ENERGY_TYPES } from '../records.js';
import { parseDateCell } from './dateCells.js';
import { getStatedFuel } from './entryUnits.js';
import { parseNumberCell } from './numberCells.js';
import { compareRowsByDate } from './summarizeRows.js';
import { readTripKm } from './tripOdometers.js';

// A fill that is absent from the logbook makes the next interval look far too economical, so the
// fill after each gap is marked as missed. `rows` are one vehicle's `{ entry, record }` in file
// order, without a `record` where the row was rejected.

/** A trip counter is reset by hand, so it may fall this far short of the odometer's advance. */
const TRIP_SHORTFALL_SHARE = 0.2;
const TRIP_SHORTFALL_KM = 30;

/** Tells a fill with one bad cell from a subtotal or a comment. */
function isRejectedFill({ entry, record }, { dateOrder }) {
  return !record && (parseDateCell(entry.date, dateOrder) || parseNumberCell(entry.odometer, null));
}

function listFillsAfterRejectedRows(rows, answers) {
  const fills = [];
  let previousFill = null;
  let hasGap = false;
  for (const row of rows) {
    hasGap ||= isRejectedFill(row, answers);
    if (!row.record) continue;
    if (hasGap && previousFill) {
      fills.push(compareRowsByDate(previousFill, row) > 0 ? previousFill : row);
    }
    previousFill = row;
    hasGap = false;
  }
  return fills;
}

/**
 * Lists the fills whose odometer advanced far more than their trips, and restarts of the log.
 * Without `entry.hasTripCounter`, a trip distance may be computed, and proves nothing.
 */
function listFillsAfterUnloggedDistance(rows, answers) {
  const fills = [];
  let previousOdometer = null;
  let loggedKm = 0;
  const countedRows = rows.filter(
    ({ entry, record }) => entry.hasTripCounter && record?.kind === 'fuel',
  );
  for (const row of countedRows.sort(compareRowsByDate)) {
    const { odometer } = row.record;
    loggedKm += readTripKm(row.entry, answers) ?? Infinity;
    if (previousOdometer !== null) {
      const allowedKm = loggedKm * (1 + TRIP_SHORTFALL_SHARE) + TRIP_SHORTFALL_KM;
      const hasGap = odometer !== null && odometer - previousOdometer > allowedKm;
      if (hasGap || row.entry.isFirstFill) fills.push(row);
    }
    if (odometer !== null) [previousOdometer, loggedKm] = [odometer, 0];
  }
  return fills;
}

/** A rejected row that names no fuel may belong to any energy type. */
function selectRows(rows, energyType) {
  return rows.filter(({ entry, record }) =>
    record ? record.energyType === energyType : (getStatedFuel(entry) ?? energyType) === energyType,
  );
}

/** Returns the rows whose fill follows a gap in the log. */
export function listFillsAfterGaps(rows, answers) {
  const fuelRows = rows.filter(({ entry }) => entry.kind === 'fuel');
  return [
    ...ENERGY_TYPES.flatMap((type) =>
      listFillsAfterRejectedRows(selectRows(fuelRows, type), answers),
    ),
    ...listFillsAfterUnloggedDistance(fuelRows, answers),
  ];
}
