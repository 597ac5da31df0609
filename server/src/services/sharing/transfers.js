import { randomUUID } from 'node:crypto';
import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';
import { DAY_MS, toIsoTime } from '../../../../domain/dates.js';
import { TRANSFER_LIFETIME_DAYS } from '../../../../domain/sharing.js';
import { runTransaction } from '../../db/queries.js';
import { transfers } from '../../db/schema/sharing.js';
import {
  ApiError,
  createFieldError,
  createForbiddenError,
  createNotFoundError,
} from '../../errors.js';
import { sendMail } from '../mail.js';
import { getCurrentInstant } from '../time.js';
import { authorizeVehicle, getVehicle, listOwnedVehicles } from '../vehicles/access.js';
import { changeOwner } from './changeOwner.js';
import { generateInvitationCode, hashInvitationCode } from './invitationCodes.js';
import { createTransferMail } from './invitationMail.js';

function listIncomingTransfers({ database }, user) {
  const isAddressedToUser = or(
    eq(transfers.toUserId, user.id),
    and(isNull(transfers.toUserId), eq(transfers.toEmail, user.email)),
  );
  return database.select().from(transfers).where(isAddressedToUser).all();
}

/** Expiry is derived from the clock, so no job has to run on time. */
export function getTransferStatus(context, { status, expiresAt }) {
  return status === 'pending' && expiresAt <= getCurrentInstant(context) ? 'expired' : status;
}

function setTransferStatus({ database }, id, status) {
  return database.update(transfers).set({ status }).where(eq(transfers.id, id)).returning().get();
}

function findLatestTransfer({ database }, vehicleId) {
  return database
    .select()
    .from(transfers)
    .where(eq(transfers.vehicleId, vehicleId))
    .orderBy(desc(sql`rowid`))
    .get();
}

function getTransfer({ database }, id) {
  const transfer = database.select().from(transfers).where(eq(transfers.id, id)).get();
  if (!transfer) throw createNotFoundError('transfer', id);
  return transfer;
}

/** Lists the pending transfers to `user`, then the latest one that they sent of each own vehicle. */
export function listTransfers(context, user) {
  const incoming = listIncomingTransfers(context, user);
  const latest = listOwnedVehicles(context, user.id).map(({ id }) =>
    findLatestTransfer(context, id),
  );
  return [
    ...incoming.filter((transfer) => getTransferStatus(context, transfer) === 'pending'),
    ...latest.filter((transfer) => transfer?.fromUserId === user.id),
  ];
}

function assertNoPendingTransfer(context, vehicleId) {
  const transfer = findLatestTransfer(context, vehicleId);
  if (transfer && getTransferStatus(context, transfer) === 'pending') {
    throw new ApiError(409, 'transfer_pending', `transfer ${transfer.id} is still pending`);
  }
}

function insertTransfer(context, { user, vehicle }, { toEmail, code }) {
  assertNoPendingTransfer(context, vehicle.id);
  const previous = findLatestTransfer(context, vehicle.id);
  if (previous?.status === 'pending') setTransferStatus(context, previous.id, 'expired');
  const transfer = {
    id: randomUUID(),
    vehicleId: vehicle.id,
    fromUserId: user.id,
    toEmail,
    status: 'pending',
    codeHash: hashInvitationCode(code),
    createdAt: getCurrentInstant(context),
    expiresAt: toIsoTime(context.clock.now() + TRANSFER_LIFETIME_DAYS * DAY_MS),
  };
  return context.database.insert(transfers).values(transfer).returning().get();
}

/** Stores the transfer only once its e-mail is sent. */
export async function startTransfer(context, access, toEmail) {
  const { user, vehicle } = access;
  if (toEmail === user.email) {
    throw createFieldError('toEmail', "Expected another address than the owner's");
  }
  assertNoPendingTransfer(context, vehicle.id);
  const code = generateInvitationCode();
  await sendMail(
    context,
    createTransferMail(access, { toEmail, code, dayCount: TRANSFER_LIFETIME_DAYS }),
  );

  // Other requests ran while the mail was being sent.
  const currentAccess = authorizeVehicle(context, user, vehicle.id, 'manage');
  return runTransaction(context.database, () =>
    insertTransfer(context, currentAccess, { toEmail, code }),
  );
}

function getIncomingTransfer(context, user, id) {
  const transfer = getTransfer(context, id);
  const isRecipient = listIncomingTransfers(context, user).some((incoming) => incoming.id === id);
  if (!isRecipient) throw createForbiddenError(`transfer ${id} is addressed to another user`);
  return transfer;
}

/** Repeating the same answer changes nothing, so a client can retry after a lost response. */
function closeTransfer(context, transfer, status) {
  const currentStatus = getTransferStatus(context, transfer);
  if (currentStatus === status) return transfer;
  if (currentStatus === 'expired') {
    throw new ApiError(410, 'transfer_expired', `transfer ${transfer.id} has expired`);
  }
  if (currentStatus !== 'pending') {
    throw new ApiError(409, 'transfer_closed', `transfer ${transfer.id} is ${currentStatus}`);
  }
  return setTransferStatus(context, transfer.id, status);
}

/** Returns the recipient's access to the vehicle. */
export function acceptTransfer(context, user, id) {
  return runTransaction(context.database, () => {
    const transfer = getIncomingTransfer(context, user, id);
    closeTransfer(context, transfer, 'accepted');
    if (transfer.status === 'pending') {
      changeOwner(context, getVehicle(context, transfer.vehicleId), user.id);
    }
    return authorizeVehicle(context, user, transfer.vehicleId, 'manage');
  });
}

export function declineTransfer(context, user, id) {
  closeTransfer(context, getIncomingTransfer(context, user, id), 'declined');
}

export function cancelTransfer(context, user, id) {
  const transfer = getTransfer(context, id);
  if (transfer.fromUserId !== user.id) {
    throw createForbiddenError(`transfer ${id} was sent by another user`);
  }
  closeTransfer(context, transfer, 'cancelled');
}
