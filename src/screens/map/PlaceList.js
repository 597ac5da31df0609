import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSearchCriteria } from '../../../domain/map/filters';
import { sortByPrice } from '../../../domain/map/prices';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { createRefreshControl, ScrollBody, useContentPadding } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { colors, spacing } from '../../constants/theme';
import { useAdapters } from '../../context/RuntimeContext';
import { useAction } from '../../hooks/useAction';
import { Credits } from './Credits';
import { PlaceListHeader } from './PlaceListHeader';
import { PlaceRow } from './PlaceRow';

function ResultList({ filters, search, onSelectPlace, ...headerProps }) {
  const { clock } = useAdapters();
  const padding = useContentPadding();
  const refresh = useAction(() => search.query.refetch());
  const [chosenOrder, setChosenOrder] = useState('distance');
  const criteria = getSearchCriteria(filters);
  const sortOrder = criteria.fuel ? chosenOrder : null;
  const places =
    sortOrder === 'price' ? sortByPrice(search.places, criteria.fuel, clock.now()) : search.places;

  const renderItem = ({ item, index }) => (
    <CardSegment isFirst={index === 0} isLast={index === places.length - 1}>
      <PlaceRow
        place={item}
        filters={filters}
        isCheapest={search.cheapestStations.includes(item)}
        hasDivider={index > 0}
        onPress={() => onSelectPlace(item)}
      />
    </CardSegment>
  );

  return (
    <FlashList
      // Other criteria start again from the top.
      key={JSON.stringify(criteria)}
      data={places}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      // By default the list would follow its first row to where a new order puts it.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <PlaceListHeader
          {...headerProps}
          segment={filters.segment}
          search={search}
          sortOrder={sortOrder}
          onSort={setChosenOrder}
        />
      }
      ListFooterComponent={<Credits result={search.query.data} />}
      refreshControl={createRefreshControl({
        refreshing: refresh.isRunning,
        onRefresh: refresh.run,
      })}
      contentContainerStyle={{ ...padding, paddingTop: spacing.md }}
    />
  );
}

export function PlaceList(props) {
  const { search, notice } = props;
  return (
    <View style={[StyleSheet.absoluteFill, styles.list]}>
      {search.places.length > 0 ? (
        <ResultList {...props} />
      ) : (
        <ScrollBody>{notice ? <EmptyState {...notice} /> : <Skeleton />}</ScrollBody>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.screen },
});
