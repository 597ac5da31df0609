import {
  deleteNamedLocationRow,
  listNamedLocationRows,
  upsertNamedLocation,
} from '../../db/namedLocations';

export function listNamedLocations(account) {
  return listNamedLocationRows(account.db);
}

/** Names a position, or renames the location that has `id`. */
export function saveNamedLocation(account, { id, name, lat, lng }) {
  const location = { id: id ?? account.adapters.ids.createId(), name, lat, lng };
  return account.database.write((db) => upsertNamedLocation(db, location));
}

export function deleteNamedLocation(account, id) {
  return account.database.write((db) => deleteNamedLocationRow(db, id));
}
