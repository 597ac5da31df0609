import { useStore } from 'zustand';

import { DAY_MS } from '../../domain/dates';
import { ListRow } from '../../src/components/ListRow';
import { SwitchRow } from '../../src/components/SwitchRow';
import { PanelSection } from './PanelSection';

export function DeviceSection({ runtime, onClose }) {
  const { network, clock, appState } = runtime.adapters;
  const { isOnline } = useStore(network.store);

  function advanceClock() {
    clock.advance(30 * DAY_MS);
    // On a phone the app notices the new date when it next comes to the foreground.
    appState.enterForeground?.();
    onClose();
  }

  return (
    <PanelSection title="Device">
      <SwitchRow title="Network" value={isOnline} onChange={network.setOnline} />
      <ListRow title="Move the clock 30 days on" hasDivider onPress={advanceClock} />
    </PanelSection>
  );
}
