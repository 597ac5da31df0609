import { z } from 'zod';
import { RECORD_LIMITS } from '../../../domain/records.js';
import { recordResource } from '../resources/records.js';
import { errorSchema } from '../schemas/errors.js';
import { createListSchema, idSchema } from '../schemas/values.js';
import { createEntities, deleteEntities } from '../services/sync/batches.js';
import { createSyncedRoutes } from './syncedRoutes.js';

const batchResultSchema = createListSchema(
  z.object({
    id: z.string().nullable(),
    status: z.int(),
    data: recordResource.schema.optional(),
    error: errorSchema.optional(),
  }),
).meta({ id: 'RecordBatchResult' });

const batchItemSchema = z
  .unknown()
  .meta({ description: 'The body of POST /records, validated and authorised on its own.' });

export const recordRoutes = [
  ...createSyncedRoutes('/records', recordResource),
  {
    method: 'post',
    path: '/records/batch',
    summary: 'Create records in one transaction, with one result per item',
    access: 'user',
    request: {
      body: z.strictObject({ items: z.array(batchItemSchema).max(RECORD_LIMITS.maxBatchSize) }),
    },
    // Fits maxBatchSize records whose texts are all at their limits in three-byte characters.
    bodyLimit: '10mb',
    response: { status: 200, schema: batchResultSchema },
    handle: (context, { user, body }) => ({
      items: createEntities(context, recordResource, user, body.items),
    }),
  },
  {
    method: 'post',
    path: '/records/batch-delete',
    summary: 'Delete records in one transaction, with one result per id',
    access: 'user',
    request: { body: z.strictObject({ ids: z.array(idSchema).max(RECORD_LIMITS.maxBatchSize) }) },
    response: { status: 200, schema: batchResultSchema },
    handle: (context, { user, body }) => ({
      items: deleteEntities(context, recordResource, user, body.ids),
    }),
  },
];
