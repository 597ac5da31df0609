import { z } from 'zod';
import { PART_KEYS, PART_LIMITS } from '../../../domain/parts/catalog.js';
import { CONDITIONS } from '../../../domain/parts/wear.js';
import { REMINDER_LIMITS } from '../../../domain/reminders/schedule.js';
import { REMINDER_STATUSES } from '../../../domain/reminders/status.js';
import { dateSchema, idSchema, odometerSchema } from './values.js';

const { maxTitleLength, maxIntervalMonths, maxIntervalKm, maxCompletionCount } = REMINDER_LIMITS;

const partKeySchema = z.enum(PART_KEYS);

const scheduleFields = {
  title: z.string().trim().min(1).max(maxTitleLength),
  partId: partKeySchema.nullable(),
  dueDate: dateSchema.nullable(),
  dueOdometer: odometerSchema.nullable(),
  intervalMonths: z.int().min(1).max(maxIntervalMonths).nullable(),
  intervalKm: z.number().min(1).max(maxIntervalKm).nullable(),
  hasFixedDate: z.boolean(),
};

export const reminderFields = {
  ...scheduleFields,
  appliedRecordIds: z
    .array(idSchema)
    .max(maxCompletionCount)
    .meta({ description: 'The records that dueDate and dueOdometer already account for.' }),
  unrecordedCompletions: z
    .array(z.strictObject({ date: dateSchema, odometer: odometerSchema }))
    .max(maxCompletionCount),
};

export const derivedReminderSchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    ...scheduleFields,
    status: z.enum(REMINDER_STATUSES),
    remainingDays: z.int().nullable(),
    remainingKm: z.number().nullable(),
    estimatedDate: dateSchema.nullable(),
  })
  .meta({ id: 'DerivedReminder', description: 'A reminder with its current due values.' });

export const partFields = {
  key: partKeySchema,
  lifeKm: z.number().min(1).max(PART_LIMITS.maxLifeKm).nullable(),
  lifeMonths: z.int().min(1).max(PART_LIMITS.maxLifeMonths).nullable(),
};

export const partConditionSchema = z
  .object({
    ...partFields,
    lastServiceDate: dateSchema.nullable(),
    lastServiceOdometer: odometerSchema.nullable(),
    wear: z.number().nullable(),
    condition: z.enum(CONDITIONS),
  })
  .meta({ id: 'PartCondition' });
