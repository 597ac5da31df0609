import { and, eq } from 'drizzle-orm';
import { memberships, transfers } from '../../db/schema/sharing.js';
import { ApiError } from '../../errors.js';
import { getVehicle } from '../vehicles/access.js';
import { hashInvitationCode } from './invitationCodes.js';
import { activateMembership } from './membershipStatus.js';
import { getTransferStatus } from './transfers.js';

function findPendingRow({ database }, table, codeHash) {
  return database
    .select()
    .from(table)
    .where(and(eq(table.codeHash, codeHash), eq(table.status, 'pending')))
    .get();
}

function assertNotOwner(context, user, vehicleId) {
  if (getVehicle(context, vehicleId).ownerId === user.id) {
    throw new ApiError(409, 'already_member', `The caller owns vehicle ${vehicleId}`);
  }
}

/** A share's code makes `user` a member; a transfer's code makes `user` its recipient. */
export function redeemInvitation(context, user, code) {
  const codeHash = hashInvitationCode(code);

  const membership = findPendingRow(context, memberships, codeHash);
  if (membership) {
    assertNotOwner(context, user, membership.vehicleId);
    activateMembership(context, membership, user.id);
    return { type: 'share', vehicleId: membership.vehicleId };
  }

  const transfer = findPendingRow(context, transfers, codeHash);
  const isAvailable = transfer && [null, user.id].includes(transfer.toUserId);
  if (isAvailable && getTransferStatus(context, transfer) === 'pending') {
    assertNotOwner(context, user, transfer.vehicleId);
    context.database
      .update(transfers)
      .set({ toUserId: user.id })
      .where(eq(transfers.id, transfer.id))
      .run();
    return { type: 'transfer', vehicleId: transfer.vehicleId };
  }

  throw new ApiError(404, 'invalid_invitation_code', 'The code is unknown, used or withdrawn');
}
