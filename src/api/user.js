/** @returns {Promise<import('./schema').components['schemas']['User']>} */
export async function fetchUser(http) {
  return (await http.get('/me')).data;
}

export const userEndpoints = {
  update: async (http, id, body) => (await http.patch('/me', body)).data,
};
