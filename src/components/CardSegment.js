import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';

/** One row of a virtualised list, drawn so that consecutive rows form a card. */
export function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
