export const PERIOD_LABELS = {
  monthly: { title: 'Monthly', interval: 'month' },
  annual: { title: 'Annual', interval: 'year' },
};

export const BILLING_ERROR_MESSAGES = {
  purchase_declined: 'The store declined the payment. You haven’t been charged.',
  activation_pending:
    'Your payment went through. Premium starts as soon as we can reach Kilomark: don’t buy it again.',
  store_unavailable: 'We can’t reach the store. Try again in a moment.',
  purchases_unavailable: 'Purchases are unavailable at the moment.',
  invalid_receipt: 'The store didn’t confirm this purchase.',
  receipt_in_use: 'This subscription belongs to another Kilomark account. Sign in with that one.',
};
