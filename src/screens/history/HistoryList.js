import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { capitalizeText } from '../../../domain/formatting/reminders';
import { CardSegment } from '../../components/CardSegment';
import { RecordRow } from '../../components/record/RecordRow';
import { createRefreshControl, useContentPadding } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { usePullToRefresh } from '../../hooks/useSync';
import { listHistoryItems } from './historyItems';

function MonthHeader({ month, totals }) {
  const formatter = useFormatter();
  return (
    <SectionHeader
      title={capitalizeText(formatter.formatMonth(month))}
      value={totals.length > 0 ? formatter.formatTotals(totals, ' · ') : ''}
      style={styles.monthHeader}
    />
  );
}

function RecordItem({ record, isFirst, isLast }) {
  const navigation = useNavigation();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <RecordRow
        record={record}
        hasDivider={!isFirst}
        onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
      />
    </CardSegment>
  );
}

function renderItem({ item: { type, key, ...props } }) {
  return type === 'month' ? <MonthHeader {...props} /> : <RecordItem {...props} />;
}

export function HistoryList({ pages, onEndReached }) {
  const items = useMemo(() => listHistoryItems(pages), [pages]);
  const padding = useContentPadding({ hasFab: true });
  const refresh = usePullToRefresh();
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      // By default a record added at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      refreshControl={createRefreshControl(refresh)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
    />
  );
}

const styles = StyleSheet.create({
  monthHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
