import { postCreated, startServerWithVehicle } from '../support/fixtures.js';

export const acceptConsent = (client) => client.post('/assistant/consent').expect(200);

export const askQuestion = (client, text, fields) =>
  postCreated(client, '/assistant/messages', { text, ...fields });

export async function listMessages(client) {
  const response = await client.get('/assistant/messages').expect(200);
  return response.body.items;
}

/** Starts a server whose Premium `owner` has a `vehicle` and has accepted the consent. */
export async function startServerWithConsent(overrides) {
  const fixture = await startServerWithVehicle(overrides);
  await acceptConsent(fixture.owner);
  return fixture;
}
