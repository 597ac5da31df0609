import { test } from '../support/fixtures.mjs';

test('Garage and vehicle page', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.seedDemo()).api);
  await phone.capture('garage');
  await phone.press('Open menu');
  await phone.capture('drawer');
  await phone.press('Garage', 'menuitem');
  await phone.openVehicle('Renault Clio');
  await phone.capture('vehicle-overview');
  await phone.press('Vehicle menu');
  await phone.capture('vehicle-menu');
  await phone.press('Edit vehicle');
  await phone.capture('vehicle-editor');
  await phone.press('Close');
  await phone.press('History', 'tab');
  await phone.capture('history');
  await phone.press(/^Full tank/);
  await phone.capture('record-detail');
  await phone.press('Back');
  await phone.press('Add record');
  await phone.press(/^Fuel A fill/);
  await phone.fill({ Odometer: '59712', Total: '66.60', Quantity: '37' });
  await phone.capture('record-editor-fuel');
});
