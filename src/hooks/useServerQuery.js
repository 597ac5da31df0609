import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';

/**
 * Runs `request(account, { signal })` for data that is not kept on the phone, and again on
 * reconnect. `options` and the result are TanStack Query's.
 */
export function useServerQuery(key, request, options) {
  const account = useAccount();
  return useQuery({
    queryKey: ['server', ...key],
    queryFn: ({ signal }) => request(account, { signal }),
    refetchOnReconnect: 'always',
    ...options,
  });
}
