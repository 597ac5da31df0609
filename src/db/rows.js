import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

// Bounds the size of a statement: an IN list has one parameter a value, and SQLite allows 32,766.
const CHUNK_SIZE = 200;

export function splitIntoChunks(items) {
  const chunks = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    chunks.push(items.slice(start, start + CHUNK_SIZE));
  }
  return chunks;
}

export async function findRow(db, table, id) {
  return (await db.select().from(table).where(eq(table.id, id)).get()) ?? null;
}

/** Selects the rows of `table` whose `column` is among `values`, however many those are. */
export async function listRowsIn(db, table, column, values) {
  const rows = [];
  for (const chunk of splitIntoChunks(values)) {
    rows.push(...(await db.select().from(table).where(inArray(column, chunk))));
  }
  return rows;
}

export async function deleteRowsIn(db, table, column, values, condition = sql`true`) {
  for (const chunk of splitIntoChunks(values)) {
    await db.delete(table).where(sql`${inArray(column, chunk)} and ${condition}`);
  }
}

function toDriverValue(column, value = column.default ?? null) {
  return value === null ? null : column.mapToDriverValue(value);
}

/**
 * Starts an insert that takes `rows` as one JSON parameter: Drizzle's `values` builds an SQL object
 * for each cell, which costs more than the insert.
 */
function buildInsert(db, table, rows) {
  const columns = Object.entries(getTableColumns(table));
  const cells = rows.map((row) => columns.map(([key, column]) => toDriverValue(column, row[key])));
  const selection = sql.raw(columns.map((_, index) => `value ->> ${index}`).join());
  // Without a WHERE clause, SQLite reads ON CONFLICT as the condition of a join.
  const query = sql`select ${selection} from json_each(${JSON.stringify(cells)}) where true`;
  return db.insert(table).select(query);
}

export async function insertRows(db, table, rows) {
  for (const chunk of splitIntoChunks(rows)) await buildInsert(db, table, chunk);
}

/** Inserts those of `rows` whose key is not stored yet. */
export async function insertMissingRows(db, table, rows) {
  for (const chunk of splitIntoChunks(rows)) {
    await buildInsert(db, table, chunk).onConflictDoNothing();
  }
}

/** Returns the conflict clause that overwrites a row, unless that would leave it as it is. */
export function createOverwriteClause(table, target) {
  const columns = getTableColumns(table);
  const set = Object.fromEntries(
    Object.keys(columns).map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  const toRowValue = (values) => sql`(${sql.join(Object.values(values), sql`, `)})`;
  return { target, set, setWhere: sql`${toRowValue(columns)} is not ${toRowValue(set)}` };
}

/** Inserts whole `rows`, replacing those with the same `id`. Keys without a column are ignored. */
export async function upsertRows(db, table, rows) {
  for (const chunk of splitIntoChunks(rows)) {
    await buildInsert(db, table, chunk).onConflictDoUpdate(createOverwriteClause(table, table.id));
  }
}
