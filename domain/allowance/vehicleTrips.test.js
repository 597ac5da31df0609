import { groupTripsByVehicle } from './vehicleTrips.js';

const CLIO = { id: 'clio', make: 'Renault', model: 'Clio', plate: 'AB-123-CD', fiscalPower: 5 };

const buildTrip = (values) => ({
  vehicleId: 'clio',
  vehicleName: 'Renault Clio',
  vehiclePlate: 'AB-123-CD',
  fiscalPower: 4,
  distanceKm: 10,
  ...values,
});

const listDistances = (groups) => groups.map(({ distanceKm }) => distanceKm);

test('the distance is exact to the metre', () => {
  const trips = [0.1, 0.2].map((distanceKm) => buildTrip({ distanceKm }));
  expect(listDistances(groupTripsByVehicle(trips, [CLIO]))).toEqual([0.3]);
});

test('the current details of a vehicle replace the copies in its trips', () => {
  expect(groupTripsByVehicle([buildTrip()], [CLIO])[0].vehicle.fiscalPower).toBe(5);
});

test('detached trips describe their former vehicle', () => {
  const [{ vehicle }] = groupTripsByVehicle([buildTrip({ vehicleId: null })], []);
  expect(vehicle).toMatchObject({ name: 'Renault Clio', fiscalPower: 4, isFormer: true });
});

test('detached trips join the current vehicle that has their plate', () => {
  const trips = [buildTrip({ vehicleId: null, vehiclePlate: 'ab 123 cd' }), buildTrip()];
  expect(listDistances(groupTripsByVehicle(trips, [CLIO]))).toEqual([20]);
});

test('two vehicles without a plate stay separate', () => {
  const trips = [
    buildTrip({ vehiclePlate: '' }),
    buildTrip({ vehicleId: null, vehiclePlate: '', distanceKm: 30 }),
  ];
  expect(listDistances(groupTripsByVehicle(trips, [{ ...CLIO, plate: '' }]))).toEqual([30, 10]);
});
