export const FREE_VEHICLE_LIMIT = 1;
export const FREE_RECORD_LIMIT = 20;

/** The record kinds that count toward FREE_RECORD_LIMIT; mileage readings do not. */
export const LIMITED_RECORD_KINDS = ['fuel', 'maintenance', 'expense'];

export function isPremium({ premiumUntil }, nowMs) {
  return premiumUntil !== null && Date.parse(premiumUntil) > nowMs;
}

/** Returns the ids of the `ownedVehicles` that stay editable on the free plan: those owned longest. */
export function listFreeVehicleIds(ownedVehicles) {
  return [...ownedVehicles]
    .sort((a, b) => Date.parse(a.ownedSince) - Date.parse(b.ownedSince) || (a.id < b.id ? -1 : 1))
    .slice(0, FREE_VEHICLE_LIMIT)
    .map(({ id }) => id);
}
