import { EDITOR_SCREEN_OPTIONS } from '../../constants/screenOptions';
import { AutoTripsScreen } from './AutoTripsScreen';
import { ConfirmTripsScreen } from './ConfirmTripsScreen';
import { NamedLocationsScreen } from './NamedLocationsScreen';
import { TripEditorScreen } from './TripEditorScreen';
import { TripPurposesScreen } from './TripPurposesScreen';
import { TripScreen } from './TripScreen';
import { WorkHoursScreen } from './WorkHoursScreen';

export const tripRoutes = [
  { name: 'Trip', component: TripScreen },
  { name: 'TripEditor', component: TripEditorScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'ConfirmTrips', component: ConfirmTripsScreen },
  { name: 'TripPurposes', component: TripPurposesScreen },
  { name: 'WorkHours', component: WorkHoursScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'AutoTrips', component: AutoTripsScreen },
  { name: 'NamedLocations', component: NamedLocationsScreen },
];
