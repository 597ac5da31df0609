import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { PressableField } from '../../components/form/PressableField';
import { useFormatter } from '../../context/AccountContext';
import { useAdapters } from '../../context/RuntimeContext';

/** A field for a time of day. `value` is any instant, in milliseconds, with that local time. */
export function TimeField({ value, onChange, ...fieldProps }) {
  const { Picker } = useAdapters().datePicker;
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmTime(localTime) {
    setIsOpen(false);
    onChange(localTime.getTime());
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon={Clock}
        text={formatter.formatTime(value)}
        onPress={openPicker}
      />
      {isOpen ? (
        <Picker
          title={fieldProps.label}
          mode="time"
          value={new Date(value)}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
