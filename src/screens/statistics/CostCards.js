import { toMajorUnits } from '../../../domain/money';
import { MIN_DISTANCE_KM } from '../../../domain/statistics/rates';
import { COST_KINDS } from '../../../domain/statistics/summarize';
import { fromKm } from '../../../domain/units';
import { tones } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { getKindGroupLabels } from '../../formatting/energyWording';
import { ChartCard, formatShare, Legend } from './ChartCard';
import { BarChart } from './charts/BarChart';
import { LineChart } from './charts/LineChart';
import { createPriceTickFormat } from './charts/priceTicks';
import { useChartColumns } from './charts/useChartColumns';

export const COST_PER_DISTANCE_LABELS = { km: 'Cost per km', mi: 'Cost per mile' };

/** Splits `amountsByKind` into legend rows, each with the text of `formatAmount(amountMinor)`. */
function KindLegend({ vehicles, amountsByKind, formatAmount }) {
  const labels = getKindGroupLabels(vehicles);
  return (
    <Legend
      rows={COST_KINDS.map((kind) => ({
        color: tones[kind].solid,
        label: labels[kind],
        value: formatAmount(amountsByKind[kind]),
        share: formatShare(amountsByKind[kind], Object.values(amountsByKind)),
      }))}
    />
  );
}

export function CostCard({ statistics, vehicles, cost: { currency, total, values } }) {
  const { formatCurrency, formatMoney } = useFormatter();
  const chartProps = useChartColumns(statistics);
  const { columns, selectedIndex } = chartProps;
  const { amountsByKind } = values[selectedIndex] ?? total;
  return (
    <ChartCard title={`Cost per ${statistics.unit}`} summary={columns[selectedIndex]?.shortName}>
      <BarChart
        {...chartProps}
        stacks={values.map((value) =>
          COST_KINDS.map((kind) => toMajorUnits(value.amountsByKind[kind], currency)),
        )}
        segmentColors={COST_KINDS.map((kind) => tones[kind].solid)}
        formatTick={(tick) => formatCurrency(tick, currency, 0)}
        describeColumn={(index) =>
          values[index].recordCount > 0
            ? formatMoney(values[index].amountMinor, currency)
            : 'No costs'
        }
      />
      <KindLegend
        vehicles={vehicles}
        amountsByKind={amountsByKind}
        formatAmount={(amountMinor) => formatMoney(amountMinor, currency)}
      />
    </ChartCard>
  );
}

export function CostPerDistanceCard({ statistics, vehicles, cost: { currency, total, values } }) {
  const formatter = useFormatter();
  const { distanceSymbol, formatCostPerDistance } = formatter;
  const chartProps = useChartColumns(statistics);
  const { distance } = statistics;
  const rates = values.map(({ amountMinor, recordCount }, index) => {
    const distanceKm = distance.values[index];
    const hasRate = recordCount > 0 && distanceKm >= MIN_DISTANCE_KM;
    return hasRate ? { amountMinor, currency, distanceKm } : null;
  });
  if (rates.every((rate) => rate === null)) return null;

  const formatRate = (rate) => `${formatCostPerDistance(rate)}/${distanceSymbol}`;
  const toValue = ({ amountMinor, distanceKm }) =>
    toMajorUnits(amountMinor, currency) / fromKm(distanceKm, distanceSymbol);
  const average = { amountMinor: total.amountMinor, currency, distanceKm: distance.total };
  return (
    <ChartCard
      title={COST_PER_DISTANCE_LABELS[distanceSymbol]}
      summary={`Average ${formatRate(average)}`}
    >
      <LineChart
        {...chartProps}
        tone="primary"
        values={rates.map((rate) => rate && toValue(rate))}
        formatTick={createPriceTickFormat(formatter, currency)}
        describeColumn={(index) => (rates[index] ? formatRate(rates[index]) : 'No data')}
      />
      <KindLegend
        vehicles={vehicles}
        amountsByKind={total.amountsByKind}
        formatAmount={(amountMinor) => formatRate({ ...average, amountMinor })}
      />
    </ChartCard>
  );
}
