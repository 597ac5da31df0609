import { createDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle } from '../../dev/testing/logbookFixtures';
import {
  acceptConsent,
  askQuestion,
  createQuestion,
  listCitedRecords,
  listMessages,
  withdrawConsent,
} from './assistant';
import { getUser } from './profile';
import { deleteRecord } from './records';

const askText = (account, text) => askQuestion(account, createQuestion(account, text, null));

async function createDeviceWithConsent() {
  const device = await createDevice();
  await acceptConsent(device.account);
  return device;
}

test('nothing is sent to the assistant without consent', async () => {
  const { account } = await createDevice();
  const paths = [];
  account.http.interceptors.request.use((request) => {
    paths.push(request.url);
    return request;
  });

  await expect(askText(account, 'What is due?')).rejects.toMatchObject({
    code: 'consent_required',
  });
  await expect(listMessages(account)).rejects.toMatchObject({ code: 'consent_required' });

  expect(paths.filter((path) => path.startsWith('/assistant'))).toEqual([]);
});

test('an answer counts a record that was not synced yet', async () => {
  const { account, adapters } = await createDeviceWithConsent();
  adapters.network.setOnline(false);
  const record = await addRecord(account, await addVehicle(account), { amountMinor: 2378 });
  adapters.network.setOnline(true);

  const answer = await askText(account, 'How much did I spend today?');

  expect(answer).toMatchObject({
    text: expect.stringContaining('23.78'),
    citedRecordIds: [record.id],
  });
});

test('a withdrawal on one phone reaches the other', async () => {
  const device = await createDeviceWithConsent();
  const otherDevice = await createDevice({ email: device.email });

  await withdrawConsent(device.account);
  await syncDevices(otherDevice);

  expect((await getUser(otherDevice.account)).aiConsentAt).toBeNull();
});

test('a withdrawal that cannot reach the server fails, and the consent stays', async () => {
  const { account, adapters } = await createDeviceWithConsent();
  adapters.network.setOnline(false);

  await expect(withdrawConsent(account)).rejects.toMatchObject({ code: 'unreachable' });

  expect((await getUser(account)).aiConsentAt).not.toBeNull();
});

test('a deleted record is left out of the citations', async () => {
  const { account } = await createDevice();
  const vehicle = await addVehicle(account);
  const [deletedRecord, keptRecord] = [
    await addRecord(account, vehicle),
    await addRecord(account, vehicle),
  ];
  await deleteRecord(account, deletedRecord.id);

  expect(await listCitedRecords(account, [deletedRecord.id, keptRecord.id])).toMatchObject([
    { id: keptRecord.id },
  ]);
});
