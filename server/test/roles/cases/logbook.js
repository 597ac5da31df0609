import {
  addRecord,
  addTripSummary,
  buildRecord,
  buildRecurringExpense,
  buildTripSummary,
  buildVehicle,
} from '../../support/fixtures.js';
import { OWNER, READERS, SIGNED_IN, WRITERS } from '../callers.js';
import { createSyncedCases } from '../syncedCases.js';

/** A batch answers 200 and refuses item by item. */
const getItemStatus = ({ status, body }) => (status === 200 ? body.items[0].status : status);

export default {
  'GET /vehicles': { allowed: SIGNED_IN, send: (caller) => caller.get('/vehicles') },
  'POST /vehicles': {
    allowed: OWNER,
    send: (caller, { vehicle }) => caller.post('/vehicles', buildVehicle({ id: vehicle.id })),
  },
  'GET /vehicles/:id': {
    allowed: READERS,
    send: (caller, { vehicle }) => caller.get(`/vehicles/${vehicle.id}`),
  },
  'PATCH /vehicles/:id': {
    allowed: OWNER,
    send: (caller, { vehicle }) => caller.patch(`/vehicles/${vehicle.id}`, { year: 2019 }),
  },
  'DELETE /vehicles/:id': {
    allowed: OWNER,
    send: (caller, { vehicle }) => caller.delete(`/vehicles/${vehicle.id}`),
  },
  'GET /vehicles/:id/changes': {
    allowed: READERS,
    send: (caller, { vehicle }) => caller.get(`/vehicles/${vehicle.id}/changes`),
  },
  ...createSyncedCases('/records', buildRecord, { notes: 'Edited' }),
  ...createSyncedCases('/recurring-expenses', buildRecurringExpense, { notes: 'Edited' }),
  'POST /records/batch': {
    allowed: WRITERS,
    send: (caller, { vehicle }) => caller.post('/records/batch', { items: [buildRecord(vehicle)] }),
    getStatus: getItemStatus,
  },
  'POST /records/batch-delete': {
    allowed: OWNER,
    async send(caller, { owner, vehicle }) {
      const record = await addRecord(owner, vehicle);
      return caller.post('/records/batch-delete', { ids: [record.id] });
    },
    getStatus: getItemStatus,
  },
  'POST /trips/summaries': {
    allowed: WRITERS,
    send: (caller, { vehicle }) => caller.post('/trips/summaries', buildTripSummary(vehicle)),
  },
  'GET /trips/summaries': { allowed: SIGNED_IN, send: (caller) => caller.get('/trips/summaries') },
  'PATCH /trips/summaries/:tripId': {
    allowed: OWNER,
    async send(caller, { owner, vehicle }) {
      const { tripId } = await addTripSummary(owner, vehicle);
      return caller.patch(`/trips/summaries/${tripId}`, { distanceKm: 13 });
    },
  },
  'DELETE /trips/summaries/:tripId': {
    allowed: OWNER,
    async send(caller, { owner, vehicle }) {
      const { tripId } = await addTripSummary(owner, vehicle);
      return caller.delete(`/trips/summaries/${tripId}`);
    },
  },
};
