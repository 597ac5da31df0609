import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { LOGBOOK_TOPIC } from '../db/openDatabase';

/**
 * Runs `read(account)` on the local database, and again after every write to `topic`.
 * `key` names the query and lists the values that `read` depends on. While a new key loads, the
 * previous result stays. Returns TanStack Query's result.
 */
export function useLocalQuery(key, read, { topic = LOGBOOK_TOPIC, enabled = true } = {}) {
  const account = useAccount();
  return useQuery({
    queryKey: [topic, ...key],
    queryFn: () => read(account),
    enabled,
    staleTime: Infinity,
    // An unused result would be shown, out of date, when its screen opens again.
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
