import Equal from 'lucide-react-native/icons/equal';
import Gauge from 'lucide-react-native/icons/gauge';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet, View } from 'react-native';

import { ENERGY_TYPE_LABELS } from '../../../domain/records';
import { convertEconomy } from '../../../domain/units';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Skeleton } from '../../components/Skeleton';
import { colors, spacing } from '../../constants/theme';
import { useFormatter, useUser } from '../../context/AccountContext';
import { getEnergyWording, getMainEnergyType } from '../../formatting/energyWording';
import { useEconomySummaries } from '../../hooks/useEconomy';
import { TrendLine } from './TrendLine';

const TREND_INTERVAL_COUNT = 12;

/** The colour says whether the last tank was better; the arrow follows the displayed number. */
function LastTankBadge({ energyType, average, economy }) {
  const { formatEconomyValue } = useFormatter();
  const { economyUnit } = useUser();
  const text = formatEconomyValue(economy, energyType);
  const label = `Last ${getEnergyWording(energyType).tank} ${text}`;
  if (text === formatEconomyValue(average, energyType)) return <Badge icon={Equal} label={label} />;

  const isHigher =
    convertEconomy(economy, energyType, economyUnit) >
    convertEconomy(average, energyType, economyUnit);
  return (
    <Badge
      icon={isHigher ? TrendingUp : TrendingDown}
      tone={economy < average ? 'success' : 'warning'}
      label={label}
    />
  );
}

function EconomyCard({ summary: { energyType, average, intervals }, showsEnergyType }) {
  const formatter = useFormatter();
  const { economyUnit } = useUser();
  const points = intervals.slice(-TREND_INTERVAL_COUNT).map(({ date, economy }) => ({
    value: convertEconomy(economy, energyType, economyUnit),
    label: formatter.formatShortDate(date),
    valueText: formatter.formatEconomyValue(economy, energyType),
  }));
  return (
    <Card>
      <View style={styles.header}>
        <View accessible>
          <AppText variant="detail" color={colors.textSecondary}>
            {showsEnergyType ? `${ENERGY_TYPE_LABELS[energyType]} average` : 'Average consumption'}
          </AppText>
          <Figure
            value={formatter.formatEconomyValue(average, energyType)}
            unit={formatter.getEconomySymbol(energyType)}
          />
        </View>
        {intervals.length > 1 ? (
          <LastTankBadge
            energyType={energyType}
            average={average}
            economy={intervals.at(-1).economy}
          />
        ) : null}
      </View>
      {points.length > 1 ? <TrendLine points={points} /> : null}
    </Card>
  );
}

export function EconomyCards({ vehicle }) {
  const summaries = useEconomySummaries(vehicle.id);
  if (!summaries) return <Skeleton rowCount={2} />;
  if (summaries.length === 0) {
    const { tank } = getEnergyWording(getMainEnergyType(vehicle));
    return (
      <Card isList>
        <ListRow
          leading={<IconTile icon={Gauge} tone="fuel" />}
          title="Average consumption"
          subtitle={`It appears after two full ${tank}s with their odometer.`}
        />
      </Card>
    );
  }
  return summaries.map((summary) => (
    <EconomyCard
      key={summary.energyType}
      summary={summary}
      showsEnergyType={summaries.length > 1}
    />
  ));
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
