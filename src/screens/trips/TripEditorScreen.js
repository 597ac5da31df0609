import Car from 'lucide-react-native/icons/car';

import { EmptyState } from '../../components/EmptyState';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useToday, useVehicles } from '../../context/AccountContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import {
  getTrip,
  getTripHistory,
  listUsedVehicleIds,
  rankWritableVehicles,
} from '../../services/trips/tripQueries';
import { TripEditor } from './TripEditor';

/** Params: `tripId` to edit that trip, or `copiedTrip` to add one like it. */
export function TripEditorScreen({ navigation, route }) {
  const { tripId, copiedTrip } = route.params;
  const vehicles = useVehicles();
  const today = useToday();
  const query = useLocalQuery(['tripEditor', tripId], async (account) => ({
    trip: tripId ? await getTrip(account, tripId) : null,
    history: await getTripHistory(account, { limit: 1, today }),
    usedVehicleIds: await listUsedVehicleIds(account),
  }));

  if (!query.data) {
    return (
      <Screen title="Trip" leading="close">
        <QueryState query={query} />
      </Screen>
    );
  }

  const { trip, history, usedVehicleIds } = query.data;
  const writableVehicles = rankWritableVehicles(vehicles, usedVehicleIds);
  if (tripId && !trip) return <MissingScreen subject="trip" />;
  if (trip || writableVehicles.length > 0) {
    return (
      <TripEditor
        trip={trip}
        copiedTrip={copiedTrip}
        defaultCategory={history.trips[0]?.category ?? 'personal'}
        writableVehicles={writableVehicles}
      />
    );
  }
  return (
    <Screen title="Add a trip" leading="close">
      <EmptyState
        icon={Car}
        title="A trip needs a vehicle"
        message="Add your vehicle first. Its mileage will then follow your trips."
        action={{ label: 'Add a vehicle', onPress: () => navigation.navigate('VehicleEditor', {}) }}
      />
    </Screen>
  );
}
