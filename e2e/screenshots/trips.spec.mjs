import { createVehicle, test } from '../support/fixtures.mjs';
import { setLocationAccess, WITH_CONTROL_PANEL } from '../support/trips.mjs';

test('Trips of the demo account', async ({ server, openPhone }) => {
  test.slow();
  const phone = await openPhone((await server.seedDemo()).api, WITH_CONTROL_PANEL);
  await phone.page.addStyleTag({ content: '[aria-label="Control panel"] { opacity: 0 }' });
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
  await phone.press('Back');
  await phone.press(/^Your places/);
  await phone.getButton('Rename Home').waitFor();
  await phone.capture('trips-places');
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
