import { expect, test, vi } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtpMailer.js';
import { readAllRows } from '../support/database.js';
import { describeError, inviteMember, startServerWithVehicle } from '../support/fixtures.js';
import { startSmtpServer } from '../support/smtpServer.js';

const EMAIL = 'driver@example.com';
const MAIL_UNAVAILABLE = describeError(503, 'mail_unavailable');

async function startServers(smtpOptions, timeoutMs) {
  const smtp = await startSmtpServer(smtpOptions);
  const mailer = createSmtpMailer({ url: smtp.url, from: 'kilomark@example.com', timeoutMs });
  return {
    smtp,
    ...(await startServerWithVehicle({ mailer, generateSignInCode: () => '111111' })),
  };
}

const requestCode = ({ server }) => server.anonymous.post('/auth/code', { email: EMAIL });

test.each([
  [
    'refuses the recipient',
    { onRcptTo: (_address, _session, callback) => callback(new Error('No')) },
  ],
  ['never greets', { onConnect: () => {} }, 50],
])('an SMTP server that %s gives 503', async (_name, smtpOptions, timeoutMs) => {
  expect(await requestCode(await startServers(smtpOptions, timeoutMs))).toMatchObject(
    MAIL_UNAVAILABLE,
  );
});

const MAIL_REQUESTS = [
  ['a code', requestCode],
  [
    'an invitation',
    ({ owner, vehicle }) =>
      owner.post(`/vehicles/${vehicle.id}/share`, { invitedEmail: EMAIL, role: 'viewer' }),
  ],
  [
    'a transfer',
    ({ owner, vehicle }) => owner.post(`/vehicles/${vehicle.id}/transfer`, { toEmail: EMAIL }),
  ],
];

test.each(MAIL_REQUESTS)(
  'while SMTP is down, %s gives 503 and stores nothing',
  async (_name, sendRequest) => {
    const fixture = await startServers();
    await fixture.smtp.close();
    const rows = readAllRows(fixture.server.database);
    expect(await sendRequest(fixture)).toMatchObject(MAIL_UNAVAILABLE);
    expect(readAllRows(fixture.server.database)).toEqual(rows);
  },
);

test.each(MAIL_REQUESTS)(
  'retries during an outage do not use up the limit of %s',
  async (_name, sendRequest) => {
    const fixture = await startServerWithVehicle({ rateLimitMultiplier: 1 });
    const send = vi
      .spyOn(fixture.server.context.mailer, 'send')
      .mockRejectedValue(new Error('Down'));
    for (let index = 0; index < 31; index += 1) await sendRequest(fixture).expect(503);
    send.mockRestore();
    expect((await sendRequest(fixture)).ok).toBe(true);
  },
);

test('a failed resend leaves the previous code valid', async () => {
  const fixture = await startServers();
  await requestCode(fixture).expect(204);
  await fixture.smtp.close();
  await requestCode(fixture).expect(503);
  const response = await fixture.server.anonymous.post('/auth/verify', {
    email: EMAIL,
    code: '111111',
  });
  expect(response.status).toBe(200);
});

test("a line break in a user's name adds no mail header", async () => {
  const { smtp, owner, vehicle } = await startServers();
  await owner.patch('/me', { displayName: 'A\r\nBcc: other@example.com' });
  await inviteMember(owner, vehicle, EMAIL);
  const [{ recipients, source }] = smtp.messages;
  expect(recipients).toEqual([EMAIL]);
  expect(source.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
});
