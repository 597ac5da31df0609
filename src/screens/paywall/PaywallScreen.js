import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect, useState } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../constants/theme';
import { useIsPremium } from '../../context/AccountContext';
import { useAdapters } from '../../context/RuntimeContext';
import { showToast } from '../../feedback/toast';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useStoreSubscription } from '../../hooks/useSubscription';
import { BenefitList } from './BenefitList';
import { PERIOD_LABELS } from './billingTexts';
import { PaywallHero } from './PaywallHero';
import { PremiumOffer } from './PremiumOffer';
import { RestoreButton } from './RestoreButton';
import { SubscriptionTerms } from './SubscriptionTerms';

const TITLES_BY_REASON = {
  vehicleLimit: 'Make room for more vehicles',
  recordLimit: 'Keep logging, with no limit',
};

function PremiumStatus() {
  const openLink = useOpenLink();
  const subscription = useStoreSubscription();
  return (
    <ScrollBody>
      <PaywallHero title="You have Premium" />
      {subscription ? (
        <Card isList>
          <ListRow
            title={`${PERIOD_LABELS[subscription.period].title} plan`}
            subtitle="Change or cancel it in the store"
            trailing={<ExternalLink color={colors.textSecondary} size={20} />}
            onPress={() => openLink(subscription.managementUrl)}
          />
        </Card>
      ) : null}
      <SectionHeader title="Included" />
      <BenefitList />
      <RestoreButton />
      <SubscriptionTerms showsRenewalTerms={Boolean(subscription?.willRenew)} />
    </ScrollBody>
  );
}

export function PaywallScreen({ route }) {
  const { haptics } = useAdapters();
  const leaveScreen = useLeaveScreen();
  const isPremium = useIsPremium();
  const [wasPremium] = useState(isPremium);

  // Closing on the plan's change, not the purchase's end, returns to a screen that is unlocked.
  useEffect(() => {
    if (wasPremium || !isPremium) return;
    haptics.signalSuccess();
    showToast('Welcome to Kilomark Premium.');
    leaveScreen();
  }, [wasPremium, isPremium, haptics, leaveScreen]);

  const title = TITLES_BY_REASON[route.params?.reason] ?? 'Get more from your logbook';
  return (
    <Screen title="Kilomark Premium" leading="close">
      {wasPremium && isPremium ? <PremiumStatus /> : <PremiumOffer title={title} />}
    </Screen>
  );
}
