import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../constants/theme';

/** Clips a picture, or centres the icon that replaces it. `size` makes it a rounded square. */
export function PreviewFrame({ size, style, ...props }) {
  const square = size && { width: size, height: size, borderRadius: radii.control };
  return <View {...props} style={[styles.frame, square, style]} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.screen,
  },
});
