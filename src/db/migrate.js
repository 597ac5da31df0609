import bundle from './migrations/migrations';

/** Applies the migrations that `connection` lacks, each in a transaction with its version number. */
export async function migrateDatabase(connection) {
  const { journal, migrations } = bundle;
  const [[version]] = await connection.query('PRAGMA user_version', []);
  if (version > journal.entries.length) {
    throw new Error(
      `Database version ${version} is newer than the supported version ${journal.entries.length}`,
    );
  }
  for (const { idx } of journal.entries.slice(version)) {
    const sql = migrations[`m${String(idx).padStart(4, '0')}`];
    await connection.execute(`BEGIN; ${sql}; PRAGMA user_version = ${idx + 1}; COMMIT;`);
  }
}
