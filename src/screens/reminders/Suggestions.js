import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { formatSpan } from '../../../domain/formatting/reminders';
import { listSuggestions } from '../../../domain/reminders/suggestions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../constants/theme';
import { useFormatter, useToday, useUser } from '../../context/AccountContext';
import { useParts } from '../../hooks/useReminders';
import { getReminderIcon } from './reminderAppearance';

const COLLAPSED_COUNT = 4;

export function Suggestions({ vehicle, reminders, onSelect }) {
  const formatter = useFormatter();
  const today = useToday();
  const { units } = useUser();
  const { data: parts } = useParts(vehicle);
  const [isExpanded, setIsExpanded] = useState(false);
  const drafts = parts
    ? listSuggestions({ parts, reminders, odometer: vehicle.odometer, today, units })
    : [];
  if (drafts.length === 0) return null;

  const shownDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_COUNT);
  return (
    <>
      <SectionHeader title="Suggested for this vehicle" />
      <Card isList>
        {shownDrafts.map((draft, index) => (
          <ListRow
            key={draft.title}
            leading={<IconTile icon={getReminderIcon(draft)} />}
            title={draft.title}
            subtitle={`Every ${formatSpan(draft.intervalKm, draft.intervalMonths, formatter)}`}
            trailing={<Plus color={colors.primaryDark} size={20} />}
            hasDivider={index > 0}
            onPress={() => onSelect(draft)}
          />
        ))}
      </Card>
      {shownDrafts.length < drafts.length ? (
        <Button variant="text" label="More suggestions" onPress={() => setIsExpanded(true)} />
      ) : null}
    </>
  );
}
