import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';

import { isMissingPurpose } from '../../../domain/trips/classification';
import { getVehicleName } from '../../../domain/vehicles';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { Footer } from '../../components/Footer';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { colors } from '../../constants/theme';
import { useFormatter, useToday, useVehicle } from '../../context/AccountContext';
import { formatTripDuration, formatTripTimes } from '../../formatting/trips';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useTrip } from '../../hooks/useTrips';
import { CategoryControl } from './CategoryControl';
import { PurposeControl } from './PurposeChips';
import { RoutePreview } from './RoutePreview';
import { TripEnds } from './TripEnds';
import { TripHeadline } from './TripHeadline';
import { TripMenu } from './TripMenu';
import { useConfirmTrips, useDeleteTrip } from './useTripActions';
import { VehicleButtons } from './VehicleButtons';

function TripDetails({ trip, onEdit }) {
  const formatter = useFormatter();
  const today = useToday();
  const vehicle = useVehicle(trip.vehicleId);
  const vehicleName = vehicle ? getVehicleName(vehicle) : trip.vehicleName;
  const rows = [
    { label: 'Vehicle', value: trip.status === 'confirmed' && vehicleName },
    { label: 'Purpose', value: trip.purpose },
    { label: 'Destination', value: trip.destination },
  ];

  return (
    <ScrollBody>
      <Card>
        {trip.route ? <RoutePreview route={trip.route} height={200} /> : null}
        <TripHeadline
          title={formatter.formatRelativeDate(trip.date, today)}
          subtitle={`${formatTripTimes(trip, formatter)} · ${formatTripDuration(trip)}`}
          distanceKm={trip.distanceKm}
        />
        <CategoryControl trip={trip} />
        {isMissingPurpose(trip) ? <PurposeControl trip={trip} /> : null}
      </Card>
      {trip.category === 'business' && !trip.route && !trip.destination ? (
        <Banner icon={FileText} action={{ label: 'Add', onPress: onEdit }}>
          Your allowance report shows where each business trip went.
        </Banner>
      ) : null}
      {trip.route ? <TripEnds trip={trip} /> : null}
      {rows.some(({ value }) => value) ? (
        <Card isList>
          <DetailRows rows={rows} />
        </Card>
      ) : null}
      {trip.route ? null : (
        <Banner icon={Smartphone} tone="neutral">
          There is no route here: this trip was added by hand, or recorded on another phone.
        </Banner>
      )}
    </ScrollBody>
  );
}

function ConfirmFooter({ trip, onReject }) {
  const confirm = useConfirmTrips(useLeaveScreen());
  return (
    <Footer>
      <AppText variant="label" color={colors.textLabel}>
        Which vehicle did you drive?
      </AppText>
      <VehicleButtons
        suggestedVehicleId={trip.vehicleId}
        onSelect={(vehicle) => confirm.run([trip], { vehicle })}
        onReject={onReject}
      />
    </Footer>
  );
}

export function TripScreen({ navigation, route }) {
  const { tripId } = route.params;
  const query = useTrip(tripId);
  const leaveScreen = useLeaveScreen();
  const remove = useDeleteTrip();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (query.data === null) return <MissingScreen subject="trip" />;

  const openEditor = () => navigation.navigate('TripEditor', { tripId });
  function leaveAndDelete() {
    leaveScreen();
    remove.run(tripId);
  }

  const actions = [
    { icon: Pencil, label: 'Edit trip', onPress: openEditor },
    { icon: EllipsisVertical, label: 'More actions', onPress: () => setIsMenuOpen(true) },
  ];
  const isPending = query.data?.trip.status === 'pending';

  return (
    <Screen title={isPending ? 'Trip to confirm' : 'Trip'} actions={actions}>
      <QueryState query={query}>
        {({ trip, mergeCandidates }) => (
          <>
            <TripDetails trip={trip} onEdit={openEditor} />
            {isPending ? <ConfirmFooter trip={trip} onReject={leaveAndDelete} /> : null}
            <TripMenu
              isOpen={isMenuOpen}
              trip={trip}
              mergeCandidates={mergeCandidates}
              onDelete={leaveAndDelete}
              onClose={() => setIsMenuOpen(false)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
