/** @returns {Promise<{ canVerifyReceipts: boolean }>} */
export async function fetchBillingSupport(http) {
  return (await http.get('/billing')).data;
}

/** @returns {Promise<import('./schema').components['schemas']['User']>} */
export async function postReceipt(http, receipt) {
  return (await http.post('/billing/receipts', { receipt })).data;
}
