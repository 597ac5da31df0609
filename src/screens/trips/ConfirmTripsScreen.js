import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { sumBy } from '../../../domain/numbers';
import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { formatTripDistance } from '../../formatting/trips';
import { usePendingTrips } from '../../hooks/useTrips';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { CATEGORY_OPTIONS } from './CategoryControl';
import { TripRow } from './TripRow';
import { useConfirmTrips } from './useTripActions';
import { VehicleButtons } from './VehicleButtons';

const BULK_CATEGORY_OPTIONS = [{ value: null, label: 'As shown' }, ...CATEGORY_OPTIONS];

function SelectionFooter({ trips, category, onCategoryChange, onConfirmed }) {
  const formatter = useFormatter();
  const confirm = useConfirmTrips(onConfirmed);
  const distanceKm = sumBy(trips, (trip) => trip.distanceKm);
  if (trips.length === 0) return null;
  return (
    <Footer>
      <AppText variant="label" color={colors.textLabel}>
        {`Confirm ${formatCount(trips.length, 'trip')} · ${formatTripDistance(distanceKm, formatter)}`}
      </AppText>
      <SegmentedControl
        label="Category"
        options={BULK_CATEGORY_OPTIONS}
        value={category}
        onChange={onCategoryChange}
      />
      <VehicleButtons onSelect={(vehicle) => confirm.run(trips, { vehicle, category })} />
    </Footer>
  );
}

function TripSelection({ trips, onDone }) {
  const [selectedIds, setSelectedIds] = useState(() => trips.map(({ id }) => id));
  const [category, setCategory] = useState(null);
  const selectedTrips = trips.filter(({ id }) => selectedIds.includes(id));

  function renderTrip({ item: trip, index }) {
    const isSelected = selectedIds.includes(trip.id);
    const otherIds = selectedIds.filter((id) => id !== trip.id);
    const Checkbox = isSelected ? SquareCheck : Square;
    return (
      <CardSegment isFirst={index === 0} isLast={index === trips.length - 1}>
        <TripRow
          role="checkbox"
          aria-checked={isSelected}
          trip={isSelected && category ? { ...trip, category } : trip}
          prefix={<Checkbox color={isSelected ? colors.primary : colors.textSecondary} size={22} />}
          hasDivider={index > 0}
          onPress={() => setSelectedIds(isSelected ? otherIds : [...otherIds, trip.id])}
        />
      </CardSegment>
    );
  }

  function finishConfirming() {
    if (selectedTrips.length === trips.length) onDone();
    else setSelectedIds(trips.map(({ id }) => id));
  }

  return (
    <>
      <FlashList
        data={trips}
        keyExtractor={({ id }) => id}
        renderItem={renderTrip}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="All caught up"
            message="Every trip is confirmed."
          />
        }
      />
      <SelectionFooter
        trips={selectedTrips}
        category={category}
        onCategoryChange={setCategory}
        onConfirmed={finishConfirming}
      />
    </>
  );
}

export function ConfirmTripsScreen() {
  const leaveScreen = useLeaveScreen();
  const query = usePendingTrips();
  return (
    <Screen title="Confirm several trips">
      <QueryState query={query}>
        {(trips) => <TripSelection trips={trips} onDone={leaveScreen} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});
