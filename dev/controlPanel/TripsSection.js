import { useStore } from 'zustand';

import { ListRow } from '../../src/components/ListRow';
import { useAction } from '../../src/hooks/useAction';
import { replayTownDrive } from '../trips/replayDrive';
import { NotificationTray } from './NotificationTray';
import { PanelSection } from './PanelSection';
import { PermissionSwitches } from './PermissionSwitches';

/** The drive then takes about 10 seconds, long enough to watch the live card. */
const WATCHED_BATCH_DELAY_MS = 400;

export function TripsSection({ runtime, onClose }) {
  const { adapters } = runtime;
  const isSignedIn = useStore(runtime.store, ({ account }) => account !== null);
  const replay = useAction((options) => replayTownDrive(runtime, options));

  function watchDrive() {
    onClose();
    replay.run({ batchDelayMs: WATCHED_BATCH_DELAY_MS });
  }

  // A phone has its own notification tray and Settings.
  const hasStandIns = Boolean(adapters.notifications.store);
  return (
    <>
      {isSignedIn ? (
        <PanelSection title="Trips">
          <ListRow
            title="Replay a 12 km town drive"
            subtitle="Turns automatic trips on, and moves the clock an hour on"
            onPress={() => replay.run()}
          />
          <ListRow title="Replay it slowly, and watch" hasDivider onPress={watchDrive} />
        </PanelSection>
      ) : null}
      {hasStandIns ? (
        <NotificationTray notifications={adapters.notifications} onClose={onClose} />
      ) : null}
      {hasStandIns ? <PermissionSwitches adapters={adapters} /> : null}
    </>
  );
}
