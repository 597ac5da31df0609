import { toLocalDate } from '../../../domain/dates';
import { FREE_RECORD_LIMIT, FREE_VEHICLE_LIMIT } from '../../../domain/plans';
import { formatCount } from '../../../domain/text';
import { useFormatter, useIsPremium, useUser } from '../../context/AccountContext';
import { useStoreSubscription } from '../../hooks/useSubscription';

/** Returns the current status of the user's plan, in one line. */
export function usePlanDescription() {
  const { premiumUntil } = useUser();
  const isPremium = useIsPremium();
  const formatter = useFormatter();
  const subscription = useStoreSubscription();
  if (premiumUntil === null) {
    return `Free plan: ${formatCount(FREE_VEHICLE_LIMIT, 'vehicle')}, ${FREE_RECORD_LIMIT}\u00a0records`;
  }
  const date = formatter.formatDate(toLocalDate(premiumUntil));
  if (!isPremium) return `Premium ended ${date}`;
  return subscription?.willRenew ? `Renews on ${date}` : `Active until ${date}`;
}
