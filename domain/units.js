import { roundTo } from './numbers.js';

const KM_PER_DISTANCE_UNIT = { km: 1, mi: 1.609344 };
const LITRES_PER_VOLUME_UNIT = { l: 1, usGal: 3.785411784, ukGal: 4.54609 };

export const DISTANCE_UNITS = Object.keys(KM_PER_DISTANCE_UNIT);
export const VOLUME_UNITS = Object.keys(LITRES_PER_VOLUME_UNIT);
export const ECONOMY_UNITS = ['lPer100Km', 'kmPerL', 'mpgUs', 'mpgUk'];

const NON_LIQUID_UNITS = { electricity: 'kWh', cng: 'kg' };

/** Converts to the stored form: km, to the metre. */
export function toKm(distance, distanceUnit) {
  return roundTo(distance * KM_PER_DISTANCE_UNIT[distanceUnit], 3);
}

export function fromKm(distanceKm, distanceUnit) {
  return distanceKm / KM_PER_DISTANCE_UNIT[distanceUnit];
}

/** Returns the unit in which the user enters `energyType`: `volumeUnit`, 'kWh' or 'kg'. */
export function getQuantityUnit(energyType, volumeUnit) {
  return NON_LIQUID_UNITS[energyType] ?? volumeUnit;
}

/** Converts to the stored form: litres for a volume; kWh and kg are unchanged. */
export function toStoredQuantity(quantity, quantityUnit) {
  return roundTo(quantity * (LITRES_PER_VOLUME_UNIT[quantityUnit] ?? 1), 6);
}

export function fromStoredQuantity(storedQuantity, quantityUnit) {
  return storedQuantity / (LITRES_PER_VOLUME_UNIT[quantityUnit] ?? 1);
}

const ECONOMY_SCALES = {
  lPer100Km: { distanceUnit: 'km', volumeUnit: 'l', isDistancePerQuantity: false },
  kmPerL: { distanceUnit: 'km', volumeUnit: 'l', isDistancePerQuantity: true },
  mpgUs: { distanceUnit: 'mi', volumeUnit: 'usGal', isDistancePerQuantity: true },
  mpgUk: { distanceUnit: 'mi', volumeUnit: 'ukGal', isDistancePerQuantity: true },
};

/** Converts a positive `economy`, in stored quantity per 100 km, to `economyUnit`. */
export function convertEconomy(economy, energyType, economyUnit) {
  const { distanceUnit, volumeUnit, isDistancePerQuantity } = ECONOMY_SCALES[economyUnit];
  if (!isDistancePerQuantity) return economy;
  const quantityUnit = getQuantityUnit(energyType, volumeUnit);
  return fromKm(100, distanceUnit) / fromStoredQuantity(economy, quantityUnit);
}

const QUANTITY_UNIT_SYMBOLS = { l: 'L', usGal: 'gal', ukGal: 'gal', kWh: 'kWh', kg: 'kg' };

export function getQuantitySymbol(energyType, volumeUnit) {
  return QUANTITY_UNIT_SYMBOLS[getQuantityUnit(energyType, volumeUnit)];
}

export function getEconomySymbol(energyType, economyUnit) {
  const { distanceUnit, volumeUnit, isDistancePerQuantity } = ECONOMY_SCALES[economyUnit];
  const quantitySymbol = getQuantitySymbol(energyType, volumeUnit);
  if (!isDistancePerQuantity) return `${quantitySymbol}/100 km`;
  return quantitySymbol === 'gal' ? 'mpg' : `${distanceUnit}/${quantitySymbol}`;
}
