import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { Chip, ChipGroup } from '../../components/Chip';
import { QueryState } from '../../components/QueryState';
import { createRefreshControl, useContentPadding } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../constants/theme';
import { useFormatter, useToday } from '../../context/AccountContext';
import { formatTripDistance, formatTripPeriod } from '../../formatting/trips';
import { usePullToRefresh } from '../../hooks/useSync';
import { useTripList } from '../../hooks/useTrips';
import { CATEGORY_OPTIONS } from './CategoryControl';
import { PendingTripCard } from './PendingTripCard';
import { toTripListItems } from './tripListItems';
import { TripRow } from './TripRow';

const PAGE_SIZE = 50;
const FILTER_OPTIONS = [{ value: undefined, label: 'All' }, ...CATEGORY_OPTIONS];

function PendingHeader({ tripCount }) {
  const navigation = useNavigation();
  if (tripCount === 1) return <SectionHeader title="To confirm" value={1} style={styles.section} />;
  return (
    <View style={styles.pendingHeader}>
      <AppText role="heading" variant="label" color={colors.textSecondaryOnGrey}>
        {`To confirm · ${tripCount}`}
      </AppText>
      <Button
        variant="text"
        isCompact
        label="Confirm several"
        onPress={() => navigation.navigate('ConfirmTrips')}
      />
    </View>
  );
}

function CategoryFilter({ category, hasResults, onChange }) {
  return (
    <View style={styles.filter}>
      <ChipGroup>
        {FILTER_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === category}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipGroup>
      {hasResults ? null : (
        <AppText color={colors.textSecondaryOnGrey} align="center" style={styles.noResults}>
          {`No ${category ?? 'confirmed'} trips yet.`}
        </AppText>
      )}
    </View>
  );
}

/** Pending trips, then confirmed ones by period, below `header`; `emptyState` when there are none. */
export function TripList({ header, emptyState }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const padding = useContentPadding();
  const refresh = usePullToRefresh();
  const [view, setView] = useState({ category: undefined, limit: PAGE_SIZE });
  const query = useTripList(view);

  const itemRenderers = {
    pendingHeader: ({ tripCount }) => <PendingHeader tripCount={tripCount} />,
    pending: ({ trip }) => (
      <View style={styles.pendingCard}>
        <PendingTripCard key={trip.id} trip={trip} />
      </View>
    ),
    filter: ({ hasResults }) => (
      <CategoryFilter
        category={view.category}
        hasResults={hasResults}
        onChange={(category) => setView({ category, limit: PAGE_SIZE })}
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
          data={toTripListItems(data, { today, isFiltered: view.category !== undefined })}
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
  pendingHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  pendingCard: { paddingBottom: spacing.md },
  filter: { paddingTop: spacing.xs },
  noResults: { paddingVertical: spacing.xxl },
});
