import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../domain/formatting/records';
import { getShortVehicleName } from '../../../domain/trips/suggestions';
import { TRIP_CATEGORY_LABELS } from '../../../domain/trips/trips';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../constants/theme';
import { useFormatter, useToday, useVehicles } from '../../context/AccountContext';
import { describeTrip, formatTripDistance } from '../../formatting/trips';

const CATEGORY_TONES = { personal: 'neutral', business: 'info' };

function getVehicleLabel({ status, vehicleId, vehicleName }, vehicles) {
  if (status === 'pending') return null;
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  return vehicle ? getShortVehicleName(vehicle, vehicles) : vehicleName;
}

/**
 * `leading` is an element before the texts; the other props are Touchable's. The times have a line
 * of their own, since a ListRow leaves them too little of a small phone's width.
 */
export function TripRow({ trip, leading, hasDivider, ...pressProps }) {
  const formatter = useFormatter();
  const vehicles = useVehicles();
  const { title, subtitle } = describeTrip(trip, useToday(), formatter);

  return (
    <Touchable {...pressProps} style={[styles.row, hasDivider && styles.divider]}>
      {leading}
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.fill}>
            {title}
          </AppText>
          <AppText variant="rowTitle">{formatTripDistance(trip.distanceKm, formatter)}</AppText>
        </View>
        <AppText variant="detail" color={colors.textSecondary}>
          {subtitle}
        </AppText>
        <View style={styles.line}>
          <AppText variant="detail" color={colors.textLabel} numberOfLines={1} style={styles.fill}>
            {joinDetails(getVehicleLabel(trip, vehicles), trip.purpose)}
          </AppText>
          <Badge label={TRIP_CATEGORY_LABELS[trip.category]} tone={CATEGORY_TONES[trip.category]} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  divider: { borderTopWidth: 1, borderTopColor: colors.screen },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
