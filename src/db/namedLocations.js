import { asc, eq } from 'drizzle-orm';

import { upsertRows } from './rows';
import { namedLocations } from './schema/trips';

export function listNamedLocationRows(db) {
  return db.select().from(namedLocations).orderBy(asc(namedLocations.name));
}

export function upsertNamedLocation(db, location) {
  return upsertRows(db, namedLocations, [location]);
}

export async function deleteNamedLocationRow(db, id) {
  await db.delete(namedLocations).where(eq(namedLocations.id, id));
}
