import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import { Card } from './Card';

const ROW_WIDTHS = ['70%', '50%', '60%', '45%', '65%'];

/** The loading state of a list or a card. */
export function Skeleton({ rowCount = ROW_WIDTHS.length }) {
  return (
    <Card accessible role="progressbar" aria-label="Loading" aria-busy style={styles.card}>
      {ROW_WIDTHS.slice(0, rowCount).map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 40, height: 40, borderRadius: radii.control, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.round, backgroundColor: colors.border },
  shortLine: { width: '35%', height: 10, backgroundColor: colors.screen },
});
