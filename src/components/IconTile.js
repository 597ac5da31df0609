import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../constants/theme';

/** A Lucide icon on its tint. `tone` is a key of the theme's `tones`. */
export function IconTile({ icon: Icon, tone = 'neutral', size = 40 }) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      <Icon color={text} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
