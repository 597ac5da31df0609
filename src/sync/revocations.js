import { deleteConsent } from '../api/assistant';
import { deleteMember, patchMember } from '../api/sharing';
import { fetchUser } from '../api/user';
import { getLocalValue, setLocalValue } from '../db/localValues';
import { getProfile } from '../db/profile';
import { isRefusal } from './push';

// A restored backup would give back the access and the consent that the user has withdrawn since.

const REVOCATIONS_KEY = 'revokedMembers';

async function listRevocations(db) {
  return (await getLocalValue(db, REVOCATIONS_KEY)) ?? [];
}

/** Notes the `role` that this phone gave a member; null is a removal. An editor has lost nothing. */
export async function recordMemberRole(db, { id, vehicleId }, role) {
  const revocations = (await listRevocations(db)).filter((member) => member.id !== id);
  if (role !== 'editor') revocations.push({ id, vehicleId, role });
  await setLocalValue(db, REVOCATIONS_KEY, revocations);
}

async function repeatRevocation(http, { role, ...member }) {
  try {
    await (role === null ? deleteMember(http, member) : patchMember(http, member, { role }));
  } catch (error) {
    // The backup may lack the vehicle or the member.
    if (!isRefusal(error.status)) throw error;
  }
}

/** Repeats the revocations made on this phone, and withdraws an AI consent that it does not have. */
export async function repeatRevocations({ database, http }) {
  for (const member of await listRevocations(database.reader)) await repeatRevocation(http, member);
  const { aiConsentAt } = await getProfile(database.reader);
  if (aiConsentAt === null && (await fetchUser(http)).aiConsentAt !== null) {
    await deleteConsent(http);
  }
}
