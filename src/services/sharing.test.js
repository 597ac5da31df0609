import { createNetworkError } from '../../dev/standIns/network';
import { createDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle, getVehicle } from '../../dev/testing/logbookFixtures';
import { addMemberDevice, transferVehicle } from '../../dev/testing/sharingFixtures';
import { findRecord } from '../db/records';
import {
  changeMemberRole,
  decideTransfer,
  findOutgoingTransfer,
  inviteMember,
  leaveVehicle,
  listIncomingTransfers,
  listMembers,
  redeemInvitationCode,
  removeMember,
  startTransfer,
} from './sharing';

let owner;
let vehicle;

beforeEach(async () => {
  owner = await createDevice();
  vehicle = await addVehicle(owner.account);
});

/** Runs `edit` offline and lets its sync fail, so that the edit is still queued afterwards. */
async function queueEdit({ account, adapters: { network } }, edit) {
  await account.sync.waitUntilIdle();
  network.setOnline(false);
  const result = await edit(account);
  await account.sync.waitUntilIdle();
  network.setOnline(true);
  return result;
}

describe('sharing', () => {
  test('a vehicle that has not synced yet lists its owner', async () => {
    const { id } = await queueEdit(owner, addVehicle);
    expect(await listMembers(owner.account, id)).toMatchObject([{ role: 'owner' }]);
  });

  test('an invitation is pending under its normalised address', async () => {
    await inviteMember(owner.account, vehicle.id, { email: ' New@Example.com', role: 'viewer' });
    expect((await listMembers(owner.account, vehicle.id))[1]).toMatchObject({
      invitedEmail: 'new@example.com',
      status: 'pending',
    });
  });

  test('a viewer who becomes an editor can write after the next sync', async () => {
    const device = await addMemberDevice(owner, vehicle, 'viewer');
    await changeMemberRole(owner.account, device.member, 'editor');
    await syncDevices(device);
    expect((await getVehicle(device.account, vehicle.id)).access).toMatchObject({
      canWrite: true,
      canManage: false,
    });
  });

  test('a revoked vehicle leaves the member’s phone with its records', async () => {
    const record = await addRecord(owner.account, vehicle);
    const device = await addMemberDevice(owner, vehicle, 'viewer');
    await removeMember(owner.account, device.member);
    await syncDevices(device);
    expect(await getVehicle(device.account, vehicle.id)).toBeNull();
    expect(await findRecord(device.account.db, record.id)).toBeNull();
  });

  test('leaving sends the member’s queued records first', async () => {
    const device = await addMemberDevice(owner, vehicle, 'editor');
    const record = await queueEdit(device, (account) => addRecord(account, vehicle));
    await leaveVehicle(device.account, vehicle.id);
    await syncDevices(owner);
    expect(await findRecord(owner.account.db, record.id)).not.toBeNull();
  });

  test('leaving is refused while a record cannot be sent', async () => {
    const { account, adapters } = await addMemberDevice(owner, vehicle, 'editor');
    adapters.network.intercept = (config, send) =>
      config.url.startsWith('/records') ? Promise.reject(createNetworkError(config)) : send(config);
    await addRecord(account, vehicle);
    await expect(leaveVehicle(account, vehicle.id)).rejects.toMatchObject({
      code: 'unsent_changes',
    });
  });

  test('an invitation code gives access to an account with another address', async () => {
    const email = `${vehicle.id}@example.com`;
    await inviteMember(owner.account, vehicle.id, { email, role: 'editor' });
    const [{ text }] = (await owner.api.get(`/dev/mail?to=${email}`)).items;
    const { account } = await createDevice();
    await redeemInvitationCode(account, text.split(' ').at(-1));
    expect((await getVehicle(account, vehicle.id)).role).toBe('editor');
  });
});

describe('transfer', () => {
  test('accepting moves the vehicle and its records between the phones', async () => {
    const record = await queueEdit(owner, (account) => addRecord(account, vehicle));
    const recipient = await createDevice();
    await transferVehicle(owner, vehicle, recipient);
    expect((await getVehicle(recipient.account, vehicle.id)).role).toBe('owner');
    expect(await findRecord(recipient.account.db, record.id)).not.toBeNull();
    expect(await getVehicle(owner.account, vehicle.id)).toBeNull();
  });

  test('the sender sees that it was declined', async () => {
    const recipient = await createDevice();
    const { id } = await startTransfer(owner.account, vehicle.id, recipient.email);
    await decideTransfer(recipient.account, id, 'decline');
    expect((await findOutgoingTransfer(owner.account, vehicle.id)).status).toBe('declined');
  });

  test('a pending transfer is incoming for the recipient only', async () => {
    const recipient = await createDevice();
    const { id } = await startTransfer(owner.account, vehicle.id, recipient.email);
    expect(await listIncomingTransfers(recipient.account)).toMatchObject([{ id }]);
    expect(await listIncomingTransfers(owner.account)).toEqual([]);
  });

  test('a cancelled transfer cannot be accepted', async () => {
    const recipient = await createDevice();
    const { id } = await startTransfer(owner.account, vehicle.id, recipient.email);
    await decideTransfer(owner.account, id, 'cancel');
    await expect(decideTransfer(recipient.account, id, 'accept')).rejects.toMatchObject({
      code: 'transfer_closed',
    });
  });
});
