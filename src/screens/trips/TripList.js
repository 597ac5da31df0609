import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../../components/CardSegment';
import { QueryState } from '../../components/QueryState';
import { createRefreshControl, useContentPadding } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { formatTripDistance, formatTripPeriod } from '../../formatting/trips';
import { usePullToRefresh } from '../../hooks/useSync';
import { useTripList } from '../../hooks/useTrips';
import { ListHeading } from './ListHeading';
import { PendingTripCard } from './PendingTripCard';
import { RouteThumbnail } from './RoutePreview';
import { TripFilters } from './TripFilters';
import { toTripListItems } from './tripListItems';
import { TripRow } from './TripRow';

const PAGE_SIZE = 50;

function PendingHeading({ tripCount }) {
  const navigation = useNavigation();
  const action = { label: 'Confirm several', onPress: () => navigation.navigate('ConfirmTrips') };
  return <ListHeading title={`To confirm · ${tripCount}`} action={tripCount > 1 && action} />;
}

/** Pending trips, then confirmed ones by period, below `header`; `emptyState` when there are none. */
export function TripList({ header, emptyState }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const padding = useContentPadding();
  const refresh = usePullToRefresh();
  const [view, setView] = useState({ limit: PAGE_SIZE });
  const query = useTripList(view);

  const itemRenderers = {
    pendingHeader: ({ tripCount }) => <PendingHeading tripCount={tripCount} />,
    pending: ({ trip }) => (
      <View style={styles.pendingCard}>
        <PendingTripCard key={trip.id} trip={trip} />
      </View>
    ),
    filter: ({ hasResults, firstTripDate }) => (
      <TripFilters
        filter={view}
        firstTripDate={firstTripDate}
        hasResults={hasResults}
        onChange={(filter) => setView({ ...filter, limit: PAGE_SIZE })}
      />
    ),
    period: ({ period, distanceKm }) => (
      <SectionHeader
        title={formatTripPeriod(period, formatter)}
        value={formatTripDistance(distanceKm, formatter)}
        style={styles.section}
      />
    ),
    confirmed: ({ trip, isFirst, isLast }) => (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <TripRow
          trip={trip}
          leading={<RouteThumbnail route={trip.route} />}
          hasDivider={!isFirst}
          onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
        />
      </CardSegment>
    ),
  };

  function loadMore({ hasMore, trips }) {
    if (hasMore && !query.isPlaceholderData) setView({ ...view, limit: trips.length + PAGE_SIZE });
  }

  return (
    <QueryState query={query}>
      {(data) => (
        <FlashList
          data={toTripListItems(data)}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => itemRenderers[item.type](item)}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          contentContainerStyle={padding}
          // A new pending trip must appear at the top, not above the scroll position.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={createRefreshControl(refresh)}
          onEndReached={() => loadMore(data.history)}
        />
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  pendingCard: { paddingBottom: spacing.md },
});
