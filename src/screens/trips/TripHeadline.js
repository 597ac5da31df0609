import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { colors, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';

/** A trip's `title` and `subtitle` beside its distance. */
export function TripHeadline({ title, subtitle, distanceKm }) {
  const formatter = useFormatter();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      </View>
      <Figure
        value={formatter.formatDistanceValue(distanceKm, 1)}
        unit={formatter.distanceSymbol}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
