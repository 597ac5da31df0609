import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useNextReminder } from '../../hooks/useReminders';
import { ReminderRow } from './ReminderRow';

export function NextReminderCard({ vehicle }) {
  const navigation = useNavigation();
  const reminder = useNextReminder(vehicle);

  if (reminder) {
    const params = { vehicleId: vehicle.id, reminderId: reminder.id };
    return (
      <Card isList>
        <ReminderRow reminder={reminder} onPress={() => navigation.navigate('Reminder', params)} />
      </Card>
    );
  }
  if (reminder === undefined || !vehicle.access.canWrite) return null;
  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon={BellPlus} tone="maintenance" />}
        title="Set a reminder"
        subtitle="For the next service, inspection or renewal"
        onPress={() => navigation.setParams({ tab: 'reminders' })}
      />
    </Card>
  );
}
