import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../constants/theme';
import { AppText } from '../AppText';

export function Plate({ plate }) {
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.text}>
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.textDisabled,
    borderRadius: 4,
  },
  band: { width: 8, backgroundColor: tones.info.solid },
  text: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm - 2,
    paddingVertical: 2,
    letterSpacing: 0.6,
  },
});
