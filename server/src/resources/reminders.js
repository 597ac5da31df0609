import { REMINDER_DEFAULTS } from '../../../domain/reminders/schedule.js';
import { parts, reminders } from '../db/schema/reminders.js';
import { createFieldError } from '../errors.js';
import { partFields, reminderFields } from '../schemas/reminders.js';
import { defineSyncedResource } from '../services/sync/defineSyncedResource.js';

/**
 * Returns a check that one of two fields is set. It applies to inserts only: two valid edits can
 * each clear one field, and refusing their merge would lose the second edit.
 */
function requireEitherField(firstField, secondField) {
  return (_context, { entity, previous }) => {
    if (!previous && entity[firstField] === null && entity[secondField] === null) {
      throw createFieldError(firstField, `Required when ${secondField} is null`);
    }
  };
}

export const reminderResource = defineSyncedResource({
  name: 'reminder',
  table: reminders,
  fields: reminderFields,
  defaults: REMINDER_DEFAULTS,
  checkWrite: requireEitherField('dueDate', 'dueOdometer'),
});

export const partResource = defineSyncedResource({
  name: 'part',
  table: parts,
  fields: partFields,
  defaults: { lifeKm: null, lifeMonths: null },
  checkWrite: requireEitherField('lifeKm', 'lifeMonths'),
});
