import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';

import { getRecordTitle } from '../../../domain/records';
import { RECURRENCE_LABELS, sumRecurringCosts } from '../../../domain/recurrence';
import { getVehicleName } from '../../../domain/vehicles';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { EXPENSE_CATEGORY_ICONS } from '../../components/record/recordIcons';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StatRow, StatTile } from '../../components/StatTile';
import { useFormatter, useToday, useVehicle } from '../../context/AccountContext';
import { useAddRecord } from '../../hooks/useAddRecord';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePullToRefresh } from '../../hooks/useSync';
import { listSeries } from '../../services/recurringExpenses';

function SeriesRow({ series, ...rowProps }) {
  const formatter = useFormatter();
  const { category, intervalMonths, nextDate, amountMinor, currency } = series;
  const schedule = nextDate
    ? `${RECURRENCE_LABELS[intervalMonths]}\nNext on ${formatter.formatDate(nextDate)}`
    : `Stopped on ${formatter.formatDate(series.endDate)}`;
  return (
    <ListRow
      {...rowProps}
      leading={
        <IconTile icon={EXPENSE_CATEGORY_ICONS[category]} tone={nextDate ? 'expense' : 'neutral'} />
      }
      title={getRecordTitle({ ...series, kind: 'expense' })}
      subtitle={schedule}
      trailing={
        <AppText variant="rowTitle">{formatter.formatMoney(amountMinor, currency)}</AppText>
      }
    />
  );
}

function ActiveSeriesSummary({ allSeries, isPaused }) {
  const { formatTotals } = useFormatter();
  const activeSeries = allSeries.filter(({ nextDate }) => nextDate);
  if (activeSeries.length === 0) return null;
  const formatCosts = (monthCount) =>
    formatTotals(sumRecurringCosts(activeSeries, monthCount), '\n');
  return (
    <>
      {isPaused ? (
        <Banner icon={Lock} tone="warning" title="Paused at the free plan’s limit">
          The payments due meanwhile are added once there is room.
        </Banner>
      ) : null}
      <StatRow>
        <StatTile variant="dark" label="Each month" value={formatCosts(1)} />
        <StatTile label="Each year" value={formatCosts(12)} />
      </StatRow>
    </>
  );
}

export function RecurringExpensesScreen({ navigation, route }) {
  const { vehicleId } = route.params;
  const vehicle = useVehicle(vehicleId);
  const today = useToday();
  const refresh = usePullToRefresh();
  const addRecord = useAddRecord();
  const query = useLocalQuery(['series', vehicleId, today], (account) =>
    listSeries(account, vehicleId, today),
  );
  if (!vehicle) return <MissingScreen subject="vehicle" />;

  const { canWrite, remainingRecordCount } = vehicle.access;
  const addAction = canWrite && {
    label: 'Add a recurring expense',
    onPress: () => addRecord(vehicle, { kind: 'expense', intervalMonths: 1 }),
  };

  function renderSeries(allSeries) {
    if (allSeries.length === 0) {
      return (
        <EmptyState
          icon={Repeat}
          tone="expense"
          title="Nothing repeats yet"
          message="Enter insurance, a loan or parking once, and Kilomark logs it each time it is due."
          action={addAction}
        />
      );
    }
    return (
      <Card isList>
        {allSeries.map((series, index) => (
          <SeriesRow
            key={series.id}
            series={series}
            hasDivider={index > 0}
            onPress={
              canWrite && series.nextDate
                ? () => navigation.navigate('RecurringExpenseEditor', { series })
                : undefined
            }
          />
        ))}
      </Card>
    );
  }

  return (
    <Screen
      title="Recurring expenses"
      subtitle={getVehicleName(vehicle)}
      actions={[addAction && { ...addAction, icon: Plus }]}
    >
      <QueryState query={query}>
        {(allSeries) => (
          <ScrollBody refresh={refresh}>
            <ActiveSeriesSummary allSeries={allSeries} isPaused={remainingRecordCount === 0} />
            {renderSeries(allSeries)}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
