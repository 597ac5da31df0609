import { createVehicle, test } from '../support/fixtures.mjs';
import { readSignInCode, requestCode, signInByCode } from '../support/signIn.mjs';

const EMAIL = 'new@example.com';

test('a new user signs in, adds a car, logs a fill-up offline and sees it on a second phone', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await signInByCode(phone, server, EMAIL);
  await phone.press('Add your first vehicle');
  await phone.fill({ Make: 'Renault', Model: 'Clio', Odometer: '50,000' });
  await phone.press('Save');
  await phone.setOnline(false);
  await phone.press('Fuel, Renault Clio');
  await phone.fill({ Odometer: '50400', Total: '66,60', Quantity: '37' });
  await phone.press('Save');
  await phone.expectText('Fuel saved.');
  await phone.restart();
  await phone.expectText('50,400 km');
  await phone.setOnline(true);
  await phone.expectNoText('You’re offline');
  await phone.sync();

  const secondPhone = await openPhone();
  await signInByCode(secondPhone, server, EMAIL);
  await secondPhone.openVehicle('Renault Clio', 'History');
  await secondPhone.expectText('Full tank · 37.0 L');
});

test('a wrong code shows an error, and the right one then signs in', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone();
  await requestCode(phone, EMAIL);
  const code = readSignInCode(server, EMAIL);
  await phone.fill({ Code: code === '000000' ? '111111' : '000000' });
  await phone.expectText('That code is wrong or has expired');
  await phone.fill({ Code: code });
  await phone.expectText('Add your first vehicle');
});

test('an unreachable server offers a retry', async ({ openPhone }) => {
  const phone = await openPhone(null, { isOnline: false });
  await phone.fill({ 'E-mail': EMAIL });
  await phone.press('Send my code');
  await phone.expectText('We can’t reach Kilomark');
  await phone.setOnline(true);
  await phone.press('Try again');
  await phone.expectText('Check your e-mail');
});

test('an ended session keeps unsent edits until the user signs in again', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ email: EMAIL });
  await createVehicle(api);
  const phone = await openPhone(api);
  await api.post('/auth/sign-out');
  await phone.press('Mileage, Renault Clio');
  await phone.fill({ Odometer: '50123' });
  await phone.press('Save');
  await phone.press('Sign in');
  await signInByCode(phone, server, EMAIL);
  await phone.sync();

  const secondPhone = await openPhone(await server.signIn({ email: EMAIL }));
  await secondPhone.expectText('50,123 km');
});
