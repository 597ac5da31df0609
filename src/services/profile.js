import { getProfile } from '../db/profile';

export function getUser(account) {
  return getProfile(account.db);
}

/** Changes the name, units, currency or auto-trips setting; works offline. */
export function updateUser(account, values) {
  return account.edit((editor) => editor.update('user', account.userId, values));
}
