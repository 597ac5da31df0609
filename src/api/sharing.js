/** @typedef {import('./schema').components['schemas']['Member']} Member */

/** @returns {Promise<Member[]>} */
export async function fetchMembers(http, vehicleId) {
  return (await http.get(`/vehicles/${vehicleId}/members`)).data.items;
}

/** @returns {Promise<Member>} An address that was a member before keeps its `id`. */
export async function postInvitation(http, vehicleId, { invitedEmail, role }) {
  return (await http.post(`/vehicles/${vehicleId}/share`, { invitedEmail, role })).data;
}

export async function patchMember(http, { vehicleId, id }, { role }) {
  await http.patch(`/vehicles/${vehicleId}/members/${id}`, { role });
}

export async function deleteMember(http, { vehicleId, id }) {
  await http.delete(`/vehicles/${vehicleId}/members/${id}`);
}

export async function postLeave(http, vehicleId) {
  await http.post(`/vehicles/${vehicleId}/leave`);
}

/** @returns {Promise<{ type: 'share' | 'transfer', vehicleId: string }>} */
export async function postInvitationCode(http, code) {
  return (await http.post('/invitations/redeem', { code })).data;
}
