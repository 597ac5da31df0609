import { FEED_TYPES } from './feedTypes.js';
import { loadFeed } from './loadFeed.js';

const MIN_RETAINED_SHARE = 0.9;
const FIRST_RETRY_DELAY_MS = 30_000;

function assertNotShrunken(previous, next, shrinkGuardMs) {
  if (!previous || next.loadedAtMs - previous.loadedAtMs >= shrinkGuardMs) return;
  if (next.counts.itemCount < previous.counts.itemCount * MIN_RETAINED_SHARE) {
    throw new Error(
      `Feed shrank from ${previous.counts.itemCount} to ${next.counts.itemCount} items`,
    );
  }
}

/**
 * Holds the last good snapshot, `{ data, counts, loadedAtMs }`, of the feed `feedName`.
 * Without a `source`, the feed stays empty and makes no request.
 */
export function createFeed({ feedName, source, clock, logger, loadSnapshot = loadFeed }) {
  const { refreshIntervalMs, shrinkGuardMs } = FEED_TYPES[feedName];
  const abortController = new AbortController();
  const { signal } = abortController;
  let snapshot = null;
  let failureCount = 0;
  let timer;

  async function refresh() {
    if (!source) return;
    try {
      const loaded = await loadSnapshot({ feedName, source, signal });
      const next = { ...loaded, loadedAtMs: clock.now() };
      assertNotShrunken(snapshot, next, shrinkGuardMs);
      snapshot = next;
      failureCount = 0;
      logger.info({ feedName, ...next.counts }, 'Map feed refreshed');
    } catch (error) {
      failureCount += 1;
      if (!signal.aborted) logger.warn({ feedName, err: error }, 'Map feed refresh failed');
    }
  }

  function getRefreshDelayMs() {
    if (failureCount === 0) return refreshIntervalMs;
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), refreshIntervalMs);
  }

  /** Refreshes now and then on schedule. Resolves after the first attempt; never rejects. */
  async function start() {
    await refresh();
    if (source && !signal.aborted) timer = setTimeout(start, getRefreshDelayMs()).unref();
  }

  function stop() {
    abortController.abort();
    clearTimeout(timer);
  }

  function getStatus() {
    if (!source) return 'notConfigured';
    if (snapshot) return 'ready';
    return failureCount === 0 ? 'loading' : 'unavailable';
  }

  return { start, stop, refresh, getStatus, getSnapshot: () => snapshot };
}
