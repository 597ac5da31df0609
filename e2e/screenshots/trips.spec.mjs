import { createVehicle, test } from '../support/fixtures.mjs';
import {
  deliverDailyDrives,
  hideControlPanel,
  setLocationAccess,
  turnOnAutoTrips,
  WITH_CONTROL_PANEL,
} from '../support/trips.mjs';

test('Trips of the demo account', async ({ server, openPhone }) => {
  test.slow();
  const phone = await openPhone((await server.seedDemo()).api, WITH_CONTROL_PANEL);
  await hideControlPanel(phone);
  await phone.press('2 trips to confirm');
  await phone.press(/^Automatic trips/, 'switch');
  await phone.capture('trips-permission');
  await phone.press('Continue');
  await phone.expectText('Home → Office');
  await phone.page.getByRole('alert').waitFor({ state: 'detached' });
  await phone.capture('trips');
  await phone.press('Other…');
  await phone.capture('trips-other-vehicle');
  await phone.press(/^Not my vehicle/, 'radio');
  await phone.press('Undo');
  await phone.expectText('Trip restored.');
  await phone.expectNoText('Trip restored.');
  await phone.press('Confirm several');
  await phone.getButton('Confirm with Renault Clio').waitFor();
  await phone.capture('trips-confirm-several');
  await phone.press('Back');
  await phone.scroll(700);
  await phone.capture('trips-confirmed');
  await phone.scroll(-2000);

  await phone.press(/Yesterday.*Like last time/);
  await phone.expectText('Which vehicle did you drive?');
  await phone.capture('trip-pending');
  await phone.press(/^Office/);
  await phone.capture('trip-name-place');
  await phone.press('Cancel');
  await phone.press('More actions');
  await phone.capture('trip-menu');
  await phone.press(/^Merge with the previous trip/);
  await phone.capture('trip-merge');
  await phone.press('Merge');
  await phone.expectText('Trips merged.');
  await phone.press('Edit trip');
  await phone.getButton('Save and confirm').waitFor();
  await phone.capture('trip-editor');
  await phone.press('Save and confirm');
  await phone.getButton('Edit trip').waitFor();
  await phone.expectNoText('Trip to confirm');
  await phone.capture('trip-confirmed');
  await phone.press('Back');

  await phone.press(/^Automatic trips are on/);
  await phone.capture('trips-settings');
  await phone.press(/^Your places/);
  await phone.getButton('Rename Home').waitFor();
  await phone.capture('trips-places');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press('Control panel');
  await phone.press('Replay it slowly, and watch');
  await phone
    .getByText(/^[4-9]\.\d km$/)
    .first()
    .waitFor({ timeout: 60_000 });
  await phone.capture('trips-recording');
});

test('Trips of a new account', async ({ server, openPhone }) => {
  const api = await server.signIn();
  await createVehicle(api);
  const phone = await openPhone(api);
  await phone.openMenuItem('Trips');
  await phone.expectText('No trips yet');
  await phone.capture('trips-empty');
  await setLocationAccess(phone, { backgroundAnswer: 'denied' });
  await phone.press(/^Automatic trips/, 'switch');
  await phone.press('Continue');
  await phone.getButton('Leave automatic trips off').waitFor();
  await phone.capture('trips-permission-denied');
  await phone.press('Back');
  await phone.capture('trips-blocked');
  await setLocationAccess(phone, { background: 'granted' });
  await phone.expectText('Automatic trips are on.');
  await setLocationAccess(phone, { updateMode: null });
  await phone.setOnline(false);
  await phone.expectText('Recording was interrupted');
  await phone.capture('trips-notices');

  await phone.press('Add a trip');
  await phone.capture('trips-add-menu');
  await phone.press(/^Add a past trip/);
  await phone.press('Save');
  await phone.capture('trip-add-error');
  await phone.fill({
    Distance: '1234.5',
    Destination: 'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson',
  });
  await phone.press('Business', 'radio');
  await phone.press('Save');
  await phone.press('Add a trip');
  await phone.press(/^Start a trip now/);
  await phone.press('OK');
  await phone.getButton('Stop trip').waitFor();
  await phone.capture('trips-started-by-hand');
  await phone.press(/^To Saint-Remy/);
  await phone.expectText('There is no route here');
  await phone.capture('trip-without-route');
});

test('Trips of a tradesperson, in miles and with long texts', async ({ server, openPhone }) => {
  test.slow();
  const api = await server.signIn();
  await api.patch('/me', { units: 'mi' });
  const van = {
    type: 'commercial',
    make: 'Mercedes-Benz',
    model: 'Sprinter 317 CDI Long Wheelbase',
  };
  const { id: vehicleId } = await createVehicle(api, van);
  const phone = await openPhone(api, { locale: 'en-US' });
  await turnOnAutoTrips(phone);
  await deliverDailyDrives(phone, 8);
  await phone.press('Trip settings');
  await phone.press(/^Your places/);
  await phone.capture('trips-places-empty');
  await phone.press('Back');
  await phone.press(/^Work hours/);
  await phone.press(/^Use my work hours/, 'switch');
  await phone.press('Sat');
  await phone.press('Sun');
  await phone.capture('trips-work-hours');
  await phone.press('Save');
  await phone.expectText('8 trips marked as business');
  await phone.press('Back');
  await phone.capture('trips-business');

  await phone.getButton('Name the destination').first().click();
  await phone.fill({ Name: 'Riverside Industrial Estate, Unit 14B' });
  await phone.press('Save');
  await phone.getButton('Type a purpose').first().click();
  await phone.fill({ Purpose: 'Emergency replacement of the boiler and of its expansion vessel' });
  await phone.capture('trips-purpose');
  await phone.press('Save');
  await phone.capture('trips-long');
  await phone.press('Confirm several');
  await phone.page.getByRole('checkbox').filter({ hasNotText: 'Riverside' }).first().click();
  await phone.press('Site visit');
  await phone.capture('trips-confirm-week');
  await phone.press(/^Confirm with/);
  await phone.expectText('1 of 1 selected');
  await phone.capture('trips-confirm-rest');
  await phone.press('Back');

  await api.delete(`/vehicles/${vehicleId}`);
  await phone.sync();
  await phone.expectNoText('logged for');
  await phone.capture('trips-no-vehicle');
  await phone.press(/^Month/);
  await phone.capture('trips-months');
  await phone.press(/\d{4}$/, 'radio');
  await phone.press('Personal');
  await phone.capture('trips-no-match');
  await phone.press(/^Month/);
  await phone.press('Any month', 'radio');
  await phone.press('Personal');
  await phone.scroll(400);
  await phone.capture('trips-long-rows');
  await phone.press(/^To Riverside/);
  await phone.capture('trip-long');
  await phone.press('Edit trip');
  await phone.capture('trip-editor-locked');
});
