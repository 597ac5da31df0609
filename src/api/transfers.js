/** @typedef {import('./schema').components['schemas']['Transfer']} Transfer */

/** @returns {Promise<Transfer[]>} */
export async function fetchTransfers(http) {
  return (await http.get('/transfers')).data.items;
}

/** @returns {Promise<Transfer>} */
export async function postTransfer(http, vehicleId, toEmail) {
  return (await http.post(`/vehicles/${vehicleId}/transfer`, { toEmail })).data;
}

/** @param {'accept' | 'decline' | 'cancel'} decision */
export async function postTransferDecision(http, transferId, decision) {
  await http.post(`/transfers/${transferId}/${decision}`);
}
