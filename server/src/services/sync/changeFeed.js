import { and, sql } from 'drizzle-orm';
import { matchPlaceholder } from '../../db/queries.js';
import { tombstones } from '../../db/schema/sync.js';
import { syncedResources } from '../../resources/index.js';
import { listOtherMembersTripChanges } from '../trips/tripFeeds.js';
import { createFeedPage, defineChangesQuery } from './pagination.js';

const tombstonesQuery = defineChangesQuery(
  tombstones,
  tombstones.revision,
  and(
    matchPlaceholder(tombstones.vehicleId, 'vehicleId'),
    sql`${tombstones.excludedUserId} is not ${sql.placeholder('userId')}`,
  ),
);

function listDeletions({ database }, filter) {
  const rows = tombstonesQuery(database).all(filter);
  return rows.map(({ resource, id, revision }) => ({ resource, id, revision, data: null }));
}

function listEntityChanges(context, resource, filter) {
  const rows = resource.changesQuery(context.database).all(filter);
  return rows.map((row) => ({
    resource: resource.name,
    id: row.id,
    revision: row.revision,
    data: resource.serialize(row),
  }));
}

/** Returns the current state of the vehicle's entities that changed after the revision `since`. */
export function getVehicleChanges(context, { user, vehicle }, since) {
  const filter = { vehicleId: vehicle.id, userId: user.id, since };
  const changes = [
    ...syncedResources.flatMap((resource) => listEntityChanges(context, resource, filter)),
    ...listOtherMembersTripChanges(context, filter),
    ...listDeletions(context, filter),
  ];
  return createFeedPage(changes, vehicle.revision);
}
