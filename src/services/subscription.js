import { fetchBillingSupport, postReceipt } from '../api/billing';
import { getUser, storeServerUser } from './profile';
import { retryEditsBeyondPlan } from './syncStatus';

const REFUSED_RECEIPT_CODES = ['invalid_receipt', 'receipt_in_use', 'purchases_unavailable'];

/** The store has charged the user, but the server has not confirmed the receipt. */
class ActivationPendingError extends Error {
  constructor(cause) {
    super('The receipt of a completed purchase did not reach the server', { cause });
    this.name = 'ActivationPendingError';
    this.code = 'activation_pending';
  }
}

/** Lists the plans on sale, annual first; none unless the server can verify their purchase. */
export async function listPlans({ adapters, http }) {
  const plans = await adapters.billing.getPlans();
  if (plans.length === 0 || !(await fetchBillingSupport(http)).canVerifyReceipts) return [];
  return [...plans].sort((a, b) => Number(b.period === 'annual') - Number(a.period === 'annual'));
}

/** Returns the whole percentage that the annual plan saves on twelve monthly payments, or 0. */
export function getAnnualSavingPercent(plans) {
  const getAmount = (period) => plans.find((plan) => plan.period === period)?.amountMinor;
  const percent = Math.floor(100 * (1 - getAmount('annual') / (12 * getAmount('monthly'))));
  return percent > 0 ? percent : 0;
}

/** Returns the store's subscription when it is the one that pays for this account, else null. */
export async function getStoreSubscription(account) {
  const subscription = await account.adapters.billing.status();
  const { premiumUntil } = await getUser(account);
  return subscription && Date.parse(subscription.expiresAt) === Date.parse(premiumUntil)
    ? subscription
    : null;
}

async function redeemReceipt(account, receipt) {
  await storeServerUser(account, await postReceipt(account.http, receipt));
  // A renewal reaches the server after a sync, in which queued edits met the lapsed plan.
  await retryEditsBeyondPlan(account);
}

/** Resolves once Premium is active, or when the user cancels in the store. */
export async function purchasePlan(account, plan) {
  // The plans on screen may be old: an unreachable server must fail before the store charges.
  await fetchBillingSupport(account.http);
  const subscription = await account.adapters.billing.purchase(plan);
  if (!subscription) return;
  try {
    await redeemReceipt(account, subscription.receipt);
  } catch (error) {
    throw REFUSED_RECEIPT_CODES.includes(error.code) ? error : new ActivationPendingError(error);
  }
}

/** Resolves to false when the store has no running subscription. */
export async function restorePurchase(account) {
  const { billing, clock } = account.adapters;
  const subscription = await billing.restore();
  if (!subscription || Date.parse(subscription.expiresAt) <= clock.now()) return false;
  await redeemReceipt(account, subscription.receipt);
  return true;
}

async function findUnredeemedReceipt(account) {
  const subscription = await account.adapters.billing.status();
  if (!subscription) return null;
  const { premiumUntil } = await getUser(account);
  const isRedeemed = Date.parse(premiumUntil) >= Date.parse(subscription.expiresAt);
  return isRedeemed ? null : subscription.receipt;
}

/**
 * After each successful sync, sends a receipt that the server lacks: a renewal, or a purchase whose
 * confirmation was interrupted. Returns the stop function.
 */
export function startReceiptSync(account) {
  const refusedReceipts = new Set();

  async function sendUnredeemedReceipt() {
    const receipt = await findUnredeemedReceipt(account);
    if (!receipt || refusedReceipts.has(receipt)) return;
    try {
      await redeemReceipt(account, receipt);
    } catch (error) {
      if (!REFUSED_RECEIPT_CODES.includes(error.code)) throw error;
      refusedReceipts.add(receipt);
    }
  }

  return account.sync.store.subscribe((state, previousState) => {
    if (state.completedCount === previousState.completedCount) return;
    sendUnredeemedReceipt().catch((error) => {
      // An error with a `code` is an outage of the store or the server: the next sync retries.
      if (!error.code) console.error('Sending the receipt failed', error);
    });
  });
}
