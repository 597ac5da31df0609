import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../domain/formatting/records';
import { EXPENSE_CATEGORY_LABELS } from '../../../domain/records';
import { MIN_DISTANCE_KM } from '../../../domain/statistics/rates';
import { getVehicleName } from '../../../domain/vehicles';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { EXPENSE_CATEGORY_ICONS } from '../../components/record/recordIcons';
import { VEHICLE_TYPE_ICONS } from '../../components/vehicle/vehicleOptions';
import { colors, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { ChartCard } from './ChartCard';

/** Compares `rows` of `{ key, icon, label, amountMinor, detail }`, each with a bar. */
function AmountRows({ rows, currency, tone }) {
  const { formatMoney } = useFormatter();
  const maxAmountMinor = Math.max(1, ...rows.map(({ amountMinor }) => amountMinor));
  return rows.map(({ key, icon, label, amountMinor, detail }) => (
    <View key={key} style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.figures}>
        <View accessible style={styles.texts}>
          <AppText variant="secondary" numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label">{formatMoney(amountMinor, currency)}</AppText>
        </View>
        <ProgressBar label={label} progress={amountMinor / maxAmountMinor} tone={tone} />
        {detail ? (
          <AppText variant="detail" color={colors.textSecondary}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  ));
}

export function ExpenseCategoryCard({ cost: { currency, total, categories } }) {
  const { formatMoney } = useFormatter();
  if (categories.length === 0) return null;
  const rows = categories.map(({ category, amountMinor }) => ({
    key: category,
    icon: EXPENSE_CATEGORY_ICONS[category],
    label: EXPENSE_CATEGORY_LABELS[category],
    amountMinor,
  }));
  return (
    <ChartCard title="Expenses" summary={formatMoney(total.amountsByKind.expense, currency)}>
      <AmountRows rows={rows} currency={currency} tone="expense" />
    </ChartCard>
  );
}

export function VehicleComparisonCard({ statistics, vehicles, cost: { currency } }) {
  const { distanceSymbol, formatCostPerDistance, formatDistance } = useFormatter();
  const rows = statistics.vehicles.flatMap(({ vehicleId, totals, distanceKm }) => {
    // While a new selection loads, `statistics` is still that of the previous one.
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    if (!vehicle) return [];
    const amountMinor = totals.find((total) => total.currency === currency)?.amountMinor ?? 0;
    const rate =
      distanceKm >= MIN_DISTANCE_KM &&
      `${formatCostPerDistance({ amountMinor, currency, distanceKm })}/${distanceSymbol}`;
    return {
      key: vehicleId,
      icon: VEHICLE_TYPE_ICONS[vehicle.type],
      label: getVehicleName(vehicle),
      amountMinor,
      detail: joinDetails(formatDistance(distanceKm), rate),
    };
  });
  if (rows.length < 2) return null;
  rows.sort((a, b) => b.amountMinor - a.amountMinor);
  return (
    <ChartCard title="By vehicle">
      <AmountRows rows={rows} currency={currency} tone="primary" />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  figures: { flex: 1, gap: 6 },
  texts: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
});
