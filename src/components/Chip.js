import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A filter or choice when `isSelected` is given; otherwise a small action. */
export function Chip({ label, icon: Icon, isSelected, ...props }) {
  const color = isSelected ? colors.primaryDark : colors.textLabel;
  return (
    <Touchable aria-selected={isSelected} {...props} style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon ? <Icon color={color} size={16} /> : null}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto several lines. */
export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

/** Scrolls chips on one line. Inside padded content it extends to the screen's edges. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
