import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createEntityColumns } from './logbook';

export const documents = sqliteTable(
  'documents',
  {
    ...createEntityColumns(),
    recordId: text(),
    kind: text().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    /** Null while the server has no page images: before the upload, or for a locked PDF. */
    pageCount: integer(),
  },
  (table) => [
    index('documents_by_vehicle').on(table.vehicleId, table.createdAt),
    index('documents_by_record').on(table.recordId),
  ],
);

/** The documents that the server does not hold yet. `id` is the document's. */
export const documentUploads = sqliteTable('document_uploads', {
  id: text().primaryKey(),
  /** The document as it was added. It outlives its row when the server refuses the vehicle. */
  document: text({ mode: 'json' }).notNull(),
  /** True when a scan has already sent the file, which then only has to be attached. */
  isFileSent: integer({ mode: 'boolean' }).notNull(),
  /** Why the server refused it. The upload then waits for the user. */
  errorCode: text(),
});
