import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Files whose rows are deleted, and that the file store has yet to remove. */
export const fileDeletions = sqliteTable('file_deletions', {
  storagePath: text().primaryKey(),
});
