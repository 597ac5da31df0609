import { TAX_SCALE_SET } from '../../../domain/allowance/taxScales';
import { groupTripsByVehicle } from '../../../domain/allowance/vehicleTrips';
import { getYearRange } from '../../../domain/dates';
import { fetchTaxScales } from '../../api/taxScales';
import { getLocalValue, setLocalValue } from '../../db/localValues';
import { listVehicleRows } from '../../db/vehicles';
import { countPendingTrips, listConfirmedTrips } from '../trips/tripQueries';

const SERVER_SCALES_KEY = 'taxScales';
const POWER_BANDS_KEY = 'allowancePowerBands';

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

async function getPowerBandIds(db) {
  return (await getLocalValue(db, POWER_BANDS_KEY)) ?? {};
}

/** Remembers the power band that the user chose for the vehicle whose `key` is `vehicleKey`. */
export function savePowerBand(account, vehicleKey, powerBandId) {
  return account.database.write(async (db) => {
    const powerBandIds = { ...(await getPowerBandIds(db)), [vehicleKey]: powerBandId };
    await setLocalValue(db, POWER_BANDS_KEY, powerBandIds);
  });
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
    powerBandIdsByVehicle: await getPowerBandIds(account.db),
    pendingTripCount: await countPendingTrips(account, dateRange),
  };
}
