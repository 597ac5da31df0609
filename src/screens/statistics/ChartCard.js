import { StyleSheet, View } from 'react-native';

import { sumBy } from '../../../domain/numbers';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { colors, radii, spacing } from '../../constants/theme';

/** A card with a `title`, and opposite it the `summary` of the whole period. */
export function ChartCard({ title, summary, children }) {
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="secondary" color={colors.textSecondary}>
          {summary}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

/** Says why a card has no chart. */
export function ChartNote({ children }) {
  return (
    <AppText variant="secondary" color={colors.textSecondary}>
      {children}
    </AppText>
  );
}

/** Chooses among the `options` of `{ value, label }`; a single option needs no choice. */
export function SeriesChips({ options, value, onChange }) {
  if (options.length < 2) return null;
  return (
    <ChipGroup>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

/** `rows` lists `{ color, label, value, share }`, `share` being optional text. */
export function Legend({ rows }) {
  return (
    <View style={styles.legend}>
      {rows.map(({ color, label, value, share }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.dot, { backgroundColor: color }]} />
          <AppText variant="secondary" style={styles.legendLabel}>
            {label}
            {share ? (
              <AppText variant="secondary" color={colors.textSecondary}>
                {`  ${share}`}
              </AppText>
            ) : null}
          </AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

/** Formats `part` of the `values` as a percentage; a refund or an empty total has none. */
export function formatShare(part, values) {
  const total = sumBy(values, (value) => value);
  const hasShares = total > 0 && values.every((value) => value >= 0);
  return hasShares ? `${Math.round((100 * part) / total)}%` : null;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legend: { gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dot: { width: 10, height: 10, borderRadius: radii.round },
  legendLabel: { flex: 1 },
});
