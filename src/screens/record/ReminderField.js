import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent } from 'react';

import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { useReminders } from '../../hooks/useReminders';
import { getReminderIcon } from '../reminders/reminderAppearance';
import {
  getReminderToggleChanges,
  listCompletedIds,
  listOfferedReminders,
} from './reminderChoices';

/** The reminders that a record completes. Those that the user has not touched follow the form. */
export function ReminderField({
  editor: { form, vehicle, formValues, record, setValues, original },
}) {
  const { data: reminders = [] } = useReminders(vehicle);
  const offeredReminders = listOfferedReminders(reminders, record, formValues.reminderChoices);
  const completedIds = listCompletedIds(original ? [] : offeredReminders, record, formValues);

  const storeCompletedIds = useEffectEvent(() => form.setValue('reminderIds', completedIds));
  const completedIdsKey = completedIds.join();
  useEffect(() => storeCompletedIds(), [completedIdsKey]);

  if (offeredReminders.length === 0) return null;
  return (
    <Field label="Reminders to mark done">
      <ChipGroup>
        {offeredReminders.map((reminder) => {
          const isSelected = completedIds.includes(reminder.id);
          return (
            <Chip
              key={reminder.id}
              icon={isSelected ? Check : getReminderIcon(reminder)}
              label={reminder.title}
              isSelected={isSelected}
              onPress={() => setValues(getReminderToggleChanges(formValues, reminder, !isSelected))}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}
