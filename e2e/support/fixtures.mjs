import { test as base, expect } from '@playwright/test';

import { signInToDevServer } from '../../dev/demo/apiClient.mjs';
import { seedDemoAccount } from '../../dev/demo/seedDemoAccount.mjs';
import { startDevServer } from '../../dev/server/startDevServer.mjs';
import { Phone } from './Phone.mjs';

// What the browser itself logs for a refused request or an API that it lacks.
const IGNORED_ERROR_PATTERN = /Failed to load resource|BackHandler is not supported on web/;

function preparePage({ settings, session }) {
  globalThis.kilomarkSettings = settings;
  // Only the first load signs in, so that a test can sign out and restart.
  if (session && !sessionStorage.getItem('hasStarted')) {
    localStorage.setItem('session', JSON.stringify(session));
  }
  sessionStorage.setItem('hasStarted', 'true');
}

export const test = base.extend({
  /** Entries that replace those of the server's context; set them with `test.use`. */
  serverOverrides: [{}, { option: true }],

  /** The real server on an in-memory database, with `signIn({ email, premium })` and `seedDemo()`. */
  server: async ({ serverOverrides }, provide) => {
    const server = await startDevServer(serverOverrides);
    await provide({
      ...server,
      signIn: (options) =>
        signInToDevServer(server.url, { email: 'owner@example.com', ...options }),
      seedDemo: () => seedDemoAccount(server.url),
    });
    await server.close();
  },

  /**
   * `openPhone(api, settings)` starts a new phone, signed in as the client `api` and synced, or
   * signed out without one. An error in its console fails the test.
   */
  openPhone: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];

    await provide(async (api, { locale, ...settings } = {}) => {
      const context = await browser.newContext(locale ? { locale } : {});
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        const isError = message.type() === 'error' && !IGNORED_ERROR_PATTERN.test(message.text());
        if (isError) errors.push(message.text());
      });
      await page.addInitScript(preparePage, {
        settings: { apiUrl: server.url, showsControlPanel: false, ...settings },
        session: api?.session,
      });
      await page.goto('/');
      const phone = new Phone(page);
      await phone.getButton(api ? 'Add vehicle' : 'Send my code').waitFor({ timeout: 60_000 });
      if (api) await phone.sync();
      return phone;
    });

    const testErrors = [...errors];
    await Promise.all(contexts.map((context) => context.close()));
    expect(testErrors, 'errors in the console').toEqual([]);
  },
});

/** Creates a vehicle on the server for the client `api`. */
export function createVehicle(api, values) {
  const defaults = {
    type: 'car',
    make: 'Renault',
    model: 'Clio',
    fuelType: 'petrol',
    odometer: 50_000,
  };
  return api.post('/vehicles', { ...defaults, ...values });
}

export { expect };
