import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { colors, spacing } from '../../constants/theme';

/** Announces how an import or an export ended. */
export function OutcomeHeading({ icon, tone, title, message }) {
  return (
    <View role="alert" style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="title" align="center" style={styles.title}>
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
