import { formatCount } from '../../../domain/text';
import { getVehicleName } from '../../../domain/vehicles';
import { useAccount, useFormatter } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { formatTripDistance } from '../../formatting/trips';
import { useAction } from '../../hooks/useAction';
import { confirmTrips, deleteTrip, undoDeleteTrip } from '../../services/trips/tripEdits';

/** `run(trips, { vehicle, category })` confirms the trips, then calls `onConfirmed`. */
export function useConfirmTrips(onConfirmed) {
  const account = useAccount();
  const formatter = useFormatter();
  return useAction(async (trips, { vehicle, category }) => {
    const tripIds = trips.map(({ id }) => id);
    await confirmTrips(account, tripIds, { vehicleId: vehicle.id, category });
    account.adapters.haptics.signalSuccess();
    const subject =
      trips.length === 1
        ? formatTripDistance(trips[0].distanceKm, formatter)
        : formatCount(trips.length, 'trip');
    showToast(`${subject} logged for ${getVehicleName(vehicle)}.`);
    onConfirmed?.();
  });
}

/** `run(tripId)` deletes the trip and offers Undo. */
export function useDeleteTrip() {
  const account = useAccount();
  const undo = useAction(async (trip) => {
    if (!(await undoDeleteTrip(account, trip))) showToast('It’s too late to undo this.');
  });
  return useAction(async (tripId) => {
    const trip = await deleteTrip(account, tripId);
    showToast('Trip deleted.', { action: { label: 'Undo', onPress: () => undo.run(trip) } });
  });
}
