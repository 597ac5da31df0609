import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { AppText } from './AppText';

/** The label above a card, with an optional `value` such as a total or a count. */
export function SectionHeader({ title, value, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="label" color={colors.textSecondaryOnGrey}>
        {title}
      </AppText>
      <AppText
        variant="label"
        color={colors.textSecondaryOnGrey}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  value: { flex: 1 },
});
