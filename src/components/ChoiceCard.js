import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One option of a radio group: `title` and an optional `badge`, over a `description`. */
export function ChoiceCard({ title, badge, description, trailing, isSelected, onPress }) {
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Icon color={isSelected ? colors.primary : colors.textSecondary} size={22} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{title}</AppText>
          {badge}
        </View>
        <AppText variant="detail" color={colors.textSecondary}>
          {description}
        </AppText>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
