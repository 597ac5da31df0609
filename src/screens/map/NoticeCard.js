import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { colors, shadows, spacing } from '../../constants/theme';

/** The compact form of an EmptyState, which floats over the map. */
export function NoticeCard({ icon, tone, title, message, action, secondaryAction }) {
  const actions = [action, secondaryAction].filter(Boolean);
  return (
    <Card role="alert" style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            {message}
          </AppText>
        </View>
      </View>
      {actions.length > 0 ? (
        <View style={styles.actions}>
          <ChipGroup>
            {actions.map(({ label, onPress }) => (
              <Chip key={label} label={label} onPress={onPress} />
            ))}
          </ChipGroup>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, ...shadows.floating },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  actions: { alignItems: 'flex-end', marginBottom: -spacing.xs },
});
