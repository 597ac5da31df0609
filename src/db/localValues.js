import { eq } from 'drizzle-orm';

import { createOverwriteClause } from './rows';
import { localValues } from './schema/sync';

export async function getLocalValue(db, key) {
  const row = await db.select().from(localValues).where(eq(localValues.key, key)).get();
  return row?.value ?? null;
}

export async function setLocalValue(db, key, value) {
  await db
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate(createOverwriteClause(localValues, localValues.key));
}
