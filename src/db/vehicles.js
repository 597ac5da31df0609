import { asc, desc, eq } from 'drizzle-orm';

import { findRow } from './rows';
import { vehicles } from './schema/logbook';

/** Lists the user's own vehicles, oldest first, then the shared ones. */
export function listVehicleRows(db) {
  return db
    .select()
    .from(vehicles)
    .orderBy(desc(eq(vehicles.role, 'owner')), asc(vehicles.ownedSince), asc(vehicles.id));
}

export function findVehicleRow(db, vehicleId) {
  return findRow(db, vehicles, vehicleId);
}
