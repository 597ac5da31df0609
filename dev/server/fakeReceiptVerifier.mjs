/** Accepts the receipts of the fake Billing: `fake-receipt|PURCHASE_ID|EXPIRES_AT`. */
export const fakeReceiptVerifier = {
  async verify(receipt) {
    const [prefix, purchaseId, expiresAt] = receipt.split('|');
    const isValid = prefix === 'fake-receipt' && !Number.isNaN(Date.parse(expiresAt));
    return isValid ? { purchaseId, expiresAt } : null;
  },
};
