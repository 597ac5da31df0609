import { createBusinessTrips } from '../support/accountFixtures.mjs';
import { createVehicle, test } from '../support/fixtures.mjs';
import { hideControlPanel, WITH_CONTROL_PANEL } from '../support/trips.mjs';

test('Allowance', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api, WITH_CONTROL_PANEL);
  await hideControlPanel(phone);
  await phone.expectText('2 trips to confirm');
  await phone.openMenuItem('Mileage allowance');
  await phone.expectText('Allowance for');
  await phone.capture('allowance');
  await phone.scroll(560);
  await phone.capture('allowance-trips');
  await phone.scroll(-2000);
  await phone.press('Add');
  await phone.press('Trade fair');
  await phone.capture('allowance-purposes');
  await phone.press('Add to 2 trips');
  await phone.expectText('2 trips without a destination');
  await phone.capture('allowance-destinations');
  await phone.press(/^Vehicle: /);
  await phone.capture('allowance-vehicles');
  await phone.press(/^Peugeot/, 'radio');
  await phone.capture('allowance-electric');
});

test('Allowance without a scale, a power band or trips', async ({ server, openPhone }) => {
  const api = await server.signIn({ premium: true });
  const van = { type: 'commercial', model: 'Trafic', plate: 'FT-204-XP' };
  const { id: vehicleId } = await createVehicle(api, van);
  await createBusinessTrips(api, { vehicleId, year: 2019, distancesKm: [120, 85.4] });
  await createBusinessTrips(api, { vehicleId, year: 2025, distancesKm: [3120, 2485.125] });
  const phone = await openPhone(api);
  await phone.openMenuItem('Mileage allowance');
  await phone.capture('allowance-empty');
  await phone.press('2025', 'tab');
  await phone.capture('allowance-no-power');
  await phone.press(/^Power band/);
  await phone.capture('allowance-power-bands');
  await phone.press('7 CV or more', 'radio');
  await phone.capture('allowance-van');
  await phone.press('2019', 'tab');
  await phone.capture('allowance-no-scale');
});

test('Allowance on the free plan', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signIn({ premium: false }));
  await phone.openMenuItem('Mileage allowance');
  await phone.capture('allowance-locked');
});
