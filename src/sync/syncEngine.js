import { createStore } from 'zustand/vanilla';

import { ApiError } from '../api/client';
import { fetchUser } from '../api/user';
import { fetchVehicles } from '../api/vehicles';
import { countOutboxEntries } from '../db/outbox';
import { calibrateEditClock } from './editClock';
import { isServerRestored, reconcileServerIdentity } from './epoch';
import { pullChanges } from './pull';
import { pushOutbox } from './push';
import { repeatRevocations } from './revocations';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Writes on this topic change nothing that a screen reads. */
const BOOKKEEPING_TOPIC = 'syncBookkeeping';

export function getRetryDelayMs(failureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Returns a server failure as `serverError`, so that an entry that keeps failing stops no pull. */
async function attemptPush(context) {
  try {
    return await pushOutbox(context);
  } catch (error) {
    if (error.status >= 500) return { serverError: error };
    throw error;
  }
}

async function syncOnce(context) {
  const { database, http, clock } = context;
  // The list comes first: its epoch decides what has to be pushed.
  let vehicleList = await fetchVehicles(http);
  const { epoch, serverTime } = vehicleList;
  const receivedMs = clock.now();
  if (await isServerRestored(database.reader, epoch)) await repeatRevocations(context);
  const clockOffsetMs = await database.write(
    async (db) => {
      await reconcileServerIdentity(db, context, vehicleList);
      return calibrateEditClock(db, serverTime, receivedMs);
    },
    { topic: BOOKKEEPING_TOPIC },
  );

  const { sentCount, holdMs, serverError } = await attemptPush(context);
  if (serverError || sentCount > 0) vehicleList = await fetchVehicles(http);
  if (vehicleList.epoch !== epoch) return syncOnce(context);
  await pullChanges(context, await fetchUser(http), vehicleList);
  if (serverError) throw serverError;
  return { holdMs, clockOffsetMs };
}

/**
 * Runs one sync at a time. `store` holds `isSyncing`, `isOnline`, `errorCode` (null after a
 * success), `completedCount` and `clockOffsetMs` (the server's clock minus the phone's).
 */
export function createSyncEngine(context, { network, appState }) {
  const store = createStore(() => ({
    isSyncing: false,
    isOnline: true,
    errorCode: null,
    completedCount: 0,
    clockOffsetMs: 0,
  }));
  let activeRun = null;
  let isRequested = false;
  let isStarted = false;
  let failureCount = 0;
  let timer = null;

  function scheduleSync(delayMs) {
    if (isStarted) timer = setTimeout(requestSync, delayMs);
  }

  async function attemptSync() {
    clearTimeout(timer);
    try {
      const { holdMs, clockOffsetMs } = await syncOnce(context);
      failureCount = 0;
      const completedCount = store.getState().completedCount + 1;
      store.setState({ errorCode: null, completedCount, clockOffsetMs });
      if (holdMs > 0) scheduleSync(holdMs);
      // The pull can queue a delete that a restore undid.
      else if ((await countOutboxEntries(context.database.reader)) > 0) isRequested = true;
    } catch (error) {
      if (!(error instanceof ApiError)) console.error('Sync failed', error);
      failureCount += 1;
      store.setState({ errorCode: error instanceof ApiError ? error.code : 'local_failure' });
      if (error.status !== 401) scheduleSync(getRetryDelayMs(failureCount));
    }
  }

  async function runWhileRequested() {
    store.setState({ isSyncing: true });
    while (isRequested) {
      isRequested = false;
      await attemptSync();
    }
    activeRun = null;
    store.setState({ isSyncing: false });
  }

  /** Resolves after a sync that began after this call. It never rejects: see `errorCode`. */
  function requestSync() {
    isRequested = true;
    activeRun ??= Promise.resolve().then(runWhileRequested);
    return activeRun;
  }

  /** Syncs now, on reconnect and on foreground, and retries failures. Returns the stop function. */
  function start() {
    isStarted = true;
    const stopWatchingNetwork = network.subscribe((isOnline) => {
      const isReconnected = isOnline && !store.getState().isOnline;
      store.setState({ isOnline });
      if (isReconnected) requestSync();
    });
    const stopWatchingAppState = appState.subscribeToForeground(requestSync);
    requestSync();
    return function stop() {
      isStarted = false;
      clearTimeout(timer);
      stopWatchingNetwork();
      stopWatchingAppState();
    };
  }

  return { store, requestSync, start, waitUntilIdle: async () => activeRun };
}
