import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getPartLabel, listPartChoices } from '../../../domain/parts/catalog';
import { RECORD_LIMITS } from '../../../domain/records';
import { REMINDER_LIMITS } from '../../../domain/reminders/schedule';
import { DateField } from '../../components/form/DateField';
import { FIELD_IN_ROW, FieldRow } from '../../components/form/Field';
import { FormTextField } from '../../components/form/FormTextField';
import { SelectField } from '../../components/form/SelectField';
import { setFormValues } from '../../components/form/setFormValues';
import { IconButton } from '../../components/IconButton';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { PART_ICONS } from '../parts/partAppearance';
import { getFollowingDueValues } from './reminderForm';

function DueDateField({ value, onChange }) {
  return (
    <View style={styles.dateRow}>
      <DateField
        label="Due date"
        placeholder="None"
        value={value}
        minDate={RECORD_LIMITS.minDate}
        maxDate={RECORD_LIMITS.maxDate}
        onChange={onChange}
        style={FIELD_IN_ROW}
      />
      {value ? (
        <IconButton
          icon={X}
          size={20}
          label="Remove the due date"
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      ) : null}
    </View>
  );
}

function listPartOptions(vehicle, partId) {
  const keys = listPartChoices(vehicle, partId ? [partId] : []);
  return [
    { value: null, label: 'None' },
    ...keys.map((key) => ({
      value: key,
      label: getPartLabel(key, vehicle.type),
      icon: PART_ICONS[key],
    })),
  ];
}

/** `initial` is the reminder or the draft that the form opened with. */
export function ReminderFields({ form, vehicle, initial, shouldFocus }) {
  const { distanceSymbol: units, formatDistance } = useFormatter();
  const formValues = useWatch({ control: form.control });
  const [editedFields, setEditedFields] = useState([]);

  // The error for a missing schedule sits under the odometer, and any of its fields resolves it.
  function revalidateSchedule() {
    if (form.formState.isSubmitted) form.trigger('dueOdometer');
  }

  function markEdited(name) {
    setEditedFields((names) => [...new Set([...names, name])]);
    revalidateSchedule();
  }

  function moveDueValues() {
    setFormValues(form, getFollowingDueValues(form.getValues(), { initial, units, editedFields }));
    revalidateSchedule();
  }

  const bindValue = (name) => ({
    value: formValues[name],
    onChange(value) {
      setFormValues(form, { [name]: value });
      markEdited(name);
    },
  });

  const intervalProps = {
    form,
    placeholder: 'Never',
    inputMode: 'numeric',
    onChangeText: moveDueValues,
    style: FIELD_IN_ROW,
  };

  return (
    <>
      <FormTextField
        form={form}
        name="title"
        label="Remind me of"
        placeholder="Oil change, inspection…"
        maxLength={REMINDER_LIMITS.maxTitleLength}
        autoFocus={shouldFocus}
      />
      <DueDateField {...bindValue('dueDate')} />
      <FormTextField
        form={form}
        name="dueOdometer"
        nextName="intervalMonths"
        label="Due at odometer"
        placeholder="None"
        unit={units}
        hint={`Now ${formatDistance(vehicle.odometer)}. With a date too, the first to come counts.`}
        inputMode="numeric"
        onChangeText={() => markEdited('dueOdometer')}
      />
      <FieldRow>
        <FormTextField
          {...intervalProps}
          name="intervalMonths"
          nextName="intervalKm"
          label="Repeat every"
          aria-label="Repeat every, in months"
          unit="months"
        />
        <FormTextField
          {...intervalProps}
          name="intervalKm"
          label="Or every"
          aria-label="Repeat every, in distance"
          unit={units}
        />
      </FieldRow>
      {formValues.intervalMonths.trim() ? (
        <SwitchRow
          {...bindValue('hasFixedDate')}
          title="Keep the same date"
          subtitle="For insurance or tax: repeats from the due date, not from the day you do it."
        />
      ) : null}
      <SelectField
        {...bindValue('partId')}
        label="Part"
        options={listPartOptions(vehicle, formValues.partId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  removeButton: { marginBottom: spacing.xs },
});
