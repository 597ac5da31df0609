import { toIsoTime } from '../../domain/dates';
import { getLocalValue, setLocalValue } from '../db/localValues';
import { listOldestOutboxEntries } from '../db/outbox';

// Edit times decide which write wins, so they follow the server's clock and never decrease,
// whatever the phone's clock says.

const EDIT_CLOCK_KEY = 'editClock';

async function getEditClock(db) {
  return (await getLocalValue(db, EDIT_CLOCK_KEY)) ?? { offsetMs: 0, lastEditMs: 0 };
}

/** Returns the time of this phone's last edit or sync. */
export async function getLastEditTime(db) {
  return toIsoTime((await getEditClock(db)).lastEditMs);
}

export async function takeEditTime(db, nowMs) {
  const { offsetMs, lastEditMs } = await getEditClock(db);
  const editMs = Math.max(nowMs + offsetMs, lastEditMs + 1);
  await setLocalValue(db, EDIT_CLOCK_KEY, { offsetMs, lastEditMs: editMs });
  return toIsoTime(editMs);
}

/** Stores the offset from `nowMs` to `serverTime`, and returns it. */
export async function calibrateEditClock(db, serverTime, nowMs) {
  const serverMs = Date.parse(serverTime);
  const { lastEditMs } = await getEditClock(db);
  // The server caps each edit time at its own clock, so only a queued edit can be later than it.
  const hasQueuedEdits = (await listOldestOutboxEntries(db, 1)).length > 0;
  const offsetMs = serverMs - nowMs;
  await setLocalValue(db, EDIT_CLOCK_KEY, {
    offsetMs,
    lastEditMs: hasQueuedEdits ? Math.max(lastEditMs, serverMs) : serverMs,
  });
  return offsetMs;
}
