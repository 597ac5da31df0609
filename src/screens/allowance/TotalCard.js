import { StyleSheet, View } from 'react-native';

import { SCALE_CURRENCY } from '../../../domain/allowance/calculation';
import { formatExactDistance, formatFormula } from '../../../domain/allowance/formula';
import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { colors, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';

function Line({ label, value }) {
  return (
    <View accessible style={styles.line}>
      <AppText variant="secondary" color={colors.onDarkSecondary} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" color={colors.onDark}>
        {value}
      </AppText>
    </View>
  );
}

export function TotalCard({ report: { year, trips, distanceKm, scale, allowance } }) {
  const { formatNumber, formatMoney } = useFormatter();
  const formatEuros = (amountMinor) => formatMoney(amountMinor, SCALE_CURRENCY);
  const distance = formatExactDistance(distanceKm, formatNumber);
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.line}>
          <AppText variant="secondary" color={colors.onDarkSecondary} style={styles.label}>
            Allowance for {year}
          </AppText>
          {scale?.isProvisional ? <Badge tone="warning" label="Provisional" /> : null}
        </View>
        <Figure
          variant="display"
          color={colors.onDark}
          value={allowance ? formatEuros(allowance.totalMinor) : '—'}
        />
      </View>
      <View style={styles.breakdown}>
        <Line label={formatCount(trips.length, 'business trip')} value={distance} />
        {allowance ? (
          <Line
            label={formatFormula(allowance.band, distance, formatNumber)}
            value={formatEuros(allowance.baseMinor)}
          />
        ) : null}
        {allowance?.bonusPercent > 0 ? (
          <Line
            label={`Electric vehicle, +${allowance.bonusPercent}%`}
            value={formatEuros(allowance.bonusMinor)}
          />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.dark },
  breakdown: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.onPrimaryDivider,
  },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  label: { flex: 1 },
});
