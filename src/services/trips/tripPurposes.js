import { listRowsIn } from '../../db/rows';
import { tripDetails } from '../../db/schema/trips';
import { listRecentTrips } from './tripQueries';
import { storeTripDetails } from './tripStore';

const SUGGESTION_COUNT = 6;
const COMMON_PURPOSES = ['Client visit', 'Site visit', 'Supplies', 'Delivery', 'Meeting'];

/** Lists the purposes of recent business trips, the most used first, and then common ones. */
export async function listSuggestedPurposes(account) {
  const purposes = (await listRecentTrips(account, { category: 'business' }))
    .map(({ purpose }) => purpose)
    .filter(Boolean);
  const countUses = (purpose) => purposes.filter((other) => other === purpose).length;
  const rankedPurposes = [...new Set(purposes)].sort((a, b) => countUses(b) - countUses(a));
  return [...new Set([...rankedPurposes, ...COMMON_PURPOSES])].slice(0, SUGGESTION_COUNT);
}

/** Gives `purpose` to pending or confirmed trips, keeping their destinations and routes. */
export function setTripPurpose(account, tripIds, purpose) {
  return account.database.write(async (db) => {
    const storedDetails = await listRowsIn(db, tripDetails, tripDetails.id, tripIds);
    const detailsById = new Map(storedDetails.map((details) => [details.id, details]));
    // A trip that was recorded on another phone has no details yet.
    const toDetails = (id) => ({ id, destination: '', ...detailsById.get(id), purpose });
    await storeTripDetails(db, tripIds.map(toDetails));
  });
}
