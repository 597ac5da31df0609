import { and, sql } from 'drizzle-orm';
import { defineInsert, defineQuery, matchPlaceholder } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { tripSummaries, tripTombstones } from '../../db/schema/trips.js';
import { addTombstone, allocateRevision, removeTombstone } from '../sync/revisions.js';
import { tripSummaryResource } from './tripFeeds.js';

// These writes keep the author's feed and the vehicle's feed in step. Call them in a transaction.

const matchesTrip = matchPlaceholder(tripSummaries.tripId, 'tripId');
const summaryQuery = defineQuery((database) =>
  database.select().from(tripSummaries).where(matchesTrip),
);
const deleteSummaryQuery = defineQuery((database) =>
  database.delete(tripSummaries).where(matchesTrip),
);
const deleteTombstoneQuery = defineQuery((database) =>
  database
    .delete(tripTombstones)
    .where(
      and(
        matchPlaceholder(tripTombstones.userId, 'userId'),
        matchPlaceholder(tripTombstones.tripId, 'tripId'),
      ),
    ),
);
const incrementQuery = defineQuery((database) =>
  database
    .update(users)
    .set({ tripRevision: sql`${users.tripRevision} + 1` })
    .where(matchPlaceholder(users.id, 'userId'))
    .returning({ tripRevision: users.tripRevision }),
);
const insertSummary = defineInsert(tripSummaries);
const insertTombstone = defineInsert(tripTombstones);

function allocateUserRevision({ database }, userId) {
  return incrementQuery(database).get({ userId }).tripRevision;
}

function getVehicleTombstone({ tripId, vehicleId, userId }) {
  return { resource: tripSummaryResource.name, id: tripId, vehicleId, excludedUserId: userId };
}

export function findTripSummary({ database }, tripId) {
  return summaryQuery(database).get({ tripId });
}

/** Stores `summary` in place of `previous`, which is undefined for a new trip. */
export function storeTripSummary(context, summary, previous) {
  const { database } = context;
  const { userId, vehicleId } = summary;
  if (previous) deleteSummaryQuery(database).run(previous);
  else deleteTombstoneQuery(database).run(summary);

  if (previous?.vehicleId !== vehicleId) {
    if (previous?.vehicleId) addTombstone(context, getVehicleTombstone(previous));
    if (vehicleId) removeTombstone(context, getVehicleTombstone(summary));
  }

  const row = {
    ...summary,
    vehicleRevision: vehicleId && allocateRevision(context, vehicleId),
    userRevision: allocateUserRevision(context, userId),
  };
  insertSummary(database, row);
  return row;
}

export function removeTripSummary(context, summary) {
  const { database } = context;
  const { userId, tripId, vehicleId } = summary;
  deleteSummaryQuery(database).run({ tripId });
  insertTombstone(database, { userId, tripId, revision: allocateUserRevision(context, userId) });
  if (vehicleId) addTombstone(context, getVehicleTombstone(summary));
}
