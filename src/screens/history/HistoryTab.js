import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { AddRecordFab } from '../../components/record/AddRecordFab';
import { ScrollBody } from '../../components/ScrollBody';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../constants/theme';
import { createLogFillAction, useAddRecord } from '../../hooks/useAddRecord';
import { useHistory } from '../../hooks/useHistory';
import { HistoryFilters, NO_FILTER } from './HistoryFilters';
import { HistoryList } from './HistoryList';

function EmptyHistory({ vehicle }) {
  const navigation = useNavigation();
  const addRecord = useAddRecord();
  const actions = vehicle.access.canWrite && {
    action: createLogFillAction(vehicle, addRecord),
    secondaryAction: {
      label: 'Import from another app',
      onPress: () => navigation.navigate('Import', { vehicleId: vehicle.id }),
    },
  };
  return (
    <EmptyState
      icon={NotebookPen}
      title="No records yet"
      message="Fill-ups, services and expenses appear here, month by month."
      {...actions}
    />
  );
}

export function HistoryTab({ vehicle, isSearching, onCloseSearch }) {
  const [filter, setFilter] = useState(NO_FILTER);
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());
  const query = useHistory(vehicle.id, { ...filter, search });
  const isFiltered = Boolean(filter.kind || filter.startDate || filter.endDate || search);
  const isLogbookEmpty =
    !isFiltered && !query.isPlaceholderData && query.data?.pages[0].records.length === 0;

  function closeSearch() {
    setSearchText('');
    onCloseSearch();
  }

  function clearFilters() {
    setFilter(NO_FILTER);
    closeSearch();
  }

  function loadNextPage() {
    // Joining a refresh in progress keeps it from being cancelled, which would leave old rows.
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  function renderPages({ pages }) {
    if (pages[0].records.length > 0) {
      // A new filter starts a new list, scrolled to the top.
      return (
        <HistoryList
          key={JSON.stringify([filter, search])}
          pages={pages}
          onEndReached={loadNextPage}
        />
      );
    }
    if (query.isPlaceholderData) return null;
    return (
      <ScrollBody hasFab>
        {isFiltered ? (
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="Nothing matches"
            message="Try other words or filters."
            action={{ label: 'Show all records', variant: 'secondary', onPress: clearFilters }}
          />
        ) : (
          <EmptyHistory vehicle={vehicle} />
        )}
      </ScrollBody>
    );
  }

  return (
    <>
      <View style={styles.filters}>
        {isSearching ? (
          <SearchField
            placeholder="Search records"
            value={searchText}
            onChangeText={setSearchText}
            onClose={closeSearch}
          />
        ) : null}
        {isLogbookEmpty ? null : (
          <HistoryFilters vehicle={vehicle} filter={filter} onChange={setFilter} />
        )}
      </View>
      <QueryState query={query}>{renderPages}</QueryState>
      <AddRecordFab vehicle={vehicle} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
