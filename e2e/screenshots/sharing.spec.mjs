import { openVehicleAction } from '../support/accountFixtures.mjs';
import { createVehicle, test } from '../support/fixtures.mjs';
import { hideControlPanel, WITH_CONTROL_PANEL } from '../support/trips.mjs';

const NAME = 'Renault Clio';

async function addMember(server, owner, vehicle, { email, displayName, role }) {
  await owner.post(`/vehicles/${vehicle.id}/share`, { invitedEmail: email, role });
  const member = await server.signIn({ email });
  await member.patch('/me', { displayName });
  await member.get('/vehicles');
  return member;
}

test('Share', async ({ server, openPhone }) => {
  const api = await server.signIn();
  await api.patch('/me', { displayName: 'Vehicle Owner' });
  const vehicle = await createVehicle(api);
  const phone = await openPhone(api);

  await phone.setOnline(false);
  await openVehicleAction(phone, NAME, 'Share');
  await phone.capture('share-offline');
  await phone.setOnline(true);
  await phone.expectText('Only you, so far');
  await phone.capture('share-empty');

  const editor = await addMember(server, api, vehicle, {
    email: 'colleague@example.com',
    displayName: 'Colleague',
    role: 'editor',
  });
  await addMember(server, api, vehicle, {
    email: 'bookkeeping.department@accountants.example.com',
    displayName: 'Bookkeeping Department of the Head Office',
    role: 'viewer',
  });
  await phone.press('Invite someone');
  await phone.fill({ 'E-mail': 'colleague@example.com' });
  await phone.press('Send invitation');
  await phone.capture('share-invite-error');
  await phone.fill({ 'E-mail': 'relative@example.com' });
  await phone.capture('share-invite');
  await phone.press('Send invitation');
  await phone.expectText('Waiting for them');
  await phone.capture('share');
  await phone.expectNoText('Invitation sent');
  await phone.press(/^relative@example.com/);
  await phone.capture('share-member-menu');
  await phone.press('Cancel the invitation');
  await phone.press(/Bookkeeping Department/);
  await phone.press('Remove access');
  await phone.capture('share-remove');

  const memberPhone = await openPhone(editor);
  await openVehicleAction(memberPhone, NAME, 'Members');
  await memberPhone.capture('share-as-member');
  await memberPhone.press('Leave this vehicle');
  await memberPhone.capture('share-leave');
});

test('Transfer', async ({ server, openPhone }) => {
  const { api } = await server.seedDemo();
  const phone = await openPhone(api, WITH_CONTROL_PANEL);
  await hideControlPanel(phone);
  await phone.expectText('2 trips to confirm');
  await openVehicleAction(phone, NAME, 'Transfer');
  await phone.fill({ 'New owner’s e-mail': 'buyer@example.com' });
  await phone.capture('transfer');
  await phone.press('Send transfer');
  await phone.capture('transfer-confirm');
  await phone.press('Transfer');
  await phone.expectText('Waiting for buyer');
  await phone.capture('transfer-pending');

  const buyer = await server.signIn({ email: 'buyer@example.com', premium: false });
  await createVehicle(buyer, { make: 'Dacia', model: 'Sandero' });
  const buyerPhone = await openPhone(buyer);
  await buyerPhone.expectText('wants to transfer');
  await buyerPhone.capture('transfer-incoming');
  await buyerPhone.press('Accept');
  await buyerPhone.capture('transfer-accept-free');
  await buyerPhone.press('Cancel');
  await buyerPhone.press('Decline');
  await buyerPhone.press('Decline');
  await buyerPhone.expectNoText('wants to transfer');

  await phone.sync();
  await phone.expectText('declined your last transfer');
  await phone.capture('transfer-declined');
});
