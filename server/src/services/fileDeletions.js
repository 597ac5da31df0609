import { eq } from 'drizzle-orm';
import { fileDeletions } from '../db/schema/files.js';

/**
 * Call in the transaction that deletes the file's row, and `purgeDeletedFiles` after the commit.
 * A rollback then keeps the file, and a crash only delays its removal.
 */
export function scheduleFileDeletion({ database }, storagePath) {
  database.insert(fileDeletions).values({ storagePath }).onConflictDoNothing().run();
}

/** Removes the scheduled files. One that fails is logged and stays scheduled. */
export async function purgeDeletedFiles({ database, fileStore, logger }) {
  for (const { storagePath } of database.select().from(fileDeletions).all()) {
    try {
      await fileStore.remove(storagePath);
      database.delete(fileDeletions).where(eq(fileDeletions.storagePath, storagePath)).run();
    } catch (error) {
      logger.error({ err: error, storagePath }, 'File deletion failed');
    }
  }
}
