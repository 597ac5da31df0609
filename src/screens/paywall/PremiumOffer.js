import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ScrollBody } from '../../components/ScrollBody';
import { colors } from '../../constants/theme';
import { useAccount, useFormatter } from '../../context/AccountContext';
import { describeError } from '../../feedback/errorMessages';
import { useAction } from '../../hooks/useAction';
import { usePlans } from '../../hooks/useSubscription';
import { purchasePlan } from '../../services/subscription';
import { BenefitList } from './BenefitList';
import { BILLING_ERROR_MESSAGES, PERIOD_LABELS } from './billingTexts';
import { PaywallHero } from './PaywallHero';
import { PlanChoices } from './PlanChoices';
import { RestoreButton } from './RestoreButton';
import { SubscriptionTerms } from './SubscriptionTerms';

function PurchaseFooter({ plan }) {
  const account = useAccount();
  const { formatMoney } = useFormatter();
  const [error, setError] = useState(null);
  const isPaid = error?.code === 'activation_pending';

  const purchase = useAction(
    async () => {
      setError(null);
      await purchasePlan(account, plan);
    },
    { onError: setError },
  );

  const { interval } = PERIOD_LABELS[plan.period];
  const price = formatMoney(plan.amountMinor, plan.currency);
  return (
    <Footer>
      {error ? (
        <Banner icon={CircleAlert} tone={isPaid ? 'warning' : 'danger'}>
          {describeError(error, BILLING_ERROR_MESSAGES)}
        </Banner>
      ) : null}
      <Button
        label={`Subscribe for ${price} a ${interval}`}
        disabled={isPaid}
        isLoading={purchase.isRunning}
        onPress={() => purchase.run()}
      />
      <AppText variant="caption" color={colors.textSecondary} align="center">
        {`Renews automatically each ${interval} until you cancel.`}
      </AppText>
    </Footer>
  );
}

export function PremiumOffer({ title }) {
  const query = usePlans();
  const [planId, setPlanId] = useState(null);
  const plan = query.data?.find(({ id }) => id === planId) ?? query.data?.[0];
  return (
    <>
      <ScrollBody>
        <PaywallHero title={title} />
        <PlanChoices query={query} selectedPlan={plan} onSelect={({ id }) => setPlanId(id)} />
        <BenefitList />
        <RestoreButton />
        <SubscriptionTerms showsRenewalTerms={Boolean(plan)} />
      </ScrollBody>
      {plan ? <PurchaseFooter plan={plan} /> : null}
    </>
  );
}
