import { FlashList } from '@shopify/flash-list';

import { CardSegment } from '../../components/CardSegment';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useContentPadding } from '../../components/ScrollBody';
import { useFormatter } from '../../context/AccountContext';
import { formatGroupedCount } from './ItemCounts';

/** Lists every rejected or duplicate row. Takes `{ title, rows }`, each `{ title, subtitle }`. */
export function ImportRowsScreen({ route }) {
  const { title, rows } = route.params;
  const formatter = useFormatter();
  const padding = useContentPadding();
  return (
    <Screen title={title} subtitle={formatGroupedCount(rows.length, 'row', formatter)}>
      <FlashList
        data={rows}
        contentContainerStyle={padding}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow {...item} hasDivider={index > 0} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
