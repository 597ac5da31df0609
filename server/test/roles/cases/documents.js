import { addDocument, createFastOverrides, uploadFile } from '../../documents/documentFixtures.js';
import { postCreated } from '../../support/fixtures.js';
import { OWNER, READERS, WRITERS } from '../callers.js';

/** `send(caller, documentId, fixture)` runs once the owner has added a document to the vehicle. */
function createCase(allowed, send) {
  return {
    allowed,
    createOverrides: createFastOverrides,
    async send(caller, fixture) {
      const { id } = await addDocument(fixture.owner, { vehicleId: fixture.vehicle.id });
      return send(caller, id, fixture);
    },
  };
}

export default {
  'POST /documents': createCase(WRITERS, (caller, _id, { vehicle }) =>
    uploadFile(caller, { vehicleId: vehicle.id }),
  ),
  'GET /documents/:id': createCase(READERS, (caller, id) => caller.get(`/documents/${id}`)),
  'GET /documents/:id/thumbnail': createCase(READERS, (caller, id) =>
    caller.get(`/documents/${id}/thumbnail`),
  ),
  'GET /documents/:id/pages/:pageNumber': createCase(READERS, (caller, id) =>
    caller.get(`/documents/${id}/pages/1`),
  ),
  'PATCH /documents/:id': createCase(WRITERS, (caller, id) =>
    caller.patch(`/documents/${id}`, { kind: 'other' }),
  ),
  'DELETE /documents/:id': createCase(OWNER, (caller, id) => caller.delete(`/documents/${id}`)),
  'POST /scans': createCase(WRITERS, (caller, documentId) =>
    caller.post('/scans', { documentId, target: 'invoice' }),
  ),
  'GET /scans/:id': createCase(OWNER, async (caller, documentId, { owner }) => {
    const scan = await postCreated(owner, '/scans', { documentId, target: 'invoice' });
    return caller.get(`/scans/${scan.id}`);
  }),
};
