import { expect } from '@playwright/test';

const SETTLE_DURATION_MS = 600;

/** One phone: a browser page with storage of its own, running the preview. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  // Screens below the top one stay in the page, hidden; these locators skip them.

  getByText(text, options) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Presses the control whose accessible name is `name`, a whole string or a RegExp. */
  async press(name, role = 'button') {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  /** Fills text fields, given as `{ label: text }`. */
  async fill(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  /** Sets the DateField labelled `label` to a YYYY-MM-DD `date`. */
  async pickDate(label, date) {
    await this.press(new RegExp(`^${label}: `));
    await this.fill({ 'YYYY-MM-DD': date });
    await this.press('Done');
  }

  async openMenuItem(label) {
    await this.press('Open menu');
    await this.press(new RegExp(`^${label}`), 'menuitem');
  }

  /** Opens the Garage's vehicle whose name starts with `name`, on `tab` if given. */
  async openVehicle(name, tab) {
    await this.press(new RegExp(`^${name}`));
    if (tab) await this.press(tab, 'tab');
  }

  async expectText(text) {
    await expect(this.getByText(text).first()).toBeVisible();
  }

  async expectNoText(text) {
    await expect(this.getByText(text)).toHaveCount(0);
  }

  async setOnline(isOnline) {
    await this.page.addInitScript(
      (value) => Object.assign(globalThis.kilomarkSettings, { isOnline: value }),
      isOnline,
    );
    await this.page.evaluate(
      (value) => globalThis.kilomark.adapters.network.setOnline(value),
      isOnline,
    );
  }

  /** Waits for a sync, as pull to refresh does. */
  async sync() {
    await this.page.evaluate(async () =>
      (await globalThis.kilomark.getAccount()).sync.requestSync(),
    );
  }

  /** Leaves the requests that match `urlPattern` unanswered, until the returned function is called. */
  async holdRequests(urlPattern) {
    const heldRoutes = [];
    let isHolding = true;
    await this.page.route(urlPattern, (route) =>
      isHolding ? heldRoutes.push(route) : route.continue(),
    );
    return async () => {
      isHolding = false;
      await Promise.all(heldRoutes.map((route) => route.continue()));
    };
  }

  /** Ends the app without warning and starts it again. */
  async restart() {
    await this.page.reload();
  }

  /** Writes output/screenshots/<width>/<name>.png, once queries and animations have ended. */
  async capture(name, { isLoading = false } = {}) {
    await this.page.waitForTimeout(SETTLE_DURATION_MS / 2);
    if (!isLoading)
      await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await this.page.waitForTimeout(SETTLE_DURATION_MS);
    const { width } = this.page.viewportSize();
    await this.page.screenshot({ path: `output/screenshots/${width}/${name}.png` });
  }

  /** Scrolls whatever is in the middle of the screen. */
  async scroll(distance = 2000) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, distance);
  }
}
