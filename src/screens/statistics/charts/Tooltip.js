import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../constants/theme';

/** The selected column's value, centred above `x` as far as the plot's right edge allows. */
export function Tooltip({ label, value, x, plotWidth }) {
  const [width, setWidth] = useState(0);
  const right = Math.max(0, Math.min(plotWidth - x - width / 2, plotWidth - width));
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.tooltip, { right, opacity: width > 0 ? 1 : 0 }]}
    >
      <AppText variant="caption" color={colors.onDarkSecondary} numberOfLines={1}>
        {label}
      </AppText>
      <AppText variant="captionStrong" color={colors.onDark} numberOfLines={1}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    bottom: '100%',
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.dark,
    pointerEvents: 'none',
  },
});
