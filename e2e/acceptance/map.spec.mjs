import { createVehicle, expect } from '../support/fixtures.mjs';
import {
  closeSheet,
  dragMap,
  openMapWithLocation,
  setLocationState,
  test,
} from '../support/mapFixtures.mjs';

const listOpenedUrls = ({ page }) =>
  page.evaluate(() => globalThis.kilomark.adapters.linking.openedUrls);

async function signInWithVehicle(server, values) {
  const api = await server.signIn({ premium: true });
  const vehicle = await createVehicle(api, values);
  async function listRecords() {
    const { items } = await api.get(`/vehicles/${vehicle.id}/changes?since=0`);
    return items.filter(({ resource }) => resource === 'record').map(({ data }) => data);
  }
  return { api, listRecords };
}

test('offline, the Map says so, and an expense is saved and syncs on reconnect', async ({
  mapServer,
  openPhone,
}) => {
  const { api, listRecords } = await signInWithVehicle(mapServer);
  const phone = await openPhone(api);
  await phone.setOnline(false);
  await openMapWithLocation(phone);
  await phone.expectText('The map needs a connection');

  await phone.openMenuItem('Garage');
  await phone.press('Expense, Renault Clio');
  await phone.fill({ Amount: '12.50' });
  await phone.press('Save');
  await phone.expectText('1 change will sync later');
  expect(await listRecords()).toEqual([]);

  await phone.openMenuItem('Map');
  await phone.setOnline(true);
  await expect.poll(listRecords).toMatchObject([{ kind: 'expense', amountMinor: 1250 }]);
  await phone.expectText(/^E10 from €/);
  await phone.expectNoText('The map needs a connection');
});

test('the cheapest station opens a fill-up with its name and price', async ({
  mapServer,
  openPhone,
}) => {
  const { api, listRecords } = await signInWithVehicle(mapServer, { fuelType: 'diesel' });
  await createVehicle(api, { make: 'Peugeot', model: '208' });
  const phone = await openPhone(api);
  await openMapWithLocation(phone);
  const marker = phone.getButton(/, cheapest$/).first();
  const [, vendor, price] = /^(.+), €(.+), /.exec(await marker.getAttribute('aria-label'));
  await phone.expectText(`Diesel from €${price}`);

  await marker.click();
  await phone.press('Log a fill-up here');
  await phone.press(/^Renault Clio/, 'radio');
  await phone.fill({ Quantity: '10' });
  await phone.press('Save');
  await expect
    .poll(listRecords)
    .toMatchObject([{ vendor, energyType: 'diesel', amountMinor: Math.round(price * 1000) }]);
});

test('a professional can be called, and Navigate remembers its app', async ({
  mapServer,
  openPhone,
}) => {
  const phone = await openPhone((await signInWithVehicle(mapServer)).api);
  await openMapWithLocation(phone);
  await phone.press('Professionals', 'radio');
  await phone.press('Profession: All');
  await phone.press('Tyre shop', 'radio');
  await phone.press('Show list');
  await phone.expectNoText(/^Garage d/);

  await phone
    .getButton(/^Pneus /)
    .first()
    .click();
  await phone.press('Call');
  await phone.press('Navigate');
  await phone.press('Waze', 'radio');
  await expect(phone.getButton('Navigate · Waze')).toBeVisible();
  await closeSheet(phone);
  await phone
    .getButton(/^Pneus /)
    .nth(1)
    .click();
  await phone.press('Navigate · Waze');
  const wazeUrl = expect.stringMatching(/^waze:/);
  await expect
    .poll(() => listOpenedUrls(phone))
    .toEqual([expect.stringMatching(/^tel:046571/), wazeUrl, wazeUrl]);
});

test('Search this area follows the map, which reopens there without location', async ({
  mapServer,
  openPhone,
}) => {
  const phone = await openPhone((await signInWithVehicle(mapServer, { fuelType: 'electric' })).api);
  await openMapWithLocation(phone);
  const resultCount = phone.getByText(/^\d+ charging stations$/);
  const initialText = await resultCount.textContent();

  await dragMap(phone, 170);
  await phone.press('Search this area');
  await expect(resultCount).not.toHaveText(initialText);
  const movedText = await resultCount.textContent();

  // A sync ends after the queued write of the area.
  await phone.sync();
  await phone.restart();
  await phone.getButton('Add vehicle').waitFor();
  await setLocationState(phone, { foreground: 'denied' });
  await phone.openMenuItem('Map');
  await expect(resultCount).toHaveText(movedText);
});
