import { Button } from '../../components/Button';
import { useAccount } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { restorePurchase } from '../../services/subscription';
import { BILLING_ERROR_MESSAGES } from './billingTexts';

export function RestoreButton() {
  const account = useAccount();
  const restore = useAction(
    async () => {
      const isRestored = await restorePurchase(account);
      showToast(isRestored ? 'Premium is restored.' : 'The store has no subscription to restore.');
    },
    { errorMessages: BILLING_ERROR_MESSAGES },
  );
  return (
    <Button
      variant="text"
      isCompact
      label="Restore a purchase"
      isLoading={restore.isRunning}
      onPress={() => restore.run()}
    />
  );
}
