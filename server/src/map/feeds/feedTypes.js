import { DAY_MS } from '../../../../domain/dates.js';
import { CONNECTOR_TYPES } from '../../../../domain/map/connectors.js';
import { STATION_FUEL_KEYS } from '../../../../domain/map/fuels.js';
import { readAvailability } from '../chargePoints/readAvailability.js';
import { readChargePoints } from '../chargePoints/readChargePoints.js';
import { readStationNames } from '../stations/readStationNames.js';
import { readStations } from '../stations/readStations.js';
import { openLookupTable, packLookupTable } from './lookupTable.js';
import { openSpatialIndex, packSpatialIndex } from './spatialIndex.js';

const MINUTE_MS = 60_000;

const LOOKUP_STORAGE = {
  countItems: (valuesByKey) => valuesByKey.size,
  packItems: packLookupTable,
  openBuffers: openLookupTable,
};

function createSpatialStorage(tagging) {
  return {
    countItems: (places) => places.length,
    packItems: (places) => packSpatialIndex(places, tagging),
    openBuffers: (buffers) => openSpatialIndex(buffers, tagging),
  };
}

/**
 * `readItems(chunks, report)` and `packItems` run in a worker, `openBuffers` on the main thread.
 * A shrunken feed is accepted once the data that it replaces is `shrinkGuardMs` old.
 */
export const FEED_TYPES = {
  stations: {
    readItems: readStations,
    refreshIntervalMs: 15 * MINUTE_MS,
    shrinkGuardMs: DAY_MS,
    ...createSpatialStorage({
      allTags: STATION_FUEL_KEYS,
      listTags: ({ prices, shortages }) =>
        STATION_FUEL_KEYS.filter((fuel) => prices[fuel] !== null || shortages.includes(fuel)),
    }),
  },
  stationNames: {
    readItems: readStationNames,
    refreshIntervalMs: DAY_MS,
    shrinkGuardMs: 14 * DAY_MS,
    ...LOOKUP_STORAGE,
  },
  chargePoints: {
    readItems: readChargePoints,
    refreshIntervalMs: DAY_MS,
    shrinkGuardMs: 14 * DAY_MS,
    ...createSpatialStorage({
      allTags: CONNECTOR_TYPES,
      listTags: ({ connectors }) => connectors.map(({ type }) => type),
    }),
  },
  availability: {
    readItems: readAvailability,
    refreshIntervalMs: 3 * MINUTE_MS,
    shrinkGuardMs: 10 * MINUTE_MS,
    ...LOOKUP_STORAGE,
  },
};
