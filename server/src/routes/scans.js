import { z } from 'zod';
import { SCAN_STATUSES, SCAN_TARGETS } from '../../../domain/documents/scans.js';
import { createForbiddenError } from '../errors.js';
import { getUserKey, HOUR_MS } from '../middleware/limitRate.js';
import { pickSchemaFields } from '../schemas/serialize.js';
import { idParamsSchema, idSchema } from '../schemas/values.js';
import { getDocument, getGuardingVehicleId } from '../services/documents/documents.js';
import { getScanJob, queueScan } from '../services/documents/scanQueue.js';

const scanRequestFields = { documentId: idSchema, target: z.enum(SCAN_TARGETS) };

const scannedFieldSchema = z.object({
  value: z.union([z.string(), z.number(), z.array(z.string())]),
  confidence: z.number().min(0).max(1),
});

const scanSchema = z
  .object({
    id: idSchema,
    ...scanRequestFields,
    status: z.enum(SCAN_STATUSES),
    fields: z.record(z.string(), scannedFieldSchema).meta({ description: 'Empty unless done.' }),
  })
  .meta({ id: 'Scan' });

export const scanRoutes = [
  {
    method: 'post',
    path: '/scans',
    summary: "Queue the extraction of a document's fields",
    access: {
      permission: 'write',
      getVehicleId: (context, { user, body }) =>
        getGuardingVehicleId(getDocument(context, body.documentId), user),
    },
    request: { body: z.strictObject(scanRequestFields) },
    rateLimits: [{ limit: 120, windowMs: HOUR_MS, getKey: getUserKey }],
    response: { status: 201, schema: scanSchema },
    handle: (context, { user, body }) =>
      pickSchemaFields(scanSchema, queueScan(context, user, body)),
  },
  {
    method: 'get',
    path: '/scans/:id',
    summary: "Get the status and fields of one of the caller's scans",
    access: {
      permission: 'read',
      getVehicleId(context, { user, params }) {
        const { userId, documentId } = getScanJob(context, params.id);
        if (userId !== user.id) throw createForbiddenError(`scan ${params.id} is another user's`);
        return getDocument(context, documentId).vehicleId;
      },
    },
    request: { params: idParamsSchema },
    response: { status: 200, schema: scanSchema },
    handle: (context, { params }) => pickSchemaFields(scanSchema, getScanJob(context, params.id)),
  },
];
