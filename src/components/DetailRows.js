import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** Lists `rows` of `{ label, value }` in a list card, leaving out those without a value. */
export function DetailRows({ rows, hasTopDivider }) {
  return rows
    .filter(({ value }) => Boolean(value))
    .map(({ label, value }, index) => (
      <View key={label} style={[styles.row, (index > 0 || hasTopDivider) && styles.divider]}>
        <AppText variant="secondary" color={colors.textSecondary}>
          {label}
        </AppText>
        <AppText variant="rowTitle" align="right" selectable style={styles.value}>
          {value}
        </AppText>
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg, paddingVertical: 14 },
  divider: { borderTopWidth: 1, borderTopColor: colors.screen },
  value: { flex: 1 },
});
