import { isSameLocation } from './locations.js';

export const QUICK_VEHICLE_COUNT = 2;

/**
 * Returns the latest of `journeys` (newest first) between the same two locations as `journey`, or
 * null. Each has a `start` and an `end`. The same direction is preferred to the way back.
 */
export function findRepeatedJourney(journey, journeys) {
  const findBetween = (start, end) =>
    journeys.find((other) => isSameLocation(other.start, start) && isSameLocation(other.end, end));
  const sameJourney = findBetween(journey.start, journey.end);
  if (sameJourney) return sameJourney;
  const returnJourney = findBetween(journey.end, journey.start);
  return returnJourney ? { ...returnJourney, destination: '' } : null;
}

/** Orders `vehicles` by their count in `usedVehicleIds` (newest first), then by their last use. */
export function rankVehicles(vehicles, usedVehicleIds) {
  const countUses = ({ id }) => usedVehicleIds.filter((usedId) => usedId === id).length;
  const getRecencyIndex = ({ id }) => usedVehicleIds.indexOf(id);
  return [...vehicles].sort(
    (a, b) => countUses(b) - countUses(a) || getRecencyIndex(a) - getRecencyIndex(b),
  );
}

/** Returns the `rankedVehicles` offered as one-tap choices, the suggested one first. */
export function listQuickVehicles(rankedVehicles, suggestedVehicleId) {
  const isSuggested = ({ id }) => id === suggestedVehicleId;
  return [
    ...rankedVehicles.filter(isSuggested),
    ...rankedVehicles.filter((vehicle) => !isSuggested(vehicle)),
  ].slice(0, QUICK_VEHICLE_COUNT);
}

/** Returns the shortest label that tells `vehicle` from the other `vehicles`. */
export function getShortVehicleName(vehicle, vehicles) {
  const isAmbiguous = vehicles.some(
    ({ id, model }) => id !== vehicle.id && model === vehicle.model,
  );
  return isAmbiguous && vehicle.plate ? vehicle.plate : vehicle.model;
}
