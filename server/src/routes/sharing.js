import { z } from 'zod';
import { getUserKey, HOUR_MS } from '../middleware/limitRate.js';
import { createVehicleParamAccess } from '../middleware/requireVehiclePermission.js';
import {
  memberParamsSchema,
  memberRoleSchema,
  memberSchema,
  redeemedInvitationSchema,
} from '../schemas/sharing.js';
import { createListSchema, emailSchema, idParamsSchema } from '../schemas/values.js';
import {
  changeMemberRole,
  inviteMember,
  leaveVehicle,
  listMembers,
  revokeMember,
} from '../services/sharing/members.js';
import { redeemInvitation } from '../services/sharing/redeemInvitation.js';
import { createInvitationRateLimits } from './invitationRateLimits.js';

export const sharingRoutes = [
  {
    method: 'post',
    path: '/vehicles/:id/share',
    summary: 'Invite an address as a viewer or an editor',
    access: createVehicleParamAccess('manage'),
    request: {
      params: idParamsSchema,
      body: z.strictObject({ invitedEmail: emailSchema, role: memberRoleSchema }),
    },
    rateLimits: createInvitationRateLimits('invitedEmail'),
    response: { status: 201, schema: memberSchema },
    handle: (context, { access, body }) => inviteMember(context, access, body),
  },
  {
    method: 'get',
    path: '/vehicles/:id/members',
    summary: "List a vehicle's owner and members",
    access: createVehicleParamAccess('read'),
    request: { params: idParamsSchema },
    response: { status: 200, schema: createListSchema(memberSchema) },
    handle: (context, { access }) => ({ items: listMembers(context, access) }),
  },
  {
    method: 'patch',
    path: '/vehicles/:id/members/:memberId',
    summary: "Change a member's role",
    access: createVehicleParamAccess('manage'),
    request: { params: memberParamsSchema, body: z.strictObject({ role: memberRoleSchema }) },
    response: { status: 200, schema: memberSchema },
    handle: (context, { access, params, body }) =>
      changeMemberRole(context, access.vehicle, params.memberId, body.role),
  },
  {
    method: 'delete',
    path: '/vehicles/:id/members/:memberId',
    summary: 'Revoke a membership or an invitation; idempotent',
    access: createVehicleParamAccess('manage'),
    request: { params: memberParamsSchema },
    response: { status: 204 },
    handle: (context, { access, params }) => revokeMember(context, access.vehicle, params.memberId),
  },
  {
    method: 'post',
    path: '/vehicles/:id/leave',
    summary: "End the caller's own membership",
    access: createVehicleParamAccess('read'),
    request: { params: idParamsSchema },
    response: { status: 204 },
    handle: (context, { access }) => leaveVehicle(context, access),
  },
  {
    method: 'post',
    path: '/invitations/redeem',
    summary: 'Claim a share or a transfer with the code in its e-mail',
    access: 'user',
    request: { body: z.strictObject({ code: z.string().min(1).max(64) }) },
    rateLimits: [
      { limit: 100, windowMs: HOUR_MS },
      { limit: 10, windowMs: HOUR_MS, getKey: getUserKey },
    ],
    response: { status: 200, schema: redeemedInvitationSchema },
    handle: (context, { user, body }) => redeemInvitation(context, user, body.code),
  },
];
