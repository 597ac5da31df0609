import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createRuntime } from '../src/services/runtime';
import { registerTripTasks } from '../src/services/trips/backgroundTasks';
import { ControlPanel } from './controlPanel/ControlPanel';
import { seedDemoRoutesOnSignIn } from './demo/seedRecordedTrips';
import { devSettings } from './settings';

// Each branch loads modules that only its platform can evaluate.
const { createAdapters } =
  Platform.OS === 'web' ? require('./previewAdapters') : require('./phoneAdapters');

const runtime = createRuntime(createAdapters(devSettings));
registerTripTasks(runtime);
if (devSettings.showsControlPanel) seedDemoRoutesOnSignIn(runtime);

// The acceptance tests and the debugger's console reach the stand-ins through this.
globalThis.kilomark = runtime;

registerRootComponent(() => (
  <>
    <App runtime={runtime} />
    {devSettings.showsControlPanel ? <ControlPanel runtime={runtime} /> : null}
  </>
));
