import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFeed } from '../../src/map/feeds/createFeed.js';

const MINUTE_MS = 60_000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Each load takes the next of `outcomes`, an item count or an Error; the last one repeats. */
function setUpFeed(outcomes, source = 'stations.json') {
  const loadSnapshot = vi.fn(async () => {
    const outcome = outcomes.length > 1 ? outcomes.shift() : outcomes[0];
    if (outcome instanceof Error) throw outcome;
    return { counts: { itemCount: outcome } };
  });
  const logger = { info: vi.fn(), warn: vi.fn() };
  const clock = { now: () => Date.now() };
  const feed = createFeed({ feedName: 'stations', source, clock, logger, loadSnapshot });
  return { feed, loadSnapshot };
}

test.each([
  ['a successful refresh replaces the data', 95, 95],
  ['a failed refresh keeps the last good data', new Error('HTTP 503'), 100],
  ['a shrunken refresh keeps the last good data', 81, 100],
])('%s', async (_, outcome, expectedCount) => {
  const { feed } = setUpFeed([100, outcome]);
  await feed.start();
  await vi.advanceTimersByTimeAsync(15 * MINUTE_MS);
  expect(feed.getSnapshot().counts.itemCount).toBe(expectedCount);
});

test('accepts a feed that stays shrunken for a day', async () => {
  const { feed } = setUpFeed([100, 50]);
  await feed.start();
  await vi.advanceTimersByTimeAsync(25 * 60 * MINUTE_MS);
  expect(feed.getSnapshot().counts.itemCount).toBe(50);
});

test('retries a failure with exponential back-off', async () => {
  const { feed, loadSnapshot } = setUpFeed([new Error('HTTP 503')]);
  await feed.start();
  await vi.advanceTimersByTimeAsync((0.5 + 1 + 2) * MINUTE_MS);
  expect(loadSnapshot).toHaveBeenCalledTimes(4);
});

test('reports loading, then unavailable, then ready', async () => {
  const { feed } = setUpFeed([new Error('HTTP 503'), 100]);
  const statuses = [feed.getStatus()];
  await feed.refresh();
  statuses.push(feed.getStatus());
  await feed.refresh();
  expect([...statuses, feed.getStatus()]).toEqual(['loading', 'unavailable', 'ready']);
});

test('loads nothing without a source', async () => {
  const { feed, loadSnapshot } = setUpFeed([100], null);
  await feed.start();
  expect(loadSnapshot).not.toHaveBeenCalled();
});

test('stop during a refresh cancels the schedule', async () => {
  const { feed } = setUpFeed([100]);
  const firstAttempt = feed.start();
  feed.stop();
  await firstAttempt;
  expect(vi.getTimerCount()).toBe(0);
});
