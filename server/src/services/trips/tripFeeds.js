import { and, ne, sql } from 'drizzle-orm';
import { matchPlaceholder } from '../../db/queries.js';
import { tripSummaries, tripTombstones } from '../../db/schema/trips.js';
import { pickSchemaFields } from '../../schemas/serialize.js';
import { tripSummarySchema } from '../../schemas/trips.js';
import { createFeedPage, defineChangesQuery } from '../sync/pagination.js';

export const tripSummaryResource = { name: 'tripSummary', schema: tripSummarySchema };

const otherMembersQuery = defineChangesQuery(
  tripSummaries,
  tripSummaries.vehicleRevision,
  and(
    matchPlaceholder(tripSummaries.vehicleId, 'vehicleId'),
    ne(tripSummaries.userId, sql.placeholder('userId')),
  ),
);
const ownSummariesQuery = defineChangesQuery(
  tripSummaries,
  tripSummaries.userRevision,
  matchPlaceholder(tripSummaries.userId, 'userId'),
);
const ownTombstonesQuery = defineChangesQuery(
  tripTombstones,
  tripTombstones.revision,
  matchPlaceholder(tripTombstones.userId, 'userId'),
);

export function serializeTripSummary(row) {
  return pickSchemaFields(tripSummarySchema, row);
}

function createChange(id, revision, data) {
  return { resource: tripSummaryResource.name, id, revision, data };
}

/** The part of a vehicle's feed that holds summaries. The caller's own are in their own feed. */
export function listOtherMembersTripChanges({ database }, filter) {
  const rows = otherMembersQuery(database).all(filter);
  return rows.map((row) =>
    createChange(row.tripId, row.vehicleRevision, serializeTripSummary(row)),
  );
}

export function getOwnTripChanges({ database }, user, since) {
  const filter = { userId: user.id, since };
  const summaries = ownSummariesQuery(database).all(filter);
  const deletions = ownTombstonesQuery(database).all(filter);
  const changes = [
    ...summaries.map((row) =>
      createChange(row.tripId, row.userRevision, serializeTripSummary(row)),
    ),
    ...deletions.map((row) => createChange(row.tripId, row.revision, null)),
  ];
  return createFeedPage(changes, user.tripRevision);
}
