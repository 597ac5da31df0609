import { importProfessionals } from '../../server/src/services/map/importProfessionals.js';
import { createVehicle } from '../support/fixtures.mjs';
import {
  closeSheet,
  dragMap,
  openMapWithLocation,
  setLocationState,
  test,
} from '../support/mapFixtures.mjs';

async function signInWithVehicles(server) {
  const api = await server.signIn({ premium: true });
  await createVehicle(api);
  await createVehicle(api, { make: 'Peugeot', model: 'e-208', fuelType: 'electric' });
  return api;
}

test('Map results and details', async ({ mapServer, openPhone }) => {
  const phone = await openPhone(await signInWithVehicles(mapServer));
  await openMapWithLocation(phone);
  await phone.expectText(/^E10 from/);
  await phone.capture('map-fuel');
  await dragMap(phone, 90);
  await phone.capture('map-moved');
  await phone.press('Show list');
  await phone.press('Cheapest first');
  await phone.capture('map-fuel-list');
  await phone.press(/Cheapest €/);
  await phone.capture('map-station');
  await phone.press('Navigate');
  await phone.capture('map-navigation-apps');
  await phone.press('Waze', 'radio');
  await closeSheet(phone);

  await phone.press('EV', 'radio');
  await phone.capture('map-ev-list');
  await phone.press(/ of \d available$/);
  await phone.capture('map-charge-point');
  await closeSheet(phone);
  await phone.press('Show map');
  await phone.capture('map-ev');

  await phone.press('Professionals', 'radio');
  await phone.capture('map-professionals');
  await phone.press('Profession: All');
  await phone.capture('map-profession-filter');
  await phone.press('Garage', 'radio');
  await phone.press('Show list');
  await phone.capture('map-professionals-list');
  await phone.press(/Mobile$/);
  await phone.capture('map-professional');
});

test('Map states', async ({ mapServer, openPhone }) => {
  const phone = await openPhone(await signInWithVehicles(mapServer));
  await setLocationState(phone, { foregroundAnswer: 'denied' });
  await phone.openMenuItem('Map');
  await phone.capture('map-zoomed-out');
  await phone.press('Use my location');
  await phone.capture('map-location-denied');

  await setLocationState(phone, { foreground: 'granted', position: { lat: 46.4, lng: 2.4 } });
  await phone.press('Go to my location');
  await phone.capture('map-empty');
  await phone.press('Show list');
  await phone.capture('map-empty-list');
  await phone.press('Show map');

  await setLocationState(phone, { position: { lat: 52.52, lng: 13.4 } });
  await phone.press('Go to my location');
  await phone.capture('map-outside-coverage');
  const releaseRequests = await phone.holdRequests(/chargepoints/);
  await phone.press('EV', 'radio');
  await phone.capture('map-searching');
  await releaseRequests();
  await phone.page.route(/professionals/, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'internal_error', message: 'Simulated failure' } },
    }),
  );
  await phone.press('Professionals', 'radio');
  await phone.getButton('Try again').waitFor();
  await phone.capture('map-error');
  await phone.setOnline(false);
  await phone.capture('map-offline');
});

test('Map without feeds, and places that share a position', async ({ server, openPhone }) => {
  const csv = `name,professions,address,lat,lng
Carrosserie et Peinture de la Zone Artisanale des Peupliers,body_shop|towing,Bâtiment C,45.77,4.84
Pneus des Peupliers,tyres,,45.77,4.84`;
  importProfessionals(server.context, Buffer.from(csv));
  const phone = await openPhone(await signInWithVehicles(server));
  await openMapWithLocation(phone);
  await phone.capture('map-not-configured');
  await phone.press('Professionals', 'radio');
  await phone.press('Group of 2 professionals');
  await phone.capture('map-shared-position');
  await phone.press(/^Carrosserie/);
  await phone.capture('map-professional-without-contacts');
});

test('Map in a build without a Google key', async ({ mapServer, openPhone }) => {
  const phone = await openPhone(await signInWithVehicles(mapServer));
  await phone.page.evaluate(() => {
    globalThis.kilomark.adapters.mapView.isAvailable = false;
  });
  await phone.openMenuItem('Map');
  await phone.capture('map-no-key');
  await phone.press('Use my location');
  await phone.capture('map-no-key-list');
});
