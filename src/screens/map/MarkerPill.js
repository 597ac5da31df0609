import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, shadows, sizes, spacing, tones } from '../../constants/theme';

const PILL_HEIGHT = 30;

function getPalette(variant, tone) {
  const { text, tint } = tones[tone];
  const palettes = {
    plain: { backgroundColor: colors.card, borderColor: colors.borderStrong, color: colors.text },
    filled: { backgroundColor: text, borderColor: colors.card, color: colors.onDark },
    tinted: { backgroundColor: tint, borderColor: text, color: text },
  };
  return palettes[variant];
}

/** A marker's content. `variant` is 'plain', 'filled' or 'tinted'; the last two show `tone`. */
export function MarkerPill({ icon: Icon, text, suffix, variant = 'plain', tone = 'neutral' }) {
  const { color, ...surface } = getPalette(variant, tone);
  return (
    // Android draws a marker as a bitmap of this view, which must therefore contain the shadow.
    <View collapsable={false} style={styles.touchTarget}>
      <View style={[styles.pill, surface]}>
        {Icon ? <Icon color={color} size={15} strokeWidth={2.25} /> : null}
        {text ? (
          <AppText variant="label" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {text}
          </AppText>
        ) : null}
        {suffix ? (
          <View style={[styles.suffix, { backgroundColor: tones[tone].tint }]}>
            <AppText variant="captionStrong" color={tones[tone].text} maxFontSizeMultiplier={1.2}>
              {suffix}
            </AppText>
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: (sizes.touchTarget - PILL_HEIGHT) / 2 },
  pill: {
    minWidth: PILL_HEIGHT,
    height: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs - 1,
    paddingHorizontal: spacing.sm - 2,
    borderWidth: 1.5,
    borderRadius: radii.round,
    ...shadows.card,
  },
  suffix: {
    marginRight: -2,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.round,
  },
});
