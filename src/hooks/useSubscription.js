import { useUser } from '../context/AccountContext';
import { getStoreSubscription, listPlans } from '../services/subscription';
import { useServerQuery } from './useServerQuery';

export function usePlans() {
  return useServerQuery(['plans'], listPlans, { gcTime: 0 });
}

/** Returns the store's subscription that pays for the account, or null. */
export function useStoreSubscription() {
  const { premiumUntil } = useUser();
  return useServerQuery(['storeSubscription', premiumUntil], getStoreSubscription).data ?? null;
}
