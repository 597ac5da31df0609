import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A tinted notice: an optional `title`, the message as `children`, and `{ label, onPress }`. */
export function Banner({ icon: Icon, tone = 'info', title, action, children, style }) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: tint }, style]}>
      {Icon ? <Icon color={text} size={20} /> : null}
      <View style={styles.texts}>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        {children ? (
          <AppText variant="secondary" color={text}>
            {children}
          </AppText>
        ) : null}
      </View>
      {action ? (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={text} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radii.control,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
