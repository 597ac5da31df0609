import { getMonth, getMonthRange, getYearRange } from '../../domain/dates';
import { createOdometerTimeline, getDistanceInRange } from '../../domain/distance';
import { sumByCurrency } from '../../domain/money';
import { sumBy } from '../../domain/numbers';
import { findHighestReading, getInitialReading } from '../../domain/odometer';
import { listReadingsAround } from '../db/readings';
import { sumRecordsByMonth } from '../db/records';
import { listTripDistancesSince } from '../db/tripSummaries';

/** Loads the vehicle's odometer timeline, accurate from `startDate` to `endDate`. */
export async function loadOdometerTimeline(db, vehicle, startDate, endDate) {
  const recordReadings = await listReadingsAround(db, vehicle.id, startDate, endDate);
  const readings = [getInitialReading(vehicle), ...recordReadings];
  const { recordedAt } = findHighestReading(readings);
  return createOdometerTimeline(readings, await listTripDistancesSince(db, vehicle.id, recordedAt));
}

/** Returns the spending of the month of `today`, and the distance of that month and its year. */
export async function getOverview(account, vehicle, today) {
  const monthRange = getMonthRange(getMonth(today));
  const yearRange = getYearRange(today.slice(0, 4));
  const monthRows = await sumRecordsByMonth(account.db, vehicle.id, monthRange);
  const timeline = await loadOdometerTimeline(
    account.db,
    vehicle,
    yearRange.startDate,
    yearRange.endDate,
  );
  return {
    monthTotals: sumByCurrency(monthRows),
    monthRecordCount: sumBy(monthRows, ({ recordCount }) => recordCount),
    monthDistanceKm: getDistanceInRange(timeline, monthRange),
    yearDistanceKm: getDistanceInRange(timeline, yearRange),
  };
}
