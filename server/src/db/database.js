import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { ensureEpoch } from './epoch.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Opens or creates the SQLite database at `path` (or ':memory:') and applies the migrations. */
export function openDatabase(path) {
  const client = new Database(path);
  client.pragma('journal_mode = WAL');
  client.pragma('synchronous = FULL');
  // Otherwise a deleted account stays readable in the file's free pages.
  client.pragma('secure_delete = ON');
  // SQLite's default of 2 MB, not better-sqlite3's 16 MB: the operating system caches the file too.
  client.pragma('cache_size = -2000');
  const database = drizzle({ client, casing: 'snake_case' });

  // A migration that rebuilds a table drops the old one, which must not cascade to child rows.
  client.pragma('foreign_keys = OFF');
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  client.pragma('foreign_keys = ON');

  ensureEpoch(database);
  return database;
}

export function closeDatabase(database) {
  database.$client.close();
}
