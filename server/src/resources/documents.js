import { z } from 'zod';
import {
  DOCUMENT_KINDS,
  DOCUMENT_LIMITS,
  DOCUMENT_MIMES,
  normalizeDocumentName,
} from '../../../domain/documents/documents.js';
import { documents } from '../db/schema/documents.js';
import { idSchema, instantSchema } from '../schemas/values.js';
import { scheduleDocumentFileDeletion } from '../services/documents/cleanup.js';
import { defineSyncedResource } from '../services/sync/defineSyncedResource.js';

export const documentResource = defineSyncedResource({
  name: 'document',
  table: documents,
  fields: {
    kind: z.enum(DOCUMENT_KINDS),
    recordId: idSchema.nullable(),
    fileName: z.string().max(DOCUMENT_LIMITS.maxFileNameLength).overwrite(normalizeDocumentName),
  },
  defaults: { recordId: null },
  readOnlyFields: {
    vehicleId: idSchema.nullable(),
    mime: z.enum(DOCUMENT_MIMES),
    sizeBytes: z.int(),
    pageCount: z.int().nullable(),
    uploadedAt: instantSchema,
  },
  onDelete: scheduleDocumentFileDeletion,
});
