import { randomUUID } from 'node:crypto';

import { toIsoTime } from '../../domain/dates';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { createRuntime } from '../../src/services/runtime';
import { signInToDevServer } from '../demo/apiClient.mjs';
import { createStandIns } from '../standIns';
import { createSqliteStandIn } from '../standIns/sqlite';

// A device is `{ runtime, account, adapters }`: the app's services on real SQL and stand-ins.

export function createTestAdapters({ apiUrl, isOnline }) {
  return { ...createStandIns({ apiUrl, isOnline }), sqlite: createSqliteStandIn() };
}

async function signInDevice(adapters, session) {
  const runtime = createRuntime(adapters);
  return { runtime, adapters, account: await runtime.signIn(session) };
}

/** Returns a signed-in device that never reaches a server. `time` sets its clock. */
export function createOfflineDevice({ premium = true, time, user, adapters: overrides } = {}) {
  const adapters = { ...createTestAdapters({ isOnline: false }), ...overrides };
  if (time) adapters.clock.setTime(time);
  return signInDevice(adapters, {
    token: 'offline',
    user: {
      ...DEFAULT_PREFERENCES,
      id: randomUUID(),
      email: 'owner@example.com',
      displayName: '',
      autoTrips: false,
      aiConsentAt: null,
      premiumUntil: premium ? toIsoTime(Date.UTC(2100, 0)) : null,
      ...user,
    },
  });
}

/**
 * Returns a synced device of `email`, by default a new Premium account, on the test run's server or
 * the one at `url`. It also has `email`, and `api`, a direct client of that account.
 */
export async function createDevice({
  email = `${randomUUID()}@example.com`,
  premium = true,
  url = process.env.TEST_SERVER_URL,
} = {}) {
  const api = await signInToDevServer(url, { email, premium });
  const device = await signInDevice(createTestAdapters({ apiUrl: url }), api.session);
  await syncDevices(device);
  return { ...device, email, api };
}

/** Returns the device as it starts after its process was killed: only its storage remains. */
export async function restartDevice(device) {
  await device.account.sync.waitUntilIdle();
  const runtime = createRuntime(device.adapters);
  return { ...device, runtime, account: await runtime.getAccount() };
}

/** Syncs each device in turn, and throws when a sync fails. */
export async function syncDevices(...devices) {
  for (const { account } of devices) {
    await account.sync.requestSync();
    const { errorCode } = account.sync.store.getState();
    if (errorCode) throw new Error(`Sync failed with errorCode ${errorCode}`);
  }
}
