import { StyleSheet } from 'react-native';

import { colors, sizes } from '../constants/theme';
import { Touchable } from './Touchable';

/** `label` is the accessible name. */
export function IconButton({ icon: Icon, label, color = colors.textLabel, size = 24, ...props }) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, props.style]}>
      <Icon color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
