import { existsSync, openSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createLogger } from '../../src/adapters/logger.js';
import { createFastOverrides, listStoredFiles, uploadFile } from '../documents/documentFixtures.js';
import {
  addRecord,
  buildRecord,
  describeError,
  getChanges,
  startServerWithVehicle,
} from '../support/fixtures.js';
import { createTemporaryDirectory } from '../support/processes.js';

const STORAGE_FULL = describeError(507, 'storage_full');
const LONG_NOTES = { notes: 'x'.repeat(5000) };

/** SQLite reports a database at its page limit with the same error as a full disk. */
async function startFullServer(freePageCount) {
  const fixture = await startServerWithVehicle({ dataDirectory: createTemporaryDirectory() });
  const record = await addRecord(fixture.owner, fixture.vehicle);
  const client = fixture.server.database.$client;
  const pageCount = client.pragma('page_count', { simple: true });
  client.pragma(`max_page_count = ${pageCount + freePageCount}`);
  return { ...fixture, record, freeSpace: () => client.pragma('max_page_count = 1000000') };
}

test('a write gives 507, and earlier records stay readable', async () => {
  const { owner, vehicle, record } = await startFullServer(0);
  expect(await owner.post('/records', buildRecord(vehicle, LONG_NOTES))).toMatchObject(
    STORAGE_FULL,
  );
  expect(await getChanges(owner, vehicle)).toMatchObject({
    items: [{ id: record.id }],
    revision: 1,
  });
});

test('a batch that fills the disk stores none of its items', async () => {
  const { owner, vehicle, record } = await startFullServer(5);
  const items = Array.from({ length: 20 }, () => buildRecord(vehicle, LONG_NOTES));
  expect(await owner.post('/records/batch', { items })).toMatchObject(STORAGE_FULL);
  expect((await getChanges(owner, vehicle)).items).toMatchObject([{ id: record.id }]);
});

test('the retry succeeds once space is free, without a restart', async () => {
  const { owner, vehicle, freeSpace } = await startFullServer(0);
  const body = buildRecord(vehicle, LONG_NOTES);
  await owner.post('/records', body).expect(507);
  freeSpace();
  expect((await owner.post('/records', body)).status).toBe(201);
});

test('an upload gives 507 and stores no document', async () => {
  const { server, owner, vehicle } = await startServerWithVehicle(createFastOverrides());
  const error = Object.assign(new Error('No space left'), { code: 'ENOSPC', syscall: 'write' });
  vi.spyOn(server.context.fileStore, 'write').mockRejectedValue(error);
  expect(await uploadFile(owner, { vehicleId: vehicle.id })).toMatchObject(STORAGE_FULL);
  expect((await getChanges(owner, vehicle)).items).toEqual([]);
});

test('an upload that the database refuses leaves no file', async () => {
  const { server, owner, vehicle } = await startServerWithVehicle(createFastOverrides());
  server.database.$client.pragma('query_only = ON');
  await uploadFile(owner, { vehicleId: vehicle.id });
  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test.runIf(existsSync('/dev/full'))('a log on a full disk does not stop the server', async () => {
  const logger = createLogger('info', openSync('/dev/full', 'w'));
  const { server } = await startServerWithVehicle({ logger });
  logger.info('A line longer than the buffer is written at once'.padEnd(5000));
  expect((await server.anonymous.get('/health')).status).toBe(200);
});
