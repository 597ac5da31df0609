import { useEffect, useEffectEvent, useState } from 'react';

import { useAdapters } from '../context/RuntimeContext';
import { showToast } from '../feedback/toast';
import { useAction } from './useAction';

async function readLocation(location) {
  const permission = await location.getForegroundPermission();
  const position = permission === 'granted' ? await location.getCurrentPosition() : null;
  return { permission, position };
}

/**
 * Reads the position when the screen opens and when the app returns, without prompting; `locate`
 * prompts. `onLocated(position, { isRequested })` runs for the first position and for each `locate`.
 */
export function useUserPosition(onLocated) {
  const { location, appState } = useAdapters();
  // Null until the first reading ends.
  const [reading, setReading] = useState(null);

  const applyReading = useEffectEvent((next) => {
    setReading(next);
    if (next.position && !reading?.position) onLocated(next.position, { isRequested: false });
  });
  useEffect(() => {
    const refresh = () => readLocation(location).then((next) => applyReading(next));
    refresh();
    return appState.subscribeToForeground(refresh);
  }, [location, appState]);

  const locateAction = useAction(async () => {
    await location.requestForegroundPermission();
    const next = await readLocation(location);
    setReading(next);
    if (next.position) {
      onLocated(next.position, { isRequested: true });
    } else if (next.permission === 'granted') {
      showToast('We can’t find your location. Check that location is on.', { isError: true });
    } else {
      const action = { label: 'Settings', onPress: location.openSettings };
      showToast('Kilomark isn’t allowed to use your location.', { action, isError: true });
    }
  });

  return {
    position: reading?.position ?? null,
    isDenied: reading?.permission === 'denied',
    isLocating: reading === null || locateAction.isRunning,
    locate: locateAction.run,
    openSettings: location.openSettings,
  };
}
