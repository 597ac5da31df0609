import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';

export function Badge({ label, icon: Icon, tone = 'neutral', style }) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {Icon ? <Icon color={text} size={13} /> : null}
      <AppText variant="captionStrong" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
