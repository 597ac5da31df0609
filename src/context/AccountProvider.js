import { onlineManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { toLocalDate } from '../../domain/dates';
import { isPremium } from '../../domain/plans';
import { createFormatter } from '../../domain/formatting/createFormatter';
import { LOGBOOK_TOPIC } from '../db/openDatabase';
import { getUser } from '../services/profile';
import { listVehicles } from '../services/vehicles';
import { AccountContext } from './AccountContext';
import { createQueryRefresher } from './createQueryRefresher';

function createQueryClient() {
  // A local query works offline, and a server query reports its failure instead of pausing.
  return new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });
}

async function loadAccountState(account) {
  const nowMs = account.adapters.clock.now();
  const [user, vehicles] = await Promise.all([getUser(account), listVehicles(account)]);
  return { user, vehicles, today: toLocalDate(nowMs), isPremium: isPremium(user, nowMs) };
}

function AccountStateProvider({ account, fallback, children }) {
  const { data: state } = useQuery({
    queryKey: [LOGBOOK_TOPIC, 'accountState'],
    queryFn: () => loadAccountState(account),
    throwOnError: (error, query) => query.state.data === undefined,
  });
  const user = state?.user;
  const formatter = useMemo(
    () => user && createFormatter(account.adapters.locale.getLocale().languageTag, user),
    [account, user],
  );
  const value = useMemo(() => ({ ...state, account, formatter }), [state, account, formatter]);
  return state ? <AccountContext value={value}>{children}</AccountContext> : fallback;
}

/** Provides the account, and reruns the mounted queries of a topic after each write to it. */
export function AccountProvider({ account, fallback, children }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const refreshQueries = createQueryRefresher(queryClient);
    const stopWatchingWrites = account.database.subscribe(refreshQueries);
    const stopWatchingAppState = account.adapters.appState.subscribeToForeground(() =>
      refreshQueries(LOGBOOK_TOPIC),
    );
    const stopWatchingNetwork = account.adapters.network.subscribe((isOnline) =>
      onlineManager.setOnline(isOnline),
    );
    return () => {
      stopWatchingNetwork();
      stopWatchingWrites();
      stopWatchingAppState();
      queryClient.clear();
    };
  }, [account, queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <AccountStateProvider account={account} fallback={fallback}>
        {children}
      </AccountStateProvider>
    </QueryClientProvider>
  );
}
