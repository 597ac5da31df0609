/** @returns {Promise<{ needsManualAppleUnlink: boolean }>} */
export async function deleteUser(http) {
  return (await http.delete('/me')).data;
}
