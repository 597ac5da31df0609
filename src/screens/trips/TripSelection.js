import { FlashList } from '@shopify/flash-list';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CardSegment } from '../../components/CardSegment';
import { colors, spacing } from '../../constants/theme';
import { ListHeading } from './ListHeading';
import { RouteThumbnail } from './RoutePreview';
import { TripRow } from './TripRow';

/** Below this, a row has no room for both its checkbox and its route. */
const MIN_THUMBNAIL_SCREEN_WIDTH = 360;

const toIdSet = (trips) => new Set(trips.map(({ id }) => id));

/** Selects all of `trips` at first. A trip that arrives later is not selected. */
export function useTripSelection(trips) {
  const [selectedIds, setSelectedIds] = useState(() => toIdSet(trips));
  const isSelected = ({ id }) => selectedIds.has(id);
  const selectedTrips = trips.filter(isSelected);
  return {
    trips,
    selectedTrips,
    isSelected,
    isComplete: selectedTrips.length === trips.length,
    selectTrips: (nextTrips) => setSelectedIds(toIdSet(nextTrips)),
  };
}

function SelectableRow({ trip, isSelected, ...rowProps }) {
  const { width } = useWindowDimensions();
  const Checkbox = isSelected ? SquareCheck : Square;
  const hasThumbnail = trip.route && width >= MIN_THUMBNAIL_SCREEN_WIDTH;
  const leading = (
    <>
      <Checkbox color={isSelected ? colors.primary : colors.textSecondary} size={22} />
      {hasThumbnail ? <RouteThumbnail route={trip.route} /> : null}
    </>
  );
  return (
    <TripRow
      {...rowProps}
      role="checkbox"
      aria-checked={isSelected}
      trip={trip}
      leading={leading}
    />
  );
}

/** Lists a `useTripSelection`. `previewTrip` returns a selected trip as it will be saved. */
export function TripSelectionList({ selection, previewTrip }) {
  const { trips, selectedTrips, isSelected, isComplete, selectTrips } = selection;

  function toggleTrip(trip) {
    const otherTrips = selectedTrips.filter(({ id }) => id !== trip.id);
    selectTrips(isSelected(trip) ? otherTrips : [...otherTrips, trip]);
  }

  return (
    <FlashList
      data={trips}
      keyExtractor={({ id }) => id}
      renderItem={({ item: trip, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === trips.length - 1}>
          <SelectableRow
            trip={isSelected(trip) ? previewTrip(trip) : trip}
            isSelected={isSelected(trip)}
            hasDivider={index > 0}
            onPress={() => toggleTrip(trip)}
          />
        </CardSegment>
      )}
      ListHeaderComponent={
        <ListHeading
          title={`${selectedTrips.length} of ${trips.length} selected`}
          action={{
            label: isComplete ? 'Select none' : 'Select all',
            onPress: () => selectTrips(isComplete ? [] : trips),
          }}
        />
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
});
