import { z } from 'zod';
import { MAX_MAP_RESULT_COUNT } from '../../../domain/map/bounds.js';
import { CONNECTOR_TYPES } from '../../../domain/map/connectors.js';
import { STATION_FUEL_KEYS, STATION_SERVICES } from '../../../domain/map/fuels.js';
import { PROFESSIONS, SPECIALTIES } from '../../../domain/map/professions.js';

/** Coercion alone would read an empty parameter as 0. */
const createDegreesSchema = (limit) =>
  z
    .string()
    .regex(/^-?\d+(\.\d+)?(e-\d+)?$/, 'Expected decimal degrees')
    .transform(Number)
    .pipe(z.number().min(-limit).max(limit));

export function createSearchQuerySchema(filterShape) {
  return z
    .object({
      south: createDegreesSchema(90),
      west: createDegreesSchema(180),
      north: createDegreesSchema(90),
      east: createDegreesSchema(180),
      ...filterShape,
    })
    .refine(({ south, north }) => south <= north, {
      path: ['north'],
      message: 'Expected north to be at least south',
    })
    .refine(({ west, east }) => west <= east, {
      path: ['east'],
      message: 'Expected east to be at least west',
    });
}

const creditSchema = z
  .object({ name: z.string(), licence: z.string(), url: z.url() })
  .meta({ id: 'DataCredit' });

export function createSearchResultSchema(itemSchema) {
  return z.object({
    status: z.enum(['ready', 'notConfigured', 'loading', 'unavailable']),
    items: z.array(itemSchema).max(MAX_MAP_RESULT_COUNT),
    isTruncated: z.boolean().meta({ description: 'Matches further from the centre were omitted.' }),
    isOutsideCoverage: z.boolean().optional(),
    updatedAt: z.iso.datetime().nullable(),
    credits: z.array(creditSchema),
  });
}

export const fuelSchema = z.enum(STATION_FUEL_KEYS);
export const connectorTypeSchema = z.enum(CONNECTOR_TYPES);
export const professionSchema = z.enum(PROFESSIONS);
export const specialtySchema = z.enum(SPECIALTIES);

const nullableText = z.string().nullable();
const nullableBoolean = z.boolean().nullable();

const placeSchema = z.object({
  id: z.string(),
  name: nullableText,
  address: nullableText,
  lat: z.number(),
  lng: z.number(),
});

export const professionalSchema = z
  .object({
    ...placeSchema.shape,
    professions: z.array(professionSchema),
    specialties: z.array(specialtySchema),
    services: z.array(z.string()),
    mobileService: nullableBoolean,
    phone: nullableText,
    email: nullableText,
    website: nullableText,
    openingHours: nullableText,
  })
  .meta({ id: 'Professional' });

export const stationSchema = z
  .object({
    ...placeSchema.shape,
    brand: nullableText,
    currency: z.string(),
    prices: z.record(fuelSchema, z.number().nullable()).meta({ description: 'Per litre.' }),
    pricesUpdatedAt: z.record(fuelSchema, z.iso.datetime().nullable()),
    shortages: z.array(fuelSchema),
    services: z.array(z.enum(STATION_SERVICES)),
    isOpen: nullableBoolean,
    isAlwaysOpen: z.boolean(),
  })
  .meta({ id: 'Station' });

const connectorSchema = z.object({
  type: connectorTypeSchema,
  maxKw: z.number().nullable(),
  count: z.int(),
  available: z.int().nullable(),
});

export const chargePointSchema = z
  .object({
    ...placeSchema.shape,
    operator: nullableText,
    phone: nullableText,
    openingHours: nullableText,
    pricing: nullableText,
    isPublic: nullableBoolean,
    isFree: nullableBoolean,
    acceptsCard: nullableBoolean,
    pointCount: z.int(),
    availableCount: z.int().nullable(),
    connectors: z.array(connectorSchema),
  })
  .meta({ id: 'ChargePoint' });
