import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Dialog } from '../components/Dialog';
import { colors } from '../constants/theme';

/** Opens the system dialog once; the declarative component would reopen it on every render. */
function AndroidPicker({ title, onConfirm, onCancel, ...options }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, value) => onConfirm(value),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function clampDate(date, { minimumDate, maximumDate }) {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

function IosPicker({ title, value, onConfirm, onCancel, ...options }) {
  // UIDatePicker shows the nearest date in range without reporting it as a change.
  const [selection, setSelection] = useState(clampDate(value, options));
  return (
    <Dialog
      title={title}
      confirmLabel="Done"
      onConfirm={() => onConfirm(selection)}
      onCancel={onCancel}
    >
      <DateTimePicker
        {...options}
        value={selection}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.primary}
        themeVariant="light"
        style={styles.iosPicker}
        onValueChange={(event, newValue) => setSelection(newValue)}
      />
    </Dialog>
  );
}

/**
 * `Picker` is mounted while open. Its props: `title`, `mode` ('date' or 'time'), `value`,
 * `minimumDate` and `maximumDate` (Date objects), `onConfirm(value)` and `onCancel()`.
 */
export function createDatePickerAdapter() {
  return { Picker: Platform.OS === 'android' ? AndroidPicker : IosPicker };
}

const styles = StyleSheet.create({
  // The native view sets its own width, which can exceed the dialog's content but not its padding.
  iosPicker: { alignSelf: 'center' },
});
