import { formatRemaining } from '../../../domain/formatting/reminders';
import { Badge } from '../../components/Badge';
import { useFormatter } from '../../context/AccountContext';
import { URGENCY_APPEARANCES } from './reminderAppearance';

// A longer title would push what is left out of the badge's single line.
const MAX_TITLE_LENGTH = 20;

function shortenTitle(title) {
  const characters = [...title];
  if (characters.length <= MAX_TITLE_LENGTH) return title;
  return `${characters
    .slice(0, MAX_TITLE_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

export function NextReminderBadge({ reminder }) {
  const formatter = useFormatter();
  const { icon, tone } = URGENCY_APPEARANCES[reminder.urgency];
  const label = `${shortenTitle(reminder.title)} ${formatRemaining(reminder, formatter)}`;
  return <Badge icon={icon} tone={tone} label={label} />;
}
