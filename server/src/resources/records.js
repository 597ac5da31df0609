import { z } from 'zod';
import { DAY_MS } from '../../../domain/dates.js';
import { getRecordedAt, RECORD_DEFAULTS } from '../../../domain/records.js';
import { listOccurrenceDates } from '../../../domain/recurrence.js';
import { getEnergyTypes } from '../../../domain/vehicles.js';
import { records } from '../db/schema/records.js';
import { ApiError, createFieldError } from '../errors.js';
import { recordFields } from '../schemas/records.js';
import { idSchema } from '../schemas/values.js';
import { listAttachmentIds } from '../services/documents/attachments.js';
import { defineSyncedResource } from '../services/sync/defineSyncedResource.js';
import { assertNotDeleted, findEntity } from '../services/sync/entities.js';
import { getPublicName } from '../services/users.js';
import { assertRecordWithinLimit } from '../services/vehicles/planLimits.js';
import { recurringExpenseResource } from './recurringExpenses.js';

function completeFields({ clock }, { fields, previous, author, access }) {
  const impliedFields = {};
  if (fields.date && fields.date !== previous?.date && !fields.recordedAt) {
    impliedFields.recordedAt = getRecordedAt(fields.date, clock.now());
  }
  if (!previous) impliedFields.authorName = author && getPublicName(author);
  if (!previous && fields.kind === 'fuel' && !fields.energyType) {
    impliedFields.energyType = getEnergyTypes(access.vehicle.fuelType)[0];
  }
  return Object.assign({}, fields, impliedFields);
}

// Each rule relates a field to the immutable `kind`, or to a field that is written with it,
// so the merge of two valid edits is valid.
function validateRecord({ kind, odometer, amountMinor, currency }, previous) {
  if (previous && kind !== previous.kind) {
    throw createFieldError('kind', `Cannot change from '${previous.kind}' to '${kind}'`);
  }
  if (kind === 'odometer' && odometer === null) {
    throw createFieldError('odometer', "Required when kind is 'odometer'");
  }
  if (kind === 'odometer' && amountMinor !== null) {
    throw createFieldError('amountMinor', "Expected null when kind is 'odometer'");
  }
  if (amountMinor !== null && currency === null) {
    throw createFieldError('currency', 'Required with amountMinor');
  }
}

/** Tells whether a phone generated `record` from a schedule that `series` had already left. */
function isFromFormerSchedule({ date, updatedAt }, series) {
  // Phones backdate the edit time of what they generate, so that a user's edit wins over it.
  const isGenerated = updatedAt < series.createdAt;
  // A day is added because the time zone in which the user rescheduled is unknown.
  const isAfterRescheduling = Date.parse(date) > series.fieldTimes.startDate + DAY_MS;
  return isGenerated && isAfterRescheduling && listOccurrenceDates(series, date).at(-1) !== date;
}

/** Refuses an occurrence that a phone generated before it learned that the series had changed. */
function assertOccurrenceDue(context, record) {
  const { seriesId, date } = record;
  assertNotDeleted(context, recurringExpenseResource, seriesId);
  const series = findEntity(context, recurringExpenseResource, seriesId);
  if (!series) return;
  const hasEnded = series.endDate !== null && date > series.endDate;
  if (hasEnded || isFromFormerSchedule(record, series)) {
    throw new ApiError(410, 'deleted', `recurringExpense ${seriesId} has no occurrence on ${date}`);
  }
}

function checkWrite(context, { entity, previous, access }) {
  validateRecord(entity, previous);
  if (!previous && entity.seriesId) assertOccurrenceDue(context, entity);
  assertRecordWithinLimit(context, access.vehicle, entity, { isNew: !previous });
}

export const recordResource = defineSyncedResource({
  name: 'record',
  table: records,
  fields: recordFields,
  // completeFields supplies recordedAt and authorName.
  defaults: { ...RECORD_DEFAULTS, recordedAt: undefined },
  readOnlyFields: { authorName: z.string().nullable() },
  derivedFields: {
    attachmentIds: z
      .array(idSchema)
      .meta({ description: 'The documents with this recordId. Absent in the change feed.' }),
  },
  deriveFields: (context, record) => ({ attachmentIds: listAttachmentIds(context, record) }),
  completeFields,
  checkWrite,
});
