import { calculateAllowance } from './calculation.js';
import { findDefaultPowerBand, listPowerBands } from './powerBands.js';

/** French tax returns for the previous year are filed until June. */
const LAST_FILING_MONTH = 6;

const getYear = (date) => Number(date.slice(0, 4));

/** Lists the years to offer, newest first: from that of `firstTripDate`, and at least two. */
export function listAllowanceYears({ today, firstTripDate }) {
  const currentYear = getYear(today);
  const firstYear = Math.min(currentYear - 1, getYear(firstTripDate ?? today));
  return Array.from({ length: currentYear - firstYear + 1 }, (_, index) => currentYear - index);
}

export function getDefaultYear({ today, firstTripDate }) {
  const currentYear = getYear(today);
  const isFilingSeason = Number(today.slice(5, 7)) <= LAST_FILING_MONTH;
  const hasEarlierTrips = getYear(firstTripDate ?? today) < currentYear;
  return isFilingSeason && hasEarlierTrips ? currentYear - 1 : currentYear;
}

/**
 * Adds to a `group` of `groupTripsByVehicle` its `powerBand` (the vehicle's unless `powerBandId`
 * names one), that band's `scale` for `year`, and the `allowance`. Each is null when it is unknown.
 */
export function createReport(group, { year, scales, powerBandId }) {
  const { vehicle, distanceKm } = group;
  const powerBand =
    listPowerBands(vehicle.type).find(({ id }) => id === powerBandId) ??
    findDefaultPowerBand(vehicle);
  const scale =
    scales.find((item) => item.year === year && item.powerBand === powerBand?.id) ?? null;
  const isElectric = vehicle.fuelType === 'electric';
  const allowance = scale && calculateAllowance(scale, { distanceKm, isElectric });
  return { ...group, year, powerBand, scale, allowance };
}

export function canExportReport({ allowance, trips }) {
  return allowance !== null && trips.length > 0;
}
