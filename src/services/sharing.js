import { normalizeEmail } from '../../domain/preferences';
import {
  deleteMember,
  fetchMembers,
  patchMember,
  postInvitation,
  postInvitationCode,
  postLeave,
} from '../api/sharing';
import { fetchTransfers, postTransfer, postTransferDecision } from '../api/transfers';
import { countOutboxEntries, hasQueuedCreate } from '../db/outbox';

/**
 * Sends `request` between two syncs: the server must have the queued edits before access changes,
 * and the phone then needs the new list of vehicles.
 */
async function changeAccess(account, request) {
  if ((await countOutboxEntries(account.db)) > 0) await account.sync.requestSync();
  const result = await request(account.http);
  await account.sync.requestSync();
  return result;
}

export async function listMembers(account, vehicleId) {
  if (await hasQueuedCreate(account.db, vehicleId)) await account.sync.requestSync();
  return fetchMembers(account.http, vehicleId);
}

/** Inviting a pending address again sends its e-mail again. */
export function inviteMember(account, vehicleId, { email, role }) {
  const invitation = { invitedEmail: normalizeEmail(email), role };
  return changeAccess(account, (http) => postInvitation(http, vehicleId, invitation));
}

export function changeMemberRole(account, member, role) {
  return changeAccess(account, (http) => patchMember(http, member, { role }));
}

export function removeMember(account, member) {
  return changeAccess(account, (http) => deleteMember(http, member));
}

export function leaveVehicle(account, vehicleId) {
  return changeAccess(account, (http) => postLeave(http, vehicleId));
}

/** Resolves to `{ type, vehicleId }`. A 'share' is then active; a 'transfer' awaits a decision. */
export function redeemInvitationCode(account, code) {
  return changeAccess(account, (http) => postInvitationCode(http, code.trim()));
}

export async function listIncomingTransfers(account) {
  const transfers = await fetchTransfers(account.http);
  return transfers.filter(({ direction }) => direction === 'incoming');
}

/** Returns the latest transfer that the user started for the vehicle, in any status, or null. */
export async function findOutgoingTransfer(account, vehicleId) {
  const isMatch = (transfer) =>
    transfer.direction === 'outgoing' && transfer.vehicleId === vehicleId;
  return (await fetchTransfers(account.http)).find(isMatch) ?? null;
}

export function startTransfer(account, vehicleId, email) {
  return changeAccess(account, (http) => postTransfer(http, vehicleId, normalizeEmail(email)));
}

/** `decision` is the recipient's 'accept' or 'decline', or the sender's 'cancel'. */
export function decideTransfer(account, transferId, decision) {
  return changeAccess(account, (http) => postTransferDecision(http, transferId, decision));
}
