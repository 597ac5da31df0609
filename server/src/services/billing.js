import { eq } from 'drizzle-orm';
import { toIsoTime } from '../../../domain/dates.js';
import { runTransaction } from '../db/queries.js';
import { purchases } from '../db/schema/accounts.js';
import { ApiError } from '../errors.js';
import { findUserById, setUserValues } from './users.js';

/**
 * @typedef {object} ReceiptVerifier
 * @property {(receipt: string) => Promise<{ purchaseId: string, expiresAt: string } | null>} verify
 *   Resolves to null for a receipt that the store does not confirm, and rejects when the store is
 *   unreachable. `purchaseId` stays the same across the renewals of one subscription.
 */

async function verifyReceipt({ receiptVerifier }, receipt) {
  if (!receiptVerifier) {
    throw new ApiError(503, 'purchases_unavailable', 'No receipt verifier is configured');
  }
  try {
    return await receiptVerifier.verify(receipt);
  } catch (cause) {
    throw new ApiError(503, 'store_unavailable', 'The receipt verifier failed', { cause });
  }
}

function claimPurchase({ database }, userId, purchaseId) {
  database.insert(purchases).values({ id: purchaseId, userId }).onConflictDoNothing().run();
  const purchase = database.select().from(purchases).where(eq(purchases.id, purchaseId)).get();
  if (purchase.userId !== userId) {
    throw new ApiError(409, 'receipt_in_use', 'The purchase belongs to another account');
  }
}

/** Extends Premium to the purchase's expiry. An older receipt never shortens it. */
export async function redeemReceipt(context, userId, receipt) {
  const purchase = await verifyReceipt(context, receipt);
  if (!purchase) throw new ApiError(422, 'invalid_receipt', 'The store rejected the receipt');

  const premiumUntil = toIsoTime(purchase.expiresAt);
  return runTransaction(context.database, () => {
    claimPurchase(context, userId, purchase.purchaseId);
    const user = findUserById(context, userId);
    if (user.premiumUntil !== null && user.premiumUntil >= premiumUntil) return user;
    return setUserValues(context, userId, { premiumUntil });
  });
}
