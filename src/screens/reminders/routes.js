import { EDITOR_SCREEN_OPTIONS } from '../../constants/screenOptions';
import { PartLifeEditorScreen } from '../parts/PartLifeEditorScreen';
import { ReminderEditorScreen } from './ReminderEditorScreen';
import { ReminderScreen } from './ReminderScreen';

export const reminderRoutes = [
  { name: 'Reminder', component: ReminderScreen },
  { name: 'ReminderEditor', component: ReminderEditorScreen, options: EDITOR_SCREEN_OPTIONS },
  { name: 'PartLifeEditor', component: PartLifeEditorScreen, options: EDITOR_SCREEN_OPTIONS },
];
