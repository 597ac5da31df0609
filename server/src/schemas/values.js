import { z } from 'zod';
import { toIsoTime } from '../../../domain/dates.js';
import { isCurrencyCode, MAX_AMOUNT_MINOR } from '../../../domain/money.js';
import { isEmailAddress, normalizeEmail } from '../../../domain/preferences.js';
import { RECORD_LIMITS } from '../../../domain/records.js';

const { minDate, maxDate, maxOdometerKm } = RECORD_LIMITS;

export const idSchema = z.guid();

export const idParamsSchema = z.object({ id: idSchema });

export const dateSchema = z.iso
  .date({ abort: true })
  .refine((date) => date >= minDate && date <= maxDate, `Expected ${minDate} to ${maxDate}`);

/** Normalises to `toISOString()`, so that stored instants compare as strings. */
export const instantSchema = z.iso.datetime({ offset: true }).transform(toIsoTime);

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .refine(isEmailAddress, 'Expected an e-mail address')
  .meta({ format: 'email' });

export const currencySchema = z.string().refine(isCurrencyCode, 'Expected an ISO 4217 code');

export const amountMinorSchema = z.int().min(-MAX_AMOUNT_MINOR).max(MAX_AMOUNT_MINOR);

export const odometerSchema = z.number().min(0).max(maxOdometerKm);

export const editedAtSchema = instantSchema.optional().meta({
  description: "The time of the edit. Defaults to, and is capped at, the server's clock.",
});

export function createListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema) });
}

/** Returns a copy of the zod `shape` in which the fields listed in `names` are optional. */
export function makeFieldsOptional(shape, names = Object.keys(shape)) {
  return { ...shape, ...Object.fromEntries(names.map((name) => [name, shape[name].optional()])) };
}

export const authorIdSchema = idSchema.nullish().meta({
  description: 'Defaults to the caller. A user who never had access to the vehicle becomes null.',
});
