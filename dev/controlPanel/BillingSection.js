import { useStore } from 'zustand';

import { ListRow } from '../../src/components/ListRow';
import { toOptions } from '../../src/components/OptionSheet';
import { SegmentedControl } from '../../src/components/SegmentedControl';
import { spacing } from '../../src/constants/theme';
import { getUser } from '../../src/services/profile';
import { PanelSection } from './PanelSection';

const OUTCOME_OPTIONS = toOptions({
  succeed: 'Succeed',
  decline: 'Decline',
  cancel: 'Cancel',
  unavailable: 'No store',
});

export function BillingSection({ runtime, onClose }) {
  const { billing } = runtime.adapters;
  const { outcome, subscription } = useStore(billing.store);
  const { account } = useStore(runtime.store);

  async function renewSubscription() {
    billing.renewSubscription();
    await account.sync.requestSync();
    onClose();
  }

  async function endPremium() {
    const { email } = await getUser(account);
    billing.store.setState({ subscription: null });
    await account.http.post('/dev/premium', { email, premiumUntil: null });
    await account.sync.requestSync();
    onClose();
  }

  return (
    <PanelSection title="Purchases">
      <SegmentedControl
        label="Outcome of the next purchase"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={billing.setOutcome}
        style={{ marginVertical: spacing.md }}
      />
      {account && subscription ? (
        <ListRow title="Renew the subscription" hasDivider onPress={renewSubscription} />
      ) : null}
      {account ? <ListRow title="Let Premium lapse" hasDivider onPress={endPremium} /> : null}
    </PanelSection>
  );
}
