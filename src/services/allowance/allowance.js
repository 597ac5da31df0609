import { TAX_SCALE_SET } from '../../../domain/allowance/taxScales';
import { groupTripsByVehicle } from '../../../domain/allowance/vehicleTrips';
import { getYearRange } from '../../../domain/dates';
import { fetchTaxScales } from '../../api/taxScales';
import { getLocalValue, setLocalValue } from '../../db/localValues';
import { listTripRows } from '../../db/trips';
import { listVehicleRows } from '../../db/vehicles';
import { countPendingTrips, listConfirmedTrips } from '../trips/tripQueries';

const SERVER_SCALES_KEY = 'taxScales';

async function getTaxScaleSet(db) {
  const serverSet = await getLocalValue(db, SERVER_SCALES_KEY);
  return serverSet?.version >= TAX_SCALE_SET.version ? serverSet : TAX_SCALE_SET;
}

/** Keeps the server's scales on the phone, so that a newly published year also works offline. */
export async function downloadTaxScales(account) {
  const serverSet = await fetchTaxScales(account.http);
  const isChanged = JSON.stringify(serverSet) !== JSON.stringify(await getTaxScaleSet(account.db));
  if (isChanged) {
    await account.database.write((db) => setLocalValue(db, SERVER_SCALES_KEY, serverSet));
  }
  return serverSet.version;
}

/** Returns the date of the user's first confirmed trip, or null. */
export async function getFirstTripDate({ db, userId }) {
  const options = { limit: 1, isAscending: true, includesRoutes: false };
  const [trip] = await listTripRows(db, 'confirmed', { userId }, options);
  return trip?.date ?? null;
}

/** Returns the user's own business trips of `year` by vehicle, with that year's scales. */
export async function loadAllowanceYear(account, year) {
  const dateRange = getYearRange(year);
  const trips = await listConfirmedTrips(account, { ...dateRange, category: 'business' });
  const { items: scales } = await getTaxScaleSet(account.db);
  return {
    year,
    scales: scales.filter((scale) => scale.year === year),
    groups: groupTripsByVehicle(trips, await listVehicleRows(account.db)),
    pendingTripCount: await countPendingTrips(account, dateRange),
  };
}
