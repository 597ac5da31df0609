export async function requestSignInCode(http, email) {
  await http.post('/auth/code', { email });
}

/** @returns {Promise<{ token: string, user: import('./schema').components['schemas']['User'] }>} */
export async function verifySignInCode(http, { email, code, preferences }) {
  return (await http.post('/auth/verify', { email, code, preferences })).data;
}

export async function revokeSession(http) {
  await http.post('/auth/sign-out');
}
