import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createViewStandIns } from '../standIns/views';
import { createOfflineDevice } from './devices';

/** Renders the whole app, offline, on the Garage. `prepare(device)` fills the logbook first. */
export async function renderApp({ prepare, ...deviceOptions } = {}) {
  const device = await createOfflineDevice({ adapters: createViewStandIns(), ...deviceOptions });
  await prepare?.(device);
  render(<App runtime={device.runtime} />);
  await screen.findByRole('button', { name: 'Add vehicle' });
  return device;
}
