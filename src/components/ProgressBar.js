import { StyleSheet, View } from 'react-native';

import { colors, radii, tones } from '../constants/theme';

/** `progress` runs from 0 to 1; `label` is the accessible name. */
export function ProgressBar({ progress, tone = 'primary', label }) {
  const percent = Math.round(100 * Math.min(1, Math.max(0, progress)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.round },
});
