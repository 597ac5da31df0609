import axios, { AxiosError } from 'axios';
import { createStore } from 'zustand/vanilla';

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/**
 * Returns the `network` and `transport` adapters, with a switch that cuts both.
 * A test can replace `network.intercept(config, send)` to inspect, fail or lose a request.
 */
export function createNetworkStandIn({ apiUrl, isOnline = true }) {
  const store = createStore(() => ({ isOnline }));
  const send = axios.getAdapter(axios.defaults.adapter);
  const network = {
    store,
    intercept: (config) => send(config),
    setOnline: (value) => store.setState({ isOnline: value }),
    subscribe(listener) {
      listener(store.getState().isOnline);
      return store.subscribe((state) => listener(state.isOnline));
    },
  };

  async function sendWhenOnline(config) {
    if (!store.getState().isOnline) throw createNetworkError(config);
    return network.intercept(config, send);
  }

  return { network, transport: { baseURL: apiUrl, adapter: sendWhenOnline } };
}
