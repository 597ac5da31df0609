import { toKm } from '../units.js';
import { FUEL_TYPES } from '../vehicles.js';

const COMBUSTION = FUEL_TYPES.filter((fuelType) => fuelType !== 'electric');
const SPARK_IGNITION = COMBUSTION.filter((fuelType) => fuelType !== 'diesel');
const COMBUSTION_ONLY = COMBUSTION.filter((fuelType) => fuelType !== 'hybrid');

// `car` (also used for vans) and `motorcycle` are the default `[lifeKm, lifeMonths]`. A part without
// the entry is not fitted to that type, and a null life means that it does not wear by that measure.
const PARTS = {
  engine_oil: {
    label: 'Engine oil',
    fuelTypes: COMBUSTION,
    car: [15_000, 12],
    motorcycle: [6000, 12],
  },
  air_filter: {
    label: 'Air filter',
    fuelTypes: COMBUSTION,
    car: [30_000, 24],
    motorcycle: [12_000, 24],
  },
  fuel_filter: { label: 'Fuel filter', fuelTypes: ['diesel'], car: [60_000, 48] },
  spark_plugs: {
    label: 'Spark plugs',
    fuelTypes: SPARK_IGNITION,
    car: [60_000, 48],
    motorcycle: [12_000, 24],
  },
  timing_belt: { label: 'Timing belt', fuelTypes: COMBUSTION, car: [120_000, 72] },
  coolant: { label: 'Coolant', car: [100_000, 60], motorcycle: [36_000, 36] },
  clutch: {
    label: 'Clutch',
    fuelTypes: COMBUSTION_ONLY,
    car: [160_000, null],
    motorcycle: [50_000, null],
  },
  drive_chain: { label: 'Drive chain', motorcycle: [25_000, 60] },
  exhaust: {
    label: 'Exhaust',
    fuelTypes: COMBUSTION,
    car: [160_000, 120],
    motorcycle: [80_000, 120],
  },
  battery: { label: '12 V battery', car: [null, 60], motorcycle: [null, 48] },
  traction_battery: {
    label: 'Traction battery',
    fuelTypes: ['electric', 'hybrid'],
    car: [250_000, 144],
    motorcycle: [100_000, 96],
  },
  brake_front: { label: 'Front brakes', car: [40_000, 48], motorcycle: [15_000, 36] },
  brake_rear: { label: 'Rear brakes', car: [60_000, 72], motorcycle: [20_000, 48] },
  brake_fluid: { label: 'Brake fluid', car: [null, 24], motorcycle: [null, 24] },
  tyre_front: {
    label: 'Front tyres',
    motorcycleLabel: 'Front tyre',
    car: [40_000, 60],
    motorcycle: [15_000, 60],
  },
  tyre_rear: {
    label: 'Rear tyres',
    motorcycleLabel: 'Rear tyre',
    car: [50_000, 60],
    motorcycle: [10_000, 60],
  },
  suspension: { label: 'Shock absorbers', car: [80_000, 96], motorcycle: [40_000, 72] },
  cabin_filter: { label: 'Cabin filter', car: [20_000, 12] },
  wipers: { label: 'Wiper blades', car: [null, 12] },
};

export const PART_KEYS = Object.keys(PARTS);

export const PART_LIMITS = { maxLifeKm: 2_000_000, maxLifeMonths: 600 };

export function isPartKey(key) {
  return PART_KEYS.includes(key);
}

/** Returns `key` itself when it is not in the catalog, as from a newer version of the app. */
export function getPartLabel(key, vehicleType) {
  if (!isPartKey(key)) return key;
  const { label, motorcycleLabel = label } = PARTS[key];
  return vehicleType === 'motorcycle' ? motorcycleLabel : label;
}

export function joinPartLabels(keys, vehicleType) {
  return keys.map((key) => getPartLabel(key, vehicleType)).join(', ');
}

// Handbooks print 15,000 km as 9,000 miles.
const HANDBOOK_MILES_PER_KM = 0.6;

/** Returns, in km, the distance near the round `distanceKm` that is also round in `units`. */
export function toHandbookDistance(distanceKm, units) {
  if (distanceKm === null || units === 'km') return distanceKm;
  return toKm(distanceKm * HANDBOOK_MILES_PER_KM, 'mi');
}

/** Lists the parts fitted to a vehicle, each as `{ key, label, lifeKm, lifeMonths }`. */
export function listCatalogParts({ type, fuelType }, units = 'km') {
  return Object.entries(PARTS).flatMap(([key, part]) => {
    const { fuelTypes = FUEL_TYPES } = part;
    const life = type === 'motorcycle' ? part.motorcycle : part.car;
    if (!life || !fuelTypes.includes(fuelType)) return [];
    const [lifeKm, lifeMonths] = life;
    const label = getPartLabel(key, type);
    return [{ key, label, lifeKm: toHandbookDistance(lifeKm, units), lifeMonths }];
  });
}

/** Lists the keys to offer for a vehicle: its parts, then those of `chosenKeys` that it lacks. */
export function listPartChoices(vehicle, chosenKeys) {
  return [...new Set([...listCatalogParts(vehicle).map(({ key }) => key), ...chosenKeys])];
}
