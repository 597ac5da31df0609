import { DEFAULT_WORK_HOURS, isWorkTime } from '../../../domain/trips/workHours';
import { getLocalValue, setLocalValue } from '../../db/localValues';
import { listTripRows, updatePendingTrip } from '../../db/trips';

const WORK_HOURS_KEY = 'workHours';

export async function getWorkHours({ db }) {
  return (await getLocalValue(db, WORK_HOURS_KEY)) ?? DEFAULT_WORK_HOURS;
}

/**
 * Stores `workHours`, and makes business the pending trips in them. A repeated journey, which has a
 * suggested vehicle, keeps its category. Resolves to the number of trips that changed.
 */
export function saveWorkHours(account, workHours) {
  return account.database.write(async (db) => {
    await setLocalValue(db, WORK_HOURS_KEY, workHours);
    const filter = { category: 'personal' };
    const trips = (await listTripRows(db, 'pending', filter, { includesRoutes: false })).filter(
      ({ vehicleId, startAt }) => vehicleId === null && isWorkTime(workHours, startAt),
    );
    for (const { id } of trips) await updatePendingTrip(db, id, { category: 'business' });
    return trips.length;
  });
}
