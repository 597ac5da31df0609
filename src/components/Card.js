import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../constants/theme';

/** A white surface. `isList` fits it to ListRow children, which bring their own padding. */
export function Card({ isList, style, ...props }) {
  return <View style={[styles.card, isList ? styles.list : styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg },
});
