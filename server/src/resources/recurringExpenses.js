import { z } from 'zod';
import { RECURRENCE_INTERVALS_MONTHS } from '../../../domain/recurrence.js';
import { recurringExpenses } from '../db/schema/records.js';
import { descriptionFields } from '../schemas/records.js';
import { amountMinorSchema, currencySchema, dateSchema } from '../schemas/values.js';
import { defineSyncedResource } from '../services/sync/defineSyncedResource.js';

export const recurringExpenseResource = defineSyncedResource({
  name: 'recurringExpense',
  table: recurringExpenses,
  fields: {
    startDate: dateSchema,
    // An endDate before startDate is valid: the series was ended before its first occurrence.
    endDate: dateSchema.nullable(),
    intervalMonths: z.literal(RECURRENCE_INTERVALS_MONTHS),
    amountMinor: amountMinorSchema,
    currency: currencySchema,
    ...descriptionFields,
  },
  defaults: { endDate: null, category: null, title: '', vendor: '', notes: '' },
});
