import { AxiosError } from 'axios';

import { createNetworkError } from '../standIns/network';

/** Replaces the device's next request other than a GET with `handle(config, send)`. */
function interceptNextWrite({ adapters: { network } }, handle) {
  let isArmed = true;
  network.intercept = (config, send) => {
    if (!isArmed || config.method === 'get') return send(config);
    isArmed = false;
    return handle(config, send);
  };
}

/** The server receives the device's next write, but its response never arrives. */
export function loseNextResponse(device) {
  interceptNextWrite(device, async (config, send) => {
    await send(config).catch(() => {});
    throw createNetworkError(config);
  });
}

/**
 * Holds the response to the device's next request that `isMatch(config)`. Resolves, once the server
 * has answered, to the function that delivers it.
 */
export function holdNextResponse({ adapters: { network } }, isMatch) {
  const { intercept } = network;
  return new Promise((resolveHeld) => {
    network.intercept = async (config, send) => {
      if (!isMatch(config)) return send(config);
      network.intercept = intercept;
      const response = await send(config);
      await new Promise(resolveHeld);
      return response;
    };
  });
}

function createStatusError(config, status, code) {
  const response = { status, config, data: code ? { error: { code, message: code } } : '<html>' };
  return new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** Each request that `isMatch(config)` is answered with `status`; without `code`, as by a proxy. */
export function refuseRequests({ adapters: { network } }, isMatch, status, code) {
  network.intercept = async (config, send) => {
    if (isMatch(config)) throw createStatusError(config, status, code);
    return send(config);
  };
}

/** The device's next write is answered with `status` and never reaches the server. */
export function refuseNextWrite(device, status, code) {
  interceptNextWrite(device, async (config) => {
    throw createStatusError(config, status, code);
  });
}

/** Runs `edit(account)` with the device offline, and reconnects without syncing. */
export async function editOffline({ account, adapters }, edit) {
  adapters.network.setOnline(false);
  const result = await edit(account);
  await account.sync.waitUntilIdle();
  adapters.network.setOnline(true);
  return result;
}
