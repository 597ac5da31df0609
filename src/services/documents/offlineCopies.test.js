import { createDevice } from '../../../dev/testing/devices';
import { addDocument, syncDocuments } from '../../../dev/testing/documentFixtures';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { spawnServer } from '../../../dev/testing/spawnServer';
import { listVehicleDocuments } from './documents';

let server;
beforeAll(async () => {
  server = await spawnServer();
});
afterAll(() => server.close());

test('a document that a server restore lost is uploaded again', async () => {
  const { url } = server;
  const device = await createDevice({ url });
  await device.api.post('/dev/snapshot');
  const vehicle = await addVehicle(device.account);
  const { id } = await addDocument(device.account, vehicle);
  await syncDocuments(device);

  await device.api.post('/dev/restore');
  await syncDocuments(device);

  const { account } = await createDevice({ url, email: device.email });
  expect(await listVehicleDocuments(account, vehicle.id)).toMatchObject([{ id }]);
});
