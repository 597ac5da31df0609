import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';

function IconIllustration({ icon: Icon, tone }) {
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.halo, { backgroundColor: tint }]}>
      <View style={styles.disc}>
        <Icon color={text} size={36} strokeWidth={1.75} />
      </View>
    </View>
  );
}

/**
 * Fills an area that has nothing to show: an `icon` or any `illustration`, one sentence, and the
 * Button props of the `action` that helps.
 */
export function EmptyState({
  icon,
  tone = 'primary',
  illustration,
  title,
  message,
  action,
  secondaryAction,
}) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconIllustration icon={icon} tone={tone} />}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondaryOnGrey} align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {action ? <Button {...action} /> : null}
        {secondaryAction ? <Button variant="text" {...secondaryAction} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  halo: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disc: {
    padding: 20,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  title: { marginTop: spacing.xl },
  message: { maxWidth: 300, marginTop: spacing.sm },
  actions: { minWidth: 220, gap: spacing.xs, marginTop: spacing.xl },
});
