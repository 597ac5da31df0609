import { z } from 'zod';
import { RECORD_LIMITS } from '../../../domain/records.js';
import { TRIP_CATEGORY_LABELS } from '../../../domain/trips/trips.js';
import { VEHICLE_LIMITS } from '../../../domain/vehicles.js';
import {
  dateSchema,
  editedAtSchema,
  idSchema,
  instantSchema,
  makeFieldsOptional,
} from './values.js';
import { vehicleFields } from './vehicles.js';

const tripFields = {
  tripId: idSchema,
  vehicleId: idSchema.nullable(),
  date: dateSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  distanceKm: z.number().min(0).max(RECORD_LIMITS.maxOdometerKm),
  category: z.enum(Object.keys(TRIP_CATEGORY_LABELS)),
};

const copiedVehicleFields = {
  vehicleName: z.string().max(2 * VEHICLE_LIMITS.maxNameLength + 1),
  vehiclePlate: vehicleFields.plate,
  vehicleType: vehicleFields.type,
  vehicleFuelType: vehicleFields.fuelType,
  fiscalPower: vehicleFields.fiscalPower,
};

/** Strict, so that a client cannot store a route or a location by mistake. */
export const tripSummaryInputSchema = z.strictObject({
  ...makeFieldsOptional(tripFields, ['tripId', 'startAt', 'endAt']),
  formerVehicle: z.strictObject(copiedVehicleFields).optional().meta({
    description:
      'With a null vehicleId, stores a new summary detached; a stored one keeps its vehicle.',
  }),
  editedAt: editedAtSchema,
});

export const tripSummaryUpdateSchema = tripSummaryInputSchema
  .omit({ tripId: true, formerVehicle: true })
  .partial();

export const tripSummarySchema = z
  .object({
    ...tripFields,
    userId: idSchema,
    ...copiedVehicleFields,
    updatedAt: instantSchema,
  })
  .meta({ id: 'TripSummary' });
