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
import { countPendingUploads } from '../db/documentUploads';
import { countOutboxEntries, hasQueuedCreate } from '../db/outbox';
import { recordMemberRole } from '../sync/revocations';

class UnsentChangesError extends Error {
  constructor() {
    super('An edit or an upload is still queued');
    this.name = 'UnsentChangesError';
    this.code = 'unsent_changes';
  }
}

/**
 * Sends `request` between two syncs: the server must have the queued edits before access changes,
 * and the phone then needs the new list of vehicles.
 */
async function changeAccess(account, request) {
  if ((await countOutboxEntries(account.db)) > 0) await account.sync.requestSync();
  const result = await request(account.http).catch((error) => {
    // A refusal usually means that the other party changed something, which a sync then shows.
    account.sync.requestSync();
    throw error;
  });
  await account.sync.requestSync();
  return result;
}

/** An edit queued after a successful sync does not count: its own sync has already started. */
async function hasUnsentChanges({ db, sync }) {
  const hasSyncFailed = sync.store.getState().errorCode !== null;
  const blockedEditCount = hasSyncFailed ? await countOutboxEntries(db) : 0;
  return blockedEditCount + (await countPendingUploads(db)) > 0;
}

/** Like `changeAccess`, for a request after which queued edits and uploads could not be sent. */
function relinquishAccess(account, request) {
  return changeAccess(account, async (http) => {
    if (await hasUnsentChanges(account)) throw new UnsentChangesError();
    return request(http);
  });
}

export async function listMembers(account, vehicleId) {
  if (await hasQueuedCreate(account.db, vehicleId)) await account.sync.requestSync();
  return fetchMembers(account.http, vehicleId);
}

/** Inviting a pending address again sends its e-mail again. */
export function inviteMember(account, vehicleId, { email, role }) {
  const invitation = { invitedEmail: normalizeEmail(email), role };
  return changeAccess(account, async (http) => {
    const member = await postInvitation(http, vehicleId, invitation);
    await account.database.write((db) => recordMemberRole(db, member, role));
  });
}

export function changeMemberRole(account, member, role) {
  return changeAccess(account, async (http) => {
    await patchMember(http, member, { role });
    await account.database.write((db) => recordMemberRole(db, member, role));
  });
}

export function removeMember(account, member) {
  return changeAccess(account, async (http) => {
    await deleteMember(http, member);
    await account.database.write((db) => recordMemberRole(db, member, null));
  });
}

export function leaveVehicle(account, vehicleId) {
  return relinquishAccess(account, (http) => postLeave(http, vehicleId));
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
  return relinquishAccess(account, (http) => postTransfer(http, vehicleId, normalizeEmail(email)));
}

/** `decision` is the recipient's 'accept' or 'decline', or the sender's 'cancel'. */
export function decideTransfer(account, transferId, decision) {
  return changeAccess(account, (http) => postTransferDecision(http, transferId, decision));
}
