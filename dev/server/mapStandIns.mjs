import { createMapFeeds } from '../../server/src/map/createMapFeeds.js';

/** No feed is configured until `loadDemoMapData` runs, which keeps a test server fast to start. */
export function createMapStandIns({ clock, logger }) {
  return { mapFeeds: createMapFeeds({ clock, logger }) };
}
