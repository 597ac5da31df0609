import { useStore } from 'zustand';

import { SwitchRow } from '../../src/components/SwitchRow';
import { PanelSection } from './PanelSection';

function CameraSwitch({ store }) {
  const { isCameraAllowed } = useStore(store);
  return (
    <PanelSection title="Documents">
      <SwitchRow
        title="Camera permission"
        value={isCameraAllowed}
        onChange={(value) => store.setState({ isCameraAllowed: value })}
      />
    </PanelSection>
  );
}

/** On a phone the real picker runs, and the system's settings hold the permission. */
export function DocumentsSection({ runtime }) {
  const { store } = runtime.adapters.imagePicker;
  return store ? <CameraSwitch store={store} /> : null;
}
