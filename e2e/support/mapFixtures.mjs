import { loadDemoMapData } from '../../dev/mapData/loadDemoMapData.mjs';
import { expect, test as base } from './fixtures.mjs';

export const test = base.extend({
  /** The server, with the synthetic professionals, stations and charge points. */
  mapServer: async ({ server }, provide, testInfo) => {
    await loadDemoMapData(server.context, testInfo.outputPath('feeds'));
    await provide(server);
  },
});

/** Sets fields of the location stand-in, such as `foreground` and `position`. */
export function setLocationState(phone, state) {
  return phone.page.evaluate(
    (values) => globalThis.kilomark.adapters.location.store.setState(values),
    state,
  );
}

export async function openMapWithLocation(phone) {
  await setLocationState(phone, { foreground: 'granted' });
  await phone.openMenuItem('Map');
}

export async function dragMap({ page }, distance) {
  const { x, y, width, height } = await page.getByTestId('map-view').boundingBox();
  await page.mouse.move(x + width / 2, y + height * 0.7);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height * 0.7, { steps: 4 });
  await page.mouse.up();
}

/** Presses the backdrop until the detail sheet has closed; a closing chooser can take a press. */
export async function closeSheet({ page }) {
  await expect(async () => {
    await page.mouse.click(page.viewportSize().width / 2, 10);
    await expect(page.getByRole('button', { name: /^Navigate/ })).toHaveCount(0, { timeout: 1000 });
  }).toPass();
}
