import { StyleSheet, View } from 'react-native';

import { MIN_DISTANCE_KM } from '../../../domain/statistics/rates';
import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { ChartCard } from './ChartCard';
import { useChartColumns } from './charts/useChartColumns';

const EMPTY_CELL = '–';

function TableRow({ cells, isHeader }) {
  return (
    <View accessible style={[styles.row, !isHeader && styles.divider]}>
      {cells.map((text, index) => (
        <AppText
          key={index}
          variant={isHeader ? 'captionStrong' : 'secondary'}
          color={isHeader || text === EMPTY_CELL ? colors.textSecondary : colors.text}
          align={index === 0 ? 'left' : 'right'}
          style={styles.cell}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

/** The list equivalent of the cost and distance charts, newest first. */
export function BucketTable({ statistics, cost }) {
  const { formatDistance, formatMoney } = useFormatter();
  const { columns } = useChartColumns(statistics);
  const rows = columns.map(({ shortName }, index) => {
    const distanceKm = statistics.distance.values[index];
    const { amountMinor, recordCount } = cost?.values[index] ?? {};
    return [
      shortName,
      distanceKm >= MIN_DISTANCE_KM ? formatDistance(distanceKm) : EMPTY_CELL,
      recordCount > 0 ? formatMoney(amountMinor, cost.currency) : EMPTY_CELL,
    ];
  });
  const unitName = statistics.unit === 'year' ? 'Year' : 'Month';
  return (
    <ChartCard title={`${unitName} by ${statistics.unit}`}>
      <View>
        <TableRow isHeader cells={[unitName, 'Distance', 'Cost']} />
        {rows.reverse().map((cells) => (
          <TableRow key={cells[0]} cells={cells} />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.screen },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
});
