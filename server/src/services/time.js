import { toIsoTime } from '../../../domain/dates.js';

export function getCurrentInstant({ clock }) {
  return toIsoTime(clock.now());
}

/** Returns a client's `instant` in milliseconds, capped at the server's clock, its default. */
export function capClientTimeMs({ clock }, instant) {
  const nowMs = clock.now();
  return instant === undefined ? nowMs : Math.min(Date.parse(instant), nowMs);
}
