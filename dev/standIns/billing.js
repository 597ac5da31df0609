import { createStore } from 'zustand/vanilla';

import { DAY_MS, toIsoTime } from '../../domain/dates';

const PLANS = [
  { id: 'premium.monthly', period: 'monthly', amountMinor: 299, currency: 'EUR' },
  { id: 'premium.annual', period: 'annual', amountMinor: 2399, currency: 'EUR' },
];
const DURATION_MS_BY_PERIOD = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS };

// This module also runs on Hermes, which lacks the `crypto` global that uuid's v4 needs.
const createPurchaseId = () => Math.random().toString(36).slice(2);

const createStoreError = (code) => Object.assign(new Error(`Fake store: ${code}`), { code });

/** The receipt has the format that dev/server/fakeReceiptVerifier.mjs accepts. */
function createSubscription({ purchaseId, period }, startMs) {
  const expiresAt = toIsoTime(startMs + DURATION_MS_BY_PERIOD[period]);
  return {
    purchaseId,
    period,
    expiresAt,
    receipt: `fake-receipt|${purchaseId}|${expiresAt}`,
    willRenew: true,
    managementUrl: 'https://store.example.com/subscriptions',
  };
}

/** A fake store. Its `outcome` is 'succeed', 'decline', 'cancel' or 'unavailable'. */
export function createBillingStandIn() {
  const store = createStore(() => ({ outcome: 'succeed', subscription: null }));
  const getSubscription = async () => store.getState().subscription;

  return {
    store,
    setOutcome: (outcome) => store.setState({ outcome }),

    renewSubscription() {
      const { subscription } = store.getState();
      const renewed = createSubscription(subscription, Date.parse(subscription.expiresAt));
      store.setState({ subscription: renewed });
    },

    getPlans: async () => (store.getState().outcome === 'unavailable' ? [] : PLANS),

    async purchase({ period }) {
      const { outcome } = store.getState();
      if (outcome === 'cancel') return null;
      if (outcome === 'decline') throw createStoreError('purchase_declined');
      if (outcome === 'unavailable') throw createStoreError('store_unavailable');
      const subscription = createSubscription(
        { purchaseId: createPurchaseId(), period },
        Date.now(),
      );
      store.setState({ subscription });
      return subscription;
    },

    restore: getSubscription,
    status: getSubscription,
  };
}
