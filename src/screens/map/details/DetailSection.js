import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { colors, spacing } from '../../../constants/theme';

export function DetailSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="label" color={colors.textSecondary}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** Wraps `badges`, each Badge props or a falsy value. */
export function BadgeList({ badges }) {
  const presentBadges = badges.filter(Boolean);
  if (presentBadges.length === 0) return null;
  return (
    <View style={styles.badges}>
      {presentBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

/** A section of one badge a label; absent without `labels`. */
export function LabelSection({ title, labels, tone }) {
  if (labels.length === 0) return null;
  return (
    <DetailSection title={title}>
      <BadgeList badges={labels.map((label) => ({ label, tone }))} />
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2, marginTop: spacing.sm },
});
