export const VEHICLE_TYPE_LABELS = { car: 'Car', motorcycle: 'Motorcycle', commercial: 'Van' };
export const VEHICLE_TYPES = Object.keys(VEHICLE_TYPE_LABELS);

export const FUEL_TYPE_LABELS = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  hybrid: 'Hybrid',
  electric: 'Electric',
  lpg: 'LPG',
  cng: 'CNG',
};
export const FUEL_TYPES = Object.keys(FUEL_TYPE_LABELS);

export const VEHICLE_LIMITS = {
  maxNameLength: 60,
  maxPlateLength: 20,
  minYear: 1886,
  maxYear: 2100,
  minFiscalPower: 1,
  maxFiscalPower: 200,
};

const ENERGY_TYPES_BY_FUEL_TYPE = {
  petrol: ['petrol'],
  diesel: ['diesel'],
  hybrid: ['petrol', 'electricity'],
  electric: ['electricity'],
  lpg: ['lpg', 'petrol'],
  cng: ['cng', 'petrol'],
};

/** Returns the energy types that a vehicle of `fuelType` takes, the usual one first. */
export function getEnergyTypes(fuelType) {
  return ENERGY_TYPES_BY_FUEL_TYPE[fuelType];
}

export function normalizeVin(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function isValidVin(vin) {
  return /^[A-HJ-NPR-Z0-9]{17}$/.test(vin);
}

export function getVehicleName({ make, model }) {
  return `${make} ${model}`;
}

// A word of up to three letters is taken for an abbreviation (BMW, GTI, III), unless it is listed.
const SHORT_NAMES = ['KIA', 'ZOE', 'RIO', 'KA', 'UP', 'GEO', 'RAM', 'FOX', 'FIT', 'VAN', 'MAX'];
const LONG_ABBREVIATIONS = ['CDTI', 'CRDI', 'PHEV', 'TDCI', 'TFSI', 'VIII', 'VTEC'];

/** Respells a make or model printed in capitals: "MERCEDES-BENZ" becomes "Mercedes-Benz". */
export function toNameCase(text) {
  if (text !== text.toUpperCase()) return text;
  return text.replace(/[^\s-]+/g, (word) => {
    const isName =
      word.length > 3 ? !LONG_ABBREVIATIONS.includes(word) : SHORT_NAMES.includes(word);
    return isName && !/[\d.]/.test(word) ? word[0] + word.slice(1).toLowerCase() : word;
  });
}
