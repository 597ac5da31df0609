import { eq } from 'drizzle-orm';

import { feedCursors } from './schema/sync';

/** The feed of the user's own trip summaries. Every other feed's id is its vehicle's id. */
export const OWN_TRIPS_FEED_ID = 'ownTrips';

export async function getFeedCursor(db, feedId) {
  const row = await db.select().from(feedCursors).where(eq(feedCursors.feedId, feedId)).get();
  return row?.revision ?? 0;
}

export async function setFeedCursor(db, feedId, revision) {
  await db
    .insert(feedCursors)
    .values({ feedId, revision })
    .onConflictDoUpdate({ target: feedCursors.feedId, set: { revision } });
}

export async function resetFeedCursor(db, feedId) {
  await db.delete(feedCursors).where(eq(feedCursors.feedId, feedId));
}

export async function resetAllFeedCursors(db) {
  await db.delete(feedCursors);
}
