export function readSignInCode(server, email) {
  return /\b\d{6}\b/.exec(server.mailbox.findLast(({ to }) => to === email).text)[0];
}

export async function requestCode(phone, email) {
  await phone.fill({ 'E-mail': email });
  await phone.press('Send my code');
  await phone.expectText('Check your e-mail');
}

export async function signInByCode(phone, server, email) {
  await requestCode(phone, email);
  await phone.fill({ Code: readSignInCode(server, email) });
  await phone.getButton('Add vehicle').waitFor();
}
