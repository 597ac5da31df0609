import {
  decideTransfer,
  inviteMember,
  listMembers,
  startTransfer,
} from '../../src/services/sharing';
import { createDevice, syncDevices } from './devices';

/** Returns the synced device of a new member of the `owner` device's vehicle, with its `member`. */
export async function addMemberDevice(owner, vehicle, role, deviceOptions) {
  const device = await createDevice(deviceOptions);
  await inviteMember(owner.account, vehicle.id, { email: device.email, role });
  await syncDevices(device);
  const members = await listMembers(owner.account, vehicle.id);
  return { ...device, member: members.find(({ userId }) => userId === device.account.userId) };
}

export async function transferVehicle(sender, vehicle, recipient) {
  const { id } = await startTransfer(sender.account, vehicle.id, recipient.email);
  await decideTransfer(recipient.account, id, 'accept');
  await syncDevices(sender);
}
