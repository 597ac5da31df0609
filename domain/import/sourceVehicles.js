import { toIsoTime } from '../dates.js';
import {
  getEnergyTypes,
  getVehicleName,
  isValidVin,
  normalizeVin,
  VEHICLE_LIMITS,
} from '../vehicles.js';
import { getStatedFuel } from './entryUnits.js';
import { compareRowsByDate } from './summarizeRows.js';
import { toHeaderKey } from './tables.js';
import { listKeysWithOnlyTrips } from './tripOdometers.js';

// A source vehicle is `{ key, name, values, isExported, hasUnstatedFuel, hasOnlyTrips }`, `values`
// being the fields of the vehicle that importing it as a new one would create.
// Its target is the id of an existing vehicle, one of these, or null while the user must choose.
export const NEW_VEHICLE = 'new';
export const SKIP_VEHICLE = 'skip';

/** Cleans what another app says about a vehicle; a value that Kilomark would refuse is left out. */
function toVehicleValues({ name = '', modelName, make, model, year, plate = '', vin = '' }) {
  const [firstWord = '', ...otherWords] = (modelName || name).split(/\s+/);
  const { maxNameLength, maxPlateLength, minYear, maxYear } = VEHICLE_LIMITS;
  const isYear = /^\d{4}$/.test(year) && year >= minYear && year <= maxYear;
  return {
    type: 'car',
    make: (make || firstWord).slice(0, maxNameLength),
    model: (model || (make ? name : otherWords.join(' '))).slice(0, maxNameLength),
    year: isYear ? Number(year) : null,
    plate: plate.length <= maxPlateLength ? plate : '',
    vin: isValidVin(normalizeVin(vin)) ? normalizeVin(vin) : null,
  };
}

/** Lists the vehicles of `source` and of the other `lists` of a Kilomark export. */
export function listSourceVehicles(source, { vehicles: exportedVehicles, ...itemLists }) {
  const keysWithUnstatedFuel = new Set(
    source.entries
      .filter((entry) => entry.kind === 'fuel' && !entry.problem && !getStatedFuel(entry))
      .map(({ vehicleKey }) => vehicleKey),
  );
  const keysWithOnlyTrips = new Set(listKeysWithOnlyTrips(source.entries));
  const referencedVehicles = Object.values(itemLists)
    .flat()
    .map(({ vehicleKey, vehicleName }) => [vehicleKey, { key: vehicleKey, name: vehicleName }]);
  const descriptions = new Map([...referencedVehicles, ...source.vehicles.map((v) => [v.key, v])]);

  const vehiclesByKey = new Map();
  for (const { vehicleKey: key, vehicleId, ...values } of exportedVehicles) {
    vehiclesByKey.set(key, { key, name: getVehicleName(values), values, isExported: true });
  }
  for (const [key, description] of descriptions) {
    if (vehiclesByKey.has(key)) continue;
    vehiclesByKey.set(key, { key, name: description.name, values: toVehicleValues(description) });
  }
  return [...vehiclesByKey.values()].map((vehicle) => ({
    ...vehicle,
    hasUnstatedFuel: keysWithUnstatedFuel.has(vehicle.key),
    hasOnlyTrips: keysWithOnlyTrips.has(vehicle.key),
  }));
}

const isSameText = (a, b) => Boolean(a && b) && toHeaderKey(a) === toHeaderKey(b);

// From the most to the least certain.
const VEHICLE_MATCHERS = [
  ({ key }, vehicle) => key === vehicle.id,
  ({ values }, vehicle) => isSameText(values.vin, vehicle.vin),
  ({ values }, vehicle) => isSameText(values.plate, vehicle.plate),
  ({ values }, vehicle) =>
    !(values.plate && vehicle.plate) &&
    values.make !== '' &&
    isSameText(getVehicleName(values), getVehicleName(vehicle)),
];

function matchVehicles(sourceVehicles, vehicles) {
  const matches = new Map();
  const freeVehicles = new Set(vehicles);
  for (const isMatch of VEHICLE_MATCHERS) {
    for (const sourceVehicle of sourceVehicles.filter(({ key }) => !matches.has(key))) {
      const vehicle = [...freeVehicles].find((candidate) => isMatch(sourceVehicle, candidate));
      if (freeVehicles.delete(vehicle)) matches.set(sourceVehicle.key, vehicle);
    }
  }
  return matches;
}

/**
 * Maps each source vehicle's key to its suggested target among the user's `vehicles`.
 * `preferredVehicleId` is the vehicle from whose page the import was started, if any.
 */
export function suggestTargets(sourceVehicles, vehicles, { preferredVehicleId, maxNewCount }) {
  const matches = matchVehicles(sourceVehicles, vehicles);
  const writableIds = vehicles.filter(({ access }) => access.canWrite).map(({ id }) => id);
  const isOnlySource = sourceVehicles.length === 1;
  let newCount = 0;

  function suggestTarget({ key, values }) {
    if (isOnlySource && writableIds.includes(preferredVehicleId)) return preferredVehicleId;
    const match = matches.get(key);
    if (match) return match.access.canWrite ? match.id : SKIP_VEHICLE;

    const isNamed = values.make !== '';
    if (newCount < maxNewCount && (isNamed || writableIds.length === 0)) {
      newCount += 1;
      return NEW_VEHICLE;
    }
    if (!isOnlySource) return SKIP_VEHICLE;
    return !isNamed && writableIds.length === 1 ? writableIds[0] : null;
  }
  return new Map(sourceVehicles.map((vehicle) => [vehicle.key, suggestTarget(vehicle)]));
}

// Each fuel type that can be told from the energy types of a vehicle's fills, simplest first.
const INFERABLE_FUEL_TYPES = ['petrol', 'diesel', 'electric', 'hybrid', 'lpg', 'cng'];

function inferFuelType(records) {
  const energyTypes = records.map(({ energyType }) => energyType).filter(Boolean);
  const countCovered = (fuelType) =>
    energyTypes.filter((energyType) => getEnergyTypes(fuelType).includes(energyType)).length;
  const counts = INFERABLE_FUEL_TYPES.map(countCovered);
  return INFERABLE_FUEL_TYPES[counts.indexOf(Math.max(...counts))];
}

/** Adds to a new vehicle's `values` the fuel type and first reading that its `rows` show. */
export function completeVehicleValues(values, rows, nowMs) {
  const records = [...rows].sort(compareRowsByDate).map(({ record }) => record);
  const firstReading = records.find(({ odometer }) => odometer !== null);
  return {
    fuelType: inferFuelType(records),
    initialOdometer: firstReading?.odometer ?? 0,
    initialOdometerAt: firstReading?.recordedAt ?? toIsoTime(nowMs),
    ...values,
    make: values.make.trim(),
    model: values.model.trim(),
  };
}
