import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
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
    <Touchable onPress={onPress} style={hasDivider && styles.divider}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        trailing={<Badge tone={tone} label={badgeLabel} style={styles.badge} />}
      />
      {progress === null ? null : (
        <View aria-hidden style={styles.bar}>
          <ProgressBar progress={progress} tone={tone} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1, borderTopColor: colors.screen },
  badge: { alignSelf: 'center', maxWidth: '45%' },
  bar: { paddingBottom: spacing.lg },
});
