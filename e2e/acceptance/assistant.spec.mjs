import { createVehicle, expect, test } from '../support/fixtures.mjs';

const OIL_CHANGE = {
  kind: 'maintenance',
  date: '2024-03-05',
  title: 'Oil change',
  amountMinor: 12_900,
  currency: 'EUR',
};

async function signInWithConsent(server) {
  const api = await server.signIn({ premium: true });
  await api.createRecords((await createVehicle(api)).id, [OIL_CHANGE]);
  await api.post('/assistant/consent');
  return api;
}

test('without consent, the assistant shows the consent screen and sends no request', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.signIn({ premium: true }));
  const assistantPaths = [];
  phone.page.on('request', (request) => {
    if (request.url().startsWith(`${server.url}/assistant`))
      assistantPaths.push(new URL(request.url()).pathname);
  });

  await phone.openMenuItem('Assistant');
  await phone.expectText('What is shared');
  await phone.press('Decline');
  await phone.openMenuItem('Assistant');
  await phone.expectText('What is shared');
  await phone.sync();
  expect(assistantPaths).toEqual([]);

  await phone.press('Accept');
  await phone.expectText('AI can be wrong. Verify important information.');
  expect(assistantPaths[0]).toBe('/assistant/consent');
});

test('a failed question is retried, and its citation opens the record', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await signInWithConsent(server));
  await phone.openMenuItem('Assistant');
  await phone.fill({ Question: 'When did I last change the oil?' });

  await phone.setOnline(false);
  await phone.press('Send');
  await phone.expectText('The assistant didn’t answer');
  await phone.setOnline(true);
  await phone.press('Retry');
  await phone.press(/^Oil change/);

  await expect(phone.getButton('Edit record')).toBeVisible();
});

test('withdrawing consent in Settings deletes the conversation', async ({ server, openPhone }) => {
  const api = await signInWithConsent(server);
  await api.post('/assistant/messages', { text: 'What did I spend?' });
  const phone = await openPhone(api);
  await phone.openMenuItem('Assistant');
  await phone.expectText('You spent €129.00');

  await phone.openMenuItem('Settings');
  await phone.press(/^AI consent/, 'switch');
  await phone.press('Withdraw');
  await phone.expectText('Consent withdrawn');
  await phone.openMenuItem('Assistant');
  await phone.press('Accept');

  await phone.expectText('Try asking');
  expect((await api.get('/assistant/messages')).items).toEqual([]);
});
