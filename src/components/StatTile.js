import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fontSizes, radii, shadows, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Figure } from './Figure';

const VARIANTS = {
  light: { backgroundColor: colors.card, color: colors.text, mutedColor: colors.textSecondary },
  dark: { backgroundColor: colors.dark, color: colors.onDark, mutedColor: colors.onDarkSecondary },
  primary: {
    backgroundColor: colors.primary,
    color: colors.onPrimary,
    mutedColor: colors.onPrimary,
  },
};

// The screen width that each character of a figure needs, with two tiles in a row.
const SCREEN_WIDTH_PER_CHARACTER = 38;
const UNIT_WIDTH_RATIO = 0.55;

/** `variant` is 'light', 'dark' or 'primary'. `value` may have several lines. Tiles go in a StatRow. */
export function StatTile({ label, value, unit, caption, variant = 'light' }) {
  const { backgroundColor, color, mutedColor } = VARIANTS[variant];
  const { width } = useWindowDimensions();
  const lines = String(value).split('\n');
  const characterCount =
    Math.max(...lines.map((line) => line.length)) + UNIT_WIDTH_RATIO * (unit?.length ?? 0);
  const isLong = characterCount * SCREEN_WIDTH_PER_CHARACTER > width;
  return (
    <View accessible style={[styles.tile, { backgroundColor }]}>
      <AppText variant="detail" color={mutedColor}>
        {label}
      </AppText>
      <Figure
        value={value}
        unit={unit}
        numberOfLines={lines.length}
        color={color}
        unitColor={mutedColor}
        style={isLong && styles.longFigure}
      />
      {caption ? (
        <AppText variant="caption" color={mutedColor}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

export function StatRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: 2, padding: spacing.lg, borderRadius: radii.card, ...shadows.card },
  longFigure: { fontSize: fontSizes.lg, lineHeight: 26 },
});
