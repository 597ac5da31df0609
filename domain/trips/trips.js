import { DAY_MS } from '../dates.js';
import { roundTo } from '../numbers.js';
import { getVehicleName } from '../vehicles.js';

export const TRIP_CATEGORY_LABELS = { personal: 'Personal', business: 'Business' };

export const TRIP_LIMITS = {
  maxDistanceKm: 5000,
  maxTextLength: 200,
  maxLocationNameLength: 40,
};

/** Trips with a longer stop between them are separate journeys. */
const MAX_MERGE_GAP_MS = DAY_MS / 4;
const MAX_FUEL_STOP_MS = 15 * 60_000;

/** The fields that `copyVehicleFields` returns. */
export const COPIED_VEHICLE_FIELDS = [
  'vehicleName',
  'vehiclePlate',
  'vehicleType',
  'vehicleFuelType',
  'fiscalPower',
];

/** Returns the details of `vehicle` that a trip keeps after the vehicle is sold or deleted. */
export function copyVehicleFields(vehicle) {
  return {
    vehicleName: getVehicleName(vehicle),
    vehiclePlate: vehicle.plate,
    vehicleType: vehicle.type,
    vehicleFuelType: vehicle.fuelType,
    fiscalPower: vehicle.fiscalPower,
  };
}

const getGapMs = (earlier, later) => Date.parse(later.startAt) - Date.parse(earlier.endAt);

/** Whether `later` can be appended to `earlier`, the trip just before it. */
export function canMergeTrips(earlier, later) {
  const gapMs = getGapMs(earlier, later);
  const areBothConfirmed = earlier.status === 'confirmed' && later.status === 'confirmed';
  const isConsistent = earlier.vehicleId === later.vehicleId && earlier.category === later.category;
  return gapMs >= 0 && gapMs <= MAX_MERGE_GAP_MS && (!areBothConfirmed || isConsistent);
}

/**
 * A trip that spans a reading counts for its share of time after it. With a long stop inside the
 * merged trip, that share would count again a distance that the reading includes.
 */
export function distortsOdometer(earlier, later, readingAt) {
  const spansReading = readingAt > earlier.startAt && readingAt < later.endAt;
  return spansReading && getGapMs(earlier, later) > MAX_FUEL_STOP_MS;
}

const joinDistinct = (texts) => [...new Set(texts.filter(Boolean))].join('; ');

/** Returns one trip that spans both. It is confirmed if either of the two is. */
export function mergeTrips(earlier, later) {
  const base = earlier.status === 'pending' && later.status === 'confirmed' ? later : earlier;
  return {
    ...base,
    date: earlier.date,
    startAt: earlier.startAt,
    endAt: later.endAt,
    distanceKm: roundTo(earlier.distanceKm + later.distanceKm, 3),
    purpose: joinDistinct([earlier.purpose, later.purpose]).slice(0, TRIP_LIMITS.maxTextLength),
    destination: later.destination || earlier.destination,
    // Half of a route would misstate where the trip starts or ends.
    route: earlier.route && later.route ? [...earlier.route, ...later.route] : null,
  };
}
