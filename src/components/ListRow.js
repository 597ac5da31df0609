import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A row of a list card: `icon` or any `leading` element, `title` over `subtitle`, then `value` or any
 * `trailing` element. A pressable row without `trailing` shows a chevron.
 */
export function ListRow({
  icon: Icon,
  leading,
  title,
  titleColor,
  subtitle,
  value,
  trailing,
  hasDivider,
  ...pressProps
}) {
  const Container = pressProps.onPress ? Touchable : View;
  return (
    <Container {...pressProps} style={[styles.row, hasDivider && styles.divider]}>
      {Icon ? <Icon color={titleColor ?? colors.textSecondary} size={20} /> : leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color={colors.textSecondary} numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant="secondary"
          color={colors.textSecondary}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
      {pressProps.onPress && trailing === undefined ? (
        <ChevronRight color={colors.textSecondary} size={20} />
      ) : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.screen },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
});
