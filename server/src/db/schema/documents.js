import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from './accounts.js';
import { createSyncedColumns, createSyncedIndexes } from './sync.js';
import { createVehicleIdColumn } from './vehicles.js';

export const documents = sqliteTable(
  'documents',
  {
    ...createSyncedColumns(),
    /** Null while the upload is only being scanned. It is then private to its author, and expires. */
    vehicleId: createVehicleIdColumn(),
    // No foreign key: the record may still be in the phone's outbox.
    recordId: text(),
    kind: text().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    /** Null, like thumbnailPath, for a PDF that cannot be opened, such as one with a password. */
    pageCount: integer(),
    storagePath: text().notNull(),
    thumbnailPath: text(),
    uploadedAt: text().notNull(),
  },
  (table) => [
    ...createSyncedIndexes('documents', table),
    index('documents_record').on(table.vehicleId, table.recordId),
    index('documents_storage_path').on(table.storagePath),
    index('documents_thumbnail_path').on(table.thumbnailPath),
  ],
);

export const scanJobs = sqliteTable(
  'scan_jobs',
  {
    id: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    target: text().notNull(),
    status: text().notNull(),
    fields: text({ mode: 'json' }).notNull(),
    attemptCount: integer().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('scan_jobs_user').on(table.userId, table.status),
    index('scan_jobs_document').on(table.documentId),
    index('scan_jobs_queue').on(table.status, table.createdAt),
  ],
);
