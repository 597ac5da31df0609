import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createChargePointFeeds } from './syntheticChargePoints.mjs';
import { createStationFeeds } from './syntheticStations.mjs';
import { DEMO_CITIES } from './syntheticValues.mjs';

const STATIONS_PER_CITY = 60;
const CHARGING_SITES_PER_CITY = 230;

/** Writes the four map feeds, in their real formats, and returns their paths by feed name. */
export function writeSyntheticFeeds({ outputDirectory, nowMs, cities = DEMO_CITIES }) {
  const texts = {
    ...createStationFeeds({ cities, countPerCity: STATIONS_PER_CITY, nowMs }),
    ...createChargePointFeeds({ cities, countPerCity: CHARGING_SITES_PER_CITY, nowMs }),
  };
  mkdirSync(outputDirectory, { recursive: true });
  const sources = {};
  for (const [feedName, text] of Object.entries(texts)) {
    sources[feedName] = join(
      outputDirectory,
      `${feedName}.${feedName === 'stations' ? 'json' : 'csv'}`,
    );
    writeFileSync(sources[feedName], text);
  }
  return sources;
}
