import { toLocalDate } from '../../domain/dates.js';
import { createVehicle, expect, test } from '../support/fixtures.mjs';

const listPresented = ({ page }) =>
  page.evaluate(() => globalThis.kilomark.adapters.notifications.store.getState().presented);

test('a record within 1,000 km makes a reminder due and sends a notification that opens it', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: false });
  const vehicle = await createVehicle(api, { odometer: 58_900 });
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio', 'Reminders');
  await phone.press('Add reminder');
  await phone.fill({ 'Remind me of': 'Oil change', 'Due at odometer': '60,000' });
  await phone.press('Save');
  await phone.expectText('In 1,100 km');
  expect(await listPresented(phone)).toEqual([]);

  await phone.press('Back');
  await phone.press(/Mileage/);
  await phone.fill({ Odometer: '59100' });
  await phone.press('Save');

  await phone.expectText('Oil change in 900 km');
  await expect
    .poll(() => listPresented(phone))
    .toMatchObject([{ title: 'Oil change in 900\u00a0km' }]);
  await phone.sync();
  expect((await api.get(`/vehicles/${vehicle.id}/reminders`)).items[0].status).toBe('due');

  await phone.page.evaluate(
    (notification) => globalThis.kilomark.adapters.notifications.pressNotification(notification),
    (await listPresented(phone))[0],
  );
  await phone.expectText('Due soon');
});

test('Mark done, offline, adds the service and reschedules from it', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: false });
  const { id: vehicleId } = await createVehicle(api, { odometer: 59_500 });
  await api.post('/reminders', {
    vehicleId,
    title: 'Oil change',
    dueOdometer: 60_000,
    intervalKm: 15_000,
  });
  const phone = await openPhone(api);
  await phone.setOnline(false);
  await phone.openVehicle('Renault Clio');
  await phone.press(/^Oil change/);
  await phone.press('Mark done');
  await phone.fill({ Odometer: '61200', Amount: '129' });
  await phone.press('Save');

  await phone.expectText('76,200 km');
  await phone.press('Back');
  await phone.press('History', 'tab');
  await phone.expectText('€129.00');
});

test('the 3D model loads with its tab, draws on demand, and opens a tapped part', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn({ premium: true });
  const { id } = await createVehicle(api, { odometer: 62_000 });
  const service = { date: toLocalDate(Date.now()), odometer: 50_000, partIds: ['engine_oil'] };
  await api.createRecords(id, [{ kind: 'maintenance', ...service }]);
  const phone = await openPhone(api);
  const { page } = phone;
  await phone.openVehicle('Renault Clio');
  expect(await page.evaluate(() => globalThis.__THREE__), "three's revision").toBeUndefined();

  await page.evaluate(() => {
    const { prototype } = globalThis.WebGL2RenderingContext;
    const { clear } = prototype;
    globalThis.frameCount = 0;
    prototype.clear = function countFrame(mask) {
      globalThis.frameCount += 1;
      clear.call(this, mask);
    };
  });
  const getFrameCount = () => page.evaluate(() => globalThis.frameCount);
  await phone.press('Parts', 'tab');
  await expect.poll(getFrameCount).toBeGreaterThan(0);
  await page.evaluate(async () => {
    for (let index = 0; index < 30; index += 1) await new Promise(requestAnimationFrame);
  });
  expect(await getFrameCount()).toBeLessThan(6);

  const model = page.getByRole('img', { name: /^3D model/ });
  const { width, height } = await model.boundingBox();
  await model.click({ position: { x: width * 0.73, y: height * 0.5 } });
  await phone.expectText('of its life used');
  await expect(page.getByRole('heading', { name: 'Engine oil' })).toBeVisible();
});

test('a service completes the reminder that it names and the one selected', async ({
  server,
  openPhone,
}) => {
  const api = await server.signIn();
  const { id: vehicleId } = await createVehicle(api);
  await api.post('/reminders', {
    vehicleId,
    title: 'Oil change',
    partId: 'engine_oil',
    dueOdometer: 50_500,
    intervalKm: 15_000,
  });
  await api.post('/reminders', { vehicleId, title: 'Brakes', dueOdometer: 50_900 });
  const phone = await openPhone(api);
  await phone.openVehicle('Renault Clio');
  await phone.press('Add record');
  await phone.press(/^Maintenance/);
  await phone.fill({ 'What was done': 'Oil change and wipers', Odometer: '50400' });
  await expect(phone.getButton(/^Oil change$/)).toHaveAttribute('aria-selected', 'true');
  await phone.press('Brakes');
  await phone.press('Save');
  await phone.expectText('2 reminders marked done');
  await phone.expectText(/Due at 65,400/);
});
