import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';

import { MIN_DISTANCE_KM } from '../../../domain/statistics/rates';
import { formatCount } from '../../../domain/text';
import { Banner } from '../../components/Banner';
import { StatRow, StatTile } from '../../components/StatTile';
import { useFormatter, useUser } from '../../context/AccountContext';
import { ExpenseCategoryCard, VehicleComparisonCard } from './BreakdownCards';
import { BucketTable } from './BucketTable';
import { SeriesChips } from './ChartCard';
import { COST_PER_DISTANCE_LABELS, CostCard, CostPerDistanceCard } from './CostCards';
import { DistanceCard, TripSplitCard } from './DistanceCards';
import { EconomyCard, PriceCard } from './FuelCards';

// Over a shorter time, a monthly average would be a forecast.
const MIN_AVERAGE_MONTH_COUNT = 2;

function TotalTiles({ statistics: { distance, elapsedMonthCount }, currency, total }) {
  const { distanceSymbol, formatCostPerDistance, formatDistance, formatMoney } = useFormatter();
  const { amountMinor = 0, recordCount = 0 } = total ?? {};
  const hasDistance = distance.total >= MIN_DISTANCE_KM;
  const rate = { amountMinor, currency, distanceKm: distance.total };
  return (
    <StatRow>
      <StatTile
        variant="primary"
        label="Total spent"
        value={formatMoney(amountMinor, currency)}
        caption={
          elapsedMonthCount >= MIN_AVERAGE_MONTH_COUNT
            ? `${formatMoney(amountMinor / elapsedMonthCount, currency)} a month`
            : formatCount(recordCount, 'record')
        }
      />
      <StatTile
        variant="dark"
        label={COST_PER_DISTANCE_LABELS[distanceSymbol]}
        value={hasDistance ? formatCostPerDistance(rate) : '–'}
        caption={hasDistance ? `Over ${formatDistance(distance.total)}` : 'No distance yet'}
      />
    </StatRow>
  );
}

function CurrencyChoice({ costs, currency, onChange }) {
  const { formatMoney } = useFormatter();
  if (costs.length < 2) return null;
  const options = costs.map((cost) => ({
    value: cost.currency,
    label: formatMoney(cost.total.amountMinor, cost.currency),
  }));
  return (
    <>
      <Banner icon={Coins}>Currencies are never added together. Choose the one to show.</Banner>
      <SeriesChips options={options} value={currency} onChange={onChange} />
    </>
  );
}

/** The tiles and cards of a period that has costs, distance or trips. */
export function StatisticsReport({ statistics, vehicles }) {
  const user = useUser();
  const [chosenCurrency, setChosenCurrency] = useState(user.currency);
  const { costs } = statistics;
  const cost = costs.find(({ currency }) => currency === chosenCurrency) ?? costs[0];
  const currency = cost?.currency ?? user.currency;
  const cardProps = { statistics, vehicles, cost };
  return (
    <>
      <CurrencyChoice costs={costs} currency={currency} onChange={setChosenCurrency} />
      <TotalTiles statistics={statistics} currency={currency} total={cost?.total} />
      {cost ? <CostCard {...cardProps} /> : null}
      <DistanceCard {...cardProps} />
      {cost ? (
        <>
          <VehicleComparisonCard {...cardProps} />
          <ExpenseCategoryCard {...cardProps} />
          <CostPerDistanceCard {...cardProps} />
        </>
      ) : null}
      <EconomyCard {...cardProps} />
      {cost ? <PriceCard {...cardProps} /> : null}
      <TripSplitCard {...cardProps} />
      <BucketTable {...cardProps} />
    </>
  );
}
