import { LIMITED_RECORD_KINDS } from '../plans.js';
import { findExistingRecords } from './duplicates.js';
import { groupBy } from './groupBy.js';
import { NEW_VEHICLE, SKIP_VEHICLE } from './sourceVehicles.js';
import { compareRowsByDate } from './summarizeRows.js';

/** The fields that make two items of a list the same one. */
const IDENTITY_FIELDS = {
  recurringExpenses: ['intervalMonths', 'amountMinor', 'currency', 'category', 'title'],
  reminders: ['title', 'partId'],
  partLives: ['key'],
  documents: ['fileName', 'kind'],
};

export const EMPTY_LOGBOOK = {
  records: [],
  recurringExpenses: [],
  reminders: [],
  partLives: [],
  documents: [],
};

/**
 * Each existing item accounts for one of `items` only. Of several with the same `fields`, those
 * that kept their id, as in the account that exported them, are paired first.
 */
function listNewItems(items, existingItems, fields) {
  const getKey = (item) => JSON.stringify(fields.map((field) => item[field]));
  const listIds = (list) => new Set(list.map(({ id }) => id).filter(Boolean));
  const [ids, existingIds] = [listIds(items), listIds(existingItems)];
  const unpairedItemsByKey = groupBy(
    existingItems.filter(({ id }) => !ids.has(id)),
    getKey,
  );
  return items.filter(
    (item) => !existingIds.has(item.id) && !unpairedItemsByKey.get(getKey(item))?.pop(),
  );
}

/** Returns the oldest of `rows` for which the plan leaves no room. */
function listRowsOverLimit(rows, remainingRecordCount) {
  if (rows.length <= remainingRecordCount) return [];
  return rows
    .filter(({ record }) => LIMITED_RECORD_KINDS.includes(record.kind))
    .sort((a, b) => compareRowsByDate(b, a))
    .slice(remainingRecordCount);
}

function planRecords(rows, logbook, includesDuplicates) {
  const uniqueRows = rows.filter(({ problem }) => !problem);
  const existingRecords = findExistingRecords(uniqueRows, logbook.records);
  const isDuplicate = (row) => Boolean(row.problem) || existingRecords.has(row);
  const candidateRows = includesDuplicates ? rows : rows.filter((row) => !isDuplicate(row));
  const rowsOverLimit = new Set(listRowsOverLimit(candidateRows, logbook.remainingRecordCount));
  return {
    rows: candidateRows.filter((row) => !rowsOverLimit.has(row)),
    overLimitCount: rowsOverLimit.size,
    duplicateRows: rows
      .filter(isDuplicate)
      .map((row) => ({ ...row, problem: row.problem ?? { code: 'duplicateInLogbook' } })),
    existingRecordIds: new Map(
      [...existingRecords].map(([{ entry }, { id }]) => [entry.sourceId, id]),
    ),
  };
}

/** A trip's purpose and destination do not sync, so a trip that exists may still lack them. */
function listTripsRegainingTexts(trips, ownTrips) {
  const ownTripsByStart = new Map(ownTrips.map((trip) => [trip.startAt, trip]));
  return trips.flatMap((trip) => {
    const original = ownTripsByStart.get(trip.startAt);
    if (!original) return [];
    const purpose = original.purpose || trip.purpose;
    const destination = original.destination || trip.destination;
    const isChanged = purpose !== original.purpose || destination !== original.destination;
    return isChanged ? [{ id: original.id, purpose, destination }] : [];
  });
}

/** Groups the source vehicles by target; each new vehicle is a target of its own. */
function groupByTarget(sourceVehicles, targets) {
  const targetedVehicles = sourceVehicles.filter(({ key }) => targets.get(key) !== SKIP_VEHICLE);
  const getTarget = ({ key }) => targets.get(key) ?? NEW_VEHICLE;
  const groups = groupBy(targetedVehicles, (v) =>
    getTarget(v) === NEW_VEHICLE ? v : getTarget(v),
  );
  return [...groups.values()].map((group) => ({
    vehicleId: getTarget(group[0]) === NEW_VEHICLE ? null : getTarget(group[0]),
    isNew: targets.get(group[0].key) === NEW_VEHICLE,
    sourceVehicle: group[0],
    keys: group.map(({ key }) => key),
  }));
}

function countItems(vehiclePlan) {
  const listNames = ['rows', 'trips', ...Object.keys(IDENTITY_FIELDS)];
  return listNames.reduce((count, listName) => count + vehiclePlan[listName].length, 0);
}

/**
 * Decides what an import adds. `rows` come from convertSource and `lists` from readArchive.
 * `existing` holds `logbooks` by vehicle id, `newLogbook` for a new vehicle, and `ownTrips`.
 * Each of the returned `vehiclePlans` has a `vehicleId`, which is null when it `isNew` and while
 * its target is still to be chosen.
 */
export function planImport(
  { rows, lists, sourceVehicles },
  { targets, includesDuplicates },
  existing,
) {
  const readableRows = rows.filter(({ record }) => record);
  const rowsByKey = groupBy(readableRows, ({ entry }) => entry.vehicleKey);
  const newTrips = listNewItems(lists.trips, existing.ownTrips, ['startAt']);

  const vehiclePlans = groupByTarget(sourceVehicles, targets).map(({ keys, ...target }) => {
    const logbook = existing.logbooks.get(target.vehicleId) ?? existing.newLogbook;
    const selectItems = (items) => items.filter(({ vehicleKey }) => keys.includes(vehicleKey));
    const newLists = Object.entries(IDENTITY_FIELDS).map(([listName, fields]) => [
      listName,
      listNewItems(selectItems(lists[listName]), logbook[listName], fields),
    ]);
    const vehicleRows = keys.flatMap((key) => rowsByKey.get(key) ?? []);
    return {
      ...target,
      ...planRecords(vehicleRows, logbook, includesDuplicates),
      ...Object.fromEntries(newLists),
      trips: selectItems(newTrips),
    };
  });

  const isNewExportedVehicle = (plan) => plan.isNew && plan.sourceVehicle.isExported;
  return {
    vehiclePlans: vehiclePlans.filter((plan) => countItems(plan) > 0 || isNewExportedVehicle(plan)),
    updatedTrips: listTripsRegainingTexts(lists.trips, existing.ownTrips),
    duplicateRows: vehiclePlans.flatMap(({ duplicateRows }) => duplicateRows),
    overLimitCount: vehiclePlans.reduce((count, plan) => count + plan.overLimitCount, 0),
  };
}

/** Counts what `plan` adds, by record kind and by list name. */
export function countPlannedItems({ vehiclePlans, updatedTrips }) {
  const counts = { vehicles: 0, updatedTrips: updatedTrips.length };
  const addCount = (name, count) => (counts[name] = (counts[name] ?? 0) + count);
  for (const plan of vehiclePlans) {
    if (plan.isNew) addCount('vehicles', 1);
    for (const { record } of plan.rows) addCount(record.kind, 1);
    for (const name of ['trips', ...Object.keys(IDENTITY_FIELDS)])
      addCount(name, plan[name].length);
  }
  return counts;
}
