import { createStore } from 'zustand/vanilla';

import { revokeSession } from '../api/auth';
import { createHttpClient } from '../api/client';
import { openAccount } from './account';
import { stopBackgroundWork } from './accountTasks';

const SESSION_KEY = 'session';

/**
 * Owns the session, for the component tree and for background tasks alike.
 * `store.status` is 'loading', 'signedOut', 'signedIn' (with `account`) or 'failed' (with `error`).
 */
export function createRuntime(adapters) {
  const store = createStore(() => ({ status: 'loading', account: null, error: null, email: '' }));
  let accountPromise = null;
  let previousAccountClosed = Promise.resolve();

  function publishAccount(account) {
    store.setState({ status: account ? 'signedIn' : 'signedOut', account, error: null });
    return account;
  }

  async function restoreAccount() {
    try {
      const session = await adapters.secureStore.read(SESSION_KEY);
      return publishAccount(session ? await openAccount(adapters, JSON.parse(session)) : null);
    } catch (error) {
      // A locked keychain or a full disk is no sign-out: the next call tries again.
      accountPromise = null;
      store.setState({ status: 'failed', error });
      throw error;
    }
  }

  /** Resolves to the signed-in account, or null. */
  function getAccount() {
    accountPromise ??= restoreAccount();
    return accountPromise;
  }

  async function signIn({ token, user }) {
    await previousAccountClosed;
    const account = await openAccount(adapters, { token, user });
    await adapters.secureStore.write(SESSION_KEY, JSON.stringify({ token, user }));
    accountPromise = Promise.resolve(account);
    return publishAccount(account);
  }

  /** Keeps the account's data on the phone unless `shouldDeleteData`. `email` prefills the form. */
  async function signOut({ shouldDeleteData = false, email = '' } = {}) {
    const account = await getAccount();
    await stopBackgroundWork(account);
    await adapters.secureStore.remove(SESSION_KEY);
    accountPromise = Promise.resolve(null);
    store.setState({ status: 'signedOut', account: null, email });

    previousAccountClosed = account.close({ shouldDeleteData });
    await previousAccountClosed;
    // Offline, the session stays on the server, but its only token is gone from the phone.
    await revokeSession(createHttpClient(adapters.transport, account.token)).catch(() => {});
  }

  const http = createHttpClient(adapters.transport);
  return { adapters, store, http, getAccount, signIn, signOut };
}
