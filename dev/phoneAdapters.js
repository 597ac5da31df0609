import { createDeviceAdapters } from '../src/adapters';
import { createBillingStandIn } from './standIns/billing';
import { createClockStandIn } from './standIns/clock';
import { createNetworkStandIn } from './standIns/network';

/** The phone's real adapters, with the fake store, an offline switch and an adjustable clock. */
export function createAdapters(settings) {
  const adapters = createDeviceAdapters(settings);
  const { network, transport } = createNetworkStandIn({ apiUrl: settings.apiUrl });
  adapters.network.subscribe(network.setOnline);
  return {
    ...adapters,
    network,
    transport,
    clock: createClockStandIn(),
    billing: createBillingStandIn(),
  };
}
