import { joinDetails } from '../../../../domain/formatting/records.js';
import {
  FUEL_TYPE_LABELS,
  getVehicleName,
  VEHICLE_TYPE_LABELS,
} from '../../../../domain/vehicles.js';
import { createTextAnswer, joinAnswers } from './answer.js';
import { toBullet } from './wording.js';

function describeSpecification(vehicle) {
  const { type, year, fuelType, plate, vin, fiscalPower } = vehicle;
  const facts = { Plate: plate, VIN: vin, 'Fiscal power': fiscalPower && `${fiscalPower} CV` };
  return createTextAnswer(
    joinDetails(
      getVehicleName(vehicle),
      VEHICLE_TYPE_LABELS[type],
      year,
      FUEL_TYPE_LABELS[fuelType],
    ),
    ...Object.entries(facts).map(([label, value]) =>
      toBullet(`${label}: ${value || 'not entered'}`),
    ),
  );
}

export function answerSpecification({ vehicles }) {
  return joinAnswers(vehicles.map(describeSpecification));
}
