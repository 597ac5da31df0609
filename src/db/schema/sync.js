import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const createEditColumns = () => ({
  sequence: integer().primaryKey({ autoIncrement: true }),
  resource: text().notNull(),
  entityId: text().notNull(),
  vehicleId: text(),
  operation: text({ enum: ['create', 'update', 'delete'] }).notNull(),
  /** The request's fields: all of them for a create, the changed ones for an update. */
  payload: text({ mode: 'json' }).notNull(),
  editedAt: text().notNull(),
});

/** Edits that the server has not acknowledged, in the order in which they were made. */
export const outbox = sqliteTable(
  'outbox',
  {
    ...createEditColumns(),
    /** Set on a delete that can still be undone: `{ untilMs, entity, revision }`. */
    undo: text({ mode: 'json' }),
  },
  (table) => [index('outbox_by_entity').on(table.entityId)],
);

/** Edits that the server refused: the "Not saved" list. */
export const rejectedEdits = sqliteTable('rejected_edits', {
  ...createEditColumns(),
  errorCode: text().notNull(),
  /** The local row with the edit applied, for display. */
  entity: text({ mode: 'json' }),
});

export const tombstones = sqliteTable('tombstones', {
  entityId: text().primaryKey(),
  resource: text().notNull(),
  vehicleId: text(),
  /** Set when this phone made the delete, which it then repeats after a server restore. */
  deletedAt: text(),
});

/** The revision up to which each change feed was pulled. */
export const feedCursors = sqliteTable('feed_cursors', {
  feedId: text().primaryKey(),
  revision: integer().notNull(),
});

/** Small values that stay on this phone. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
