import { test } from '../support/fixtures.mjs';

async function askQuestion(phone, text, expectedText) {
  await phone.fill({ Question: text });
  await phone.press('Send');
  await phone.expectText(expectedText);
}

test('Assistant', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await phone.openMenuItem('Assistant');
  await phone.capture('assistant-consent');
  await phone.press('Accept');
  await phone.expectText('Try asking');
  await phone.capture('assistant-welcome');

  await askQuestion(phone, 'When was the last oil change?', 'From your logbook');
  await phone.capture('assistant-last-service');
  await askQuestion(phone, 'How much did I spend last year?', 'You spent');
  await phone.capture('assistant-spending');
  await phone.press(/source records/);
  await phone.capture('assistant-sources');
  await phone.press(/^(Full|Partial) /);
  await phone.press('Back');
  await askQuestion(phone, 'How do I prepare for the next service?', 'Last time');
  await phone.capture('assistant-preparation');
  await askQuestion(phone, 'Why is the sky blue?', 'didn’t understand');
  await phone.capture('assistant-not-understood');

  await phone.press('Clear conversation');
  await phone.capture('assistant-clear');
  await phone.press('Cancel');

  await phone.setOnline(false);
  await askQuestion(phone, 'What is due soon?', 'Retry');
  await phone.capture('assistant-retry');
  await phone.setOnline(true);
  await phone.holdRequests('**/assistant/messages');
  await phone.press('Retry');
  await phone.capture('assistant-waiting');

  await phone.setOnline(false);
  await phone.restart();
  await phone.openMenuItem('Assistant');
  await phone.expectText('You’re offline');
  await phone.capture('assistant-offline');
});

test('Assistant on the free plan, and its consent in Settings', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn());
  await phone.openMenuItem('Assistant');
  await phone.capture('assistant-locked');
  await phone.openMenuItem('Settings');
  await phone.press(/^AI consent/, 'switch');
  await phone.capture('assistant-consent-settings');
  await phone.press('Accept');
  await phone.expectText('Accepted on');
  await phone.press(/^AI consent/, 'switch');
  await phone.capture('assistant-withdrawal');
});
