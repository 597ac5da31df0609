import { formatCount } from '../../../domain/text';
import { FUEL_TYPE_LABELS, VEHICLE_TYPE_LABELS } from '../../../domain/vehicles';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { QueryState } from '../../components/QueryState';
import { AddRecordFab } from '../../components/record/AddRecordFab';
import { ScrollBody } from '../../components/ScrollBody';
import { StatRow, StatTile } from '../../components/StatTile';
import { useFormatter, useToday } from '../../context/AccountContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePullToRefresh } from '../../hooks/useSync';
import { getOverview } from '../../services/overview';
import { RegistrationRow } from '../documents/RegistrationRow';
import { NextReminderCard } from '../reminders/NextReminderCard';
import { EconomyCards } from './EconomyCards';

function OverviewTiles({ vehicle, overview }) {
  const formatter = useFormatter();
  const { formatDistanceValue, formatDistance, distanceSymbol } = formatter;
  const { odometer, tripDistanceKm, readingDate } = vehicle;
  const today = useToday();
  return (
    <StatRow>
      <StatTile
        variant="dark"
        label="Odometer"
        value={formatDistanceValue(odometer)}
        unit={distanceSymbol}
        caption={
          tripDistanceKm > 0
            ? `Includes ${formatDistance(tripDistanceKm)} of trips`
            : formatter.formatRelativeDate(readingDate, today)
        }
      />
      <StatTile
        label="Spent this month"
        value={formatter.formatTotals(overview.monthTotals, '\n')}
        caption={formatCount(overview.monthRecordCount, 'record')}
      />
    </StatRow>
  );
}

function DistanceTiles({ overview }) {
  const { formatDistanceValue, distanceSymbol } = useFormatter();
  return (
    <StatRow>
      <StatTile
        label="Driven this month"
        value={formatDistanceValue(overview.monthDistanceKm)}
        unit={distanceSymbol}
      />
      <StatTile
        label="Driven this year"
        value={formatDistanceValue(overview.yearDistanceKm)}
        unit={distanceSymbol}
      />
    </StatRow>
  );
}

function listSpecifications({ type, fuelType, year, fiscalPower, vin, role, ownerName }) {
  return [
    { label: 'Type', value: VEHICLE_TYPE_LABELS[type] },
    { label: 'Fuel', value: FUEL_TYPE_LABELS[fuelType] },
    { label: 'Year', value: year },
    { label: 'Fiscal power', value: fiscalPower && `${fiscalPower} CV` },
    { label: 'VIN', value: vin },
    { label: 'Owner', value: role !== 'owner' && ownerName },
  ];
}

export function OverviewTab({ vehicle }) {
  const today = useToday();
  const refresh = usePullToRefresh();
  const query = useLocalQuery(['overview', vehicle.id, vehicle.initialOdometer, today], (account) =>
    getOverview(account, vehicle, today),
  );
  return (
    <>
      <QueryState query={query}>
        {(overview) => (
          <ScrollBody refresh={refresh} hasFab={vehicle.access.canWrite}>
            <OverviewTiles vehicle={vehicle} overview={overview} />
            <EconomyCards vehicle={vehicle} />
            <NextReminderCard vehicle={vehicle} />
            <DistanceTiles overview={overview} />
            <Card isList>
              <RegistrationRow vehicle={vehicle} />
              <DetailRows rows={listSpecifications(vehicle)} hasTopDivider />
            </Card>
          </ScrollBody>
        )}
      </QueryState>
      <AddRecordFab vehicle={vehicle} />
    </>
  );
}
