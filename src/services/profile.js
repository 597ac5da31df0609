import { getProfile } from '../db/profile';
import { applyServerEntities } from '../sync/localEntities';

export function getUser(account) {
  return getProfile(account.db);
}

/** Changes the name, units, currency or auto-trips setting; works offline. */
export function updateUser(account, values) {
  return account.edit((editor) => editor.update('user', account.userId, values));
}

/** Stores the `user` that a request outside the sync returned. */
export async function storeServerUser(account, user) {
  // A sync in progress holds the earlier user, and would store it over this one.
  await account.sync.waitUntilIdle();
  await account.database.write((db) => applyServerEntities(db, 'user', [user]));
}
