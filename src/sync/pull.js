import { fetchOwnTripChanges } from '../api/tripSummaries';
import { fetchVehicleChanges } from '../api/vehicles';
import { getFeedCursor, OWN_TRIPS_FEED_ID, setFeedCursor } from '../db/feedCursors';
import { getLocalValue, setLocalValue } from '../db/localValues';
import { hasQueuedCreate } from '../db/outbox';
import { findVehicleRow, listVehicleRows } from '../db/vehicles';
import { applyServerDeletes, applyServerEntities, removeVehicleData } from './localEntities';
import { repeatUndoneDeletes } from './repeatedDeletes';
import { RESOURCES } from './resources';

const HAS_PULLED_KEY = 'hasPulled';

/** Tells whether this phone has ever received the account's list of vehicles. */
export async function hasPulled(db) {
  return (await getLocalValue(db, HAS_PULLED_KEY)) === true;
}

async function applyVehicleList(db, userId, serverVehicles) {
  const accessibleIds = new Set(serverVehicles.map(({ id }) => id));
  for (const { id } of await listVehicleRows(db)) {
    const isStale = !accessibleIds.has(id) && !(await hasQueuedCreate(db, id));
    if (isStale) await removeVehicleData(db, id, userId);
  }
  await repeatUndoneDeletes(db, serverVehicles);
  await applyServerEntities(db, 'vehicle', serverVehicles);
}

async function applyChanges(db, changes, vehicleId) {
  const writes = changes.filter(({ deleted }) => !deleted);
  await repeatUndoneDeletes(
    db,
    writes.map(({ id, data }) => ({ id, updatedAt: data.updatedAt })),
  );
  for (const resourceName of Object.keys(RESOURCES)) {
    const resourceChanges = changes.filter(({ resource }) => resource === resourceName);
    const deletedIds = resourceChanges.filter(({ deleted }) => deleted).map(({ id }) => id);
    const entities = resourceChanges.filter(({ deleted }) => !deleted).map(({ data }) => data);
    await applyServerDeletes(db, resourceName, deletedIds, vehicleId);
    await applyServerEntities(db, resourceName, entities);
  }
}

async function pullFeed(database, { feedId, vehicleId, revision, fetchPage }) {
  const isFeedGone = async (db) => vehicleId !== null && !(await findVehicleRow(db, vehicleId));

  for (;;) {
    const since = await getFeedCursor(database.reader, feedId);
    if (since >= revision || (await isFeedGone(database.reader))) return;
    const page = await fetchPage(since);
    await database.write(async (db) => {
      // During the request, an Undo can rewind the cursor and a delete can remove the vehicle.
      if ((await getFeedCursor(db, feedId)) !== since || (await isFeedGone(db))) return;
      await applyChanges(db, page.items, vehicleId);
      await setFeedCursor(db, feedId, page.revision);
    });
    if (!page.hasMore) return;
  }
}

/** Brings the local database up to `user` and to `vehicleList`, the response of GET /vehicles. */
export async function pullChanges({ database, http, userId }, user, vehicleList) {
  await database.write(async (db) => {
    await applyServerEntities(db, 'user', [user]);
    await applyVehicleList(db, userId, vehicleList.items);
    await setLocalValue(db, HAS_PULLED_KEY, true);
  });
  for (const { id, revision } of vehicleList.items) {
    const fetchPage = (since) => fetchVehicleChanges(http, id, since);
    await pullFeed(database, { feedId: id, vehicleId: id, revision, fetchPage });
  }
  await pullFeed(database, {
    feedId: OWN_TRIPS_FEED_ID,
    vehicleId: null,
    revision: vehicleList.tripRevision,
    fetchPage: (since) => fetchOwnTripChanges(http, since),
  });
}
