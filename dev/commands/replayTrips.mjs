// Runs the app's trip detector on recorded traces, and prints one JSON line a file.
// Usage: npm run --silent replay-trips -- FILE...
// A file is `{ id, locations }`, with locations as expo-location delivers them.
import { readFileSync } from 'node:fs';

import { toIsoTime } from '../../domain/dates.js';
import { addLocations, INITIAL_DETECTOR_STATE, stopTrip } from '../../domain/trips/detector.js';

function replayTrace(filePath) {
  const { id, locations } = JSON.parse(readFileSync(filePath, 'utf8'));
  if (!Array.isArray(locations)) throw new Error('"locations" must be an array');

  const { state, trips } = addLocations(INITIAL_DETECTOR_STATE, locations);
  return {
    id,
    trips: [...trips, ...stopTrip(state).trips].map(({ start, end, distanceKm }) => ({
      startAt: toIsoTime(start.timeMs),
      endAt: toIsoTime(end.timeMs),
      distanceKm,
    })),
  };
}

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run --silent replay-trips -- FILE...');
  process.exitCode = 1;
}
for (const filePath of filePaths) {
  try {
    console.log(JSON.stringify(replayTrace(filePath)));
  } catch (error) {
    console.error(`Cannot replay ${filePath}: ${error.message}`);
    process.exitCode = 1;
  }
}
