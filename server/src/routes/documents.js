import { z } from 'zod';
import { DOCUMENT_MIMES, getNameWithExtension } from '../../../domain/documents/documents.js';
import { createNotFoundError } from '../errors.js';
import { getUserKey, HOUR_MS } from '../middleware/limitRate.js';
import { receiveUpload } from '../middleware/receiveUpload.js';
import { documentResource } from '../resources/documents.js';
import { authorIdSchema, idParamsSchema, idSchema, instantSchema } from '../schemas/values.js';
import {
  deleteDocument,
  findDocument,
  getDocument,
  getGuardingVehicleId,
  updateDocument,
} from '../services/documents/documents.js';
import { storeUpload } from '../services/documents/storeUpload.js';
import { getUpdateFields } from './syncedRoutes.js';

const { schema, fields, serialize } = documentResource;

const uploadFieldsSchema = z.strictObject({
  id: idSchema.optional(),
  kind: fields.kind,
  vehicleId: idSchema.optional(),
  recordId: idSchema.optional(),
  authorId: authorIdSchema,
  fileName: fields.fileName.optional().meta({ description: "Defaults to the file part's name." }),
  createdAt: instantSchema.optional(),
});
const uploadFormSchema = uploadFieldsSchema.extend({ file: z.string().meta({ format: 'binary' }) });

// A cache would keep serving the file to a member whose access was revoked.
const FILE_HEADERS = { 'Cache-Control': 'no-store' };

const readAccess = {
  permission: 'read',
  getVehicleId: (context, { user, params }) =>
    getGuardingVehicleId(getDocument(context, params.id), user),
};

function sendStoredFile({ fileStore }, response, storagePath) {
  response.sendFile(storagePath, { root: fileStore.directory, headers: FILE_HEADERS });
}

export const documentRoutes = [
  {
    method: 'post',
    path: '/documents',
    summary: 'Upload a JPEG, PNG or PDF; without vehicleId it is private and expires after a day',
    access: { permission: 'write', getVehicleId: (_context, { body }) => body.vehicleId ?? null },
    multipart: { schema: uploadFormSchema, createParser: receiveUpload },
    request: { body: uploadFieldsSchema },
    rateLimits: [{ limit: 600, windowMs: HOUR_MS, getKey: getUserKey }],
    response: { status: 201, schema },
    handle: async (context, { user, body, request }) =>
      serialize(await storeUpload(context, user, { file: request.file, body })),
  },
  {
    method: 'get',
    path: '/documents/:id',
    summary: "Download a document's file",
    access: readAccess,
    request: { params: idParamsSchema },
    response: { status: 200, contentTypes: DOCUMENT_MIMES },
    handle(context, { params, response }) {
      const document = getDocument(context, params.id);
      response.attachment(getNameWithExtension(document)).type(document.mime);
      sendStoredFile(context, response, document.storagePath);
    },
  },
  {
    method: 'get',
    path: '/documents/:id/thumbnail',
    summary: "Download a small image of a document's first page",
    access: readAccess,
    request: { params: idParamsSchema },
    response: { status: 200, contentTypes: ['image/jpeg'] },
    handle(context, { params, response }) {
      const { thumbnailPath } = getDocument(context, params.id);
      if (!thumbnailPath) throw createNotFoundError('thumbnail of document', params.id);
      sendStoredFile(context, response, thumbnailPath);
    },
  },
  {
    method: 'get',
    path: '/documents/:id/pages/:pageNumber',
    summary: 'Download one page of a document as an image of screen size',
    access: readAccess,
    request: { params: idParamsSchema.extend({ pageNumber: z.coerce.number().int().min(1) }) },
    rateLimits: [{ limit: 1200, windowMs: HOUR_MS, getKey: getUserKey }],
    response: { status: 200, contentTypes: ['image/jpeg'] },
    async handle(context, { params: { id, pageNumber }, response }) {
      const { storagePath, mime, pageCount } = getDocument(context, id);
      if (pageNumber > (pageCount ?? 0)) {
        throw createNotFoundError(`page ${pageNumber} of document`, id);
      }
      const filePath = context.fileStore.getPath(storagePath);
      const jpeg = await context.fileProcessor.renderPage({ filePath, mime, pageNumber });
      response.set(FILE_HEADERS).type('image/jpeg').send(jpeg);
    },
  },
  {
    method: 'patch',
    path: '/documents/:id',
    summary: 'Merge fields into a document; vehicleId attaches one that has no vehicle',
    access: {
      permission: 'write',
      getVehicleId: (context, input) =>
        readAccess.getVehicleId(context, input) ?? input.body.vehicleId ?? null,
    },
    request: {
      params: idParamsSchema,
      body: documentResource.updateSchema.extend({ vehicleId: idSchema.optional() }),
    },
    response: { status: 200, schema },
    handle(context, { access, params, body }) {
      const input = { ...getUpdateFields(params, body), id: params.id };
      return serialize(updateDocument(context, access, input));
    },
  },
  {
    method: 'delete',
    path: '/documents/:id',
    summary: 'Delete a document and its file; idempotent',
    access: {
      permission: 'write',
      getVehicleId(context, { user, params }) {
        const document = findDocument(context, params.id);
        return document ? getGuardingVehicleId(document, user) : null;
      },
    },
    request: { params: idParamsSchema },
    response: { status: 204 },
    handle: (context, { access, params }) => deleteDocument(context, access, params.id),
  },
];
