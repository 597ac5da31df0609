import { toMajorUnits } from '../money.js';
import { SCALE_CURRENCY } from './calculation.js';
import { formatFormula } from './formula.js';

const HEADER = ['Date', 'Vehicle', 'Plate', 'Purpose', 'Destination', 'Distance (km)'];

const formatPlainNumber = (value, decimalCount) => value.toFixed(decimalCount);
const formatAmount = (amountMinor) => toMajorUnits(amountMinor, SCALE_CURRENCY).toFixed(2);

function listSummaryRows({ year, distanceKm, powerBand, scale, allowance }) {
  const { band, baseMinor, bonusPercent, bonusMinor, totalMinor } = allowance;
  return [
    ['Year', year],
    ['Power band', powerBand.label],
    ['Scale', scale.legalReference],
    ['Scale status', scale.isProvisional ? 'Provisional' : 'Published'],
    ['Total distance (km)', distanceKm],
    ['Formula', formatFormula(band, `${distanceKm} km`, formatPlainNumber)],
    ...(bonusPercent > 0
      ? [
          ['Amount before bonus (EUR)', formatAmount(baseMinor)],
          [`Electric bonus of ${bonusPercent}% (EUR)`, formatAmount(bonusMinor)],
        ]
      : []),
    ['Allowance (EUR)', formatAmount(totalMinor)],
  ];
}

const padRow = (row) => HEADER.map((_, index) => row[index] ?? null);

/** Returns the rows of the CSV report: a header, the trips, an empty row, then labelled totals. */
export function listReportRows(report) {
  const { name, plate } = report.vehicle;
  const tripRows = report.trips.map(({ date, purpose, destination, distanceKm }) => [
    date,
    name,
    plate,
    purpose,
    destination,
    distanceKm,
  ]);
  return [HEADER, ...tripRows, ...[[], ...listSummaryRows(report)].map(padRow)];
}
