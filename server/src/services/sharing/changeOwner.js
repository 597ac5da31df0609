import { eq } from 'drizzle-orm';
import { recurringExpenses } from '../../db/schema/records.js';
import { memberships } from '../../db/schema/sharing.js';
import { recordResource } from '../../resources/records.js';
import { recurringExpenseResource } from '../../resources/recurringExpenses.js';
import { applyMerge, buildEntity, insertEntity } from '../sync/entities.js';
import { mergeFields } from '../sync/fieldMerge.js';
import { allocateRevision } from '../sync/revisions.js';
import { getCurrentInstant } from '../time.js';
import { detachTripSummaries } from '../trips/tripSummaries.js';
import { findUserById, getPublicName } from '../users.js';
import { getVehicleOdometer } from '../vehicles/odometer.js';
import { setVehicleValues } from '../vehicles/vehicles.js';
import { revokeMemberships } from './membershipStatus.js';

const getCurrentDate = (context) => getCurrentInstant(context).slice(0, 10);

/** The trips stay with their authors, so the distance that they add becomes a reading. */
function recordOdometer(context, vehicle) {
  const { odometer, tripDistanceKm } = getVehicleOdometer(context, vehicle);
  if (tripDistanceKm === 0) return;
  const reading = buildEntity(context, recordResource, {
    vehicleId: vehicle.id,
    authorId: vehicle.ownerId,
    authorName: getPublicName(findUserById(context, vehicle.ownerId)),
    kind: 'odometer',
    date: getCurrentDate(context),
    recordedAt: getCurrentInstant(context),
    odometer,
    notes: 'Mileage when the vehicle was transferred',
  });
  insertEntity(context, recordResource, reading);
}

function endRecurringExpenses(context, vehicleId) {
  const endDate = getCurrentDate(context);
  const allSeries = context.database
    .select()
    .from(recurringExpenses)
    .where(eq(recurringExpenses.vehicleId, vehicleId))
    .all();
  for (const series of allSeries) {
    if (series.endDate !== null && series.endDate <= endDate) continue;
    const merge = mergeFields(series, { endDate }, context.clock.now());
    applyMerge(context, recurringExpenseResource, series, merge);
  }
}

/** Every entity follows the vehicle's id, so only these need changes. Call in a transaction. */
export function changeOwner(context, vehicle, ownerId) {
  recordOdometer(context, vehicle);
  detachTripSummaries(context, vehicle);
  endRecurringExpenses(context, vehicle.id);
  revokeMemberships(context, eq(memberships.vehicleId, vehicle.id));
  setVehicleValues(context, vehicle.id, {
    ownerId,
    ownedSince: getCurrentInstant(context),
    revision: allocateRevision(context, vehicle.id),
  });
}
