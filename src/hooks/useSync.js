import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../context/AccountContext';
import { getSyncCounts } from '../services/syncStatus';
import { useLocalQuery } from './useLocalQuery';

export function useIsOnline() {
  return useStore(useAccount().sync.store, (state) => state.isOnline);
}

/** Returns the sync engine's state with `unsentCount`, `rejectedCount` and `hasSynced`. */
export function useSyncStatus() {
  const state = useStore(useAccount().sync.store);
  const { data: counts } = useLocalQuery(['syncCounts'], getSyncCounts);
  return { ...state, unsentCount: 0, rejectedCount: 0, hasSynced: false, ...counts };
}

/** Returns the `refreshing` and `onRefresh` props of pull to refresh. */
export function usePullToRefresh() {
  const account = useAccount();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await account.sync.requestSync();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
