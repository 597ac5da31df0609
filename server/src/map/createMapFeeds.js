import { toIsoTime } from '../../../domain/dates.js';
import { doBoundsIntersect } from '../../../domain/map/bounds.js';
import { createStatusFinder, joinAvailability } from './chargePoints/joinAvailability.js';
import { CREDITS } from './credits.js';
import { createFeed } from './feeds/createFeed.js';
import { FEED_TYPES } from './feeds/feedTypes.js';
import { getParisWeekTime } from './parisTime.js';
import { isStationOpen } from './stations/openingHours.js';

const UNKNOWN_STATION_NAME = { name: null, brand: null };

function searchFeed(feed, { bounds, tag, toItem, credits }) {
  const snapshot = feed.getSnapshot();
  const { places, isTruncated } = snapshot?.data.searchPlaces(bounds, tag) ?? {
    places: [],
    isTruncated: false,
  };
  return {
    status: feed.getStatus(),
    items: places.map(toItem),
    isTruncated,
    isOutsideCoverage: snapshot !== null && !doBoundsIntersect(bounds, snapshot.data.coverage),
    updatedAt: snapshot && toIsoTime(snapshot.loadedAtMs),
    credits: snapshot ? credits : [],
  };
}

/**
 * Keeps stations and charge points in memory and searches them, so that no position leaves the
 * server. `sources` maps keys of FEED_TYPES to a URL or a file path; each is optional.
 */
export function createMapFeeds({ sources = {}, clock, logger }) {
  const feeds = Object.fromEntries(
    Object.keys(FEED_TYPES).map((feedName) => [
      feedName,
      createFeed({ feedName, source: sources[feedName], clock, logger }),
    ]),
  );

  function searchStations({ bounds, fuel }) {
    const names = feeds.stationNames.getSnapshot()?.data;
    const weekTime = getParisWeekTime(clock.now());
    return searchFeed(feeds.stations, {
      bounds,
      tag: fuel,
      credits: names ? [CREDITS.fuelPrices, CREDITS.openStreetMap] : [CREDITS.fuelPrices],
      toItem: ({ weekSlots, ...station }) => ({
        ...station,
        ...(names?.findValue(station.id) ?? UNKNOWN_STATION_NAME),
        currency: 'EUR',
        isOpen: isStationOpen({ isAlwaysOpen: station.isAlwaysOpen, weekSlots }, weekTime),
      }),
    });
  }

  function searchChargePoints({ bounds, connector }) {
    const findStatus = createStatusFinder(feeds.availability.getSnapshot(), clock.now());
    return searchFeed(feeds.chargePoints, {
      bounds,
      tag: connector,
      credits: [CREDITS.chargePoints],
      toItem: (site) => joinAvailability(site, findStatus),
    });
  }

  return {
    searchStations,
    searchChargePoints,
    /** Resolves once each feed has been attempted; later refreshes run on schedule. */
    start: () => Promise.all(Object.values(feeds).map((feed) => feed.start())),
    stop: () => Object.values(feeds).forEach((feed) => feed.stop()),
  };
}
