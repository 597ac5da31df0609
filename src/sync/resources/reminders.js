import { REMINDER_DEFAULTS, SCHEDULE_FIELDS } from '../../../domain/reminders/schedule';
import { createEntityEndpoints } from '../../api/entities';
import { parts, reminders } from '../../db/schema/reminders';
import { defineResource } from './defineResource';

const reminder = defineResource({
  table: reminders,
  endpoints: createEntityEndpoints('/reminders'),
  editableFields: ['title', ...Object.keys(REMINDER_DEFAULTS)],
  // Due values are only meaningful with the list of the completions that they account for.
  linkedFields: [[...SCHEDULE_FIELDS, 'appliedRecordIds', 'unrecordedCompletions']],
  getDefaults: () => REMINDER_DEFAULTS,
});

const part = defineResource({
  table: parts,
  endpoints: createEntityEndpoints('/parts'),
  creationFields: ['id', 'vehicleId', 'createdAt', 'key'],
  editableFields: ['lifeKm', 'lifeMonths'],
  linkedFields: [['lifeKm', 'lifeMonths']],
});

export const reminderResources = { reminder, part };
