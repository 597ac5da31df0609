import { useEffect, useState } from 'react';

import { useAdapters } from '../context/RuntimeContext';

/** Counts down from `durationSeconds` by the clock, so that time in the background counts too. */
export function useCountdown(durationSeconds) {
  const { clock } = useAdapters();
  const [startMs, setStartMs] = useState(clock.now);
  const [nowMs, setNowMs] = useState(startMs);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor((nowMs - startMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restart() {
    setStartMs(clock.now());
    setNowMs(clock.now());
  }

  return { remainingSeconds, restart };
}
