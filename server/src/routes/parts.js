import { toLocalDate } from '../../../domain/dates.js';
import { createVehicleParamAccess } from '../middleware/requireVehiclePermission.js';
import { partResource } from '../resources/reminders.js';
import { partConditionSchema } from '../schemas/reminders.js';
import { pickSchemaFields } from '../schemas/serialize.js';
import { createListSchema, idParamsSchema } from '../schemas/values.js';
import { listDerivedParts } from '../services/reminders/derivation.js';
import { assertPremium } from '../services/vehicles/planLimits.js';
import { createSyncedRoutes } from './syncedRoutes.js';

function serializePartCondition({ lastService, ...part }) {
  return pickSchemaFields(partConditionSchema, {
    ...part,
    lastServiceDate: lastService?.date ?? null,
    lastServiceOdometer: lastService?.odometer ?? null,
  });
}

export const partRoutes = [
  ...createSyncedRoutes('/parts', partResource),
  {
    method: 'get',
    path: '/vehicles/:id/parts',
    summary: "List a vehicle's parts with their wear on the server's date, worst first (Premium)",
    access: createVehicleParamAccess('read'),
    request: { params: idParamsSchema },
    response: { status: 200, schema: createListSchema(partConditionSchema) },
    handle(context, { access }) {
      assertPremium(context, access.user);
      const today = toLocalDate(context.clock.now());
      const parts = listDerivedParts(context, access.vehicle, today, access.user.units);
      return { items: parts.map(serializePartCondition) };
    },
  },
];
