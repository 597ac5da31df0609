import { StyleSheet, View } from 'react-native';

import { getShortVehicleName } from '../../../domain/trips/suggestions';
import { TRIP_CATEGORY_LABELS } from '../../../domain/trips/trips';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useFormatter, useToday, useVehicles } from '../../context/AccountContext';
import { describeTrip, formatTripDistance } from '../../formatting/trips';
import { RouteThumbnail } from './RoutePreview';

const CATEGORY_TONES = { personal: 'neutral', business: 'info' };

/** `prefix` is an element before the route. The other props are ListRow's. */
export function TripRow({ trip, prefix, ...rowProps }) {
  const formatter = useFormatter();
  const vehicles = useVehicles();
  const { title, subtitle } = describeTrip(trip, useToday(), formatter);
  const vehicle = vehicles.find(({ id }) => id === trip.vehicleId);
  const vehicleName = vehicle ? getShortVehicleName(vehicle, vehicles) : trip.vehicleName;

  return (
    <ListRow
      leading={
        <>
          {prefix}
          <RouteThumbnail route={trip.route} />
        </>
      }
      title={title}
      subtitle={
        trip.status === 'confirmed' && vehicleName ? `${subtitle} · ${vehicleName}` : subtitle
      }
      trailing={
        <View style={styles.trailing}>
          <AppText variant="rowTitle">{formatTripDistance(trip.distanceKm, formatter)}</AppText>
          <Badge label={TRIP_CATEGORY_LABELS[trip.category]} tone={CATEGORY_TONES[trip.category]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: spacing.xs },
});
