/** A running clock that `advance` and `setTime` move. */
export function createClockStandIn() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}
