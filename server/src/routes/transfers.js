import { z } from 'zod';
import { createVehicleParamAccess } from '../middleware/requireVehiclePermission.js';
import { transferSchema } from '../schemas/sharing.js';
import { createListSchema, emailSchema, idParamsSchema } from '../schemas/values.js';
import { vehicleSchema } from '../schemas/vehicles.js';
import { serializeTransfer } from '../services/sharing/serializeTransfer.js';
import {
  acceptTransfer,
  cancelTransfer,
  declineTransfer,
  listTransfers,
  startTransfer,
} from '../services/sharing/transfers.js';
import { serializeVehicle } from '../services/vehicles/serializeVehicle.js';
import { createInvitationRateLimits } from './invitationRateLimits.js';

export const transferRoutes = [
  {
    method: 'post',
    path: '/vehicles/:id/transfer',
    summary: 'Offer the ownership of a vehicle to an address',
    access: createVehicleParamAccess('manage'),
    request: { params: idParamsSchema, body: z.strictObject({ toEmail: emailSchema }) },
    rateLimits: createInvitationRateLimits('toEmail'),
    response: { status: 201, schema: transferSchema },
    handle: async (context, { user, access, body }) =>
      serializeTransfer(context, user, await startTransfer(context, access, body.toEmail)),
  },
  {
    method: 'get',
    path: '/transfers',
    summary: 'List the pending incoming transfers, and the latest outgoing one of each own vehicle',
    access: 'user',
    response: { status: 200, schema: createListSchema(transferSchema) },
    handle: (context, { user }) => ({
      items: listTransfers(context, user).map((transfer) =>
        serializeTransfer(context, user, transfer),
      ),
    }),
  },
  {
    method: 'post',
    path: '/transfers/:id/accept',
    summary: 'Accept a transfer, as its recipient',
    access: 'user',
    request: { params: idParamsSchema },
    response: { status: 200, schema: vehicleSchema },
    handle: (context, { user, params }) =>
      serializeVehicle(context, acceptTransfer(context, user, params.id)),
  },
  {
    method: 'post',
    path: '/transfers/:id/decline',
    summary: 'Decline a transfer, as its recipient',
    access: 'user',
    request: { params: idParamsSchema },
    response: { status: 204 },
    handle: (context, { user, params }) => declineTransfer(context, user, params.id),
  },
  {
    method: 'post',
    path: '/transfers/:id/cancel',
    summary: 'Cancel a transfer, as its sender',
    access: 'user',
    request: { params: idParamsSchema },
    response: { status: 204 },
    handle: (context, { user, params }) => cancelTransfer(context, user, params.id),
  },
];
