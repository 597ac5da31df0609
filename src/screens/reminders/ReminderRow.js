import { preventLineBreaks } from '../../../domain/formatting/records';
import {
  capitalizeText,
  formatDueValues,
  formatRemaining,
} from '../../../domain/formatting/reminders';
import { useFormatter } from '../../context/AccountContext';
import { MeterRow } from '../parts/MeterRow';
import { getReminderIcon, URGENCY_APPEARANCES } from './reminderAppearance';

function describeSchedule(reminder, formatter) {
  const { isDone, lastCompletion, measure, estimatedDate } = reminder;
  const formatDate = (date) => preventLineBreaks(formatter.formatDate(date));
  if (isDone) return `Done on ${formatDate(lastCompletion.date)}`;
  const dueValues = formatDueValues(reminder, { ...formatter, formatDate });
  if (measure !== 'distance' || estimatedDate === null) return dueValues;
  return `${dueValues}\nAround ${formatDate(estimatedDate)} at your pace`;
}

export function ReminderRow({ reminder, ...rowProps }) {
  const formatter = useFormatter();
  return (
    <MeterRow
      {...rowProps}
      icon={getReminderIcon(reminder)}
      tone={URGENCY_APPEARANCES[reminder.urgency].tone}
      title={reminder.title}
      subtitle={describeSchedule(reminder, formatter)}
      badgeLabel={capitalizeText(formatRemaining(reminder, formatter))}
      progress={reminder.progress}
    />
  );
}
