import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTripDestination } from '../../../domain/trips/classification';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useFormatter, useToday } from '../../context/AccountContext';
import { describeTrip } from '../../formatting/trips';
import { CategoryControl } from './CategoryControl';
import { LocationNameDialog } from './LocationNameDialog';
import { PurposeControl } from './PurposeChips';
import { RoutePreview } from './RoutePreview';
import { TripHeadline } from './TripHeadline';
import { useConfirmTrips, useDeleteTrip } from './useTripActions';
import { VehicleButtons } from './VehicleButtons';

/** On a shorter screen, a lower route keeps the first card's buttons above the Undo toast. */
const MIN_FULL_ROUTE_SCREEN_HEIGHT = 720;

/** What the allowance report prints of a business trip. */
function BusinessDetails({ trip }) {
  const [isNaming, setIsNaming] = useState(false);
  return (
    <View style={styles.details}>
      <PurposeControl trip={trip} />
      {getTripDestination(trip) ? null : (
        <ChipGroup>
          <Chip icon={MapPin} label="Name the destination" onPress={() => setIsNaming(true)} />
        </ChipGroup>
      )}
      {isNaming ? (
        <LocationNameDialog location={trip.ends.end} onClose={() => setIsNaming(false)} />
      ) : null}
    </View>
  );
}

export function PendingTripCard({ trip }) {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const confirm = useConfirmTrips();
  const remove = useDeleteTrip();

  return (
    <Card>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
      >
        <RoutePreview
          route={trip.route}
          height={height < MIN_FULL_ROUTE_SCREEN_HEIGHT ? 72 : 116}
        />
        <TripHeadline
          {...describeTrip(trip, useToday(), useFormatter())}
          distanceKm={trip.distanceKm}
        />
        {/* Only a repeated journey gives a pending trip a vehicle. */}
        {trip.vehicleId ? (
          <Badge icon={Repeat} tone="info" label="Like last time" style={styles.suggestion} />
        ) : null}
      </Touchable>
      <CategoryControl trip={trip} />
      {trip.category === 'business' ? <BusinessDetails trip={trip} /> : null}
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
  details: { marginVertical: -spacing.xs },
});
