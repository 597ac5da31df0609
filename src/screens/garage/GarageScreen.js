import Plus from 'lucide-react-native/icons/plus';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { VehicleIllustration } from '../../components/illustrations/VehicleIllustration';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { SyncBanner } from '../../components/SyncBanner';
import { useAccount, useIsPremium, useVehicles } from '../../context/AccountContext';
import { usePullToRefresh, useSyncStatus } from '../../hooks/useSync';
import { canAddVehicle } from '../../services/access';
import { IncomingTransfers } from '../sharing/IncomingTransfers';
import { PendingTripsBanner } from '../trips/PendingTripsBanner';
import { VehicleCard } from './VehicleCard';

/** Before the first sync has finished, an empty garage may only be one not yet downloaded. */
function EmptyGarage({ onAddVehicle, onImport }) {
  const account = useAccount();
  const { hasSynced, errorCode } = useSyncStatus();
  if (!hasSynced && errorCode) {
    return <ErrorState error={{ code: errorCode }} onRetry={account.sync.requestSync} />;
  }
  if (!hasSynced) return <Skeleton rowCount={3} />;
  return (
    <EmptyState
      illustration={<VehicleIllustration type="car" width={250} />}
      title="Your garage is empty"
      message="Keep every fill-up, expense and service of a car, motorcycle or van in one place."
      action={{ label: 'Add your first vehicle', onPress: onAddVehicle }}
      secondaryAction={{ label: 'Import from another app', onPress: onImport }}
    />
  );
}

export function GarageScreen({ navigation }) {
  const vehicles = useVehicles();
  const isPremium = useIsPremium();
  const refresh = usePullToRefresh();

  function addVehicle() {
    if (canAddVehicle({ isPremium, vehicles })) navigation.navigate('VehicleEditor', {});
    else navigation.navigate('Paywall', { reason: 'vehicleLimit' });
  }

  return (
    <Screen
      title="Garage"
      leading="menu"
      actions={[{ icon: Plus, label: 'Add vehicle', onPress: addVehicle }]}
    >
      <ScrollBody refresh={refresh}>
        <SyncBanner />
        <PendingTripsBanner />
        <IncomingTransfers />
        {vehicles.map((vehicle, index) => (
          <VehicleCard key={vehicle.id} vehicle={vehicle} paintIndex={index} />
        ))}
        {vehicles.length === 0 ? (
          <EmptyGarage
            onAddVehicle={addVehicle}
            onImport={() => navigation.navigate('Import', {})}
          />
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
