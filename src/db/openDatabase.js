import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase } from './migrate';

/** The topic of every write and query that names no other. */
export const LOGBOOK_TOPIC = 'logbook';

function createDrizzle(runStatement) {
  const runQuery = async (sql, params, method) => {
    const rows = await runStatement(sql, params, method);
    return { rows: method === 'get' ? rows[0] : rows };
  };
  return drizzle(runQuery, undefined, { casing: 'snake_case' });
}

function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    // The caller receives the rejection through `result`; the queue only needs to continue.
    tail = result.catch(() => {});
    return result;
  };
}

/**
 * Migrates `connection` and returns:
 * - `reader`, a read-only Drizzle instance that sees committed data only;
 * - `write(task, { topic })`, which runs `task(db)` in a transaction and, if that changed a row,
 *   notifies subscribers.
 * Both share one queue, so inside `task` use its `db`: awaiting `reader` there would deadlock.
 */
export async function openDatabase(connection) {
  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  await migrateDatabase(connection);

  const enqueueTask = createTaskQueue();
  const listeners = new Set();

  const reader = createDrizzle((sql, params, method) => {
    if (method === 'run') throw new Error(`Use database.write for this statement: ${sql}`);
    return enqueueTask(() => connection.query(sql, params));
  });
  const writer = createDrizzle((sql, params) => connection.query(sql, params));
  const countChanges = async () => (await connection.query('select total_changes()', []))[0][0];
  let changeCount = await countChanges();

  async function runTransaction(task, topic) {
    await connection.execute('BEGIN IMMEDIATE');
    let result;
    try {
      result = await task(writer);
      await connection.execute('COMMIT');
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK would hide that error.
      await connection.execute('ROLLBACK').catch(() => {});
      // Drizzle's error quotes the parameters, which can be coordinates and must reach no log.
      throw error instanceof DrizzleQueryError ? error.cause : error;
    }
    const previousChangeCount = changeCount;
    changeCount = await countChanges();
    if (changeCount !== previousChangeCount) listeners.forEach((listener) => listener(topic));
    return result;
  }

  return {
    reader,
    write: (task, { topic = LOGBOOK_TOPIC } = {}) => enqueueTask(() => runTransaction(task, topic)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => connection.close()),
  };
}
