export async function requestAppleNonce(http) {
  return (await http.post('/auth/apple/nonce')).data.nonce;
}

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export async function verifyAppleCredential(http, body) {
  return (await http.post('/auth/apple', body)).data;
}
