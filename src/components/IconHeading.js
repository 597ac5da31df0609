import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { colors, spacing } from '../constants/theme';

/** Opens a screen with an icon over its `title` and `message`. With `role="alert"` it is announced. */
export function IconHeading({ icon, tone, title, message, role }) {
  return (
    <View role={role} style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color={colors.textSecondaryOnGrey} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  title: { marginTop: spacing.sm },
});
