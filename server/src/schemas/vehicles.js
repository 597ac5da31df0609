import { z } from 'zod';
import { ROLES } from '../../../domain/roles.js';
import {
  FUEL_TYPES,
  isValidVin,
  normalizeVin,
  VEHICLE_LIMITS,
  VEHICLE_TYPES,
} from '../../../domain/vehicles.js';
import {
  editedAtSchema,
  idSchema,
  instantSchema,
  makeFieldsOptional,
  odometerSchema,
} from './values.js';

const nameSchema = z.string().trim().min(1).max(VEHICLE_LIMITS.maxNameLength);

const vinSchema = z
  .string()
  .overwrite(normalizeVin)
  .refine(isValidVin, 'Expected 17 letters and digits, without I, O or Q');

export const vehicleFields = {
  type: z.enum(VEHICLE_TYPES),
  make: nameSchema,
  model: nameSchema,
  year: z.int().min(VEHICLE_LIMITS.minYear).max(VEHICLE_LIMITS.maxYear).nullable(),
  plate: z.string().trim().max(VEHICLE_LIMITS.maxPlateLength),
  vin: vinSchema.nullable(),
  fuelType: z.enum(FUEL_TYPES),
  fiscalPower: z
    .int()
    .min(VEHICLE_LIMITS.minFiscalPower)
    .max(VEHICLE_LIMITS.maxFiscalPower)
    .nullable(),
  initialOdometerAt: instantSchema,
  photoDocId: idSchema.nullable(),
  registrationDocId: idSchema.nullable(),
};

export const VEHICLE_DEFAULTS = {
  year: null,
  plate: '',
  vin: null,
  fiscalPower: null,
  photoDocId: null,
  registrationDocId: null,
};

export const vehicleCreateSchema = z.strictObject({
  id: idSchema.optional(),
  ...makeFieldsOptional(vehicleFields, [...Object.keys(VEHICLE_DEFAULTS), 'initialOdometerAt']),
  odometer: odometerSchema.meta({ description: 'Sets initialOdometer.' }),
  createdAt: instantSchema.optional(),
  editedAt: editedAtSchema,
});

export const vehicleUpdateSchema = z.strictObject({
  ...makeFieldsOptional({ id: idSchema, ...vehicleFields, initialOdometer: odometerSchema }),
  editedAt: editedAtSchema,
});

export const vehicleSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    ...vehicleFields,
    initialOdometer: odometerSchema,
    ownedSince: instantSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    revision: z.int(),
    odometer: z.number(),
    photoPath: z.string().nullable(),
    role: z.enum(ROLES),
    ownerName: z.string(),
    ownerIsPremium: z.boolean(),
    isReadOnly: z.boolean(),
    isShared: z.boolean(),
  })
  .meta({ id: 'Vehicle' });

export const vehicleListSchema = z.object({
  items: z.array(vehicleSchema),
  epoch: z.string(),
  serverTime: instantSchema,
  tripRevision: z.int(),
});
