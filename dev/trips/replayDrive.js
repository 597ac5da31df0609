import { enableAutoTrips } from '../../src/services/trips/autoTrips';
import { handleLocations } from '../../src/services/trips/backgroundTasks';
import { generateLocations, PARKING, TOWN_DRIVE, UNOBSERVED_RETURN_MS } from './syntheticDrive';

const BATCH_SIZE = 30;

/**
 * Turns automatic trips on, and feeds a town drive of 12 km to the background task's handler.
 * The clock follows the fixes, so the trip lies after the vehicle's last reading.
 */
export async function replayTownDrive(runtime, { batchDelayMs = 0 } = {}) {
  const { clock } = runtime.adapters;
  await enableAutoTrips(await runtime.getAccount());
  clock.advance(UNOBSERVED_RETURN_MS);
  const locations = generateLocations([...TOWN_DRIVE, PARKING], { startMs: clock.now() });
  for (let index = 0; index < locations.length; index += BATCH_SIZE) {
    const batch = locations.slice(index, index + BATCH_SIZE);
    clock.advance(Math.max(0, batch.at(-1).timestamp - clock.now()));
    await handleLocations(runtime, batch);
    await new Promise((resolve) => setTimeout(resolve, batchDelayMs));
  }
}
