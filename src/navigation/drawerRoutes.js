import Calculator from 'lucide-react-native/icons/calculator';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Warehouse from 'lucide-react-native/icons/warehouse';

import { AllowanceScreen } from '../screens/allowance/AllowanceScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { GarageScreen } from '../screens/garage/GarageScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';

export const DRAWER_ROUTES = [
  { name: 'Garage', label: 'Garage', icon: Warehouse, component: GarageScreen },
  { name: 'Trips', label: 'Trips', icon: Route, component: TripsScreen },
  { name: 'Map', label: 'Map', icon: MapIcon, component: MapScreen },
  { name: 'Statistics', label: 'Statistics', icon: ChartColumn, component: StatisticsScreen },
  { name: 'Allowance', label: 'Mileage allowance', icon: Calculator, component: AllowanceScreen },
  { name: 'Assistant', label: 'Assistant', icon: MessageCircle, component: AssistantScreen },
  { name: 'Settings', label: 'Settings', icon: Settings, component: SettingsScreen },
];
