import { EDITOR_SCREEN_OPTIONS } from '../constants/screenOptions';
import { documentRoutes } from '../screens/documents/routes';
import { importExportRoutes } from '../screens/importExport/routes';
import { RecordDetailScreen } from '../screens/record/RecordDetailScreen';
import { RecordEditorScreen } from '../screens/record/RecordEditorScreen';
import { RecurringExpenseEditorScreen } from '../screens/recurring/RecurringExpenseEditorScreen';
import { RecurringExpensesScreen } from '../screens/recurring/RecurringExpensesScreen';
import { reminderRoutes } from '../screens/reminders/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { sharingRoutes } from '../screens/sharing/routes';
import { NotSavedScreen } from '../screens/sync/NotSavedScreen';
import { tripRoutes } from '../screens/trips/routes';
import { VehicleEditorScreen } from '../screens/vehicle/VehicleEditorScreen';
import { VehicleScreen } from '../screens/vehicle/VehicleScreen';

/** The screens that open above the drawer, as the props of Stack.Screen. */
export const STACK_ROUTES = [
  { name: 'Vehicle', component: VehicleScreen },
  { name: 'VehicleEditor', component: VehicleEditorScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'RecordDetail', component: RecordDetailScreen },
  { name: 'RecordEditor', component: RecordEditorScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'RecurringExpenses', component: RecurringExpensesScreen },
  {
    name: 'RecurringExpenseEditor',
    component: RecurringExpenseEditorScreen,
    options: EDITOR_SCREEN_OPTIONS,
  },
  { name: 'NotSaved', component: NotSavedScreen },
  ...tripRoutes,
  ...reminderRoutes,
  ...documentRoutes,
  ...importExportRoutes,
  ...sharingRoutes,
  ...settingsRoutes,
];
