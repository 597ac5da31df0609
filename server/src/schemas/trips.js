import { z } from 'zod';
import { RECORD_LIMITS } from '../../../domain/records.js';
import { TRIP_CATEGORY_LABELS } from '../../../domain/trips/trips.js';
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

/** Strict, so that a client cannot store a route or a location by mistake. */
export const tripSummaryInputSchema = z.strictObject({
  ...makeFieldsOptional(tripFields, ['startAt', 'endAt']),
  editedAt: editedAtSchema,
});

export const tripSummarySchema = z
  .object({
    ...tripFields,
    userId: idSchema,
    vehicleName: z.string(),
    vehiclePlate: vehicleFields.plate,
    vehicleType: vehicleFields.type,
    vehicleFuelType: vehicleFields.fuelType,
    fiscalPower: vehicleFields.fiscalPower,
    updatedAt: instantSchema,
  })
  .meta({ id: 'TripSummary' });
