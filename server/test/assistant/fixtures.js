import { interpretQuestion } from '../../src/assistant/question/interpretQuestion.js';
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

export const TODAY = '2026-06-15';
const VEHICLES = [
  { id: 'up', make: 'Volkswagen', model: 'Up', plate: '', type: 'car', fuelType: 'petrol' },
  {
    id: '2008',
    make: 'Peugeot',
    model: '2008',
    plate: 'AB-123-CD',
    type: 'car',
    fuelType: 'diesel',
  },
  { id: 'mt', make: 'Yamaha', model: 'MT-07', plate: '', type: 'motorcycle', fuelType: 'petrol' },
];

/** Returns the Query of the last turn of `conversation`, whose turns " > " separates. */
export function interpretText(conversation) {
  return conversation
    .split(' > ')
    .reduce(
      (previousQuery, text) =>
        interpretQuestion(text, { vehicles: VEHICLES, today: TODAY, previousQuery }),
      null,
    );
}
