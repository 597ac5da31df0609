import ChartColumn from 'lucide-react-native/icons/chart-column';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useVehicleFilter } from '../../components/vehicle/useVehicleFilter';
import { useIsPremium } from '../../context/AccountContext';
import { StatisticsLock } from './StatisticsLock';
import { StatisticsView } from './StatisticsView';

export function StatisticsScreen({ navigation }) {
  const isPremium = useIsPremium();
  const filter = useVehicleFilter();
  if (!isPremium) {
    return (
      <Screen title="Statistics" leading="menu">
        <StatisticsLock />
      </Screen>
    );
  }
  return (
    <Screen title="Statistics" subtitle={filter.label} leading="menu" actions={[filter.action]}>
      {filter.vehicles.length > 0 ? (
        <StatisticsView vehicles={filter.vehicles} />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={ChartColumn}
            title="No vehicle yet"
            message="Add a vehicle and its records to see what it costs."
            action={{
              label: 'Add a vehicle',
              onPress: () => navigation.navigate('VehicleEditor', {}),
            }}
          />
        </ScrollBody>
      )}
      {filter.sheet}
    </Screen>
  );
}
