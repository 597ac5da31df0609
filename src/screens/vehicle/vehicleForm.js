import { foldText } from '../../../domain/text';
import {
  FUEL_TYPE_LABELS,
  isValidVin,
  normalizeVin,
  toNameCase,
  VEHICLE_LIMITS,
} from '../../../domain/vehicles';
import {
  formatOdometerInput,
  parseDistanceField,
  parseIntegerInput,
  requireValue,
} from '../../formatting/inputs';

const NEW_VEHICLE = {
  type: 'car',
  fuelType: 'petrol',
  make: '',
  model: '',
  year: null,
  plate: '',
  vin: null,
  fiscalPower: null,
  initialOdometer: null,
  photoDocId: null,
};

const NAME_FIELDS = ['make', 'model'];

const toText = (value) => String(value ?? '');

export function createVehicleFormValues(vehicle, units) {
  const {
    type,
    fuelType,
    make,
    model,
    year,
    plate,
    vin,
    fiscalPower,
    initialOdometer,
    photoDocId,
  } = vehicle ?? NEW_VEHICLE;
  return {
    type,
    fuelType,
    make,
    model,
    plate,
    year: toText(year),
    vin: toText(vin),
    fiscalPower: toText(fiscalPower),
    initialOdometer: formatOdometerInput(initialOdometer, units),
    photoDocId,
    photoFile: null,
    registrationFile: null,
  };
}

/** A registration is printed in capitals, so text that differs only by case keeps its spelling. */
export function getScannedFormValues({ file, values }, formValues) {
  const texts = Object.entries(values)
    .map(([name, value]) => [name, NAME_FIELDS.includes(name) ? toNameCase(value) : toText(value)])
    .filter(([name, text]) => foldText(text) !== foldText(formValues[name]));
  return { ...Object.fromEntries(texts), registrationFile: file };
}

/** Returns a hint, by field name, for each value of the `original` vehicle that `scan` replaces. */
export function describeReplacedValues({ values }, original) {
  const hints = Object.entries(values)
    .map(([name, value]) => ({ name, text: toText(value), savedText: toText(original[name]) }))
    .filter(({ text, savedText }) => savedText && foldText(text) !== foldText(savedText))
    .map(({ name, savedText }) => [
      name,
      `Was: ${name === 'fuelType' ? FUEL_TYPE_LABELS[savedText] : savedText}`,
    ]);
  return Object.fromEntries(hints);
}

function parseVin(text) {
  const vin = normalizeVin(text);
  if (!vin) return { value: null };
  if (isValidVin(vin)) return { value: vin };
  if (vin.length !== 17) return { error: `A VIN has 17 characters; this one has ${vin.length}.` };
  return { error: 'A VIN has only digits and letters, and never I, O or Q.' };
}

export function parseVehicleFields(formValues, { original, units }) {
  const { minYear, maxYear, minFiscalPower, maxFiscalPower } = VEHICLE_LIMITS;
  const initialKm = original?.initialOdometer ?? null;
  return {
    make: requireValue({ value: formValues.make.trim() }, 'Enter the make.'),
    model: requireValue({ value: formValues.model.trim() }, 'Enter the model.'),
    initialOdometer: requireValue(
      parseDistanceField(formValues.initialOdometer, initialKm, units),
      'Enter what the odometer shows.',
    ),
    plate: { value: formValues.plate.trim().toUpperCase() },
    year: parseIntegerInput(formValues.year, { min: minYear, max: maxYear }),
    vin: parseVin(formValues.vin),
    fiscalPower: parseIntegerInput(formValues.fiscalPower, {
      min: minFiscalPower,
      max: maxFiscalPower,
    }),
  };
}
