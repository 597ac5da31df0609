import { deleteUser } from '../api/accountDeletion';

/**
 * Deletes the account on the server and then its data on this phone; a failed request deletes
 * nothing. Resolves to `{ needsManualAppleUnlink }`.
 */
export async function deleteAccount(runtime) {
  const account = await runtime.getAccount();
  const result = await deleteUser(account.http);
  await runtime.signOut({ shouldDeleteData: true });
  return result;
}
