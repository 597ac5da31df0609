import { randomUUID } from 'node:crypto';

import { generateBusinessTrips } from '../../dev/demo/businessTrips.mjs';

/** Creates trip summaries on the server for the client `api`; `options` are those of the generator. */
export async function createBusinessTrips(api, options) {
  for (const { purpose, destination, ...summary } of generateBusinessTrips(options)) {
    await api.post('/trips/summaries', { ...summary, tripId: randomUUID() });
  }
}

/** Opens an item of the menu of the Garage's vehicle `name`. */
export async function openVehicleAction(phone, name, label) {
  await phone.openVehicle(name);
  await phone.press('Vehicle menu');
  await phone.press(label);
}

/** Sets the outcome of the fake store's next purchase. */
export function setPurchaseOutcome(phone, outcome) {
  return phone.page.evaluate(
    (value) => globalThis.kilomark.adapters.billing.setOutcome(value),
    outcome,
  );
}

export function findInvitationCode(server, email) {
  const { text } = server.mailbox.findLast(({ to }) => to === email);
  return /\w{4}-\w{4}-\w{4}$/.exec(text)[0];
}
