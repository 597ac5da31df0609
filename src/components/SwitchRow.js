import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, radii, shadows } from '../constants/theme';
import { ListRow } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** A ListRow that toggles as a whole, so that its label is part of the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const track = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, { marginLeft: value ? THUMB_TRAVEL : 0 }, TRANSITION]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const TRANSITION = { transitionProperty: 'marginLeft', transitionDuration: 150 };

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.textDisabled,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
