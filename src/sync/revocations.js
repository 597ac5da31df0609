import { deleteConsent } from '../api/assistant';
import { deleteMember } from '../api/sharing';
import { fetchUser } from '../api/user';
import { getLocalValue, setLocalValue } from '../db/localValues';
import { getProfile } from '../db/profile';
import { isRefusal } from './push';

// A restored backup would give back the access and the consent that the user has withdrawn since.

const REVOCATIONS_KEY = 'revokedMembers';

async function listRevocations(db) {
  return (await getLocalValue(db, REVOCATIONS_KEY)) ?? [];
}

export async function addRevocation(db, { id, vehicleId }) {
  await setLocalValue(db, REVOCATIONS_KEY, [...(await listRevocations(db)), { id, vehicleId }]);
}

export async function deleteRevocation(db, memberId) {
  const otherMembers = (await listRevocations(db)).filter(({ id }) => id !== memberId);
  await setLocalValue(db, REVOCATIONS_KEY, otherMembers);
}

/** Repeats the revocations made on this phone, and withdraws an AI consent that it does not have. */
export async function repeatRevocations({ database, http }) {
  for (const member of await listRevocations(database.reader)) {
    await deleteMember(http, member).catch((error) => {
      // The backup may lack the vehicle.
      if (!isRefusal(error.status)) throw error;
    });
  }
  const { aiConsentAt } = await getProfile(database.reader);
  if (aiConsentAt === null && (await fetchUser(http)).aiConsentAt !== null)
    await deleteConsent(http);
}
