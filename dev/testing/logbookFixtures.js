import { toLocalDate } from '../../domain/dates';
import { RECORD_DEFAULTS } from '../../domain/records';
import { saveRecord } from '../../src/services/records';
import { listVehicles, saveVehicle } from '../../src/services/vehicles';

const VEHICLE_VALUES = {
  type: 'car',
  make: 'Renault',
  model: 'Clio',
  fuelType: 'petrol',
  initialOdometer: 50_000,
};

const VALUES_BY_KIND = {
  fuel: { amountMinor: 6000, currency: 'EUR', quantity: 35, energyType: 'petrol', fullTank: true },
  expense: { amountMinor: 1200, currency: 'EUR', category: 'tolls' },
  maintenance: { amountMinor: 12_000, currency: 'EUR', title: 'Oil change' },
  odometer: {},
};

/** Returns the vehicle as the screens see it, with its `odometer` and `access`. */
export async function getVehicle(account, vehicleId) {
  return (await listVehicles(account)).find(({ id }) => id === vehicleId) ?? null;
}

export async function addVehicle(account, values) {
  const { id } = await saveVehicle(account, { values: { ...VEHICLE_VALUES, ...values } });
  return getVehicle(account, id);
}

/** Returns the values of a record dated today, an expense unless `values.kind` says otherwise. */
export function createRecordValues(account, vehicle, { kind = 'expense', ...values } = {}) {
  const date = toLocalDate(account.adapters.clock.now());
  return {
    ...RECORD_DEFAULTS,
    vehicleId: vehicle.id,
    kind,
    date,
    ...VALUES_BY_KIND[kind],
    ...values,
  };
}

export function addRecord(account, vehicle, values) {
  return saveRecord(account, { values: createRecordValues(account, vehicle, values) });
}

export function editRecord(account, original, values) {
  return saveRecord(account, { original, values: { date: original.date, ...values } });
}
