import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';

import { PART_ICONS } from '../parts/partAppearance';

export const URGENCY_APPEARANCES = {
  overdue: { label: 'Overdue', tone: 'danger', icon: TriangleAlert },
  due: { label: 'Due soon', tone: 'warning', icon: Clock },
  upcoming: { label: 'Upcoming', tone: 'success', icon: Check },
  done: { label: 'Done', tone: 'neutral', icon: Check },
};

export function getReminderIcon({ partId, dueOdometer }) {
  return PART_ICONS[partId] ?? (dueOdometer === null ? CalendarClock : Wrench);
}
