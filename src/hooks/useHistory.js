import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { LOGBOOK_TOPIC } from '../db/openDatabase';
import { getHistoryPage } from '../services/history';

/** Pages through the vehicle's records that match `filter`, newest first. */
export function useHistory(vehicleId, filter) {
  const account = useAccount();
  return useInfiniteQuery({
    queryKey: [LOGBOOK_TOPIC, 'history', vehicleId, filter],
    queryFn: ({ pageParam }) => getHistoryPage(account, vehicleId, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextBeforeDate,
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
