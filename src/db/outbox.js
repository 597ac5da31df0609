import { and, asc, count, eq } from 'drizzle-orm';

import { deleteRowsIn, insertRows, listRowsIn } from './rows';
import { outbox } from './schema/sync';

export function appendOutboxEntries(db, entries) {
  return insertRows(db, outbox, entries);
}

export function listOldestOutboxEntries(db, limit) {
  return db.select().from(outbox).orderBy(asc(outbox.sequence)).limit(limit);
}

/** Lists the queued entries of `entityIds`, oldest first. */
export async function listOutboxEntriesOf(db, entityIds) {
  const entries = await listRowsIn(db, outbox, outbox.entityId, entityIds);
  return entries.sort((a, b) => a.sequence - b.sequence);
}

export async function hasQueuedCreate(db, entityId) {
  const isMatch = and(eq(outbox.entityId, entityId), eq(outbox.operation, 'create'));
  return (await db.select().from(outbox).where(isMatch).limit(1)).length > 0;
}

export async function countOutboxEntries(db) {
  const { entryCount } = await db.select({ entryCount: count() }).from(outbox).get();
  return entryCount;
}

export function deleteOutboxEntries(db, entries) {
  const sequences = entries.map(({ sequence }) => sequence);
  return deleteRowsIn(db, outbox, outbox.sequence, sequences);
}

/** Inserts `entries` ahead of the queued ones, which keep their order. */
export async function prependOutboxEntries(db, entries) {
  const queuedEntries = await listOldestOutboxEntries(db, -1);
  await db.delete(outbox);
  await appendOutboxEntries(db, [
    ...entries,
    ...queuedEntries.map(({ sequence, ...entry }) => entry),
  ]);
}
