import { z } from 'zod';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../domain/preferences.js';
import { DISTANCE_UNITS, ECONOMY_UNITS, VOLUME_UNITS } from '../../../domain/units.js';
import {
  currencySchema,
  editedAtSchema,
  emailSchema,
  idSchema,
  instantSchema,
  makeFieldsOptional,
} from './values.js';

const preferenceFields = {
  units: z.enum(DISTANCE_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  economyUnit: z.enum(ECONOMY_UNITS),
  currency: currencySchema,
};

export const displayNameSchema = z.string().trim().max(MAX_DISPLAY_NAME_LENGTH);

const userFields = { displayName: displayNameSchema, ...preferenceFields, autoTrips: z.boolean() };

export const initialPreferencesSchema = z
  .strictObject(makeFieldsOptional(preferenceFields))
  .optional()
  .meta({ description: 'Used only when the request creates the account.' });

export const userUpdateSchema = z.strictObject({
  ...makeFieldsOptional(userFields),
  editedAt: editedAtSchema,
});

export const userSchema = z
  .object({
    id: idSchema,
    email: emailSchema,
    ...userFields,
    aiConsentAt: instantSchema.nullable(),
    premiumUntil: instantSchema.nullable(),
  })
  .meta({ id: 'User' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
