import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

/**
 * A row of a list card, for more text than a ListRow fits on a small phone: `title` beside `value`,
 * `subtitle` across the row, then `detail` beside the Badge props of `badge`.
 */
export function StackedRow({
  leading,
  title,
  value,
  subtitle,
  detail,
  badge,
  hasDivider,
  ...pressProps
}) {
  return (
    <Touchable {...pressProps} style={[styles.row, hasDivider && styles.divider]}>
      {leading}
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.fill}>
            {title}
          </AppText>
          {value ? <AppText variant="rowTitle">{value}</AppText> : null}
        </View>
        {subtitle ? (
          <AppText variant="detail" color={colors.textSecondary} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {detail || badge ? (
          <View style={styles.detailLine}>
            <AppText
              variant="detail"
              color={colors.textSecondary}
              numberOfLines={1}
              style={styles.fill}
            >
              {detail}
            </AppText>
            {badge ? <Badge {...badge} /> : null}
          </View>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.screen },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  fill: { flex: 1 },
});
