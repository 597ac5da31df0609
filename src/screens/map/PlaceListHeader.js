import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { colors, spacing } from '../../constants/theme';
import { useAdapters } from '../../context/RuntimeContext';
import { NO_MAP_MESSAGE } from './getMapNotice';
import { SEGMENTS } from './segments';

const SORT_LABELS = { distance: 'Nearest', price: 'Cheapest' };

/** `sortOrder` is null when the places have no price to sort by. */
export function PlaceListHeader({ segment, search, location, notice, sortOrder, onSort }) {
  const { mapView } = useAdapters();
  const { noun } = SEGMENTS[segment];
  const countText = formatCount(search.places.length, noun);

  return (
    <View style={styles.header}>
      {notice ? (
        <Banner icon={notice.icon} tone={notice.tone} title={notice.title}>
          {notice.message}
        </Banner>
      ) : null}
      {mapView.isAvailable ? null : (
        <Banner icon={Info} action={{ label: 'Locate me', onPress: location.locate }}>
          {NO_MAP_MESSAGE}
        </Banner>
      )}
      {search.query.data.isTruncated ? (
        <Banner icon={Info}>This area has more. These are the closest to its centre.</Banner>
      ) : null}
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="label"
          color={colors.textSecondaryOnGrey}
          style={styles.count}
        >
          {countText}
        </AppText>
        {sortOrder
          ? Object.entries(SORT_LABELS).map(([order, label]) => (
              <Chip
                key={order}
                label={label}
                aria-label={`${label} first`}
                isSelected={order === sortOrder}
                onPress={() => onSort(order)}
              />
            ))
          : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { flex: 1, paddingLeft: spacing.xs },
});
