import { buildPart, buildReminder } from '../../reminders/fixtures.js';
import { READERS } from '../callers.js';
import { createSyncedCases } from '../syncedCases.js';

export default {
  ...createSyncedCases('/reminders', buildReminder, { title: 'Edited' }),
  ...createSyncedCases('/parts', buildPart, { lifeMonths: 6 }),
  'GET /vehicles/:id/reminders': {
    allowed: READERS,
    send: (caller, { vehicle }) => caller.get(`/vehicles/${vehicle.id}/reminders`),
  },
  'GET /vehicles/:id/parts': {
    allowed: READERS,
    send: (caller, { vehicle }) => caller.get(`/vehicles/${vehicle.id}/parts`),
  },
};
