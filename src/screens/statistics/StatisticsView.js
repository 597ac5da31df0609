import { useIsFocused } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';

import { getPeriodRange, PERIOD_LABELS } from '../../../domain/periods';
import { MIN_DISTANCE_KM } from '../../../domain/statistics/rates';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { QueryState } from '../../components/QueryState';
import { ScrollBody } from '../../components/ScrollBody';
import { useToday } from '../../context/AccountContext';
import { createLogFillAction, useAddRecord } from '../../hooks/useAddRecord';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePullToRefresh } from '../../hooks/useSync';
import { getStatistics } from '../../services/statistics';
import { StatisticsReport } from './StatisticsReport';

const PERIODS = ['sixMonths', 'twelveMonths', 'thisYear', 'lastYear', 'allTime', 'custom'];

function isPeriodEmpty({ costs, distance, economies, trips }) {
  const distanceKm = distance.total + trips.total.business + trips.total.personal;
  return costs.length === 0 && economies.length === 0 && distanceKm < MIN_DISTANCE_KM;
}

function EmptyLogbook({ vehicles }) {
  const addRecord = useAddRecord();
  const vehicle = vehicles.find(({ access }) => access.canWrite);
  return (
    <EmptyState
      icon={ChartColumn}
      title="Nothing to chart yet"
      message="Costs, distance and consumption appear here from the first record."
      action={vehicle && createLogFillAction(vehicle, addRecord)}
    />
  );
}

function EmptyPeriod({ onShowAllTime }) {
  return (
    <EmptyState
      icon={CalendarSearch}
      tone="neutral"
      title="Nothing in this period"
      message="No cost or distance was logged between these dates."
      action={onShowAllTime && { label: 'Show all time', onPress: onShowAllTime }}
    />
  );
}

/** The period chips and the statistics of the non-empty `vehicles`. */
export function StatisticsView({ vehicles }) {
  const isFocused = useIsFocused();
  const today = useToday();
  const refresh = usePullToRefresh();
  const [period, setPeriod] = useState(PERIODS[0]);
  const [customRange, setCustomRange] = useState(null);
  const range = period === 'custom' ? customRange : getPeriodRange(period, today);
  const query = useLocalQuery(
    ['statistics', vehicles, range, today],
    (account) => getStatistics(account, vehicles, range, today),
    // A drawer screen stays mounted; it must not recompute after every write elsewhere.
    { enabled: isFocused },
  );

  function selectPeriod(newPeriod) {
    if (newPeriod === 'custom' && customRange === null) setCustomRange(query.data.range);
    setPeriod(newPeriod);
  }

  function renderPeriod(statistics) {
    return (
      <>
        <ChipRow>
          {PERIODS.map((key) => (
            <Chip
              key={key}
              label={PERIOD_LABELS[key]}
              isSelected={key === period}
              onPress={() => selectPeriod(key)}
            />
          ))}
        </ChipRow>
        {period === 'custom' ? <DateRangeFields range={range} onChange={setCustomRange} /> : null}
        {isPeriodEmpty(statistics) ? (
          <EmptyPeriod onShowAllTime={period !== 'allTime' && (() => setPeriod('allTime'))} />
        ) : (
          <StatisticsReport statistics={statistics} vehicles={vehicles} />
        )}
      </>
    );
  }

  return (
    <QueryState query={query}>
      {(statistics) => (
        <ScrollBody refresh={refresh}>
          {statistics.hasEntries ? renderPeriod(statistics) : <EmptyLogbook vehicles={vehicles} />}
        </ScrollBody>
      )}
    </QueryState>
  );
}
