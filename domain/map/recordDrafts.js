import { RECORD_LIMITS } from '../records.js';
import { getEnergyTypes } from '../vehicles.js';
import { getUsualStationFuel } from './filters.js';
import { STATION_FUELS } from './fuels.js';
import { isPriceCurrent } from './prices.js';

// Each function returns the record fields that a place prefills, or null if `vehicle` cannot use it.

const getVendor = ({ name, address }) =>
  (name ?? address ?? '').slice(0, RECORD_LIMITS.maxVendorLength);

/** Uses the price of `fuel`, the map's filter, if the vehicle takes it; else of its usual fuel. */
export function createFillUpDraft(station, vehicle, { fuel, nowMs }) {
  const energyTypes = getEnergyTypes(vehicle.fuelType);
  if (energyTypes[0] === 'electricity') return null;

  const takesFuel = energyTypes.includes(STATION_FUELS[fuel]?.energyType);
  const pumpFuel = takesFuel ? fuel : getUsualStationFuel(vehicle);
  const hasPrice = pumpFuel !== null && isPriceCurrent(station, pumpFuel, nowMs);
  return {
    kind: 'fuel',
    vendor: getVendor(station),
    energyType: STATION_FUELS[pumpFuel]?.energyType ?? energyTypes[0],
    currency: station.currency,
    ...(hasPrice && { unitPrice: station.prices[pumpFuel] }),
  };
}

export function createChargeDraft(chargePoint, vehicle) {
  if (!getEnergyTypes(vehicle.fuelType).includes('electricity')) return null;
  return { kind: 'fuel', vendor: getVendor(chargePoint), energyType: 'electricity' };
}

export function createServiceDraft(professional) {
  return { kind: 'maintenance', vendor: getVendor(professional) };
}
