import {
  completeVehicleValues,
  NEW_VEHICLE,
  SKIP_VEHICLE,
  suggestTargets,
} from './sourceVehicles.js';

const UNNAMED = { make: '', model: '', plate: '', vin: null };
const CLIO = { ...UNNAMED, make: 'Renault', model: 'Clio' };
const PANDA = { ...UNNAMED, make: 'Fiat', model: 'Panda' };

const createVehicle = (id, values, canWrite = true) => ({ id, ...values, access: { canWrite } });

function listTargets(valuesList, vehicles, options) {
  const sourceVehicles = valuesList.map((values, index) => ({ key: `source ${index}`, values }));
  return [...suggestTargets(sourceVehicles, vehicles, { maxNewCount: 9, ...options }).values()];
}

test('matches a vehicle by its plate, however it is written', () => {
  const vehicles = [createVehicle('a', { ...PANDA, plate: 'AB-123-CD' })];
  expect(listTargets([{ ...CLIO, plate: 'ab 123 cd' }], vehicles)).toEqual(['a']);
});

test('a vehicle of the same name with another plate is a new one', () => {
  const vehicles = [createVehicle('a', { ...CLIO, plate: 'AB-123-CD' })];
  expect(listTargets([{ ...CLIO, plate: 'EF-456-GH' }], vehicles)).toEqual([NEW_VEHICLE]);
});

test('two vehicles of one name get one match each', () => {
  const vehicles = [createVehicle('a', CLIO), createVehicle('b', CLIO)];
  expect(listTargets([CLIO, CLIO], vehicles)).toEqual(['a', 'b']);
});

test('skips a matching vehicle that the user may only view', () => {
  expect(listTargets([CLIO], [createVehicle('a', CLIO, false)])).toEqual([SKIP_VEHICLE]);
});

test('a file that names no vehicle goes to the only one', () => {
  expect(listTargets([UNNAMED], [createVehicle('a', CLIO)])).toEqual(['a']);
});

test('a file that names no vehicle leaves the choice among several to the user', () => {
  const vehicles = [createVehicle('a', CLIO), createVehicle('b', PANDA)];
  expect(listTargets([UNNAMED], vehicles)).toEqual([null]);
});

test('never suggests merging a differently named vehicle into the only one', () => {
  expect(listTargets([PANDA], [createVehicle('a', CLIO)], { maxNewCount: 0 })).toEqual([null]);
});

test('suggests no more new vehicles than the plan allows', () => {
  expect(listTargets([CLIO, PANDA], [], { maxNewCount: 1 })).toEqual([NEW_VEHICLE, SKIP_VEHICLE]);
});

test.each([
  [['diesel'], 'diesel'],
  [['electricity'], 'electric'],
  [['petrol', 'electricity'], 'hybrid'],
  [['petrol', 'lpg'], 'lpg'],
  [[], 'petrol'],
])('a new vehicle with fills of %j is %s', (energyTypes, fuelType) => {
  const rows = energyTypes.map((energyType) => ({
    record: { energyType, date: '2025-01-01', odometer: null },
  }));
  expect(completeVehicleValues(CLIO, rows, 0).fuelType).toBe(fuelType);
});
