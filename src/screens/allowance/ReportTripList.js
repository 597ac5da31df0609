import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../domain/formatting/records';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/CardSegment';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing, tones } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';

function TripRow({ trip, isFirst, isLast }) {
  const navigation = useNavigation();
  const { formatNumber, formatShortDate } = useFormatter();
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={trip.purpose || 'Add a purpose'}
        titleColor={trip.purpose ? undefined : tones.warning.text}
        subtitle={joinDetails(formatShortDate(trip.date), trip.destination || 'No destination')}
        trailing={<AppText variant="rowTitle">{formatNumber(trip.distanceKm, 1)} km</AppText>}
        hasDivider={!isFirst}
        onPress={() => navigation.navigate('TripEditor', { tripId: trip.id })}
      />
    </CardSegment>
  );
}

/** The report's trips, in km like the scale, under `children`. */
export function ReportTripList({ trips, children }) {
  return (
    <FlashList
      data={trips}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <TripRow trip={item} isFirst={index === 0} isLast={index === trips.length - 1} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {trips.length > 0 ? <SectionHeader title="Business trips" value={trips.length} /> : null}
        </View>
      }
      // The header's height changes with the year and the vehicle, and it must stay in view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
