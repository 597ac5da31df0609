import Bell from 'lucide-react-native/icons/bell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../domain/formatting/records';
import {
  formatRemaining,
  formatServiceOdometer,
  formatSpan,
} from '../../../domain/formatting/reminders';
import { createPartReminderDraft } from '../../../domain/reminders/suggestions';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../constants/theme';
import { useFormatter, useToday } from '../../context/AccountContext';
import { useReminders } from '../../hooks/useReminders';
import { CONDITION_APPEARANCES, formatWear } from './partAppearance';

function WearSummary({ part: { wear, condition } }) {
  const { label, tone } = CONDITION_APPEARANCES[condition];
  if (wear === null) {
    return (
      <AppText color={colors.textSecondary} style={styles.summary}>
        Its wear appears once a maintenance record names this part.
      </AppText>
    );
  }
  return (
    <View style={styles.summary}>
      <View style={styles.wearLine}>
        <Figure value={formatWear(wear)} unit="of its life used" style={styles.figure} />
        <Badge tone={tone} label={label} />
      </View>
      <ProgressBar progress={wear} tone={tone} label="Wear" />
    </View>
  );
}

function PartDetails({ vehicle, part, onNavigate, onLogService }) {
  const formatter = useFormatter();
  const today = useToday();
  const { data: reminders = [] } = useReminders(vehicle);
  const reminder = reminders.find(({ partId, isDone }) => partId === part.key && !isDone);
  const { id: vehicleId, odometer, access } = vehicle;
  const { lastService } = part;
  const createHandler = (isEnabled, routeName, params) =>
    isEnabled ? () => onNavigate(routeName, { vehicleId, ...params }) : undefined;

  const reminderRow = reminder
    ? {
        subtitle: `${reminder.title} ${formatRemaining(reminder, formatter)}`,
        onPress: createHandler(true, 'Reminder', { reminderId: reminder.id }),
      }
    : {
        subtitle: access.canWrite ? 'None yet. Add one.' : 'None',
        onPress: createHandler(access.canWrite, 'ReminderEditor', {
          draft: createPartReminderDraft(part, { odometer, today }),
        }),
      };

  return (
    <>
      <WearSummary part={part} />
      <ListRow
        icon={Wrench}
        title="Last service"
        subtitle={
          lastService
            ? joinDetails(
                formatter.formatDate(lastService.date),
                formatServiceOdometer(lastService, formatter),
              )
            : 'None recorded'
        }
        hasDivider
        onPress={createHandler(lastService, 'RecordDetail', { recordId: lastService?.id })}
      />
      <ListRow icon={Bell} title="Reminder" hasDivider {...reminderRow} />
      <ListRow
        icon={Hourglass}
        title="Service life"
        subtitle={formatSpan(part.lifeKm, part.lifeMonths, formatter)}
        hasDivider
        onPress={createHandler(access.canWrite, 'PartLifeEditor', { part })}
      />
      {access.canWrite ? (
        <Button
          label="Log a service"
          onPress={() => onLogService(reminder)}
          style={styles.button}
        />
      ) : null}
    </>
  );
}

/** Open while `part` is set. `onLogService` receives the part's open reminder, if any. */
export function PartSheet({ onClose, ...props }) {
  return (
    <Sheet isOpen={Boolean(props.part)} title={props.part?.label} onClose={onClose}>
      <PartDetails {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.lg },
  wearLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figure: { flex: 1 },
  button: { marginTop: spacing.sm },
});
