/**
 * @typedef {object} Plan
 * @property {string} id The store's product identifier.
 * @property {'monthly' | 'annual'} period
 * @property {number} amountMinor
 * @property {string} currency
 *
 * @typedef {object} StoreSubscription
 * @property {string} receipt What the server's receipt verifier takes.
 * @property {'monthly' | 'annual'} period
 * @property {string} expiresAt
 * @property {boolean} willRenew
 * @property {string} managementUrl The store's page for changing or cancelling it.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans Empty when nothing can be bought.
 * @property {(plan: Plan) => Promise<StoreSubscription | null>} purchase Resolves to null when the
 *   user cancels. Rejects with the `code` 'purchase_declined' or 'store_unavailable'.
 * @property {() => Promise<StoreSubscription | null>} restore May ask for the store's password.
 * @property {() => Promise<StoreSubscription | null>} status Never prompts the user.
 */

/**
 * The Billing of a build with no store behind it. docs/accounts.md says how to connect one.
 *
 * @returns {Billing}
 */
export function createBillingAdapter() {
  return {
    getPlans: async () => [],
    async purchase(plan) {
      throw Object.assign(new Error(`No store sells the plan ${plan.id}`), {
        code: 'store_unavailable',
      });
    },
    restore: async () => null,
    status: async () => null,
  };
}
