import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ChoiceCard } from '../../components/ChoiceCard';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { describeError } from '../../feedback/errorMessages';
import { getAnnualSavingPercent } from '../../services/subscription';
import { BILLING_ERROR_MESSAGES, PERIOD_LABELS } from './billingTexts';

function PlanCard({ plan: { period, amountMinor, currency }, savingPercent, ...cardProps }) {
  const { formatMoney } = useFormatter();
  const isAnnual = period === 'annual';
  return (
    <ChoiceCard
      {...cardProps}
      title={PERIOD_LABELS[period].title}
      badge={
        isAnnual && savingPercent > 0 && <Badge tone="success" label={`Save ${savingPercent}%`} />
      }
      description={
        isAnnual ? `${formatMoney(amountMinor / 12, currency)} a month` : 'Cancel any time'
      }
      trailing={<AppText variant="heading">{formatMoney(amountMinor, currency)}</AppText>}
    />
  );
}

/** Shows the result of `usePlans` in any of its states. */
export function PlanChoices({ query, selectedPlan, onSelect }) {
  const plans = query.data;
  if (!plans && query.isError) {
    return (
      <Banner
        icon={CloudOff}
        tone="neutral"
        title="The plans didn’t load"
        action={{ label: 'Retry', onPress: () => query.refetch() }}
      >
        {describeError(query.error, BILLING_ERROR_MESSAGES)}
      </Banner>
    );
  }
  if (!plans) return <Skeleton rowCount={2} />;
  if (plans.length === 0) {
    return (
      <Banner icon={Info} title="Purchases are unavailable">
        Premium can’t be bought in this version of the app. The operator of your Kilomark server can
        turn it on for you.
      </Banner>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={getAnnualSavingPercent(plans)}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
