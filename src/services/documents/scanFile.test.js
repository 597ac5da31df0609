import { createDevice } from '../../../dev/testing/devices';
import { pickTestFile, syncDocuments } from '../../../dev/testing/documentFixtures';
import { addVehicle } from '../../../dev/testing/logbookFixtures';
import { saveVehicle } from '../vehicles';
import { findRegistration } from './documents';
import { createScanResult } from './scanFile';

test("createScanResult names the fields as a record's", () => {
  const fields = { partKeys: { value: ['wipers'], confidence: 0.8 } };
  expect(createScanResult({}, 'done', fields)).toMatchObject({
    values: { partIds: ['wipers'] },
    confidences: { partIds: 0.8 },
  });
});

test('a scanned file that has expired on the server is uploaded again', async () => {
  const device = await createDevice();
  const vehicle = await addVehicle(device.account);
  const registrationFile = { ...(await pickTestFile(device.account)), isFileSent: true };
  await saveVehicle(device.account, { original: vehicle, values: {}, registrationFile });
  await syncDocuments(device);
  expect(await findRegistration(device.account, vehicle)).toMatchObject({
    isPending: false,
    pageCount: 1,
  });
});
