import { createMapFeeds } from '../../server/src/map/createMapFeeds.js';
import { importProfessionals } from '../../server/src/services/map/importProfessionals.js';
import { createProfessionalsCsv } from './syntheticProfessionals.mjs';
import { DEMO_CITIES } from './syntheticValues.mjs';
import { writeSyntheticFeeds } from './writeSyntheticFeeds.mjs';

const PROFESSIONALS_PER_CITY = 110;

/** Gives a dev server's `context` synthetic professionals, and feeds written to `outputDirectory`. */
export async function loadDemoMapData(context, outputDirectory) {
  const { clock, logger } = context;
  const csv = createProfessionalsCsv({ cities: DEMO_CITIES, countPerCity: PROFESSIONALS_PER_CITY });
  importProfessionals(context, Buffer.from(csv));

  const sources = writeSyntheticFeeds({ outputDirectory, nowMs: clock.now() });
  context.mapFeeds.stop();
  context.mapFeeds = createMapFeeds({ sources, clock, logger });
  await context.mapFeeds.start();
}
