import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from './src/adapters';
import { App } from './src/App';
import { createRuntime } from './src/services/runtime';
import { registerTripTasks } from './src/services/trips/backgroundTasks';

const runtime = createRuntime(
  createDeviceAdapters({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  }),
);

// A background launch mounts no component, so the tasks are defined while this module loads.
registerTripTasks(runtime);

registerRootComponent(() => <App runtime={runtime} />);
