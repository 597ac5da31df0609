import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../../domain/formatting/records';
import { FUEL_TYPE_LABELS, getVehicleName } from '../../../domain/vehicles';
import { Banner } from '../../components/Banner';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { MissingScreen } from '../../components/MissingScreen';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { TabBar } from '../../components/TabBar';
import { useVehicle } from '../../context/AccountContext';
import { DocumentsTab } from '../documents/DocumentsTab';
import { HistoryTab } from '../history/HistoryTab';
import { PartsTab } from '../parts/PartsTab';
import { RemindersTab } from '../reminders/RemindersTab';
import { StatisticsTab } from '../statistics/StatisticsTab';
import { OverviewTab } from './OverviewTab';
import { VehicleMenu } from './VehicleMenu';

const TABS = [
  { key: 'overview', label: 'Overview', Content: OverviewTab },
  { key: 'history', label: 'History', Content: HistoryTab },
  { key: 'documents', label: 'Documents', Content: DocumentsTab },
  { key: 'reminders', label: 'Reminders', Content: RemindersTab },
  { key: 'parts', label: 'Parts', Content: PartsTab },
  { key: 'statistics', label: 'Stats', Content: StatisticsTab },
];

export function VehicleScreen({ navigation, route }) {
  const { vehicleId, tab = 'overview' } = route.params;
  const vehicle = useVehicle(vehicleId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  if (!vehicle) return <MissingScreen subject="vehicle" />;

  const { Content } = TABS.find(({ key }) => key === tab);
  const upgradeAction = { label: 'Premium', onPress: () => navigation.navigate('Paywall') };
  const searchProps = tab === 'history' && {
    isSearching,
    onCloseSearch: () => setIsSearching(false),
  };

  return (
    <Screen
      title={getVehicleName(vehicle)}
      subtitle={joinDetails(vehicle.plate, vehicle.year, FUEL_TYPE_LABELS[vehicle.fuelType])}
      actions={[
        tab === 'history' && { icon: Search, label: 'Search', onPress: () => setIsSearching(true) },
        { icon: EllipsisVertical, label: 'Vehicle menu', onPress: () => setIsMenuOpen(true) },
      ]}
    >
      <TabBar
        tabs={TABS}
        selectedKey={tab}
        onSelect={(key) => navigation.setParams({ tab: key })}
      />
      <SyncBanner style={styles.banner} />
      {vehicle.access.isReadOnly ? (
        <Banner
          icon={Lock}
          tone="warning"
          action={vehicle.access.canManage && upgradeAction}
          style={styles.banner}
        >
          This vehicle is beyond the free plan, so it is read-only. Nothing was deleted.
        </Banner>
      ) : null}
      <ErrorBoundary key={tab}>
        <Content vehicle={vehicle} {...searchProps} />
      </ErrorBoundary>
      <VehicleMenu vehicle={vehicle} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
