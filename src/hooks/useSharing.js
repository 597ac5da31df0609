import { useEffect } from 'react';

import { useAccount } from '../context/AccountContext';
import { findOutgoingTransfer, listIncomingTransfers, listMembers } from '../services/sharing';
import { useServerQuery } from './useServerQuery';

/** Members and transfers are not stored on the phone, so they are fetched after every sync. */
function useQueryAfterSync(key, request) {
  const { sync } = useAccount();
  const query = useServerQuery(key, request, { gcTime: 0 });
  const { refetch } = query;
  useEffect(
    () =>
      sync.store.subscribe((state, previousState) => {
        if (previousState.isSyncing && !state.isSyncing && state.isOnline) refetch();
      }),
    [sync, refetch],
  );
  return query;
}

export function useMembers(vehicleId) {
  return useQueryAfterSync(['members', vehicleId], (account) => listMembers(account, vehicleId));
}

export function useIncomingTransfers() {
  return useQueryAfterSync(['incomingTransfers'], listIncomingTransfers);
}

export function useOutgoingTransfer(vehicleId) {
  return useQueryAfterSync(['outgoingTransfer', vehicleId], (account) =>
    findOutgoingTransfer(account, vehicleId),
  );
}
