import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useFormatter, useToday } from '../../context/AccountContext';
import { describeTrip, formatTripDuration } from '../../formatting/trips';
import { CategoryControl } from './CategoryControl';
import { RoutePreview } from './RoutePreview';
import { TripHeadline } from './TripHeadline';
import { useConfirmTrips, useDeleteTrip } from './useTripActions';
import { VehicleButtons } from './VehicleButtons';

export function PendingTripCard({ trip }) {
  const navigation = useNavigation();
  const { title, subtitle } = describeTrip(trip, useToday(), useFormatter());
  const confirm = useConfirmTrips();
  const remove = useDeleteTrip();
  // Only a repeated journey gives a pending trip a vehicle.
  const suggestion = trip.vehicleId && ['Like last time', trip.purpose].filter(Boolean).join(': ');

  return (
    <Card>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
      >
        <RoutePreview route={trip.route} height={116} />
        <TripHeadline
          title={title}
          subtitle={`${subtitle} · ${formatTripDuration(trip)}`}
          distanceKm={trip.distanceKm}
        />
        {suggestion ? (
          <Badge icon={Repeat} tone="info" label={suggestion} style={styles.suggestion} />
        ) : null}
      </Touchable>
      <CategoryControl trip={trip} />
      <VehicleButtons
        suggestedVehicleId={trip.vehicleId}
        onSelect={(vehicle) => confirm.run([trip], { vehicle })}
        onReject={() => remove.run(trip.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  suggestion: { alignSelf: 'flex-start' },
});
