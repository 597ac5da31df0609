import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../domain/formatting/records';
import {
  capitalizeText,
  formatRemaining,
  formatRemainingDays,
  formatRemainingDistance,
  formatSpan,
} from '../../../domain/formatting/reminders';
import { getPartLabel } from '../../../domain/parts/catalog';
import { isRepeating } from '../../../domain/reminders/schedule';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailRows } from '../../components/DetailRows';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { getReminderIcon, URGENCY_APPEARANCES } from './reminderAppearance';

function listDetails(reminder, vehicle, formatter) {
  const { dueDate, dueOdometer, remainingDays, remainingKm, estimatedDate, partId } = reminder;
  const { formatDate, formatDistance } = formatter;
  // The heading already says what is left of the measure that comes first.
  const showsRemaining = (measure) => !reminder.isDone && reminder.measure !== measure;
  return [
    {
      label: 'Due at',
      value:
        dueOdometer !== null &&
        joinDetails(
          formatDistance(dueOdometer),
          showsRemaining('distance') && formatRemainingDistance(remainingKm, formatter),
        ),
    },
    { label: 'At your pace', value: estimatedDate && `Around ${formatDate(estimatedDate)}` },
    {
      label: 'Due date',
      value:
        dueDate &&
        joinDetails(
          formatDate(dueDate),
          showsRemaining('date') && formatRemainingDays(remainingDays),
        ),
    },
    {
      label: 'Repeats',
      value: isRepeating(reminder)
        ? `Every ${formatSpan(reminder.intervalKm, reminder.intervalMonths, formatter)}`
        : 'Never',
    },
    {
      label: 'Counted from',
      value: isRepeating(reminder) && (reminder.hasFixedDate ? 'The due date' : 'The last service'),
    },
    { label: 'Part', value: partId && getPartLabel(partId, vehicle.type) },
  ];
}

export function ReminderSummary({ reminder, vehicle }) {
  const formatter = useFormatter();
  const { label, tone, icon } = URGENCY_APPEARANCES[reminder.urgency];
  return (
    <>
      <Card>
        <View style={styles.heading}>
          <IconTile icon={getReminderIcon(reminder)} tone={tone} size={48} />
          <View style={styles.texts}>
            <AppText role="heading" variant="heading">
              {reminder.title}
            </AppText>
            <Badge icon={icon} tone={tone} label={label} />
          </View>
        </View>
        {reminder.isDone ? null : (
          <AppText variant="display">
            {capitalizeText(formatRemaining(reminder, formatter))}
          </AppText>
        )}
        {reminder.progress === null ? null : (
          <ProgressBar
            progress={reminder.progress}
            tone={tone}
            label="Share of the interval used"
          />
        )}
      </Card>
      <Card isList>
        <DetailRows rows={listDetails(reminder, vehicle, formatter)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
