import { findStoredPart, listPartConditions } from '../../../domain/parts/wear';
import { listPartRows } from '../../db/reminders';
import { getUser } from '../profile';
import { loadPartHistory } from './serviceHistory';

/** Lists the vehicle's parts as `listPartConditions` returns them, worst first. */
export async function listParts(account, vehicle, today) {
  const { db } = account;
  const { units } = await getUser(account);
  const { services, odometer } = await loadPartHistory(db, vehicle);
  const storedParts = await listPartRows(db, vehicle.id);
  return listPartConditions({
    vehicle: { ...vehicle, odometer },
    storedParts,
    services,
    today,
    units,
  });
}

export function savePartLife(account, vehicleId, { key, lifeKm, lifeMonths }) {
  return account.edit(async (editor) => {
    const storedPart = findStoredPart(await listPartRows(editor.db, vehicleId), key);
    if (storedPart) return editor.update('part', storedPart.id, { lifeKm, lifeMonths });
    return editor.create('part', { vehicleId, key, lifeKm, lifeMonths });
  });
}
