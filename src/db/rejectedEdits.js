import { and, asc, count, eq } from 'drizzle-orm';

import { deleteRowsIn, listRowsIn } from './rows';
import { rejectedEdits } from './schema/sync';

export async function addRejectedEdit(db, { sequence, ...edit }) {
  await db.insert(rejectedEdits).values(edit);
}

export function listRejectedEdits(db) {
  return db.select().from(rejectedEdits).orderBy(asc(rejectedEdits.sequence));
}

export async function listRejectedEntityIds(db, entityIds) {
  const edits = await listRowsIn(db, rejectedEdits, rejectedEdits.entityId, entityIds);
  return edits.map(({ entityId }) => entityId);
}

export async function countRejectedEdits(db) {
  const { editCount } = await db.select({ editCount: count() }).from(rejectedEdits).get();
  return editCount;
}

export async function deleteRejectedCreate(db, entityId) {
  const isMatch = and(eq(rejectedEdits.entityId, entityId), eq(rejectedEdits.operation, 'create'));
  await db.delete(rejectedEdits).where(isMatch);
}

export function deleteRejectedEdits(db, edits) {
  const sequences = edits.map(({ sequence }) => sequence);
  return deleteRowsIn(db, rejectedEdits, rejectedEdits.sequence, sequences);
}
