import { formatCount } from '../../../domain/text';
import { getVehicleName } from '../../../domain/vehicles';
import { useAccount, useFormatter } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { formatTripDistance } from '../../formatting/trips';
import { useAction } from '../../hooks/useAction';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import {
  confirmTrips,
  deleteTrip,
  undoConfirmTrips,
  undoDeleteTrip,
} from '../../services/trips/tripEdits';

/** `run(trips, { vehicle, category, purpose })` confirms the trips with Undo, then calls `onConfirmed`. */
export function useConfirmTrips(onConfirmed) {
  const account = useAccount();
  const formatter = useFormatter();
  const undo = useAction((pendingTrips) => undoConfirmTrips(account, pendingTrips));
  return useAction(async (trips, { vehicle, ...classification }) => {
    const tripIds = trips.map(({ id }) => id);
    const values = { ...classification, vehicleId: vehicle.id };
    const pendingTrips = await confirmTrips(account, tripIds, values);
    account.adapters.haptics.signalSuccess();
    const subject =
      trips.length === 1
        ? formatTripDistance(trips[0].distanceKm, formatter)
        : formatCount(trips.length, 'trip');
    showToast(`${subject} logged for ${getVehicleName(vehicle)}.`, {
      action: { label: 'Undo', onPress: () => undo.run(pendingTrips) },
    });
    onConfirmed?.();
  });
}

/** `run(tripId)` deletes the trip and offers Undo. */
export function useDeleteTrip() {
  return useUndoableDelete({
    label: 'Trip',
    remove: deleteTrip,
    restore: (account, tripId, trip) => undoDeleteTrip(account, trip),
  });
}
