import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Fragment } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Fab } from '../../components/Fab';
import { QueryState } from '../../components/QueryState';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { useReminders } from '../../hooks/useReminders';
import { usePullToRefresh } from '../../hooks/useSync';
import { NotificationBanner } from './NotificationBanner';
import { URGENCY_APPEARANCES } from './reminderAppearance';
import { ReminderRow } from './ReminderRow';
import { Suggestions } from './Suggestions';

function ReminderSections({ reminders, onSelect }) {
  return Object.entries(URGENCY_APPEARANCES).map(([urgency, { label }]) => {
    const sectionReminders = reminders.filter((reminder) => reminder.urgency === urgency);
    if (sectionReminders.length === 0) return null;
    return (
      <Fragment key={urgency}>
        <SectionHeader title={label} value={sectionReminders.length} />
        <Card isList>
          {sectionReminders.map((reminder, index) => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              hasDivider={index > 0}
              onPress={() => onSelect(reminder)}
            />
          ))}
        </Card>
      </Fragment>
    );
  });
}

export function RemindersTab({ vehicle }) {
  const navigation = useNavigation();
  const query = useReminders(vehicle);
  const refresh = usePullToRefresh();
  const { id: vehicleId, access } = vehicle;
  const openEditor = (draft) => navigation.navigate('ReminderEditor', { vehicleId, draft });
  const openReminder = ({ id }) => navigation.navigate('Reminder', { vehicleId, reminderId: id });

  return (
    <>
      <QueryState query={query}>
        {(reminders) => (
          <ScrollBody refresh={refresh} hasFab={access.canWrite}>
            {reminders.length === 0 ? (
              <EmptyState
                icon={BellRing}
                tone="maintenance"
                title="No reminders yet"
                message={
                  access.canWrite
                    ? 'Start from a suggestion or add your own, and Kilomark tells you when it’s due.'
                    : 'Services and deadlines appear here once they are added.'
                }
              />
            ) : (
              <NotificationBanner />
            )}
            <ReminderSections reminders={reminders} onSelect={openReminder} />
            {access.canWrite ? (
              <Suggestions vehicle={vehicle} reminders={reminders} onSelect={openEditor} />
            ) : null}
          </ScrollBody>
        )}
      </QueryState>
      {access.canWrite ? <Fab label="Add reminder" onPress={() => openEditor()} /> : null}
    </>
  );
}
