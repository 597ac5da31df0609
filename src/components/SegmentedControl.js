import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `options` lists `{ value, label }`; `label` is the accessible name of the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? colors.primaryDark : colors.textSecondaryOnGrey}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: radii.control,
    backgroundColor: colors.screen,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: 3 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 2,
  },
  selectedThumb: { backgroundColor: colors.card, ...shadows.card },
});
