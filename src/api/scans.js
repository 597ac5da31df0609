/** @returns {Promise<import('./schema').components['schemas']['Scan']>} */
export async function createScan(http, { documentId, target }, signal) {
  return (await http.post('/scans', { documentId, target }, { signal })).data;
}

/** @returns {Promise<import('./schema').components['schemas']['Scan']>} */
export async function fetchScan(http, scanId, signal) {
  return (await http.get(`/scans/${scanId}`, { signal })).data;
}
