import { areApart } from './segments.js';
import { MIN_PROBE_INTERVAL_MS, PROBE_DURATION_MS } from './thresholds.js';

// Away from Wi-Fi, a parked phone gets only coarse fixes, which cannot measure a departure. When
// one shows a move, a probe turns the satellites on for PROBE_DURATION_MS.

/** A tower's position can be wrong for good, so `coarseFix` must differ from the last probe's too. */
export function startsProbe({ lastFix, probeFix }, coarseFix) {
  if (probeFix && coarseFix.timeMs - probeFix.timeMs < MIN_PROBE_INTERVAL_MS) return false;
  return [lastFix, probeFix].every((knownFix) => !knownFix || areApart(knownFix, coarseFix, 0));
}

export function isProbing({ lastTimeMs, probeFix }) {
  return Boolean(probeFix) && lastTimeMs - probeFix.timeMs < PROBE_DURATION_MS;
}
