import { eq, getTableColumns, sql } from 'drizzle-orm';

function memoizeByDatabase(createValue) {
  const values = new WeakMap();
  return (database) => {
    if (!values.has(database)) values.set(database, createValue(database));
    return values.get(database);
  };
}

/**
 * Declares a Drizzle query that is prepared once per database, for hot paths.
 * Usage: `userQuery(database).get({ id })`, where the query contains `sql.placeholder('id')`.
 */
export function defineQuery(buildQuery) {
  return memoizeByDatabase((database) => buildQuery(database).prepare());
}

export function matchPlaceholder(column, name) {
  return eq(column, sql.placeholder(name));
}

/** Returns `insertRow(database, row)`, a prepared insert that requires every column of `table`. */
export function defineInsert(table) {
  const columns = Object.entries(getTableColumns(table));
  // Drizzle encodes null in a bare placeholder as 0 or 'null' for boolean and JSON columns.
  // Wrapping the placeholder in `sql` disables that encoding, which is then applied below.
  const placeholders = columns.map(([name]) => [name, sql`${sql.placeholder(name)}`]);
  const insertQuery = defineQuery((database) =>
    database.insert(table).values(Object.fromEntries(placeholders)),
  );

  return (database, row) => {
    const values = {};
    for (const [name, column] of columns) {
      if (row[name] === undefined) throw new TypeError(`row.${name} is undefined`);
      values[name] = row[name] === null ? null : column.mapToDriverValue(row[name]);
    }
    insertQuery(database).run(values);
  };
}

const getTransaction = memoizeByDatabase((database) =>
  database.$client.transaction((callback) => callback()),
);

/**
 * Runs the synchronous `callback` in a write transaction and returns its result. A nested call
 * uses a savepoint. An exception rolls back and is rethrown.
 */
export function runTransaction(database, callback) {
  return getTransaction(database).immediate(callback);
}
