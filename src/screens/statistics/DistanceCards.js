import { useNavigation } from '@react-navigation/native';

import { MIN_DISTANCE_KM } from '../../../domain/statistics/rates';
import { TRIP_CATEGORY_LABELS } from '../../../domain/trips/trips';
import { fromKm } from '../../../domain/units';
import { Button } from '../../components/Button';
import { colors, tones } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { ChartCard, ChartNote, formatShare, Legend } from './ChartCard';
import { BarChart } from './charts/BarChart';
import { useChartColumns } from './charts/useChartColumns';

const TRIP_COLORS = { business: tones.info.solid, personal: colors.textDisabled };
const TRIP_CATEGORIES = Object.keys(TRIP_COLORS);

/** A BarChart of `stacksKm` in the user's distance unit. */
function DistanceChart({ stacksKm, ...chartProps }) {
  const { distanceSymbol, formatNumber } = useFormatter();
  return (
    <BarChart
      {...chartProps}
      stacks={stacksKm.map((stack) => stack.map((km) => fromKm(km, distanceSymbol)))}
      formatTick={(tick) => `${formatNumber(tick)} ${distanceSymbol}`}
    />
  );
}

export function DistanceCard({ statistics }) {
  const { formatDistance } = useFormatter();
  const chartProps = useChartColumns(statistics);
  const { total, values } = statistics.distance;
  const title = `Distance per ${statistics.unit}`;
  if (total < MIN_DISTANCE_KM) {
    return (
      <ChartCard title={title}>
        <ChartNote>Add the odometer to your records, or confirm trips, to see it here.</ChartNote>
      </ChartCard>
    );
  }
  return (
    <ChartCard title={title} summary={formatDistance(total)}>
      <DistanceChart
        {...chartProps}
        stacksKm={values.map((distanceKm) => [distanceKm])}
        segmentColors={[tones.odometer.solid]}
        describeColumn={(index) => formatDistance(values[index])}
      />
    </ChartCard>
  );
}

export function TripSplitCard({ statistics }) {
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const chartProps = useChartColumns(statistics);
  const { columns, selectedIndex } = chartProps;
  const { total, values } = statistics.trips;
  const title = 'Business and personal';
  if (total.business + total.personal === 0) {
    return (
      <ChartCard title={title}>
        <ChartNote>No trip was confirmed in this period.</ChartNote>
        <Button
          variant="secondary"
          isCompact
          label="Open Trips"
          onPress={() => navigation.navigate('Main', { screen: 'Trips' }, { pop: true })}
        />
      </ChartCard>
    );
  }

  const split = values[selectedIndex] ?? total;
  return (
    <ChartCard title={title} summary={columns[selectedIndex]?.shortName ?? 'From trips'}>
      <DistanceChart
        {...chartProps}
        stacksKm={values.map((value) => TRIP_CATEGORIES.map((category) => value[category]))}
        segmentColors={Object.values(TRIP_COLORS)}
        describeColumn={(index) => formatDistance(values[index].business + values[index].personal)}
      />
      <Legend
        rows={TRIP_CATEGORIES.map((category) => ({
          color: TRIP_COLORS[category],
          label: TRIP_CATEGORY_LABELS[category],
          value: formatDistance(split[category]),
          share: formatShare(split[category], Object.values(split)),
        }))}
      />
    </ChartCard>
  );
}
