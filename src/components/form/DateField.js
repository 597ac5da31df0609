import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getLocalDayEndMs, getLocalDayStartMs, toLocalDate } from '../../../domain/dates';
import { useFormatter, useToday } from '../../context/AccountContext';
import { useAdapters } from '../../context/RuntimeContext';
import { PressableField } from './PressableField';

/** A field for a calendar date. `value`, `minDate` and `maxDate` are YYYY-MM-DD or null. */
export function DateField({ value, minDate, maxDate, onChange, placeholder = 'Choose', ...props }) {
  const { Picker } = useAdapters().datePicker;
  const formatter = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(localTime) {
    setIsOpen(false);
    onChange(toLocalDate(localTime));
  }

  return (
    <>
      <PressableField
        {...props}
        icon={Calendar}
        text={value ? formatter.formatRelativeDate(value, today) : null}
        placeholder={placeholder}
        onPress={openPicker}
      />
      {isOpen ? (
        <Picker
          title={props.label}
          mode="date"
          value={new Date(getLocalDayStartMs(value ?? today))}
          minimumDate={minDate ? new Date(getLocalDayStartMs(minDate)) : undefined}
          maximumDate={maxDate ? new Date(getLocalDayEndMs(maxDate)) : undefined}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
