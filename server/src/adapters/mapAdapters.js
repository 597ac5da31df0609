import { createMapFeeds } from '../map/createMapFeeds.js';

export function createMapAdapters({ settings, clock, logger }) {
  const sources = {
    stations: settings.STATIONS_FEED,
    stationNames: settings.STATION_NAMES_FEED,
    chargePoints: settings.CHARGE_POINTS_FEED,
    availability: settings.CHARGE_POINT_STATUS_FEED,
  };
  return { mapFeeds: createMapFeeds({ sources, clock, logger }) };
}
