import { test } from '../support/fixtures.mjs';
import { requestCode } from '../support/signIn.mjs';

test('Sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.capture('sign-in');
  await phone.fill({ 'E-mail': 'owner@' });
  await phone.press('Send my code');
  await phone.capture('sign-in-invalid');
  await phone.setOnline(false);
  await phone.fill({ 'E-mail': 'owner@example.com' });
  await phone.press('Send my code');
  await phone.capture('sign-in-unreachable');
  await phone.setOnline(true);
  await phone.restart();
  await requestCode(phone, 'owner@example.com');
  await phone.fill({ Code: '0000' });
  await phone.capture('sign-in-code');
  await phone.fill({ Code: '000000' });
  await phone.capture('sign-in-code-wrong');
});
