import { z } from 'zod';
import {
  ENERGY_TYPES,
  EXPENSE_CATEGORIES,
  RECORD_KINDS,
  RECORD_LIMITS,
} from '../../../domain/records.js';
import {
  amountMinorSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  odometerSchema,
} from './values.js';

const MAX_PART_KEY_LENGTH = 64;

/** The fields that a recurring expense copies to its records. */
export const descriptionFields = {
  category: z.enum(EXPENSE_CATEGORIES).nullable(),
  title: z.string().max(RECORD_LIMITS.maxTitleLength),
  vendor: z.string().max(RECORD_LIMITS.maxVendorLength),
  notes: z.string().max(RECORD_LIMITS.maxNotesLength),
};

export const recordFields = {
  kind: z.enum(RECORD_KINDS),
  date: dateSchema,
  recordedAt: instantSchema,
  odometer: odometerSchema.nullable(),
  amountMinor: amountMinorSchema.nullable(),
  currency: currencySchema.nullable(),
  quantity: z.number().min(0).max(RECORD_LIMITS.maxQuantity).nullable(),
  energyType: z.enum(ENERGY_TYPES).nullable(),
  fullTank: z.boolean().nullable(),
  missedFill: z.boolean(),
  ...descriptionFields,
  partIds: z.array(z.string().min(1).max(MAX_PART_KEY_LENGTH)).max(RECORD_LIMITS.maxPartCount),
  seriesId: idSchema.nullable(),
  reminderIds: z.array(idSchema).max(RECORD_LIMITS.maxReminderCount),
};
