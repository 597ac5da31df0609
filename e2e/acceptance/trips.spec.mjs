import { createVehicle, expect, test } from '../support/fixtures.mjs';
import {
  deliverDailyDrives,
  replayTownDrive,
  setLocationAccess,
  turnOnAutoTrips,
  WITH_CONTROL_PANEL,
} from '../support/trips.mjs';

// The synthetic drive lies within 45.7 to 45.9° N and 4.8 to 5.0° E. The lookbehind skips seconds.
const COORDINATE_PATTERN = /(?<![\d:])(45\.[78]|4\.[89])\d{2}/;
const SUMMARY_FIELDS = 'category,date,distanceKm,editedAt,endAt,startAt,tripId,vehicleId';

async function openPhoneWithVehicle({ server, openPhone }, settings) {
  const api = await server.signIn();
  const vehicle = await createVehicle(api);
  return { api, vehicle, phone: await openPhone(api, settings) };
}

function dumpDatabase({ $client: sqlite }) {
  const tableNames = sqlite
    .prepare("select name from sqlite_master where type = 'table'")
    .pluck()
    .all();
  return JSON.stringify(tableNames.map((name) => sqlite.prepare(`select * from "${name}"`).all()));
}

test('the notification’s vehicle action confirms a 12 km trip offline, and the odometer rises by 12', async ({
  server,
  openPhone,
}) => {
  const { api, vehicle, phone } = await openPhoneWithVehicle(
    { server, openPhone },
    WITH_CONTROL_PANEL,
  );
  await phone.setOnline(false);
  await replayTownDrive(phone);

  await phone.press('Clio');

  await phone.expectText('50,012');
  await phone.expectNoText(/to confirm/);
  await phone.setOnline(true);
  await phone.sync();
  const { items } = await api.get('/vehicles');
  expect(items).toMatchObject([{ id: vehicle.id, odometer: expect.closeTo(50_012, 0) }]);
});

test('a confirmed trip reaches the server as a summary, with no geometry in any request or table', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openPhoneWithVehicle({ server, openPhone }, WITH_CONTROL_PANEL);
  const requests = [];
  phone.page.on('request', (request) => requests.push(request));

  await replayTownDrive(phone);
  await phone.press('Other…');
  await phone.press(/^Name the start/);
  await phone.fill({ Name: 'Rue Secrète' });
  await phone.press('Save');
  await phone.press('Edit trip');
  await phone.fill({ Purpose: 'Secret meeting', Destination: 'Secret client' });
  await phone.press('Save and confirm');
  await phone.getButton('Edit trip').waitFor();
  await phone.expectNoText('Trip to confirm');
  await phone.sync();

  const summaryBodies = requests
    .filter((request) => request.method() === 'POST' && request.url().endsWith('/trips/summaries'))
    .map((request) => request.postDataJSON());
  expect(summaryBodies.map((body) => Object.keys(body).sort().join())).toEqual([SUMMARY_FIELDS]);

  const sentText = JSON.stringify(
    requests.map((request) => [request.url(), request.headers(), request.postData()]),
  );
  const storedText = dumpDatabase(server.database);
  expect(storedText).toContain(summaryBodies[0].tripId);
  for (const text of [sentText, storedText]) {
    expect(text).not.toMatch(COORDINATE_PATTERN);
    expect(text).not.toMatch(/Secr/);
  }
});

test('automatic trips are explained first, and stay off until location is set to Always', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openPhoneWithVehicle({ server, openPhone });
  await setLocationAccess(phone, { backgroundAnswer: 'denied' });
  await phone.openMenuItem('Trips');

  await phone.press(/^Automatic trips/, 'switch');
  await phone.press('Continue');
  await phone.getButton('Open Settings').waitFor();
  await phone.press('Back');
  await phone.expectText('Automatic trips are off.');
  await phone.expectText('Drives aren’t being recorded');

  await setLocationAccess(phone, { background: 'granted' });
  await phone.expectText('Automatic trips are on.');
});

test('a trip added by hand can be deleted, and restored with Undo', async ({
  server,
  openPhone,
}) => {
  const { phone } = await openPhoneWithVehicle({ server, openPhone });
  await phone.openMenuItem('Trips');
  await phone.press('Add a trip');
  await phone.press(/^Add a past trip/);
  await phone.fill({ Distance: '42,5', Destination: 'Vienne' });
  await phone.press('Save');

  await phone.press(/^To Vienne/);
  await phone.press('More actions');
  await phone.press('Delete trip');
  await phone.expectText('No trips yet');
  await phone.press('Undo');

  await phone.expectText(/42\.5\skm/);
});

test('several trips are confirmed as business with one purpose', async ({ server, openPhone }) => {
  const { phone } = await openPhoneWithVehicle({ server, openPhone });
  await turnOnAutoTrips(phone);
  await deliverDailyDrives(phone, 2);

  await phone.press('Confirm several');
  await phone.expectText('2 of 2 selected');
  await phone.press('Business', 'radio');
  await phone.press('Site visit');
  await phone.press('Confirm with Renault Clio');

  await expect(phone.page.getByRole('button', { name: /Clio · Site visit Business$/ })).toHaveCount(
    2,
  );
});
