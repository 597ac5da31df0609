import { setPurchaseOutcome } from '../support/accountFixtures.mjs';
import { createVehicle, test } from '../support/fixtures.mjs';

test('Paywall', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: false });
  await createVehicle(api);
  const phone = await openPhone(api);

  await phone.setOnline(false);
  await phone.press('Add vehicle');
  await phone.capture('paywall-offline');
  await setPurchaseOutcome(phone, 'unavailable');
  await phone.setOnline(true);
  await phone.expectText('Purchases are unavailable');
  await phone.capture('paywall-unavailable');
  await phone.press('Close');

  await setPurchaseOutcome(phone, 'decline');
  const releaseRequests = await phone.holdRequests(/billing/);
  await phone.press('Add vehicle');
  await phone.capture('paywall-loading', { isLoading: true });
  await releaseRequests();
  await phone.expectText('Annual');
  await phone.capture('paywall');
  await phone.scroll();
  await phone.capture('paywall-terms');
  await phone.press(/^Monthly/, 'radio');
  await phone.press(/^Subscribe/);
  await phone.capture('paywall-declined');
  await setPurchaseOutcome(phone, 'succeed');
  await phone.press(/^Subscribe/);
  await phone.openMenuItem('Settings');
  await phone.press(/^Kilomark Premium/);
  await phone.capture('paywall-active');
});

test('Paywall after a lapse', async ({ server, openPhone }) => {
  const api = await server.signIn();
  const { email } = api.user;
  await api.post('/dev/premium', { email, premiumUntil: '2025-11-30T12:00:00.000Z' });
  const phone = await openPhone(api);
  await phone.openMenuItem('Settings');
  await phone.press(/^Get Premium/);
  await phone.expectText('Annual');
  await phone.capture('paywall-lapsed');
});

test('Settings', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: false });
  await createVehicle(api);
  const phone = await openPhone(api);
  await phone.openMenuItem('Settings');
  await phone.capture('settings');
  await phone.press(/^Fuel economy/);
  await phone.capture('settings-economy');
  await phone.press('mpg (UK)', 'radio');

  await phone.press(/^Enter an invitation code/);
  await phone.fill({ Code: 'ABCD-EFGH-JKMN' });
  await phone.press('Continue');
  await phone.capture('settings-invitation-code');
  await phone.press('Close');

  await phone.setOnline(false);
  await phone.press(/^Add your name/);
  await phone.fill({ Name: 'Vehicle Owner' });
  await phone.capture('settings-name');
  await phone.press('Save');
  await phone.getButton('Delete my account').scrollIntoViewIfNeeded();
  await phone.capture('settings-end');
  await phone.press('Sign out');
  await phone.capture('settings-sign-out');
  await phone.press('Cancel');
  await phone.press('Delete my account');
  await phone.capture('settings-delete');
});

test('Sign in with Apple', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setOnline(false);
  await phone.press('Sign in with Apple');
  await phone.capture('sign-in-apple-offline');
});
