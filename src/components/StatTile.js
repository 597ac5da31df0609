import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fontSizes, radii, shadows, spacing, typography } from '../constants/theme';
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

const DIGIT_WIDTH_EM = 0.57;

/** Returns the size at which `lines` and `unit` fit one of two tiles in a row of `windowWidth`. */
function getFigureFontSize(lines, unit, windowWidth) {
  const contentWidth = (windowWidth - 2 * spacing.lg - spacing.md) / 2 - 2 * spacing.lg;
  const unitWidth = (unit?.length ?? 0) * DIGIT_WIDTH_EM * typography.unit.fontSize;
  const characterCount = Math.max(...lines.map((line) => line.length));
  const fittingSize = (contentWidth - unitWidth) / (characterCount * DIGIT_WIDTH_EM);
  return Math.max(fontSizes.xs, Math.min(typography.figure.fontSize, Math.floor(fittingSize)));
}

/** `variant` is 'light', 'dark' or 'primary'. `value` may have several lines. Tiles go in a StatRow. */
export function StatTile({ label, value, unit, caption, variant = 'light' }) {
  const { backgroundColor, color, mutedColor } = VARIANTS[variant];
  const { width } = useWindowDimensions();
  const lines = String(value).split('\n');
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
        style={{ fontSize: getFigureFontSize(lines, unit, width) }}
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
});
