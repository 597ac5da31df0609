import { toLocalDate } from '../../../domain/dates.js';
import { createVehicleParamAccess } from '../middleware/requireVehiclePermission.js';
import { reminderResource } from '../resources/reminders.js';
import { derivedReminderSchema } from '../schemas/reminders.js';
import { pickSchemaFields } from '../schemas/serialize.js';
import { createListSchema, idParamsSchema } from '../schemas/values.js';
import { listDerivedReminders } from '../services/reminders/derivation.js';
import { createSyncedRoutes } from './syncedRoutes.js';

export const reminderRoutes = [
  ...createSyncedRoutes('/reminders', reminderResource),
  {
    method: 'get',
    path: '/vehicles/:id/reminders',
    summary: "List a vehicle's reminders with their status on the server's date, most urgent first",
    access: createVehicleParamAccess('read'),
    request: { params: idParamsSchema },
    response: { status: 200, schema: createListSchema(derivedReminderSchema) },
    handle(context, { access }) {
      const today = toLocalDate(context.clock.now());
      const reminders = listDerivedReminders(context, access.vehicle, today);
      return { items: reminders.map((item) => pickSchemaFields(derivedReminderSchema, item)) };
    },
  },
];
