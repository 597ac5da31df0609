import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';

/** A list row for a part or a reminder: a badge, and a bar unless `progress` is null. */
export function MeterRow({
  icon,
  tone,
  title,
  subtitle,
  badgeLabel,
  progress,
  hasDivider,
  onPress,
}) {
  return (
    <Touchable onPress={onPress} style={[styles.row, hasDivider && styles.divider]}>
      <View style={styles.content}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <Badge tone={tone} label={badgeLabel} />
          </View>
          <AppText variant="detail" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        </View>
      </View>
      {progress === null ? null : (
        <View aria-hidden>
          <ProgressBar progress={progress} tone={tone} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.md + 2 },
  divider: { borderTopWidth: 1, borderTopColor: colors.screen },
  content: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  // A long title or large text moves the badge to a line of its own.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
