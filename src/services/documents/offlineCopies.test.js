import { createDevice } from '../../../dev/testing/devices';
import { addDocument, syncDocuments } from '../../../dev/testing/documentFixtures';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { spawnServer } from '../../../dev/testing/spawnServer';
import { discardRejectedEdits, getRejectedEdits, retryRejectedEdits } from '../syncStatus';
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

describe('a document of a vehicle that the restored server refuses', () => {
  let device;
  let vehicle;
  let file;

  beforeEach(async () => {
    const { url } = server;
    device = await createDevice({ url, premium: false });
    await addVehicle(device.account);
    await syncDocuments(device);
    await device.api.post('/dev/snapshot');
    await createDevice({ url, email: device.email, premium: true });
    vehicle = await addVehicle(device.account);
    file = await addDocument(device.account, vehicle);
    await syncDocuments(device);
    await device.api.post('/dev/restore');
    await syncDocuments(device);
  });

  test('is uploaded once the vehicle is retried', async () => {
    await createDevice({ url: server.url, email: device.email, premium: true });
    await retryRejectedEdits(device.account, await getRejectedEdits(device.account));
    await syncDocuments(device);
    const { account } = await createDevice({ url: server.url, email: device.email });
    expect(await listVehicleDocuments(account, vehicle.id)).toMatchObject([{ id: file.id }]);
  });

  test('leaves the phone once the vehicle is discarded', async () => {
    await discardRejectedEdits(device.account, await getRejectedEdits(device.account));
    await syncDocuments(device);
    expect(await listVehicleDocuments(device.account, vehicle.id)).toEqual([]);
  });
});
