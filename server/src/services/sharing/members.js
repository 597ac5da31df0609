import { randomUUID } from 'node:crypto';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { hasPermission } from '../../../../domain/roles.js';
import { memberships } from '../../db/schema/sharing.js';
import {
  ApiError,
  createFieldError,
  createForbiddenError,
  createNotFoundError,
} from '../../errors.js';
import { pickSchemaFields } from '../../schemas/serialize.js';
import { memberSchema } from '../../schemas/sharing.js';
import { sendMail } from '../mail.js';
import { getCurrentInstant } from '../time.js';
import { findUserById, getPublicName } from '../users.js';
import { authorizeVehicle, listUserMemberships } from '../vehicles/access.js';
import { generateInvitationCode, hashInvitationCode } from './invitationCodes.js';
import { createShareMail } from './invitationMail.js';
import { revokeMemberships } from './membershipStatus.js';

const MAX_MEMBER_COUNT = 50;

const isCurrentMemberOf = (vehicleId) =>
  and(eq(memberships.vehicleId, vehicleId), ne(memberships.status, 'revoked'));

function listMemberships({ database }, vehicleId) {
  return database
    .select()
    .from(memberships)
    .where(isCurrentMemberOf(vehicleId))
    .orderBy(memberships.createdAt)
    .all();
}

function serializeMember(context, membership) {
  const name = membership.userId && getPublicName(findUserById(context, membership.userId));
  return pickSchemaFields(memberSchema, { ...membership, name });
}

/** Lists the owner, then the members. Only the owner sees addresses and pending invitations. */
export function listMembers(context, { vehicle, role }) {
  const owner = {
    id: vehicle.ownerId,
    vehicleId: vehicle.id,
    userId: vehicle.ownerId,
    invitedEmail: findUserById(context, vehicle.ownerId).email,
    role: 'owner',
    status: 'active',
    createdAt: vehicle.ownedSince,
  };
  const members = [owner, ...listMemberships(context, vehicle.id)].map((membership) =>
    serializeMember(context, membership),
  );
  if (hasPermission(role, 'manage')) return members;
  return members
    .filter(({ status }) => status === 'active')
    .map((member) => ({ ...member, invitedEmail: null }));
}

function assertCanInvite(context, { user, vehicle }, invitedEmail) {
  if (invitedEmail === user.email) {
    throw createFieldError('invitedEmail', "Expected another address than the owner's");
  }
  const members = listMemberships(context, vehicle.id);
  const existingMember = members.find((member) => member.invitedEmail === invitedEmail);
  if (existingMember?.status === 'active') {
    throw new ApiError(409, 'already_member', 'invitedEmail is already a member of the vehicle');
  }
  if (!existingMember && members.length >= MAX_MEMBER_COUNT) {
    throw new ApiError(409, 'member_limit_reached', `The member limit is ${MAX_MEMBER_COUNT}`);
  }
}

/** Stores the invitation only once it is sent. Inviting a pending address again sends a new code. */
export async function inviteMember(context, access, { invitedEmail, role }) {
  const { user, vehicle } = access;
  assertCanInvite(context, access, invitedEmail);
  const code = generateInvitationCode();
  await sendMail(context, createShareMail(access, { invitedEmail, role, code }));

  // Other requests ran while the mail was being sent.
  assertCanInvite(context, authorizeVehicle(context, user, vehicle.id, 'manage'), invitedEmail);
  const values = {
    userId: null,
    role,
    status: 'pending',
    codeHash: hashInvitationCode(code),
    createdAt: getCurrentInstant(context),
  };
  const membership = context.database
    .insert(memberships)
    .values({ id: randomUUID(), vehicleId: vehicle.id, invitedEmail, ...values })
    .onConflictDoUpdate({ target: [memberships.vehicleId, memberships.invitedEmail], set: values })
    .returning()
    .get();
  return serializeMember(context, membership);
}

export function changeMemberRole(context, vehicle, memberId, role) {
  const membership = context.database
    .update(memberships)
    .set({ role })
    .where(and(isCurrentMemberOf(vehicle.id), eq(memberships.id, memberId)))
    .returning()
    .get();
  if (!membership) throw createNotFoundError('member', memberId);
  return serializeMember(context, membership);
}

export function revokeMember(context, vehicle, memberId) {
  revokeMemberships(context, and(isCurrentMemberOf(vehicle.id), eq(memberships.id, memberId)));
}

export function leaveVehicle(context, { user, vehicle, role }) {
  if (role === 'owner') throw createForbiddenError('The owner cannot leave a vehicle');
  const ownIds = listUserMemberships(context, user).map(({ id }) => id);
  revokeMemberships(context, and(isCurrentMemberOf(vehicle.id), inArray(memberships.id, ownIds)));
}
