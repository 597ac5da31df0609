import { createReport } from '../../domain/allowance/report';
import { loadAllowanceYear } from '../../src/services/allowance/allowance';
import { restoreTrips } from '../../src/services/trips/tripRestore';
import { generateBusinessTrips } from '../demo/businessTrips.mjs';

export const TRAVEL_YEAR = 2025;

/** Adds a confirmed trip for each of `distancesKm`. `values` replace fields of every trip. */
export function addBusinessTrips(account, vehicle, { year = TRAVEL_YEAR, distancesKm, ...values }) {
  const trips = generateBusinessTrips({ vehicleId: vehicle.id, year, distancesKm });
  return account.edit((editor) =>
    restoreTrips(
      editor,
      trips.map((trip) => ({ ...trip, ...values })),
    ),
  );
}

/** Returns the report of the vehicle with the longest business distance in `year`. */
export async function loadReport(account, year = TRAVEL_YEAR) {
  const { groups, scales } = await loadAllowanceYear(account, year);
  return createReport(groups[0], { year, scales });
}
