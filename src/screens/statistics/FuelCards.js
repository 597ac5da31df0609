import { useState } from 'react';

import { toMajorUnits } from '../../../domain/money';
import { ENERGY_TYPE_LABELS } from '../../../domain/records';
import { convertEconomy, fromStoredQuantity, getQuantityUnit } from '../../../domain/units';
import { useFormatter, useUser } from '../../context/AccountContext';
import { ChartCard, ChartNote, SeriesChips } from './ChartCard';
import { LineChart } from './charts/LineChart';
import { createPriceTickFormat } from './charts/priceTicks';
import { useChartColumns } from './charts/useChartColumns';

/** Returns the chosen one of `options`, by default the first, and the props of its SeriesChips. */
function useSeriesChoice(options) {
  const [value, onChange] = useState(null);
  const series = options.find((option) => option.value === value) ?? options[0];
  return [series, { options, value: series?.value, onChange }];
}

function toEconomyOption(series, economies, vehicles) {
  const { vehicleId, energyType } = series;
  const hasSeveralTypes = economies.filter((other) => other.vehicleId === vehicleId).length > 1;
  const labels = [
    vehicles.length > 1 && vehicles.find(({ id }) => id === vehicleId)?.model,
    hasSeveralTypes && ENERGY_TYPE_LABELS[energyType],
  ];
  return { ...series, value: vehicleId + energyType, label: labels.filter(Boolean).join(', ') };
}

export function EconomyCard({ statistics, vehicles }) {
  const { formatEconomy, formatNumber } = useFormatter();
  const { economyUnit } = useUser();
  const chartProps = useChartColumns(statistics);
  const { economies } = statistics;
  const [series, chipProps] = useSeriesChoice(
    economies.map((economy) => toEconomyOption(economy, economies, vehicles)),
  );
  if (!series) {
    return (
      <ChartCard title="Consumption">
        <ChartNote>It appears after two full tanks or charges with their odometer.</ChartNote>
      </ChartCard>
    );
  }

  const { energyType, total, values } = series;
  return (
    <ChartCard title="Consumption" summary={`Average ${formatEconomy(total, energyType)}`}>
      <SeriesChips {...chipProps} />
      <LineChart
        {...chartProps}
        tone="fuel"
        values={values.map(
          (economy) => economy && convertEconomy(economy, energyType, economyUnit),
        )}
        formatTick={formatNumber}
        describeColumn={(index) =>
          values[index] ? formatEconomy(values[index], energyType) : 'No data'
        }
      />
    </ChartCard>
  );
}

export function PriceCard({ statistics, cost: { currency, prices } }) {
  const formatter = useFormatter();
  const { formatUnitPrice } = formatter;
  const { volumeUnit } = useUser();
  const chartProps = useChartColumns(statistics);
  const [series, chipProps] = useSeriesChoice(
    prices.map((price) => ({
      ...price,
      value: price.energyType,
      label: ENERGY_TYPE_LABELS[price.energyType],
    })),
  );
  if (!series) return null;

  const { energyType, label, total, values } = series;
  const toValue = ({ amountMinor, quantity }) =>
    toMajorUnits(amountMinor, currency) /
    fromStoredQuantity(quantity, getQuantityUnit(energyType, volumeUnit));
  return (
    <ChartCard title={`${label} price`} summary={`Average ${formatUnitPrice(total)}`}>
      <SeriesChips {...chipProps} />
      <LineChart
        {...chartProps}
        tone="success"
        values={values.map((fills) => fills && toValue(fills))}
        formatTick={createPriceTickFormat(formatter, currency)}
        describeColumn={(index) => (values[index] ? formatUnitPrice(values[index]) : 'No data')}
      />
    </ChartCard>
  );
}
