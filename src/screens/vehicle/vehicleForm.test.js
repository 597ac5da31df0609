import {
  createVehicleFormValues,
  describeReplacedValues,
  getScannedFormValues,
} from './vehicleForm';

const VEHICLE = {
  type: 'car',
  fuelType: 'hybrid',
  make: 'Renault',
  model: 'Clio',
  year: 2019,
  plate: '',
  vin: null,
  fiscalPower: null,
  initialOdometer: 50_000,
  photoDocId: null,
};
const SCAN = {
  file: { id: 'file' },
  values: { make: 'RENAULT', model: 'CLIO V', fuelType: 'petrol', year: 2019, plate: 'AB-123-CD' },
};

test('a scan leaves out the fields that differ only by case', () => {
  expect(getScannedFormValues(SCAN, createVehicleFormValues(VEHICLE, 'km'))).toEqual({
    model: 'Clio V',
    fuelType: 'petrol',
    plate: 'AB-123-CD',
    registrationFile: SCAN.file,
  });
});

test('each saved value that a scan replaces has a hint', () => {
  expect(describeReplacedValues(SCAN, VEHICLE)).toEqual({
    model: 'Was: Clio',
    fuelType: 'Was: Hybrid',
  });
});
