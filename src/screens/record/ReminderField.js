import { useEffect, useEffectEvent } from 'react';

import { listMatchingReminders } from '../../../domain/reminders/matching';
import { isRepeating } from '../../../domain/reminders/schedule';
import { SelectField } from '../../components/form/SelectField';
import { useReminders } from '../../hooks/useReminders';

function describeEffect(selectedReminder, matchingReminders) {
  if (!selectedReminder) return undefined;
  const effect = isRepeating(selectedReminder)
    ? 'It is marked done, and the next one is scheduled.'
    : 'It is marked done.';
  const otherTitles = matchingReminders
    .filter(({ id }) => id !== selectedReminder.id)
    .map(({ title }) => `“${title}”`);
  return otherTitles.length > 0
    ? `${effect} Mark ${otherTitles.join(', ')} done in Reminders.`
    : effect;
}

/** The reminder that a service completes. Until the user chooses, it follows the parts and title. */
export function ReminderField({ editor: { form, vehicle, formValues, setValues, original } }) {
  const { reminderId, isReminderChosen } = formValues;
  const { data: reminders = [] } = useReminders(vehicle);
  const matchingReminders = listMatchingReminders(reminders, formValues);
  const suggestedId = matchingReminders[0]?.id ?? null;

  const applySuggestion = useEffectEvent((id) => form.setValue('reminderId', id));
  useEffect(() => {
    if (!isReminderChosen) applySuggestion(suggestedId);
  }, [isReminderChosen, suggestedId]);

  const choices = reminders.filter(
    ({ id, isDone }) => !isDone || id === reminderId || id === original?.reminderId,
  );
  if (choices.length === 0) return null;
  return (
    <SelectField
      label="Completes the reminder"
      options={[
        { value: null, label: 'None' },
        ...choices.map(({ id, title }) => ({ value: id, label: title })),
      ]}
      placeholder="None"
      value={reminderId}
      hint={describeEffect(
        choices.find(({ id }) => id === reminderId),
        matchingReminders,
      )}
      onChange={(id) => setValues({ reminderId: id, isReminderChosen: true })}
    />
  );
}
