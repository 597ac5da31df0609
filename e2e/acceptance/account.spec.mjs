import { readFile } from 'node:fs/promises';

import {
  createBusinessTrips,
  findInvitationCode,
  openVehicleAction,
  setPurchaseOutcome,
} from '../support/accountFixtures.mjs';
import { createVehicle, expect, test } from '../support/fixtures.mjs';

const OTHER_EMAIL = 'relative@example.com';

test('a free user with one vehicle gets the Paywall, and a purchase lifts the limit', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: false });
  await createVehicle(api);
  const phone = await openPhone(api);

  await phone.press('Add vehicle');
  await phone.expectText('Make room for more vehicles');
  await phone.expectText('Renews automatically each year');
  await phone.press('Terms of use');
  await phone.press('Privacy policy');
  expect(await phone.page.evaluate(() => globalThis.kilomark.adapters.linking.openedUrls)).toEqual([
    'https://kilomark.example/terms',
    'https://kilomark.example/privacy',
  ]);

  await setPurchaseOutcome(phone, 'decline');
  await phone.press(/^Subscribe/);
  await phone.expectText('The store declined the payment');
  expect((await api.get('/me')).premiumUntil).toBeNull();

  await setPurchaseOutcome(phone, 'succeed');
  await phone.press(/^Subscribe/);
  await phone.expectText('Welcome to Kilomark Premium');
  await phone.press('Add vehicle');
  await expect(phone.getField('Make')).toBeVisible();
});

test('a viewer sees the shared vehicle without its edit and delete controls', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn();
  await createVehicle(api);
  const owner = await openPhone(api);
  await openVehicleAction(owner, 'Renault Clio', 'Share');
  await owner.press('Invite someone');
  await owner.fill({ 'E-mail': OTHER_EMAIL });
  await owner.press(/^Viewer/, 'radio');
  await owner.press('Send invitation');
  await owner.expectText('Waiting for them to sign in');

  const viewer = await openPhone(await server.signIn({ email: OTHER_EMAIL }));
  await viewer.expectText('Renault Clio');
  await expect(viewer.page.getByRole('button', { name: /fuel|expense|mileage$/i })).toHaveCount(0);
  await viewer.openVehicle('Renault Clio');
  await viewer.press('Vehicle menu');
  await expect(viewer.getButton('Members')).toBeVisible();
  for (const name of ['Delete', 'Edit vehicle', 'Share', 'Transfer', 'Import', 'Add record']) {
    await expect(viewer.getButton(name)).toHaveCount(0);
  }
});

test('an accepted transfer moves the vehicle to the recipient', async ({ server, openPhone }) => {
  const api = await server.signIn();
  await createVehicle(api);
  const sender = await openPhone(api);
  await openVehicleAction(sender, 'Renault Clio', 'Transfer');
  await sender.fill({ 'New owner’s e-mail': OTHER_EMAIL });
  await sender.press('Send transfer');
  await sender.press('Transfer');
  await sender.expectText(`Waiting for ${OTHER_EMAIL} to accept`);
  await sender.press('Back');
  await sender.press('Back');

  const recipientApi = await server.signIn({ email: OTHER_EMAIL });
  const recipient = await openPhone(recipientApi);
  await recipient.press('Accept');
  await recipient.expectText('Renault Clio is now yours');
  await recipient.expectText('50,000');
  expect((await recipientApi.get('/vehicles')).items).toMatchObject([{ role: 'owner' }]);

  await sender.sync();
  await sender.expectText('Your garage is empty');
});

test('the CSV of 4,000 business km lists the trips and the total of the scale', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: true });
  const { id: vehicleId } = await createVehicle(api, { plate: 'AB-123-CD', fiscalPower: 5 });
  await createBusinessTrips(api, { vehicleId, year: 2025, distancesKm: [1500, 1299.5, 1200.5] });
  const phone = await openPhone(api);
  await phone.openMenuItem('Mileage allowance');
  await phone.press('2025', 'tab');
  await phone.expectText('€2,544.00');

  const download = phone.page.waitForEvent('download');
  await phone.press('Export CSV');
  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');

  expect(lines.slice(1, 4)).toEqual([
    '2025-01-01,Renault Clio,AB-123-CD,,,1500',
    '2025-05-02,Renault Clio,AB-123-CD,,,1299.5',
    '2025-09-01,Renault Clio,AB-123-CD,,,1200.5',
  ]);
  expect(lines).toContain('Formula,4000 km × 0.636,,,,');
  expect(lines).toContain('Allowance (EUR),2544.00,,,,');
});

test('an Apple user with a relay address accepts an invitation by its code', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn();
  const vehicle = await createVehicle(api);
  await api.post(`/vehicles/${vehicle.id}/share`, { invitedEmail: OTHER_EMAIL, role: 'editor' });

  const phone = await openPhone();
  await phone.press('Sign in with Apple');
  await phone.expectText('Your garage is empty');
  await phone.openMenuItem('Settings');
  await phone.press(/^Enter an invitation code/);
  await phone.fill({ Code: findInvitationCode(server, OTHER_EMAIL) });
  await phone.press('Continue');

  await phone.expectText('Renault Clio');
});

test('a deleted account starts empty when it signs in again', async ({ server, openPhone }) => {
  const api = await server.signIn();
  await createVehicle(api);
  const phone = await openPhone(api);
  await phone.openMenuItem('Settings');
  await phone.press('Delete my account');
  await expect(phone.getButton('Delete account')).toBeDisabled();
  await phone.fill({ 'Type “delete” to confirm': 'delete' });
  await phone.press('Delete account');

  await phone.expectText('Your account is deleted');
  await expect(phone.getButton('Send my code')).toBeVisible();
  expect((await (await server.signIn()).get('/vehicles')).items).toEqual([]);
});
