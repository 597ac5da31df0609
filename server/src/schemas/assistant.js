import { z } from 'zod';
import { MAX_QUESTION_LENGTH } from '../../../domain/assistant.js';
import { idSchema, instantSchema } from './values.js';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function isLanguageTag(text) {
  try {
    return Intl.getCanonicalLocales(text).length === 1;
  } catch {
    return false;
  }
}

export const questionSchema = z.strictObject({
  id: idSchema.optional().meta({ description: 'Repeating an id returns its stored answer.' }),
  text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  vehicleId: idSchema
    .nullish()
    .meta({ description: 'The vehicle of a question that names none. Defaults to all.' }),
  locale: z
    .string()
    .max(100)
    .refine(isLanguageTag, 'Expected a BCP 47 language tag')
    .default('en-GB')
    .meta({ description: 'Formats numbers and dates.' }),
  utcOffsetMinutes: z
    .int()
    .min(-MAX_UTC_OFFSET_MINUTES)
    .max(MAX_UTC_OFFSET_MINUTES)
    .default(0)
    .meta({ description: "Local time minus UTC. Decides the caller's date." }),
});

export const chatMessageSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    vehicleId: idSchema.nullable(),
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    citedRecordIds: z.array(idSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'ChatMessage' });
