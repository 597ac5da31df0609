import { usePendingTripCount } from '../../hooks/useTrips';
import { PendingTripsNotice } from '../trips/PendingTripsNotice';

/** A trip can be confirmed only with a vehicle that is still in the Garage. */
export function UnconfirmedTripsWarning() {
  return (
    <PendingTripsNotice tripCount={usePendingTripCount()}>
      After the transfer, you can’t add trips to this vehicle.
    </PendingTripsNotice>
  );
}
